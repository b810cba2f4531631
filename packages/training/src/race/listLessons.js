import { calculateMean } from '../ride/channels.js';
import { roundNumber } from '../units.js';
import { MIN_ANSWER_SHARE } from './findSurges.js';

/** @import { Reason } from '../types.js' */
/** @import { RaceAnalysis } from './analyzeRace.js' */

/**
 * @typedef {Pick<RaceAnalysis, 'surges' | 'sprint' | 'tank'> & {
 *   powerW: number[], packWPerKg: number[] | null, weightKg: number | null
 * }} LessonInput
 */

const MAX_LESSON_COUNT = 3;
const LOW_TANK_PCT = 35;
const UNUSED_TANK_PCT = 60;
const MIN_WASTED_SHARE = 0.05;
const MIN_PACING_CHANGE_SHARE = 0.08;
const MIN_SPRINT_AVERAGE_RATIO = 1.5;
const MIN_HELD_SPRINT_SHARE = 0.75;

/** The lesson codes with their facts, from what cost the most to what went well. */
export const RACE_LESSON_CODES = [
  'missedOnLowTank', // surgeNumber, startS, tankPct
  'missedSurge', // surgeNumber, startS, durationS, shortfallW
  'workedBetweenSurges', // excessW
  'lowTankBeforeSprint', // tankPct
  'faded', // firstW, lastW
  'unusedTank', // tankPct
  'sprintFaded', // best5sW, best15sW
  'noSprint', // best5sW, averageW
  'answeredAll', // surgeCount
  'finishedStronger', // firstW, lastW
  'sprintHeld', // best5sW, best15sW
  'evenPacing', // firstW, lastW
];

function findSurgeLesson({ surges, weightKg }) {
  if (!surges?.length) return null;
  const index = surges.findIndex(({ isAnswered }) => !isAnswered);
  if (index < 0) return { code: 'answeredAll', facts: { surgeCount: surges.length } };

  const { startS, durationS, packWPerKg, riderWPerKg, tankPct } = surges[index];
  const facts = { surgeNumber: index + 1, startS };
  if (tankPct !== null && tankPct < LOW_TANK_PCT) {
    return { code: 'missedOnLowTank', facts: { ...facts, tankPct } };
  }
  const shortfallW = Math.ceil((packWPerKg * MIN_ANSWER_SHARE - riderWPerKg) * weightKg);
  return {
    code: 'missedSurge',
    facts: { ...facts, durationS, shortfallW: Math.max(1, shortfallW) },
  };
}

// After a missed surge the rider is chasing, so only the riding before it is compared.
function findDraftingLesson({ surges, powerW, packWPerKg, weightKg }) {
  if (!surges) return null;
  const firstMissS = surges.find(({ isAnswered }) => !isAnswered)?.startS ?? Infinity;
  const endS = Math.min(firstMissS, powerW.length, packWPerKg.length);
  const betweenSurgesFlags = new Array(endS).fill(true);
  for (const { startS, durationS } of surges) {
    betweenSurgesFlags.fill(false, startS, startS + durationS);
  }
  const isBetweenSurges = (_, second) => betweenSurgesFlags[second];
  const packW = calculateMean(packWPerKg.filter(isBetweenSurges)) * weightKg;
  const excessW = calculateMean(powerW.filter(isBetweenSurges)) - packW;
  return excessW > packW * MIN_WASTED_SHARE
    ? { code: 'workedBetweenSurges', facts: { excessW: roundNumber(excessW) } }
    : null;
}

function findTankLesson({ tank, sprint }) {
  if (!tank) return null;
  if (sprint.tankPct < LOW_TANK_PCT) {
    return { code: 'lowTankBeforeSprint', facts: { tankPct: sprint.tankPct } };
  }
  return tank.finishPct >= UNUSED_TANK_PCT
    ? { code: 'unusedTank', facts: { tankPct: tank.finishPct } }
    : null;
}

function findPacingLesson({ powerW }) {
  const thirdS = Math.floor(powerW.length / 3);
  const firstW = roundNumber(calculateMean(powerW.slice(0, thirdS)));
  const lastW = roundNumber(calculateMean(powerW.slice(-thirdS)));
  const facts = { firstW, lastW };
  if (Math.abs(lastW - firstW) <= firstW * MIN_PACING_CHANGE_SHARE) {
    return { code: 'evenPacing', facts };
  }
  return { code: lastW < firstW ? 'faded' : 'finishedStronger', facts };
}

function findSprintLesson({ sprint: { best5sW, best15sW }, powerW }) {
  const averageW = roundNumber(calculateMean(powerW));
  if (best5sW <= averageW * MIN_SPRINT_AVERAGE_RATIO) {
    return { code: 'noSprint', facts: { best5sW, averageW } };
  }
  const code = best15sW < best5sW * MIN_HELD_SPRINT_SHARE ? 'sprintFaded' : 'sprintHeld';
  return { code, facts: { best5sW, best15sW } };
}

const RULES = [
  findSurgeLesson,
  findDraftingLesson,
  findTankLesson,
  findPacingLesson,
  findSprintLesson,
];

/**
 * @param {LessonInput} race
 * @returns {Reason[]} Two or three, since pacing and the sprint always give one each.
 */
export function listLessons(race) {
  const getRank = ({ code }) => RACE_LESSON_CODES.indexOf(code);
  return RULES.map((findLesson) => findLesson(race))
    .filter(Boolean)
    .sort((left, right) => getRank(left) - getRank(right))
    .slice(0, MAX_LESSON_COUNT);
}
