import { createLoop, parkLoop } from '../../dev/fakes/gps/paths.js';
import { createSimulatedGps } from '../../dev/fakes/gps/receiver.js';
import { createOdometer } from '../../src/recording/gps/odometer.js';
import { createAscentCounter } from '../../src/recording/outdoor/ascent.js';

const DISTANCE_M = 10_000;
const TRACK = { straightM: 84.39, radiusM: 36.8 };
const TUNNEL = { startM: 3020, endM: 3170 };
const STOPS = [
  { atM: 2000, durationS: 45 },
  { atM: 5000, durationS: 300 },
  { atM: 8000, durationS: 20 },
];

const listBend = (centerEastM, startAngle) =>
  Array.from({ length: 31 }, (_, index) => {
    const angle = startAngle + (Math.PI * index) / 30;
    return [centerEastM + TRACK.radiusM * Math.cos(angle), TRACK.radiusM * Math.sin(angle)];
  });

const pairValues = (values) =>
  Array.from({ length: values.length / 2 }, (_, index) => values.slice(2 * index, 2 * index + 2));

/** The smoothing constants were chosen on other shapes and noise models than these. */
export const SHAPES = {
  'park loop': parkLoop,
  'out and back': createLoop(pairValues([0, 0, 1500, 300, 2400, 0, 1500, 300])),
  'city blocks': createLoop(
    pairValues([0, 0, 400, 0, 400, 180, 650, 180, 650, 500, 300, 500, 300, 340, 0, 340]),
  ),
  '400 m track': createLoop([
    ...listBend(TRACK.straightM, -Math.PI / 2),
    ...listBend(0, Math.PI / 2),
  ]),
};

export const NOISE_MODELS = {
  'open sky': { accuracyM: 4, whiteM: 0.7, driftM: 2, driftS: 120, hasSpeed: true },
  'white noise': { accuracyM: 6, whiteM: 4 },
  'slow drift': { accuracyM: 12, whiteM: 0.5, driftM: 8, driftS: 180 },
  'drift under trees': { accuracyM: 9, whiteM: 2, driftM: 4, driftS: 50, hasSpeed: true },
  'reflections and losses': {
    accuracyM: 10,
    whiteM: 2.5,
    driftM: 4,
    driftS: 90,
    jumpShare: 0.015,
    lossShare: 0.1,
    hasSpeed: true,
  },
};

/**
 * Covers 10 km at a varying speed, with a tunnel and three stops.
 *
 * @param {{ shape: string, noise: string, seed: number, sport?: 'run' | 'cycle' }} scenario
 * @returns {number} The odometer's error, in percent of the true distance.
 */
export function measureDistanceErrorPct({ shape, noise, seed, sport = 'run' }) {
  const meanSpeedMps = { run: 3.1, cycle: 7.5 }[sport];
  let nowMs = 0;
  let reading = null;
  const odometer = createOdometer(sport);
  const gps = createSimulatedGps({ now: () => nowMs }, { getPoint: SHAPES[shape], seed });
  gps.location.subscribe({
    onAccess: () => {},
    onFix: (fix) => (reading = odometer.addFix(fix) ?? reading),
  });

  function advanceSecond(speedMps) {
    const isInTunnel = gps.getDistanceM() > TUNNEL.startM && gps.getDistanceM() < TUNNEL.endM;
    gps.setConditions({
      speedMps,
      noise: { ...NOISE_MODELS[noise], ...(isInTunnel && { lossShare: 1 }) },
    });
    nowMs += 1000;
    gps.advanceSecond();
  }

  for (const { atM, durationS } of [...STOPS, { atM: DISTANCE_M, durationS: 0 }]) {
    while (gps.getDistanceM() < atM) {
      advanceSecond(meanSpeedMps * (1 + 0.2 * Math.sin(nowMs / 1e5)));
    }
    for (let second = 0; second < durationS; second += 1) advanceSecond(0);
  }
  return (reading.distanceM / gps.getDistanceM() - 1) * 100;
}

/**
 * @param {{ noise: string, seed: number }} scenario
 * @returns {number} The ascent that a flat 10 km run shows.
 */
export function measureFlatAscentM({ noise, seed }) {
  let nowMs = 0;
  const odometer = createOdometer('run');
  const ascent = createAscentCounter();
  const gps = createSimulatedGps({ now: () => nowMs }, { getAltitudeM: () => 40, seed });
  gps.setConditions({ noise: NOISE_MODELS[noise] });
  gps.location.subscribe({
    onAccess: () => {},
    onFix(fix) {
      const reading = odometer.addFix(fix);
      if (reading) ascent.addAltitude(reading.altitudeM, reading.accuracyM);
    },
  });
  while (gps.getDistanceM() < DISTANCE_M) {
    nowMs += 1000;
    gps.advanceSecond();
  }
  return ascent.getAscentM();
}
