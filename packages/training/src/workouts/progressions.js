import { clampNumber, MINUTE_S } from '../units.js';
import { createWorkout } from './library.js';
import { getRaceProfile, RUNNING_PROGRAMS_BY_FOCUS } from './runningPrograms.js';

/** @import { GoalEvent, Workout } from '../types.js' */

/** @typedef {'endurance' | 'gravel' | 'climbing' | 'speed' | 'punch' | keyof typeof RUNNING_PROGRAMS_BY_FOCUS} Focus */

/*
 * A step is [workout id, repetitions, minutes each, % FTP]. Steps 0 to 3 are base work, 4 to 7
 * build and 8 to 11 peak. Each step adds time at the same power, or power at about the same time.
 */

const CLIMBING_THRESHOLD = [
  ['sweetSpot', 3, 8, 90],
  ['sweetSpot', 3, 10, 90],
  ['sweetSpot', 3, 12, 90],
  ['sweetSpot', 2, 20, 90],
  ['sustainedClimb', 3, 10, 96],
  ['sustainedClimb', 3, 12, 96],
  ['threshold', 3, 12, 98],
  ['sustainedClimb', 2, 20, 96],
  ['threshold', 3, 14, 98],
  ['sustainedClimb', 3, 15, 98],
  ['sustainedClimb', 2, 24, 97],
  ['sustainedClimb', 2, 25, 98],
];

const GRAVEL_THRESHOLD = [
  ['lowCadence', 4, 6, 90],
  ['sweetSpot', 3, 10, 90],
  ['lowCadence', 4, 8, 90],
  ['sweetSpot', 3, 12, 92],
  ['overUnders', 3, 9, 96],
  ['lowCadence', 4, 10, 92],
  ['overUnders', 3, 12, 96],
  ['lowCadence', 3, 15, 93],
  ['overUnders', 4, 9, 98],
  ['overUnders', 3, 15, 97],
  ['lowCadence', 3, 16, 95],
  ['overUnders', 4, 12, 98],
];

const SPEED_THRESHOLD = [
  ['sweetSpot', 3, 8, 90],
  ['sweetSpot', 3, 10, 92],
  ['threshold', 4, 6, 98],
  ['threshold', 4, 8, 98],
  ['overUnders', 3, 12, 96],
  ['threshold', 3, 12, 98],
  ['threshold', 3, 12, 100],
  ['threshold', 2, 20, 98],
  ['overUnders', 3, 15, 98],
  ['threshold', 2, 20, 100],
  ['threshold', 3, 15, 100],
  ['threshold', 2, 24, 100],
];

const AEROBIC_VO2 = [
  ['vo2Intervals', 4, 2, 112],
  ['vo2Intervals', 5, 2, 112],
  ['vo2Intervals', 6, 2, 112],
  ['vo2Intervals', 5, 3, 112],
  ['hillRepeats', 4, 4, 110],
  ['vo2Intervals', 6, 3, 112],
  ['hillRepeats', 5, 4, 110],
  ['vo2Intervals', 5, 4, 112],
  ['hillRepeats', 7, 3, 114],
  ['vo2Intervals', 6, 4, 112],
  ['hillRepeats', 5, 5, 110],
  ['vo2Intervals', 5, 5, 112],
];

const PUNCHY_VO2 = [
  ['anaerobicRepeats', 6, 1, 122],
  ['anaerobicRepeats', 8, 1, 122],
  ['hillRepeats', 5, 2, 116],
  ['hillRepeats', 6, 2, 116],
  ['anaerobicRepeats', 10, 1, 128],
  ['vo2Intervals', 5, 3, 114],
  ['hillRepeats', 8, 2, 118],
  ['vo2Intervals', 6, 3, 115],
  ['anaerobicRepeats', 12, 1, 132],
  ['hillRepeats', 9, 2, 120],
  ['vo2Intervals', 7, 3, 116],
  ['hillRepeats', 10, 2, 122],
];

/** For each focus: the two progressions, and the kind that gets the extra sessions, if any. */
const PROGRAMS_BY_FOCUS = {
  endurance: { threshold: CLIMBING_THRESHOLD, vo2: AEROBIC_VO2, emphasis: null },
  climbing: { threshold: CLIMBING_THRESHOLD, vo2: AEROBIC_VO2, emphasis: 'threshold' },
  gravel: { threshold: GRAVEL_THRESHOLD, vo2: PUNCHY_VO2, emphasis: null },
  speed: { threshold: SPEED_THRESHOLD, vo2: AEROBIC_VO2, emphasis: null },
  punch: { threshold: SPEED_THRESHOLD, vo2: PUNCHY_VO2, emphasis: 'vo2' },
  ...RUNNING_PROGRAMS_BY_FOCUS,
};

const ROTATION_WEEK_COUNT = 3;

export const STEP_COUNT = CLIMBING_THRESHOLD.length;

/**
 * @param {GoalEvent} goalEvent
 * @returns {Focus}
 */
export function getFocus({ type, focus, distanceM }) {
  if (type === 'run') return getRaceProfile({ distanceM }).focus;
  if (type === 'custom') return focus ?? 'endurance';
  return type === 'gravel' ? 'gravel' : 'endurance';
}

/**
 * @param {GoalEvent} goalEvent
 * @param {'threshold' | 'vo2'} kind
 * @param {number} requestedStep Clamped to the progression.
 * @returns {Workout}
 */
export function getProgressionWorkout(goalEvent, kind, requestedStep) {
  const step = clampNumber(requestedStep, 0, STEP_COUNT - 1);
  const [id, repetitionCount, minutes, pctFtp] = PROGRAMS_BY_FOCUS[getFocus(goalEvent)][kind][step];
  return { ...createWorkout(id, pctFtp, repetitionCount, minutes * MINUTE_S), step };
}

/**
 * With two hard days, a week has one session of each kind, and every third week two of the kind
 * that the focus emphasizes. With one, that kind (else threshold) takes two weeks in three.
 *
 * @param {GoalEvent} goalEvent
 * @param {number} hardDayCount In an ordinary week.
 * @param {number} weekIndex
 * @param {number} slotIndex Among the week's hard days.
 * @returns {'threshold' | 'vo2'}
 */
export function chooseHardKind(goalEvent, hardDayCount, weekIndex, slotIndex) {
  const { emphasis } = PROGRAMS_BY_FOCUS[getFocus(goalEvent)];
  const isThirdWeek = weekIndex % ROTATION_WEEK_COUNT === ROTATION_WEEK_COUNT - 1;
  if (hardDayCount === 1) {
    const [main, other] = emphasis === 'vo2' ? ['vo2', 'threshold'] : ['threshold', 'vo2'];
    return isThirdWeek ? other : main;
  }
  if (emphasis && isThirdWeek) return emphasis;
  return slotIndex === 0 ? 'threshold' : 'vo2';
}
