import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { findSessionOfActivity } from './findSessionOfActivity.js';

const buildSession = (id, date, status) => ({ id, date, status, durationS: 3600 });
const PLAN = {
  settings: { sport: 'cycle' },
  sessions: [
    buildSession('monday', '2027-03-01', 'done'),
    buildSession('tuesday', '2027-03-02', 'missed'),
  ],
  activityIdBySessionId: { monday: 'stored' },
};
const ACTIVITY = { id: 'new', sport: 'cycle', date: '2027-03-02' };

describe('findSessionOfActivity', () => {
  for (const [name, fields, expectedId] of [
    ['the session that the activity names', { sessionId: 'monday' }, 'monday'],
    ['the session of the same date', {}, 'tuesday'],
    ['the session that it completed', { id: 'stored', date: '2027-03-01' }, 'monday'],
    ['no session that another ride completed', { date: '2027-03-01' }, null],
    ['no session of another sport', { sport: 'run' }, null],
    ['no session for an extra ride logged by effort', { perceivedEffort: 'easy' }, null],
  ]) {
    it(`finds ${name}`, () => {
      assert.equal(findSessionOfActivity(PLAN, { ...ACTIVITY, ...fields })?.id ?? null, expectedId);
    });
  }
});
