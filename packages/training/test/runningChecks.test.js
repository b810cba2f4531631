import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MINUTE_S } from '../testing/calendar.js';
import { buildMarathoner } from '../testing/riders.js';
import { patchSessions, startSeason } from '../testing/season.js';
import { listViolations } from '../testing/violations.js';

describe('the checks of a running plan', () => {
  const step = startSeason(buildMarathoner());
  const listViolationsAfterEdit = (date, fields) =>
    listViolations(patchSessions(step, date, fields)).join('\n');

  for (const [checkName, date, fields] of [
    ['checkLongRideGrowth', '2027-03-06', { durationS: 111 * MINUTE_S }],
    ['checkRunGrowth', '2027-03-02', { durationS: 111 * MINUTE_S }],
    ['checkRamp', '2027-03-06', { plannedTss: 220 }],
    ['checkLastLongRun', '2027-06-12', { durationS: 95 * MINUTE_S }],
    ['checkMarathonLongestRun', '2027-05-29', { durationS: 120 * MINUTE_S }],
    [
      'checkRunSteps',
      '2027-03-02',
      { intervals: [{ durationS: 60, targetPctFtp: 90, cadence: 90, gradePct: null }] },
    ],
  ]) {
    it(`include ${checkName}`, () =>
      assert.match(listViolationsAfterEdit(date, fields), new RegExp(checkName)));
  }
});
