import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildCourse, buildCourseWithoutElevation } from '../../testing/courses.js';
import { buildRiderA } from '../../testing/riders.js';
import { startSeason } from '../../testing/season.js';
import { findSessionByRole } from '../../testing/sessions.js';
import { changeSettings } from '../../testing/triggers.js';
import { analyzeCourse } from './analyzeCourse.js';
import { attachCourse, canAttachCourse, preserveCourse, detachCourse } from './goalCourse.js';

const changeGoal = (settings, changes) => ({
  ...settings,
  goalEvent: { ...settings.goalEvent, ...changes },
});

const SETTINGS = changeGoal({ ...buildRiderA(), weightKg: 75 }, { ascentM: 900 });
const COURSE = buildCourse([30_000, 0], [8000, 6], [8000, -6], [24_000, 0]);
const ATTACHED = attachCourse(SETTINGS, COURSE);

const RUN_5K = { ...changeGoal(SETTINGS, { type: 'run', distanceM: 5000 }), sport: 'run' };

describe('attachCourse', () => {
  it("gives the goal the course's distance, ascent and finish time", () => {
    const { finish } = analyzeCourse(COURSE, { ...SETTINGS, goalType: 'road' });
    const { courseId, distanceM, ascentM, estFinishS } = ATTACHED.goalEvent;

    assert.deepEqual(
      { courseId, distanceM, ascentM, estFinishS },
      { courseId: COURSE.id, distanceM: 70_000, ascentM: 480, estFinishS: finish.estimateS },
    );
  });

  it('keeps the entered ascent for a course without elevation', () => {
    const { goalEvent } = attachCourse(ATTACHED, buildCourseWithoutElevation(90_000));

    assert.equal(goalEvent.ascentM, 900);
  });

  it('leaves the finish time to the plan without an FTP', () => {
    assert.equal(attachCourse({ ...SETTINGS, ftpW: null }, COURSE).goalEvent.estFinishS, null);
  });

  for (const [distanceM, expectedS] of [
    [21_300, 6300],
    [42_200, null],
  ]) {
    it(`gives a half marathon in 6300 s the time ${expectedS} on ${distanceM} m`, () => {
      const run = changeGoal(SETTINGS, { type: 'run', distanceM: 21_097, estFinishS: 6300 });

      assert.equal(attachCourse(run, buildCourse([distanceM, 0])).goalEvent.estFinishS, expectedS);
    });
  }

  it("keeps a running race's official distance for a file that measures nearly the same", () => {
    assert.equal(attachCourse(RUN_5K, buildCourse([4960, 0])).goalEvent.distanceM, 5000);
  });
});

describe('canAttachCourse', () => {
  it('accepts a 5K whose file measures just under the shortest goal', () => {
    assert.equal(canAttachCourse(RUN_5K, buildCourse([4960, 0])), true);
  });

  it('refuses 60 km for a runner', () => {
    assert.equal(canAttachCourse(RUN_5K, buildCourse([60_000, 0])), false);
  });

  it('accepts 60 km for a cyclist', () => {
    assert.equal(canAttachCourse(SETTINGS, buildCourse([60_000, 0])), true);
  });
});

describe('detachCourse', () => {
  it('restores the entered goal, also after a second course', () => {
    const replaced = attachCourse(ATTACHED, buildCourseWithoutElevation(90_000));

    assert.deepEqual(detachCourse(replaced), SETTINGS);
  });
});

describe('preserveCourse', () => {
  const edited = changeGoal(SETTINGS, { distanceM: 70_000, ascentM: 480, estFinishS: null });

  it('keeps the course when its size was not edited', () => {
    assert.deepEqual(preserveCourse(edited, ATTACHED), ATTACHED);
  });

  it('keeps the course for a form without an ascent', () => {
    assert.deepEqual(preserveCourse(changeGoal(edited, { ascentM: null }), ATTACHED), ATTACHED);
  });

  it('drops the course for another distance', () => {
    const longer = changeGoal(edited, { distanceM: 80_000 });

    assert.deepEqual(preserveCourse(longer, ATTACHED), longer);
  });

  it('drops the finish time for another surface', () => {
    const { goalEvent } = preserveCourse(changeGoal(edited, { type: 'gravel' }), ATTACHED);

    assert.deepEqual([goalEvent.courseId, goalEvent.estFinishS], [COURSE.id, null]);
  });
});

describe('replanning for a course', () => {
  const before = startSeason(SETTINGS);
  const after = changeSettings(before, ATTACHED);

  const findFacts = ({ changes }) =>
    changes.map(({ reason }) => reason).find(({ code }) => code === 'settingsChanged').facts;

  it("gives the goal session the course's time", () => {
    assert.equal(
      findSessionByRole(after.plan, 'goalEvent').durationS,
      ATTACHED.goalEvent.estFinishS,
    );
  });

  it('shortens the final long ride for a shorter course', () => {
    const [beforeS, afterS] = [before, after].map(
      (step) => findSessionByRole(step.plan, 'finalLongRide').durationS,
    );

    assert.ok(afterS < beforeS);
  });

  it('names the course as the reason', () => {
    const { changedFields, distanceM, estFinishS } = findFacts(after);

    assert.deepEqual(
      [changedFields, distanceM, estFinishS],
      [['courseAttached'], 70_000, ATTACHED.goalEvent.estFinishS],
    );
  });

  it('names its removal as the reason', () => {
    const detached = changeSettings(after, SETTINGS);

    assert.deepEqual(findFacts(detached).changedFields, ['courseDetached']);
  });
});
