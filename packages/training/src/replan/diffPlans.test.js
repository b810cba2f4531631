import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { diffPlans } from './diffPlans.js';

const SESSION = { id: 's', date: '2027-03-02', status: 'planned', durationS: 3600 };
const REASON = { code: 'timeOff', facts: {} };

const diff = (before, after, reasonBySessionId = {}) =>
  diffPlans({ sessions: before }, { sessions: after, reasonBySessionId });

describe('diffPlans', () => {
  it('has no row for a session that was marked done', () => {
    assert.deepEqual(diff([SESSION], [{ ...SESSION, status: 'done' }]), []);
  });

  it('has no row for a session that was sent to a device', () => {
    assert.deepEqual(diff([SESSION], [{ ...SESSION, status: 'sent' }]), []);
  });

  it('ignores the order of keys', () => {
    assert.deepEqual(diff([SESSION], [Object.fromEntries(Object.entries(SESSION).reverse())]), []);
  });

  it('gives a removed session its stored reason', () => {
    assert.deepEqual(diff([SESSION], [], { s: REASON }), [
      { date: SESSION.date, before: SESSION, after: null, reason: REASON },
    ]);
  });

  it('falls back to changedElsewhere', () => {
    assert.equal(diff([], [SESSION])[0].reason.code, 'changedElsewhere');
  });
});
