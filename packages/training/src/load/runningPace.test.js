import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { getIntensityZone } from './intensity.js';
import {
  calculateRunDistanceM,
  calculateTargetPace,
  calculateThresholdPace,
  estimateThresholdPace,
  predictRaceS,
  RACE_DISTANCES_M,
  WALK_PCT,
} from './runningPace.js';

describe('calculateThresholdPace', () => {
  it('is the pace of a one-hour race', () => {
    assert.equal(calculateThresholdPace({ distanceM: 12_000, durationS: 3600 }), 300);
  });

  it('is 4:15 a kilometre for 5 km in 20 minutes', () => {
    assert.equal(Math.round(calculateThresholdPace({ distanceM: 5000, durationS: 1200 })), 255);
  });

  for (const [name, distanceM] of Object.entries(RACE_DISTANCES_M)) {
    it(`predicts the ${name} result that it came from, to the second`, () => {
      const durationS = Math.round((distanceM / 5000) * 24 * 60);

      const thresholdPaceSPerKm = calculateThresholdPace({ distanceM, durationS });

      assert.equal(predictRaceS(distanceM, thresholdPaceSPerKm), durationS);
    });
  }
});

describe('predictRaceS', () => {
  it("follows Riegel's formula up to the half marathon", () => {
    assert.equal(predictRaceS(21_098, 300), Math.round(3600 * (21_098 / 12_000) ** 1.06));
  });

  it("gives a slower marathon than Riegel's formula", () => {
    assert.ok(predictRaceS(42_195, 300) > 3600 * (42_195 / 12_000) ** 1.06 + 300);
  });
});

describe('calculateTargetPace', () => {
  it('divides the pace by the share of speed', () =>
    assert.equal(calculateTargetPace(80, 300), 375));
  it('is null without a threshold pace', () => assert.equal(calculateTargetPace(80, null), null));
  it('is null for a walk', () => assert.equal(calculateTargetPace(WALK_PCT, 300), null));
});

it('adds up the distance of each step at its speed', () => {
  const intervals = [
    { durationS: 750, targetPctFtp: 80 },
    { durationS: 1500, targetPctFtp: 100 },
  ];

  assert.equal(calculateRunDistanceM(intervals, 300), 7000);
});

it('starts the pace zones at 0, 80, 87, 95, 105 and 119%', () => {
  const zones = [79, 80, 87, 95, 105, 119].map((pct) => getIntensityZone(pct, 'run'));

  assert.deepEqual(zones, [1, 2, 3, 4, 5, 6]);
});

describe('estimateThresholdPace', () => {
  const race = { sport: 'run', distanceM: 5000, durationS: 1200 };

  it('takes the best run', () => {
    const jog = { ...race, durationS: 1800 };

    assert.deepEqual(estimateThresholdPace([jog, race]), {
      thresholdPaceSPerKm: 255,
      activity: race,
    });
  });

  for (const [description, fields] of [
    ['a ride', { sport: 'cycle' }],
    ['a run without a distance', { distanceM: null }],
    ['a run of under 12 minutes', { distanceM: 2500, durationS: 600 }],
    ['a speed that nobody runs', { distanceM: 12_000 }],
  ]) {
    it(`ignores ${description}`, () =>
      assert.equal(estimateThresholdPace([{ ...race, ...fields }]), null));
  }
});
