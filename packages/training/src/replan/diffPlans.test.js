import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { diffPlans } from './diffPlans.js';

const SESSION = { id: 's', date: '2027-03-02', status: 'planned', durationS: 3600 };
const REASON = { code: 'timeOff', facts: {} };

const diffSessions = (before, after, reasonBySessionId = {}) =>
  diffPlans({ sessions: before }, { sessions: after, reasonBySessionId });

describe('diffPlans', () => {
  it('has no row for a session that was marked done', () => {
    assert.deepEqual(diffSessions([SESSION], [{ ...SESSION, status: 'done' }]), []);
  });

  it('has no row for a session that was only sent', () => {
    assert.deepEqual(diffSessions([SESSION], [{ ...SESSION, status: 'sent' }]), []);
  });

  it('has a row for a sent session that was skipped', () => {
    assert.equal(
      diffSessions([{ ...SESSION, status: 'sent' }], [{ ...SESSION, status: 'skipped' }]).length,
      1,
    );
  });

  it('ignores the order of keys', () => {
    assert.deepEqual(
      diffSessions([SESSION], [Object.fromEntries(Object.entries(SESSION).reverse())]),
      [],
    );
  });

  it('gives a removed session its stored reason', () => {
    assert.deepEqual(diffSessions([SESSION], [], { s: REASON }), [
      { date: SESSION.date, before: SESSION, after: null, reason: REASON },
    ]);
  });

  it('falls back to changedElsewhere', () => {
    assert.equal(diffSessions([], [SESSION])[0].reason.code, 'changedElsewhere');
  });
});
