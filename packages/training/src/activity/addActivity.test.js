import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { addActivity } from './addActivity.js';

const STORED = {
  id: 'stored',
  sport: 'cycle',
  start: '2023-04-26T19:30:00-06:00',
  durationS: 3600,
  tss: 50,
  isLoadEstimated: true,
  rideType: 'easy',
  sessionId: 'session',
};

const addToStored = (fields) =>
  addActivity([STORED], { ...STORED, id: 'incoming', sessionId: null, ...fields });

describe('addActivity', () => {
  for (const [name, fields, expectedCount] of [
    ['the same instant in another offset', { start: '2023-04-27T01:30:00Z' }, 1],
    ['a start 60 s later', { start: '2023-04-27T01:31:00.000Z' }, 1],
    ['a start 61 s later', { start: '2023-04-27T01:31:01Z' }, 2],
    ['a duration 5% shorter', { durationS: 3420 }, 1],
    ['a duration 6% shorter', { durationS: 3384 }, 2],
    ['an elapsed time equal to the stored timer time', { durationS: 3000, elapsedS: 3600 }, 2],
    ['another sport', { sport: 'run' }, 2],
  ]) {
    it(`${expectedCount === 1 ? 'merges' : 'does not merge'} ${name}`, () => {
      assert.equal(addToStored(fields).activities.length, expectedCount);
    });
  }

  it('keeps the stored id and session with the values of a more detailed record', () => {
    const { id, sessionId, tss } = addToStored({
      normPowerW: 200,
      tss: 64,
      isLoadEstimated: false,
    }).activity;

    assert.deepEqual({ id, sessionId, tss }, { id: 'stored', sessionId: 'session', tss: 64 });
  });

  it('replaces the record with the same id', () => {
    const editedActivity = { ...STORED, durationS: 1800, sessionId: null };

    assert.deepEqual(addActivity([STORED], editedActivity), {
      activities: [editedActivity],
      activity: editedActivity,
      isIncomingRicher: true,
    });
  });

  it('keeps the stored record when its duplicate has no more detail', () => {
    assert.equal(addToStored({ sessionId: 'session' }).isIncomingRicher, false);
  });

  it('prefers samples to a summary with more fields', () => {
    const summary = { ...STORED, name: 'Evening ride', distanceM: 30_000, hrAvg: 140 };
    const recording = { ...STORED, id: 'incoming', hasSamples: true };

    const { activity, isIncomingRicher } = addActivity([summary], recording);

    assert.equal(isIncomingRicher, true);
    assert.deepEqual(activity, { ...summary, hasSamples: true });
  });

  it('keeps the load from power when the samples have only heart rate', () => {
    const summary = { ...STORED, tss: 64, loadMethod: 'power', isLoadEstimated: false, ftpW: 250 };
    const recording = { ...STORED, id: 'incoming', hasSamples: true, loadMethod: 'heartRate' };

    assert.deepEqual(addActivity([summary], recording).activity, { ...summary, hasSamples: true });
  });
});
