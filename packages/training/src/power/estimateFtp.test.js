import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { addDays } from '../dates.js';
import { estimateFtp } from './estimateFtp.js';

const TODAY = '2027-04-01';
const buildEffort = (ageDays, powerW) => ({
  activityId: `ride-${ageDays}`,
  date: addDays(TODAY, -ageDays),
  powerW,
});
const EFFORTS = [buildEffort(1, 240), buildEffort(89, 272), buildEffort(90, 300)];

const estimateForRider = (rider) => estimateFtp(EFFORTS, { today: TODAY, ...rider });

describe('estimateFtp', () => {
  it('proposes 258 W from a best of 272 W in the last 90 days', () => {
    assert.deepEqual(estimateForRider({ ftpW: 250 }), {
      ftpW: 258,
      bestPowerW: 272,
      date: addDays(TODAY, -89),
      activityId: 'ride-89',
    });
  });

  for (const [name, rider] of [
    ['a first FTP', { ftpW: null }],
    ['a decrease after a test', { ftpW: 280, lastTestDate: addDays(TODAY, -1) }],
    ['a decrease after a long break', { ftpW: 280, hadLongBreak: true }],
  ]) {
    it(`proposes ${name}`, () => assert.equal(estimateForRider(rider).ftpW, 258));
  }

  for (const [name, rider] of [
    ['the present FTP', { ftpW: 258, hadLongBreak: true }],
    ['a decrease from ordinary training', { ftpW: 280 }],
    ['a decrease long after a test', { ftpW: 280, lastTestDate: addDays(TODAY, -90) }],
  ]) {
    it(`does not propose ${name}`, () => assert.equal(estimateForRider(rider), null));
  }

  it('ignores an effort from a faulty power meter', () => {
    assert.equal(estimateFtp([buildEffort(1, 900)], { today: TODAY, ftpW: 250 }), null);
  });
});
