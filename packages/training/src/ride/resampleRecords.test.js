import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { measureTimerS, resampleDistanceM, resampleRecords } from './resampleRecords.js';
import { summarizeSamples } from './summarizeSamples.js';

const buildRecords = (timesS, fields) => timesS.map((timeS) => ({ timeS, ...fields }));
const listTimes = (firstS, count, stepS = 1) =>
  Array.from({ length: count }, (_, index) => firstS + index * stepS);

describe('resampleRecords', () => {
  it('weights records by time: 10 min at 300 W every 1 s and 10 min at 100 W every 5 s', () => {
    const samples = resampleRecords([
      ...buildRecords(listTimes(1, 600), { powerW: 300 }),
      ...buildRecords(listTimes(605, 120, 5), { powerW: 100 }),
    ]);

    assert.equal(summarizeSamples(samples).avgPowerW, 200);
  });

  it('fills a gap of 30 s', () => {
    const { powerW, resumeIndexes } = resampleRecords(buildRecords([0, 30], { powerW: 200 }));

    assert.deepEqual([powerW.length, resumeIndexes], [31, []]);
  });

  it('cuts out a gap of 31 s', () => {
    const { powerW, resumeIndexes } = resampleRecords(buildRecords([0, 31], { powerW: 200 }));

    assert.deepEqual([powerW.length, resumeIndexes], [2, [1]]);
  });

  it('cuts out a short timer pause with the records written during it', () => {
    const records = listTimes(0, 8).map((timeS) => ({ timeS, powerW: 100 + timeS }));

    const { powerW, resumeIndexes } = resampleRecords(records, [{ startS: 2, endS: 6 }]);

    assert.deepEqual([powerW, resumeIndexes], [[100, 101, 102, 106, 107], [3]]);
  });

  it('keeps the duration of each pause', () => {
    const records = buildRecords([0, 1, 101, 102, 142], { powerW: 200 });

    assert.deepEqual(resampleRecords(records).pauseDurationsS, [99, 39]);
  });

  it('counts a record without power as coasting', () => {
    assert.deepEqual(resampleRecords([{ timeS: 0, powerW: 200 }, { timeS: 1 }]).powerW, [200, 0]);
  });

  it('has no power when every record says 0', () => {
    assert.equal(resampleRecords(buildRecords([0, 1], { powerW: 0 })).powerW, null);
  });

  it('takes a heart rate of 0 as missing', () => {
    const records = [0, 140].map((heartRateBpm, timeS) => ({ timeS, heartRateBpm }));

    assert.deepEqual(resampleRecords(records).heartRateBpm, [null, 140]);
  });

  it('combines the records of one second', () => {
    const { powerW, heartRateBpm } = resampleRecords([
      { timeS: 0, powerW: 200 },
      { timeS: 0.2, heartRateBpm: 140 },
    ]);

    assert.deepEqual([powerW, heartRateBpm], [[200], [140]]);
  });

  it('sorts records that come newest first', () => {
    const records = [2, 1, 0].map((timeS) => ({ timeS, powerW: 100 + timeS }));

    assert.deepEqual(resampleRecords(records).powerW, [100, 101, 102]);
  });
});

describe('resampleDistanceM', () => {
  const buildTrack = (...points) => points.map(([timeS, distanceM]) => ({ timeS, distanceM }));

  it('spreads the distance between two records over their seconds', () => {
    assert.deepEqual(resampleDistanceM(buildTrack([0, 100], [3, 109])), [0, 3, 6, 9]);
  });

  it('leaves out the distance covered in a pause', () => {
    const records = buildTrack([0, 0], [1, 3], [100, 50], [101, 53]);

    assert.deepEqual(resampleDistanceM(records), [0, 3, 3, 6]);
  });

  it('has a value for a record without a distance', () => {
    assert.deepEqual(resampleDistanceM(buildTrack([0, 0], [1, null], [2, 6])), [0, 0, 6]);
  });

  it('is null without any distance', () => {
    assert.equal(resampleDistanceM(buildRecords([0, 1], { heartRateBpm: 140 })), null);
  });
});

describe('measureTimerS', () => {
  it('measures records without any channel, leaving out a stop', () => {
    assert.equal(measureTimerS(buildRecords([0, 9, 3600, 3609])), 20);
  });
});
