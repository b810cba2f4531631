import assert from 'node:assert/strict';
import { it } from 'node:test';
import { analyzeCourse, answerQuestion, attachCourse, predictRaceS } from '../src/index.js';
import { buildCoachInput, HILLY_COURSE } from '../testing/coach.js';
import { buildRiderA, buildRunner } from '../testing/riders.js';
import { startSeason } from '../testing/season.js';
import { findSessionByRole } from '../testing/sessions.js';

for (const ftpW of [180, 250, 333]) {
  it(`gives the goal's session the watts of its course at an FTP of ${ftpW} W`, () => {
    const rider = { ftpW, weightKg: 75 };
    const settings = attachCourse({ ...buildRiderA(), ...rider }, { ...HILLY_COURSE, id: 'hills' });

    const { workout } = findSessionByRole(startSeason(settings).plan, 'goalEvent');

    const { finish } = analyzeCourse(HILLY_COURSE, { ...rider, goalType: 'road' });
    assert.equal(finish.powerW, Math.round((ftpW * workout.targetPctFtp) / 100));
  });
}

it('briefs a runner with the time of a pace that is newer than the plan', () => {
  const settings = buildRunner();
  const thresholdPaceSPerKm = settings.thresholdPaceSPerKm - 30;
  const input = buildCoachInput(startSeason(settings), { profile: { thresholdPaceSPerKm } });

  const { facts } = answerQuestion('briefing', input);

  assert.equal(
    facts.durationS,
    Math.round(predictRaceS(settings.goalEvent.distanceM, thresholdPaceSPerKm)),
  );
});
