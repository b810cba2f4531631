import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildCoachInput, COACH_PROFILE, HILLY_COURSE } from '../../testing/coach.js';
import { buildCourse } from '../../testing/courses.js';
import { buildRiderA, buildRunner } from '../../testing/riders.js';
import { rideUntil, startSeason } from '../../testing/season.js';
import { findSessionByRole } from '../../testing/sessions.js';
import { analyzeCourse, answerQuestion, applyGoalEstimate, predictRaceS } from '../index.js';

function estimateGoal({ plan }, course, profile = COACH_PROFILE) {
  const { goalEvent } = plan.settings;
  return applyGoalEstimate(findSessionByRole(plan, 'goalEvent'), { goalEvent, profile, course });
}

describe("a runner's goal", () => {
  const season = startSeason(buildRunner());
  const { distanceM } = season.plan.settings.goalEvent;
  const { thresholdPaceSPerKm } = COACH_PROFILE;
  const hillyCourse = buildCourse([5000, 8], [5000, -8], [distanceM - 10_000, 0]);

  it("takes the time of its hilly course, to the course's minute", () => {
    const { runFinish } = analyzeCourse(hillyCourse, { thresholdPaceSPerKm, goalType: 'run' });

    const { durationS } = estimateGoal(season, hillyCourse);

    assert.equal(Math.round(durationS / 60) * 60, runFinish.estimateS);
  });

  it('has the mean pace of that time as its target', () => {
    const { durationS, workout } = estimateGoal(season, hillyCourse);

    const targetPaceSPerKm = (thresholdPaceSPerKm * 100) / workout.targetPctFtp;
    assert.ok(Math.abs(targetPaceSPerKm - (durationS * 1000) / distanceM) < 3);
  });

  it('keeps its official distance on a flat course whose file is longer', () => {
    const { durationS } = estimateGoal(season, buildCourse([distanceM + 500, 0]));

    assert.equal(durationS, Math.round(predictRaceS(distanceM, thresholdPaceSPerKm)));
  });

  it('is briefed with the same time and target', () => {
    const { durationS, workout } = estimateGoal(season, hillyCourse);

    const { facts } = answerQuestion('briefing', buildCoachInput(season, { course: hillyCourse }));

    assert.deepEqual([facts.durationS, facts.targetPctFtp], [durationS, workout.targetPctFtp]);
  });

  it("has the same time in the coach's answer about the next session", () => {
    const raceDay = rideUntil(season, season.plan.settings.goalEvent.date);

    const input = buildCoachInput(raceDay, { course: hillyCourse });
    const { facts } = answerQuestion('whySession', input);

    assert.equal(facts.session.durationS, estimateGoal(season, hillyCourse).durationS);
  });

  it('stays as planned without a threshold pace', () => {
    const session = estimateGoal(season, hillyCourse, { thresholdPaceSPerKm: null });

    assert.equal(session, findSessionByRole(season.plan, 'goalEvent'));
  });
});

describe("a cyclist's goal", () => {
  const season = startSeason(buildRiderA());

  it('takes the time and the watts of its course', () => {
    const { finish } = analyzeCourse(HILLY_COURSE, { ...COACH_PROFILE, goalType: 'road' });

    const { durationS, workout } = estimateGoal(season, HILLY_COURSE);

    const powerW = Math.round((COACH_PROFILE.ftpW * workout.targetPctFtp) / 100);
    assert.deepEqual([durationS, powerW], [finish.estimateS, finish.powerW]);
  });

  it('stays as planned without a course', () => {
    assert.equal(estimateGoal(season, null), findSessionByRole(season.plan, 'goalEvent'));
  });
});
