import { createRandom } from './random.js';
import { simulateRide } from './simulateRide.js';

/** @import { ProviderRaceResult } from '../../src/providers/types.js' */
/** @import { RecordedActivity } from '../../src/types.js' */

const WEIGHT_KG = 74;
const PACK_NOISE_W_PER_KG = 0.25;

/** Each row is a duration in seconds, the pack's W/kg and the rider's percentage of FTP. */
// prettier-ignore
const SCRIPTS = {
  dropped: {
    name: 'Harbour Crit', position: 9, finisherCount: 46,
    rows: [
      [60, 3.6, 112], [270, 2.9, 88], [40, 5.0, 150], [380, 2.9, 86], [50, 4.9, 148],
      [380, 2.9, 85], [80, 3.5, 112], [45, 5.3, 116], [90, 3.0, 94], [560, 2.8, 83],
      [35, 4.8, 146], [350, 2.9, 86], [48, 3.3, 112], [5, 3.6, 340], [7, 3.6, 250],
    ],
  },
  strong: {
    name: 'Lunch Sprint League', position: 4, finisherCount: 31,
    rows: [
      [240, 2.9, 88], [30, 4.7, 142], [480, 2.8, 83], [40, 4.8, 144], [650, 2.8, 84],
      [45, 3.3, 110], [15, 3.5, 300],
    ],
  },
  faded: {
    name: 'Ridge Hill Climb', position: 27, finisherCount: 38,
    rows: [
      [420, 3.1, 102], [45, 4.6, 138], [500, 3.1, 98], [50, 4.7, 108], [900, 3.1, 85],
      [40, 4.6, 96], [745, 3.1, 80],
    ],
  },
};

/**
 * @param {{ script: keyof typeof SCRIPTS, start: string, ftpW: number }} race
 * @returns {{ activity: RecordedActivity, result: Omit<ProviderRaceResult, 'activityExternalId'> }}
 *   The same for the same `race`.
 */
export function simulateRace({ script, start, ftpW }) {
  const { name, position, finisherCount, rows } = SCRIPTS[script];
  const random = createRandom(`pack/${start}`);
  const steps = rows.map(([durationS, , targetPctFtp]) => ({ durationS, targetPctFtp }));
  const activity = simulateRide({ name, start, steps, ftpW, isOutdoor: false });
  const packWPerKg = rows.flatMap(([durationS, wPerKg]) =>
    Array.from({ length: durationS }, () =>
      Number((wPerKg + random(-PACK_NOISE_W_PER_KG, PACK_NOISE_W_PER_KG)).toFixed(2)),
    ),
  );
  const { durationS } = activity;
  const placing = { category: 'C', position, finisherCount };
  return { activity, result: { ...placing, start, durationS, weightKg: WEIGHT_KG, packWPerKg } };
}
