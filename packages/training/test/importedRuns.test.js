import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildActivity } from '../src/index.js';
import { calculateRunDistanceM } from '../src/load/runningPace.js';
import { buildRunner } from '../testing/riders.js';
import { saveActivity, startSeasonAt } from '../testing/season.js';
import { findSessionOn } from '../testing/sessions.js';

describe('an imported run on the day of a threshold session', () => {
  const date = '2027-03-30';
  const step = startSeasonAt(buildRunner(), date);
  const session = findSessionOn(step.plan, date);

  function getStatusAfterRun(distanceM) {
    const { durationS } = session;
    const run = buildActivity(
      { id: 'run', source: 'file', sport: 'run', start: `${date}T07:00:00Z`, durationS, distanceM },
      { date, session, athlete: { thresholdPaceSPerKm: 300 } },
    );
    return findSessionOn(saveActivity(step, run).plan, date).status;
  }

  it('completes it at the pace of its steps', () => {
    assert.equal(getStatusAfterRun(calculateRunDistanceM(session.intervals, 300)), 'done');
  });

  it('leaves it open at an easy pace', () => {
    const easySteps = [{ durationS: session.durationS, targetPctFtp: 80 }];

    assert.equal(getStatusAfterRun(calculateRunDistanceM(easySteps, 300)), 'planned');
  });
});
