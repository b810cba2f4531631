import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { HOUR_S, MINUTE_S } from '../testing/calendar.js';
import { buildRiderA, GOAL_DATE } from '../testing/riders.js';
import { patchSessions, rideUntil, startSeason } from '../testing/season.js';
import { findSessionByRole, findSessionOn } from '../testing/sessions.js';
import { reportIllness, skipSession } from '../testing/triggers.js';
import { listViolations } from '../testing/violations.js';

const listFailedChecks = (step) => listViolations(step).map((message) => message.split(' ')[0]);

describe('the invariant checker', () => {
  const created = startSeason(buildRiderA());
  const ridden = rideUntil(created, '2027-03-10');

  for (const [checkName, step, date, fields] of [
    ['checkDeterminism', created, '2027-03-14', { plannedTss: 1 }],
    ['checkSessionIds', created, '2027-03-14', { id: created.plan.sessions[0].id }],
    ['checkHistory', ridden, '2027-03-09', { plannedTss: 1 }],
    ['checkChangeRows', ridden, '2027-03-14', { plannedTss: 1 }],
    ['checkIdempotence', ridden, '2027-03-09', { status: 'planned' }],
    ['checkSpacing', created, '2027-03-14', { kind: 'vo2' }],
    ['checkHardDayCount', created, '2027-03-23', { kind: 'vo2' }],
    ['checkWeeklyHours', created, '2027-03-14', { durationS: 4.5 * HOUR_S }],
    ['checkDayLimits', created, '2027-03-09', { durationS: 91 * MINUTE_S }],
    ['checkRamp', created, '2027-03-14', { plannedTss: 400 }],
    ['checkLongRideGrowth', created, '2027-03-06', { durationS: 181 * MINUTE_S }],
    ['checkFinalLongRide', created, '2027-05-15', { targetDistanceM: 83_000 }],
    ['checkFinalLongRideReach', created, '2027-05-15', { durationS: HOUR_S }],
    ['checkRaceWeekVolume', created, '2027-05-20', { durationS: 3 * HOUR_S }],
    [
      'checkSharpener',
      created,
      findSessionByRole(created.plan, 'sharpener').date,
      { intervals: [] },
    ],
    ['checkOpeners', created, '2027-05-22', { durationS: HOUR_S }],
    ['checkGoalForm', created, '2027-05-22', { plannedTss: 300 }],
    ['checkRecoveryWeekVolume', created, '2027-03-28', { durationS: 3 * HOUR_S }],
    [
      'checkEasyShare',
      created,
      '2027-03-14',
      { intervals: [{ durationS: 40 * HOUR_S, targetPctFtp: 80 }] },
    ],
    [
      'checkReturnFromIllness',
      reportIllness(ridden, '2027-03-10', 1),
      '2027-03-11',
      { durationS: HOUR_S },
    ],
    ['checkGoalEvent', created, GOAL_DATE, { status: 'skipped' }],
  ]) {
    it(`reports a faulty session through ${checkName}`, () => {
      assert.ok(listFailedChecks(patchSessions(step, date, fields)).includes(checkName));
    });
  }

  it('reports a change after days that were ridden as written', () => {
    const { changes } = skipSession(ridden, '2027-03-14');

    assert.ok(listFailedChecks({ ...ridden, changes }).includes('checkRiddenAsWritten'));
  });

  it('reports a version that rose without rows', () => {
    const plan = { ...ridden.plan, version: ridden.plan.version + 1 };

    assert.ok(listFailedChecks({ ...ridden, plan }).includes('checkVersion'));
  });

  for (const [checkName, extraS] of [
    ['checkSmallestChange', -600],
    ['checkNoCramming', 600],
  ]) {
    it(`reports a needless edit after a skip through ${checkName}`, () => {
      const skipped = skipSession(ridden, '2027-03-14');
      const before = findSessionOn(skipped.plan, '2027-03-28');
      const after = { ...before, durationS: before.durationS + extraS };
      const changes = [
        ...skipped.changes,
        { date: after.date, before, after, reason: { code: 'test', facts: {} } },
      ];

      assert.ok(
        listFailedChecks({ ...patchSessions(skipped, after.date, after), changes }).includes(
          checkName,
        ),
      );
    });
  }
});
