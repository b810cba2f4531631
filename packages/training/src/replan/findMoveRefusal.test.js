import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildRiderB } from '../../testing/riders.js';
import { applyTrigger, missUntil, startSeasonAt } from '../../testing/season.js';
import { reportIllness } from '../../testing/triggers.js';
import { addDays } from '../dates.js';
import { findMoveRefusal } from './findMoveRefusal.js';

describe('findMoveRefusal', () => {
  it('agrees with moveSession for every session and day of three weeks', () => {
    const missed = missUntil(startSeasonAt(buildRiderB(), '2027-03-11'), '2027-03-12');
    const step = reportIllness(missed, '2027-03-18', 3);
    const sessions = step.plan.sessions.filter(
      ({ date }) => date >= '2027-03-08' && date <= '2027-03-28',
    );
    const codes = new Set();

    for (const { id: sessionId } of sessions) {
      for (let index = 0; index < 21; index += 1) {
        const move = { sessionId, date: addDays('2027-03-08', index) };
        const { error } = applyTrigger(step, { type: 'moveSession', ...move });

        assert.deepEqual(findMoveRefusal(step.plan, move, step.context), error);
        codes.add(error?.code ?? 'accepted');
      }
    }
    assert.deepEqual([...codes].sort(), [
      'accepted',
      'dateInIllness',
      'dateInPast',
      'sameDate',
      'sessionNotOpen',
    ]);
  });
});
