import { toWeekday } from '../dates.js';
import { RULES_BY_SPORT } from '../sports/sportRules.js';
import { clampNumber, floorToMinutes, MINUTE_S } from '../units.js';
import { sumField } from '../values.js';
import { fitWorkout, limitWork } from '../workouts/fitWorkout.js';
import { createWorkout } from '../workouts/library.js';
import { getFocus } from '../workouts/progressions.js';

/** @import { Phase, PlanSettings, Workout } from '../types.js' */
/** @import { Slot } from './allocateWeek.js' */

/** @typedef {Slot & { workout: Workout }} Prescription */

const POLARIZED_MIN_HOURS = 6;
const MAX_EFFORT_COUNT = 4;

/**
 * Two [workout id, % FTP] for the long ride, which alternate from week to week. Without a
 * percentage, the efforts are at the goal's intensity. Null is a week without efforts.
 */
// prettier-ignore
const LONG_EFFORTS_BY_FOCUS = {
  endurance: [['longTempo', 80], ['longClimbs', 84]],
  climbing: [['longClimbs', 84], ['longClimbs', 86]],
  gravel: [['longLowCadence', 82], ['longTempo', 80]],
  speed: [['longTempo', 82], ['longTempo', 85]],
  punch: [['longTempo', 80], ['longClimbs', 86]],
  fiveK: [['longStrongFinish', 90], null],
  tenK: [['longStrongFinish', 90], null],
  half: [['longRacePace'], null],
  marathon: [['longRacePace'], null],
};

const TEMPO_EFFORT_MINUTES = { base: 8, build: 14, peak: 15, taper: 10, maintenance: 10 };
const MAX_TEMPO_SHARE = 0.5;
const MIN_TEMPO_S = 16 * MINUTE_S;

/**
 * Gives each slot of a load week its workout.
 *
 * @param {PlanSettings} settings
 * @param {Slot[]} slots
 * @param {object} week
 * @param {Phase} week.phase
 * @param {number} week.weekIndex Rotates the variants.
 * @param {(slot: Slot, index: number) => Workout} week.chooseHardWorkout Called for each hard slot.
 * @returns {Prescription[]}
 */
export function prescribeWeek(settings, slots, { phase, weekIndex, chooseHardWorkout }) {
  const rules = RULES_BY_SPORT[settings.sport];
  const isPolarized = settings.hoursPerWeek >= POLARIZED_MIN_HOURS;
  const maxWorkS =
    sumField(slots, 'durationS') *
    rules.week.maxWorkShare[isPolarized ? 'polarized' : 'timeCrunched'];
  const hardPrescriptions = prescribeHardSlots(slots, chooseHardWorkout, maxWorkS);
  const longPrescriptions = slots
    .filter(({ type }) => type === 'long')
    .map((slot) => ({
      ...slot,
      workout: chooseLongWorkout(
        settings,
        slot,
        phase,
        weekIndex,
        maxWorkS - sumWorkS(hardPrescriptions),
      ),
    }));

  const prescriptions = [...hardPrescriptions, ...longPrescriptions];
  for (const slot of slots.filter(({ type }) => type === 'easy')) {
    const spareWorkS = maxWorkS - sumWorkS(prescriptions);
    const workout = chooseEasyWorkout(rules, slot, prescriptions, { phase, weekIndex, spareWorkS });
    prescriptions.push({ ...slot, workout });
  }
  return prescriptions;
}

function sumWorkS(prescriptions) {
  return prescriptions.reduce(
    (sum, { workout }) => sum + workout.repetitionCount * workout.repetitionS,
    0,
  );
}

function prescribeHardSlots(slots, chooseHardWorkout, maxWorkS) {
  const hardPrescriptions = slots
    .filter(({ type }) => type === 'hard')
    .map((slot, index) => ({
      ...slot,
      workout: fitWorkout(chooseHardWorkout(slot, index), slot.durationS),
    }));
  const workS = sumWorkS(hardPrescriptions);
  if (workS <= maxWorkS) return hardPrescriptions;
  return hardPrescriptions.map((slot) => ({
    ...slot,
    workout: limitWork(slot.workout, (sumWorkS([slot]) * maxWorkS) / workS),
  }));
}

function chooseLongWorkout(settings, { durationS }, phase, weekIndex, spareWorkS) {
  const { longRide, workouts, estimateGoalPct } = RULES_BY_SPORT[settings.sport];
  if (durationS < longRide.minS) return workouts.easy;
  const efforts = LONG_EFFORTS_BY_FOCUS[getFocus(settings.goalEvent)][weekIndex % 2];
  const repetitionS = longRide.effortMinutes[phase] * MINUTE_S;
  const isSteadyWeek = (phase === 'base' || phase === 'maintenance') && weekIndex % 3 === 0;
  if (isSteadyWeek || !efforts || repetitionS === 0) return workouts.long;

  const repetitionCount = Math.min(
    MAX_EFFORT_COUNT,
    Math.floor(durationS / longRide.effortIntervalS),
    Math.floor(spareWorkS / repetitionS),
  );
  if (repetitionCount < 1) return workouts.long;
  const [id, pctFtp = estimateGoalPct(settings)] = efforts;
  return createWorkout(id, pctFtp, repetitionCount, repetitionS);
}

function chooseEasyWorkout(
  { week, workouts },
  { day, durationS },
  prescribed,
  { phase, weekIndex, spareWorkS },
) {
  const isKeyDay = (other) => prescribed.some((slot) => slot.day === other && slot.type !== 'easy');
  const countWorkouts = ({ id }) => prescribed.filter(({ workout }) => workout.id === id).length;

  // The day after a Sunday's long ride is the Monday of the same template week.
  const isAfterLong = prescribed.some(
    (slot) => slot.type === 'long' && toWeekday(slot.day + 1) === toWeekday(day),
  );
  const canRecover = durationS <= week.maxRecoveryS;
  if (isAfterLong && week.afterLong.isRecovery) {
    return canRecover ? workouts.recovery : workouts.easy;
  }
  if (isKeyDay(day - 1) && isKeyDay(day + 1)) {
    return canRecover && countWorkouts(workouts.recovery) === 0 ? workouts.recovery : workouts.easy;
  }

  // With fewer than two hard days, a day with rest on both sides can take some tempo.
  const hardCount = prescribed.filter(({ type }) => type === 'hard').length;
  const isFresh = !isKeyDay(day - 1) && !isKeyDay(day + 1);
  const tempoS = Math.min(durationS * MAX_TEMPO_SHARE, spareWorkS);
  const hasRoom = hardCount < 2 && isFresh && tempoS >= MIN_TEMPO_S;
  if (workouts.tempo && hasRoom && countWorkouts(workouts.tempo) === 0) {
    return createTempoWorkout(workouts.tempo, phase, tempoS);
  }
  const hasDrills = weekIndex % 2 === 1 && countWorkouts(workouts.drills) === 0;
  return hasDrills ? workouts.drills : workouts.easy;
}

// A short ride has two shorter efforts, since one alone would be less than in the phase before.
function createTempoWorkout({ id, targetPctFtp }, phase, maxWorkS) {
  const effortS = TEMPO_EFFORT_MINUTES[phase] * MINUTE_S;
  const effortCount = clampNumber(Math.floor(maxWorkS / effortS), 2, MAX_EFFORT_COUNT);
  return createWorkout(
    id,
    targetPctFtp,
    effortCount,
    Math.min(effortS, floorToMinutes(maxWorkS / effortCount)),
  );
}
