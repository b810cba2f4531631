import { LIMITS } from '../limits.js';
import { clampNumber, HOUR_S, MINUTE_S } from '../units.js';

/** @import { GoalEvent } from '../types.js' */

const KMH_PER_MPS = 3.6;
const GRAVITY_MPS2 = 9.81;
const AIR_DENSITY_KG_PER_M3 = 1.225;
const DRIVETRAIN_EFFICIENCY = 0.976;
/** Added to the rider wherever a mass is simulated. */
export const BIKE_MASS_KG = 9;

const SURFACES = {
  road: { dragAreaM2: 0.32, rollingResistance: 0.005, maxSpeedKmh: 60, defaultSpeedKmh: 27 },
  gravel: { dragAreaM2: 0.36, rollingResistance: 0.012, maxSpeedKmh: 40, defaultSpeedKmh: 22 },
};

/** The share of FTP that a rider holds for a duration; linear in log time between the points. */
const SUSTAINABLE_POWER = [
  { durationS: HOUR_S, ftpShare: 1 },
  { durationS: 3 * HOUR_S, ftpShare: 0.8 },
  { durationS: 6 * HOUR_S, ftpShare: 0.7 },
  { durationS: 12 * HOUR_S, ftpShare: 0.6 },
];

// Without a course file, the ascent is one climb, its descent, and flat road for the rest.
const DEFAULT_ASCENT_M_PER_KM = 8;
const TYPICAL_CLIMB_GRADE = 0.05;

// Shares of the day's power, at TYPICAL_CLIMB_GRADE or steeper.
const CLIMB_POWER_SHARE = 1.05;
const DESCENT_POWER_SHARE = 0.5;

const SPEED_BISECTION_COUNT = 24;
/** Power depends on the duration and the duration on power; a few rounds converge. */
export const PACING_ITERATION_COUNT = 4;

/**
 * @param {number} durationS
 * @returns {number} The share of FTP that a rider can hold for `durationS`.
 */
export function estimateSustainableShare(durationS) {
  const index = SUSTAINABLE_POWER.findIndex((point) => point.durationS >= durationS);
  if (index === 0) return SUSTAINABLE_POWER[0].ftpShare;
  if (index === -1) return SUSTAINABLE_POWER[SUSTAINABLE_POWER.length - 1].ftpShare;
  const [from, to] = SUSTAINABLE_POWER.slice(index - 1);
  const position = Math.log(durationS / from.durationS) / Math.log(to.durationS / from.durationS);
  return from.ftpShare + (to.ftpShare - from.ftpShare) * position;
}

/**
 * Steady speed in still air, by the model of Martin et al. (1998).
 *
 * @param {{ powerW: number, massKg: number, grade: number, surface: 'road' | 'gravel' }} ride
 *   `massKg` includes the bike, and a `grade` of 0.07 is 7%.
 * @returns {number}
 */
export function calculateSpeedKmh({ powerW, massKg, grade, surface }) {
  const { dragAreaM2, rollingResistance, maxSpeedKmh } = SURFACES[surface];
  const resistanceN =
    (massKg * GRAVITY_MPS2 * (grade + rollingResistance)) / Math.sqrt(1 + grade * grade);
  let lowMps = 0;
  let highMps = maxSpeedKmh / KMH_PER_MPS;
  for (let iteration = 0; iteration < SPEED_BISECTION_COUNT; iteration += 1) {
    const speedMps = (lowMps + highMps) / 2;
    const dragN = 0.5 * AIR_DENSITY_KG_PER_M3 * dragAreaM2 * speedMps * speedMps;
    if ((resistanceN + dragN) * speedMps < powerW * DRIVETRAIN_EFFICIENCY) lowMps = speedMps;
    else highMps = speedMps;
  }
  return highMps * KMH_PER_MPS;
}

/**
 * @param {number} lengthM
 * @param {Parameters<typeof calculateSpeedKmh>[0]} ride
 * @returns {number} The time for `lengthM` at a steady power and grade.
 */
export function calculateRideS(lengthM, ride) {
  return (lengthM * KMH_PER_MPS) / calculateSpeedKmh(ride);
}

/**
 * @param {number} grade
 * @returns {number} The share of the day's power at that grade: 1 on the flat, more uphill and less
 *   downhill.
 */
export function getTerrainPowerShare(grade) {
  const steepness = Math.min(Math.abs(grade) / TYPICAL_CLIMB_GRADE, 1);
  return 1 + ((grade > 0 ? CLIMB_POWER_SHARE : DESCENT_POWER_SHARE) - 1) * steepness;
}

/**
 * @param {GoalEvent['type']} goalType
 * @returns {'road' | 'gravel'}
 */
export function getSurface(goalType) {
  return goalType === 'gravel' ? 'gravel' : 'road';
}

/**
 * @param {GoalEvent} goalEvent
 * @param {{ ftpW?: number | null, weightKg?: number | null }} [rider]
 * @returns {number | null} The event's own `estFinishS`, else an estimate in whole minutes, else
 *   null when it has no distance either.
 */
export function estimateFinishS(goalEvent, { ftpW, weightKg } = {}) {
  const { estFinishS, distanceM, type } = goalEvent;
  if (estFinishS) return estFinishS;
  if (!distanceM) return null;

  const surface = getSurface(type);
  let finishS = (distanceM * KMH_PER_MPS) / SURFACES[surface].defaultSpeedKmh;
  if (ftpW && weightKg) {
    for (let iteration = 0; iteration < PACING_ITERATION_COUNT; iteration += 1) {
      const powerW = ftpW * estimateSustainableShare(finishS);
      finishS = calculateCourseS(goalEvent, { powerW, massKg: weightKg + BIKE_MASS_KG, surface });
    }
  }
  const { min, max } = LIMITS.goalDurationS;
  return clampNumber(Math.round(finishS / MINUTE_S) * MINUTE_S, min, max);
}

function calculateCourseS({ distanceM, ascentM }, ride) {
  const totalAscentM = ascentM ?? (distanceM / 1000) * DEFAULT_ASCENT_M_PER_KM;
  const climbM = Math.min(totalAscentM / TYPICAL_CLIMB_GRADE, distanceM / 2);
  const grade = climbM > 0 ? totalAscentM / climbM : 0;
  const calculateSectionS = (lengthM, sectionGrade, powerShare) =>
    calculateRideS(lengthM, { ...ride, grade: sectionGrade, powerW: ride.powerW * powerShare });
  return (
    calculateSectionS(climbM, grade, CLIMB_POWER_SHARE) +
    calculateSectionS(climbM, -grade, DESCENT_POWER_SHARE) +
    calculateSectionS(distanceM - 2 * climbM, 0, 1)
  );
}
