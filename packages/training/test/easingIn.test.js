import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { assertBetween } from '../testing/assertions.js';
import { HOUR_S } from '../testing/calendar.js';
import { buildRiderA, GOAL_DATE } from '../testing/riders.js';
import { startSeason, startSeasonAt } from '../testing/season.js';
import { isHard, listWeekRides, sumField, sumWorkS } from '../testing/sessions.js';
import { addTimeOff, reportIllness } from '../testing/triggers.js';

describe('easing into training', () => {
  it('gives a beginner one hard day a week until the weeks reach 5 hours', () => {
    const { plan } = startSeason(buildRiderA({ startFitness: 0, longestSessionS: 0 }));
    const shortWeeks = plan.weeks
      .filter(({ phase, isRecoveryWeek }) => ['base', 'build'].includes(phase) && !isRecoveryWeek)
      .map(({ startDate }) => listWeekRides(plan, startDate))
      .filter((rides) => sumField(rides, 'durationS') < 5 * HOUR_S);

    const hardDayCounts = shortWeeks.map((rides) => rides.filter(isHard).length);

    assert.deepEqual([...new Set(hardDayCounts)], [1]);
  });

  it('cuts the first hard session after an illness from the work that its row shows', () => {
    const step = reportIllness(startSeasonAt(buildRiderA(), '2027-03-30'), '2027-03-30', 4);

    const { before, after } = step.changes.find(
      ({ reason }) => reason.code === 'illnessFirstHardSession',
    );

    assertBetween(sumWorkS(after) / sumWorkS(before), 0.65, 2 / 3);
  });

  it('leaves the weeks after the goal alone for an illness that ends before it', () => {
    const step = reportIllness(startSeasonAt(buildRiderA(), '2027-05-10'), '2027-05-10', 4);

    assert.deepEqual(
      step.changes.filter(({ date }) => date > GOAL_DATE),
      [],
    );
  });

  it('reports that the long ride after 2 days off stays long', () => {
    const step = addTimeOff(startSeasonAt(buildRiderA(), '2027-03-11'), '2027-03-11', 2);

    const { reason } = step.changes.find(({ date }) => date === '2027-03-13');

    assert.equal(reason.facts.isStillLong, true);
  });
});
