import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getWorkS } from '../sessions.js';
import { sumField } from '../values.js';
import { applyWorkout, createBlankSession, resizeSession, scaleWork } from './buildSession.js';
import { createWorkout } from './library.js';
import { getProgressionWorkout, STEP_COUNT } from './progressions.js';

const GOAL_EVENTS = [
  { type: 'gravel' },
  ...['endurance', 'climbing', 'speed', 'punch'].map((focus) => ({ type: 'custom', focus })),
];
const PROGRESSION_WORKOUTS = GOAL_EVENTS.flatMap((goalEvent) =>
  ['threshold', 'vo2'].flatMap((kind) =>
    Array.from({ length: STEP_COUNT }, (_, step) => getProgressionWorkout(goalEvent, kind, step)),
  ),
);
const THREE_BY_TWELVE = createWorkout('threshold', 98, 3, 720);

const buildSession = (workout, minutes) =>
  applyWorkout(createBlankSession('s', '2027-03-02'), workout, minutes * 60);

describe('applyWorkout', () => {
  it('fits every step into any duration from 20 minutes, in whole minutes', () => {
    for (const workout of PROGRESSION_WORKOUTS) {
      for (let minutes = 20; minutes <= 135; minutes += 1) {
        const { intervals } = buildSession(workout, minutes);

        assert.equal(sumField(intervals, 'durationS'), minutes * 60);
        assert.ok(intervals.every(({ durationS }) => durationS > 0 && durationS % 60 === 0));
      }
    }
  });

  it('keeps a warm-up, efforts and a cool-down in 20 minutes', () => {
    const roles = buildSession(THREE_BY_TWELVE, 20).intervals.map(({ role }) => role);

    assert.deepEqual(roles, ['warmup', 'warmup', 'work', 'rest', 'work', 'cooldown']);
  });
});

describe('resizeSession', () => {
  it('takes filler before repetitions', () => {
    assert.deepEqual(
      resizeSession(buildSession(THREE_BY_TWELVE, 90), 3600).workout,
      THREE_BY_TWELVE,
    );
  });

  it('takes repetitions before power', () => {
    const { workout } = resizeSession(buildSession(THREE_BY_TWELVE, 90), 2700);

    assert.deepEqual(workout, { ...THREE_BY_TWELVE, repetitionCount: 2 });
  });

  it('scales the target distance with the time', () => {
    const ride = { ...buildSession(createWorkout('longSteady', 68), 200), targetDistanceM: 90_000 };

    assert.equal(resizeSession(ride, 100 * 60).targetDistanceM, 45_000);
  });
});

describe('scaleWork', () => {
  it('drops a whole repetition where that gives the share', () => {
    assert.equal(scaleWork(buildSession(THREE_BY_TWELVE, 90), 2 / 3).workout.repetitionCount, 2);
  });

  it('shortens the efforts where a whole repetition would be too much', () => {
    const session = buildSession(createWorkout('sweetSpot', 90, 2, 1200), 90);

    assert.equal(getWorkS(scaleWork(session, 2 / 3)), 2 * 13 * 60);
  });
});
