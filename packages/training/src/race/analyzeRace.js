import { calculateMean } from '../ride/channels.js';
import { clampNumber, MINUTE_S, roundNumber } from '../units.js';
import { calculateEnergyBalance, estimateCriticalPower } from './criticalPower.js';
import { findSurges } from './findSurges.js';
import { listLessons } from './listLessons.js';

/** @import { RideSamples } from '../ride/types.js' */
/** @import { Reason } from '../types.js' */
/** @import { CriticalPower, RaceResult, Surge } from './types.js' */

/**
 * A part that the data does not allow is null.
 *
 * @typedef {object} RaceAnalysis
 * @property {number | null} durationS Of the analyzed power.
 * @property {(Surge & { tankPct: number | null })[] | null} surges With the tank at their start.
 * @property {'noPower' | 'noField' | 'noWeight' | 'paused' | null} noSurgesCause
 * @property {(CriticalPower & {
 *   energyTank: number[], stepS: number, lowestPct: number, lowestAtS: number, finishPct: number
 * }) | null} tank `energyTank` has the percentage at the start and after every `stepS`.
 * @property {{
 *   best5sW: number, best15sW: number, tankPct: number | null, powerW: number[]
 * } | null} sprint The last minute, with the tank at its start.
 * @property {number | null} fieldPercentile
 * @property {Reason[]} lessons
 */

const SPRINT_WINDOW_S = MINUTE_S;
const MIN_RACE_S = 2 * MINUTE_S;
const MAX_TANK_POINT_COUNT = 300;

const WITHOUT_POWER = {
  durationS: null,
  surges: null,
  noSurgesCause: 'noPower',
  tank: null,
  sprint: null,
  lessons: [],
};

/**
 * @param {object} race
 * @param {RideSamples | null} race.samples
 * @param {RaceResult | null} race.result
 * @param {{ durationS: number, powerW: number }[]} race.bestEfforts The rider's, up to the race.
 * @param {number | null} race.ftpW
 * @param {number | null} race.weightKg
 * @returns {RaceAnalysis}
 */
export function analyzeRace({ samples, result, bestEfforts, ftpW, weightKg }) {
  const fieldPercentile = result && calculatePercentile(result);
  const powerW = samples?.powerW ? selectRacePower(samples, result) : [];
  if (powerW.length < MIN_RACE_S) return { ...WITHOUT_POWER, fieldPercentile };

  const model = estimateCriticalPower(bestEfforts, { ftpW, weightKg });
  const tankPcts = model && calculateTankPcts(powerW, model);
  const getTankPct = (second) => tankPcts && tankPcts[second];
  const packWPerKg = result?.packWPerKg ?? null;
  const noSurgesCause = findNoSurgesCause(samples, result, weightKg);
  const surges = noSurgesCause
    ? null
    : findSurges(
        packWPerKg,
        powerW.map((secondW) => secondW / weightKg),
      ).map((surge) => ({ ...surge, tankPct: getTankPct(surge.startS) }));
  const tank = model && summarizeTank(tankPcts, model);
  const sprint = {
    ...summarizeSprint(powerW.slice(-SPRINT_WINDOW_S)),
    tankPct: getTankPct(powerW.length - SPRINT_WINDOW_S),
  };
  return {
    durationS: powerW.length,
    surges,
    noSurgesCause,
    tank,
    sprint,
    fieldPercentile,
    lessons: listLessons({ surges, tank, sprint, powerW, packWPerKg, weightKg }),
  };
}

// The share of the category's other finishers that the rider beat.
function calculatePercentile({ position, finisherCount }) {
  if (finisherCount < 2) return null;
  return roundNumber(((finisherCount - position) / (finisherCount - 1)) * 100);
}

// Samples omit pauses, so a pause of unknown duration before the finish loses the platform's clock.
function isAlignable({ resumeIndexes, pauseDurationsS }, { startOffsetS, durationS }) {
  return (
    pauseDurationsS !== undefined ||
    resumeIndexes.every((index) => index >= startOffsetS + durationS)
  );
}

// Leaves out the warm-up and the cool-down. Paused seconds, and those before a late recording,
// count as zero watts.
function selectRacePower(samples, result) {
  if (!result || !isAlignable(samples, result)) return samples.powerW;
  const { resumeIndexes, pauseDurationsS = [] } = samples;
  const powerW = new Array(Math.floor(result.durationS)).fill(0);
  let raceS = -result.startOffsetS;
  let pauseIndex = 0;
  samples.powerW.forEach((sampleW, index) => {
    if (index === resumeIndexes[pauseIndex]) {
      raceS += pauseDurationsS[pauseIndex] ?? 0;
      pauseIndex += 1;
    }
    if (raceS >= 0 && raceS < powerW.length) powerW[raceS] = sampleW;
    raceS += 1;
  });
  return powerW.slice(0, Math.max(0, raceS));
}

function findNoSurgesCause(samples, result, weightKg) {
  if (!result?.packWPerKg) return 'noField';
  if (!isAlignable(samples, result)) return 'paused';
  return weightKg ? null : 'noWeight';
}

// The value at index n is the tank after n seconds.
function calculateTankPcts(powerW, model) {
  return [model.capacityJ, ...calculateEnergyBalance(powerW, model)].map((balanceJ) =>
    roundNumber(clampNumber(balanceJ / model.capacityJ, 0, 1) * 100),
  );
}

function summarizeTank(tankPcts, { criticalPowerW, capacityJ, isEstimated }) {
  const durationS = tankPcts.length - 1;
  const stepS = Math.ceil(durationS / MAX_TANK_POINT_COUNT);
  const lowestPct = tankPcts.reduce((lowest, pct) => Math.min(lowest, pct));
  return {
    criticalPowerW: roundNumber(criticalPowerW),
    capacityJ: roundNumber(capacityJ),
    isEstimated,
    stepS,
    energyTank: Array.from(
      { length: Math.ceil(durationS / stepS) + 1 },
      (_, index) => tankPcts[Math.min(index * stepS, durationS)],
    ),
    lowestPct,
    lowestAtS: tankPcts.indexOf(lowestPct),
    finishPct: tankPcts[durationS],
  };
}

function summarizeSprint(powerW) {
  const findBestW = (durationS) => {
    const meansW = powerW
      .slice(durationS - 1)
      .map((_, startS) => calculateMean(powerW.slice(startS, startS + durationS)));
    return roundNumber(Math.max(...meansW));
  };
  return { best5sW: findBestW(5), best15sW: findBestW(15), powerW };
}
