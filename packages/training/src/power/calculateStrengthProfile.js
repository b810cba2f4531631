import { clampNumber, HOUR_S, MINUTE_S, roundNumber } from '../units.js';
import { sumField } from '../values.js';

/**
 * @typedef {'sprint' | 'attack' | 'climb' | 'ftp'} AxisKey
 * @typedef {'sprinter' | 'attacker' | 'climber' | 'timeTrialist' | 'allRounder'} RiderType
 * @typedef {{ key: AxisKey, durationS: number, powerW: number | null, wPerKg: number | null,
 *   score: number | null }} Axis `score` is 0 at the bottom of the table and 100 at its top.
 */

const AXES = [
  { key: 'sprint', durationS: 5 },
  { key: 'attack', durationS: MINUTE_S },
  { key: 'climb', durationS: 5 * MINUTE_S },
  { key: 'ftp', durationS: HOUR_S },
];

const RIDER_TYPE_BY_KEY = {
  sprint: 'sprinter',
  attack: 'attacker',
  climb: 'climber',
  ftp: 'timeTrialist',
};

/** The bottom and top rows of Coggan's power profile table, in W/kg. It is linear between them. */
const TABLES = {
  men: { sprint: [10.07, 25.18], attack: [5.65, 11.5], climb: [2.33, 7.6], ftp: [1.86, 6.4] },
  women: { sprint: [8.42, 19.42], attack: [4.68, 9.29], climb: [1.88, 6.74], ftp: [1.51, 5.69] },
};

const MIN_SPECIALIST_LEAD = 10;

/**
 * @param {{ curve: { durationS: number, powerW: number }[], ftpW: number | null,
 *   weightKg: number | null, table: 'men' | 'women' }} rider `curve` is from `mergePowerCurves`.
 * @returns {{ axes: Axis[], riderType: RiderType | null, weakestKey: AxisKey | null,
 *   missingKeys: AxisKey[] }} `riderType` and `weakestKey` are null while an axis has no score.
 */
export function calculateStrengthProfile({ curve, ftpW, weightKg, table }) {
  const axes = AXES.map(({ key, durationS }) => {
    const effort = curve.find((candidate) => candidate.durationS === durationS);
    const powerW = (key === 'ftp' ? ftpW : effort?.powerW) ?? null;
    return { key, durationS, powerW, ...scoreEffort(powerW, weightKg, TABLES[table][key]) };
  });
  const missingKeys = axes.filter(({ score }) => score === null).map(({ key }) => key);
  if (missingKeys.length > 0) return { axes, riderType: null, weakestKey: null, missingKeys };

  const [strongest, ...others] = [...axes].sort((left, right) => right.score - left.score);
  const lead = strongest.score - sumField(others, 'score') / others.length;
  return {
    axes,
    riderType: lead >= MIN_SPECIALIST_LEAD ? RIDER_TYPE_BY_KEY[strongest.key] : 'allRounder',
    weakestKey: others[others.length - 1].key,
    missingKeys,
  };
}

function scoreEffort(powerW, weightKg, [bottomWPerKg, topWPerKg]) {
  if (!powerW || !weightKg) return { wPerKg: null, score: null };
  const wPerKg = powerW / weightKg;
  const share = (wPerKg - bottomWPerKg) / (topWPerKg - bottomWPerKg);
  return { wPerKg: roundNumber(wPerKg, 2), score: roundNumber(clampNumber(share, 0, 1) * 100) };
}
