import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildActivity } from './buildActivity.js';

const INPUT = {
  id: 'a',
  source: 'app',
  sport: 'cycle',
  start: '2027-03-02T18:00:00Z',
  durationS: 3600,
};
const THRESHOLD_SESSION = {
  id: 's',
  kind: 'threshold',
  role: null,
  durationS: 4800,
  plannedTss: 88,
};

const build = (fields, options) =>
  buildActivity({ ...INPUT, ...fields }, { date: '2027-03-02', ftpW: 250, ...options });

describe('buildActivity', () => {
  it('takes the load from normalized power', () => {
    const { tss, isLoadEstimated } = build({ normPowerW: 200 });

    assert.deepEqual({ tss, isLoadEstimated }, { tss: 64, isLoadEstimated: false });
  });

  it('labels a load from average power as an estimate', () => {
    assert.equal(build({ avgPowerW: 200 }).isLoadEstimated, true);
  });

  it('scales the planned load by time without power', () => {
    assert.equal(build({}, { session: THRESHOLD_SESSION }).tss, 66);
  });

  it('counts 50 an hour without an FTP or a session', () => {
    assert.equal(build({ normPowerW: 200, durationS: 5400 }, { ftpW: null }).tss, 75);
  });

  it('ignores running power', () => assert.equal(build({ sport: 'run', normPowerW: 300 }).tss, 50));

  for (const [name, fields, options, expected] of [
    ['30 minutes at IF 0.85', { durationS: 1800, normPowerW: 213 }, {}, 'hard'],
    ['25 minutes at IF 0.85', { durationS: 1500, normPowerW: 213 }, {}, 'easy'],
    ['20 minutes above 95%', { durationS: 1200, normPowerW: 240 }, {}, 'hard'],
    ['150 steady minutes', { durationS: 9000, normPowerW: 170 }, {}, 'long'],
    ['a ride that felt hard', { perceivedEffort: 'hard' }, {}, 'hard'],
    ['a hard session without power', {}, { session: THRESHOLD_SESSION }, 'hard'],
    ['a hard session at its power', { normPowerW: 203 }, { session: THRESHOLD_SESSION }, 'hard'],
    ['a hard session ridden gently', { normPowerW: 170 }, { session: THRESHOLD_SESSION }, 'easy'],
    ['the start of a hard session', { durationS: 900 }, { session: THRESHOLD_SESSION }, 'easy'],
  ]) {
    it(`classifies ${name} as ${expected}`, () =>
      assert.equal(build(fields, options).rideType, expected));
  }
});
