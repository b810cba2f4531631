import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildChannel, buildSamples } from '../../testing/samples.js';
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

const buildTestActivity = (fields, options) =>
  buildActivity({ ...INPUT, ...fields }, { date: '2027-03-02', ftpW: 250, ...options });

describe('buildActivity', () => {
  it('takes the load from normalized power', () => {
    const { tss, isLoadEstimated } = buildTestActivity({ normPowerW: 200 });

    assert.deepEqual({ tss, isLoadEstimated }, { tss: 64, isLoadEstimated: false });
  });

  it('labels a load from average power as an estimate', () => {
    assert.equal(buildTestActivity({ avgPowerW: 200 }).isLoadEstimated, true);
  });

  it('scales the planned load by time without power', () => {
    assert.equal(buildTestActivity({}, { session: THRESHOLD_SESSION }).tss, 66);
  });

  it('counts 65 an hour for a run without a distance or a session', () => {
    assert.equal(buildTestActivity({ sport: 'run' }).tss, 65);
  });

  it('counts 50 an hour without an FTP or a session', () => {
    assert.equal(buildTestActivity({ normPowerW: 200, durationS: 5400 }, { ftpW: null }).tss, 75);
  });

  it('ignores running power', () =>
    assert.equal(buildTestActivity({ sport: 'run', normPowerW: 300 }).loadMethod, 'duration'));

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
      assert.equal(buildTestActivity(fields, options).rideType, expected));
  }
});

describe('buildActivity with samples', () => {
  const buildFromPower = (powerW, options) =>
    buildTestActivity(
      { durationS: powerW.length },
      { samples: buildSamples({ powerW }), ...options },
    );
  const buildRepeats = (count, durationS, powerW) =>
    new Array(count).fill(buildChannel([durationS, powerW], [900, 100])).flat();

  it('gives 102 for 30 minutes at 100 W and 30 minutes at 300 W', () => {
    assert.equal(Math.round(buildFromPower(buildChannel([1800, 100], [1800, 300])).tss), 102);
  });

  it('records the method and the FTP that it used', () => {
    const { loadMethod, ftpW, hasSamples } = buildFromPower(buildChannel([3600, 200]));

    assert.deepEqual([loadMethod, ftpW, hasSamples], ['power', 250, true]);
  });

  for (const [name, powerW, expected] of [
    ['3 x 12 minutes at 98%', buildRepeats(3, 720, 245), 'hard'],
    ['3 x 6 minutes at 98%', buildRepeats(3, 360, 245), 'easy'],
    ['5 x 2 minutes at 110%', buildRepeats(5, 120, 275), 'hard'],
    ['4 x 2 minutes at 110%', buildRepeats(4, 120, 275), 'easy'],
  ]) {
    it(`classifies ${name} as ${expected}`, () =>
      assert.equal(buildFromPower(powerW).rideType, expected));
  }
});

describe('buildActivity without power', () => {
  const athlete = { restingHr: 50, maxHr: 190, thresholdHr: 170, thresholdPaceSPerKm: 270 };
  const samples = buildSamples({ heartRateBpm: buildChannel([600, 145], [600, null]) });
  const run = { sport: 'run', durationS: 1800, distanceM: 6000, hrAvg: 145, normPowerW: 300 };
  const session = THRESHOLD_SESSION;

  for (const [name, fields, options, expected] of [
    ['30 minutes at 5:00/km', run, { athlete }, ['pace', 40.5]],
    ['an average heart rate', { hrAvg: 145 }, { athlete, session }, ['heartRate', 56.2]],
    ['heart rate for part of the ride', {}, { athlete, samples }, ['heartRate', 56.2]],
    ["heart rate without the rider's values", { hrAvg: 145 }, { session }, ['plan', 66]],
    ['time alone', {}, { athlete }, ['duration', 50]],
  ]) {
    it(`uses the method ${expected[0]} for ${name}`, () => {
      const { loadMethod, tss } = buildTestActivity(fields, options);

      assert.deepEqual([loadMethod, tss], expected);
    });
  }

  it('classifies an hour near threshold heart rate as hard', () => {
    assert.equal(buildTestActivity({ hrAvg: 162 }, { athlete }).rideType, 'hard');
  });
});
