import { WORKOUT_TEMPLATES } from '../workouts/library.js';
import { CYCLING_RULES } from './cycling.js';
import { RUNNING_RULES } from './running.js';

/** @import { GoalEvent, Phase, PlanSettings, Sport, Workout } from '../types.js' */

/**
 * Everything in which the sports differ. The rest of the engine is shared, and says "ride" for a
 * session of either sport and "% FTP" for a share of threshold power or threshold speed.
 *
 * @typedef {object} SportRules
 * @property {string[]} goalTypes
 * @property {{ min: number, max: number }} goalDistanceM
 * @property {'ftpW' | 'thresholdPaceSPerKm'} thresholdField The setting that a test finds.
 * @property {(settings: PlanSettings) => number} estimateFinishS
 * @property {(settings: PlanSettings) => number} estimateGoalPct The intensity of the goal event.
 * @property {boolean} hasVirtualRaces
 *
 * @property {number} tssPerHour Of ordinary mixed training.
 * @property {number[]} zoneLowerBoundsPct
 * @property {{ hardIntensityFactor: number, minLongS: number }} activity Classifies a recording.
 *
 * @property {object} ramp
 * @property {number} ramp.maxWeeklyFitnessGain
 * @property {number} ramp.maxDailyTssAboveFitness Sizes a new week. The gap to the ceiling lets a
 *   missed session pass without changing later weeks.
 * @property {number} ramp.minWeekS
 * @property {number} ramp.minWeeklyGrowthS
 * @property {number[]} ramp.fitnessByFirstStep The start fitness from which each step is the first.
 *
 * @property {object} week
 * @property {number} week.minMeanSessionS A further day is used only above this mean duration.
 * @property {number} week.minLongestForHardS Hard sessions wait for a recent session this long.
 * @property {number} week.minDaysForTwoHardDays
 * @property {number[]} week.longShareByDayCount
 * @property {{ usualS: number, maxS: number, maxLongShare: number }} week.hard
 * @property {{ usualS: number, minCapS: number, maxS: number, maxLongShare: number }} week.easy
 * @property {{ weight: number, isRecovery: boolean }} week.afterLong The day after the long one.
 * @property {{ polarized: number, timeCrunched: number }} week.maxWorkShare
 * @property {number} week.maxRecoveryS
 * @property {number} week.minLongShareKept The long day gives up time, down to this share of its
 *   usual, so that an easy week keeps all of its days.
 * @property {{ durationShare: number, maxLongShare: number, pctOptions: number[], smallWeekPctOptions?: number[] }} recoveryWeek
 *   `maxLongShare` is of the recent longest session. `smallWeekPctOptions` make up for short
 *   sessions, a third of which is warm-up and cool-down.
 *
 * @property {object} longRide
 * @property {number} longRide.minS A shorter session on the long day is an easy one.
 * @property {number} longRide.maxS
 * @property {{ factor: number, extraS: number }} longRide.growth Over the recent longest.
 * @property {number} longRide.historyDayCount
 * @property {number} longRide.stepS A limited duration is a multiple of this.
 * @property {Record<Phase, number>} longRide.effortMinutes 0 for a phase without efforts.
 * @property {number} longRide.effortIntervalS It holds one effort for each such span.
 *
 * @property {object} taper
 * @property {boolean} taper.hasDressRehearsal The final long ride covers 70% of the event, and its
 *   week is exempt from the ceilings. Otherwise it is shorter than those before it.
 * @property {(goalEvent: GoalEvent) => number} taper.countWeeks Up to the final long ride's week.
 * @property {number} taper.finalLongRideLeadDays The least number of days before the goal.
 * @property {{ durationS: number, weekShare: number, longestShare: number }} taper.rideCap In race
 *   week: the larger of the first two, within that share of the recent longest session.
 * @property {number} taper.maxOpenersS
 * @property {number} taper.maxLastDaysS Any session of the two days before the goal.
 * @property {{ light: number, full: number }} taper.easyPct
 * @property {{ eventShare: number, sufficientS: number }} taper.minLongestRide Below the lesser of
 *   these, the goal is a stretch.
 *
 * @property {{ spinS: number, easyS: number, addedSpinS: number }} maxEasyDayS After an illness or
 *   the goal, and for a recovery session that the rider adds.
 * @property {{ minS: number, maxS: number, needsHardDay: boolean }} test
 * @property {{ stepPct: number, threshold: number, vo2: number }} easingFloorsPct
 * @property {{ share: number, minS: number, maxS: number }} minMargin Warm-up and cool-down together.
 * @property {Record<'warmup' | 'warmupEnd' | 'rest' | 'steady' | 'cooldown' | 'spinMargin', number>} easyPct
 * @property {Record<string, Workout | null>} workouts The fixed workouts, by their job.
 * @property {{ maxLongestSessionS: number, workouts: Workout[] } | null} introduction One workout
 *   for each of the first weeks of someone whose longest session is below the limit.
 */

/** @type {Record<Sport, SportRules>} */
export const RULES_BY_SPORT = { cycle: CYCLING_RULES, run: RUNNING_RULES };

/**
 * @param {Pick<Workout, 'id'> | null} workout
 * @returns {Sport}
 */
export function getWorkoutSport(workout) {
  return WORKOUT_TEMPLATES[workout?.id]?.sport ?? 'cycle';
}

/**
 * @param {Pick<Workout, 'id'>} workout
 * @returns {SportRules}
 */
export function getWorkoutRules(workout) {
  return RULES_BY_SPORT[getWorkoutSport(workout)];
}
