import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { summarizeHealthSamples } from './summarizeHealthSamples.js';

/** Hours count from the midnight that begins this date. */
const DATE = '2027-03-09';

const toMs = (hour) => Date.parse(DATE) + hour * 3_600_000;
const toLocalDate = (instantMs) => new Date(instantMs).toISOString().slice(0, 10);
const buildSleep = (startHour, endHour, origin = 'watch') => ({
  startMs: toMs(startHour),
  endMs: toMs(endHour),
  origin,
});
const buildSample = (hour, value, metric = 'sdnn') => ({
  timeMs: toMs(hour),
  value,
  metric,
  origin: 'watch',
});

function summarizeSamples(samples) {
  const defaults = { sleep: [buildSleep(-1, 6)], hrv: [], restingHr: [], breathRate: [] };
  return summarizeHealthSamples({ ...defaults, ...samples }, toLocalDate);
}

describe('summarizeHealthSamples', () => {
  it('gives a night to the date of waking', () => {
    const sleep = [buildSleep(-2, -0.5), buildSleep(0, 6)];
    assert.deepEqual(summarizeSamples({ sleep }), [
      { date: DATE, hrvMs: null, restingHr: null, sleepMin: 450, breathRate: null },
    ]);
  });

  it('counts overlapping stages once', () => {
    const sleep = [buildSleep(-1, 6), buildSleep(1, 2), buildSleep(5, 7)];
    assert.equal(summarizeSamples({ sleep })[0].sleepMin, 480);
  });

  it('takes the longer of two apps’ copies of a night', () => {
    const sleep = [buildSleep(-1, 5), buildSleep(0, 7, 'ring')];
    assert.equal(summarizeSamples({ sleep })[0].sleepMin, 420);
  });

  it('leaves out a nap', () => {
    assert.equal(
      summarizeSamples({ sleep: [buildSleep(-1, 6), buildSleep(14, 15)] })[0].sleepMin,
      420,
    );
  });

  it('averages only the HRV of the night', () => {
    const hrv = [buildSample(1, 50), buildSample(4, 60), buildSample(13, 20)];
    assert.equal(summarizeSamples({ hrv })[0].hrvMs, 55);
  });

  it('prefers rMSSD, and never averages it with SDNN', () => {
    const [{ hrvMs, hrvMetric }] = summarizeSamples({
      hrv: [buildSample(1, 80), buildSample(2, 50, 'rmssd')],
    });
    assert.deepEqual([hrvMs, hrvMetric], [50, 'rmssd']);
  });

  it('takes the last resting heart rate of a date, also without sleep', () => {
    const restingHr = [buildSample(18, 49), buildSample(8, 52)];
    assert.equal(summarizeSamples({ sleep: [], restingHr })[0].restingHr, 49);
  });

  it('drops an implausible value', () => {
    assert.equal(summarizeSamples({ restingHr: [buildSample(8, 400)] })[0].restingHr, null);
  });
});
