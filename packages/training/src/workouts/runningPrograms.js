import { MINUTE_S } from '../units.js';

/** @import { GoalEvent } from '../types.js' */

/*
 * A step is [workout id, repetitions, minutes each, % of threshold speed]. Steps 0 to 3 are base
 * work, 4 to 7 build and 8 to 11 peak.
 */

const SHORT_RACE_THRESHOLD = [
  ['cruiseIntervals', 3, 4, 98],
  ['cruiseIntervals', 4, 4, 98],
  ['cruiseIntervals', 4, 5, 98],
  ['cruiseIntervals', 3, 7, 99],
  ['tempoRun', 1, 20, 97],
  ['cruiseIntervals', 3, 8, 100],
  ['cruiseIntervals', 5, 5, 100],
  ['tempoRun', 1, 25, 97],
  ['cruiseIntervals', 4, 7, 100],
  ['cruiseIntervals', 5, 5, 102],
  ['cruiseIntervals', 3, 10, 100],
  ['cruiseIntervals', 5, 6, 102],
];

const LONG_RACE_THRESHOLD = [
  ['cruiseIntervals', 3, 5, 98],
  ['cruiseIntervals', 3, 6, 98],
  ['cruiseIntervals', 3, 7, 98],
  ['tempoRun', 1, 20, 96],
  ['cruiseIntervals', 3, 8, 98],
  ['tempoRun', 1, 25, 96],
  ['cruiseIntervals', 3, 10, 98],
  ['cruiseIntervals', 2, 15, 98],
  ['tempoRun', 1, 30, 97],
  ['cruiseIntervals', 3, 12, 98],
  ['cruiseIntervals', 4, 10, 98],
  ['cruiseIntervals', 2, 20, 98],
];

const SHORT_RACE_VO2 = [
  ['fartlek', 6, 1, 108],
  ['fartlek', 8, 1, 108],
  ['fartlek', 5, 2, 107],
  ['runIntervals', 6, 2, 108],
  ['runIntervals', 4, 3, 108],
  ['repetitions', 10, 1, 115],
  ['runIntervals', 5, 3, 108],
  ['runIntervals', 4, 4, 108],
  ['runIntervals', 6, 3, 109],
  ['repetitions', 12, 1, 116],
  ['runIntervals', 5, 4, 108],
  ['runIntervals', 4, 5, 108],
];

const LONG_RACE_VO2 = [
  ['fartlek', 6, 1, 107],
  ['fartlek', 8, 1, 107],
  ['fartlek', 5, 2, 106],
  ['fartlek', 6, 2, 106],
  ['runIntervals', 4, 3, 107],
  ['runIntervals', 5, 3, 107],
  ['runIntervals', 4, 4, 106],
  ['runIntervals', 6, 3, 106],
  ['runIntervals', 6, 3, 107],
  ['runIntervals', 5, 4, 106],
  ['runIntervals', 4, 5, 106],
  ['runIntervals', 5, 4, 107],
];

/** For each focus: the two progressions, and the kind that gets the extra sessions, if any. */
export const RUNNING_PROGRAMS_BY_FOCUS = {
  fiveK: { threshold: SHORT_RACE_THRESHOLD, vo2: SHORT_RACE_VO2, emphasis: null },
  tenK: { threshold: SHORT_RACE_THRESHOLD, vo2: SHORT_RACE_VO2, emphasis: null },
  half: { threshold: LONG_RACE_THRESHOLD, vo2: LONG_RACE_VO2, emphasis: null },
  marathon: { threshold: LONG_RACE_THRESHOLD, vo2: LONG_RACE_VO2, emphasis: 'threshold' },
};

/**
 * @typedef {object} RaceProfile
 * @property {keyof typeof RUNNING_PROGRAMS_BY_FOCUS} focus
 * @property {number} maxDistanceM
 * @property {number} usualLongRunS More hours do not make the weekly long run longer than this.
 * @property {{ eventShare: number, maxS: number }} longestRun What the long runs build towards.
 * @property {{ hoursShare: number, longRunShare: number }[]} taperWeeks Shares of the peak, from
 *   the last long run's week backwards.
 */

/** @type {RaceProfile[]} */
const RACE_PROFILES = [
  {
    focus: 'fiveK',
    maxDistanceM: 7_500,
    usualLongRunS: 80 * MINUTE_S,
    longestRun: { eventShare: 1.25, maxS: 80 * MINUTE_S },
    taperWeeks: [{ hoursShare: 0.85, longRunShare: 0.8 }],
  },
  {
    focus: 'tenK',
    maxDistanceM: 15_000,
    usualLongRunS: 95 * MINUTE_S,
    longestRun: { eventShare: 1.15, maxS: 95 * MINUTE_S },
    taperWeeks: [{ hoursShare: 0.85, longRunShare: 0.8 }],
  },
  {
    focus: 'half',
    maxDistanceM: 30_000,
    usualLongRunS: 115 * MINUTE_S,
    longestRun: { eventShare: 1.05, maxS: 135 * MINUTE_S },
    taperWeeks: [{ hoursShare: 0.8, longRunShare: 0.7 }],
  },
  {
    focus: 'marathon',
    maxDistanceM: Infinity,
    usualLongRunS: 130 * MINUTE_S,
    longestRun: { eventShare: 0.9, maxS: 180 * MINUTE_S },
    taperWeeks: [
      { hoursShare: 0.65, longRunShare: 0.55 },
      { hoursShare: 0.8, longRunShare: 0.75 },
    ],
  },
];

/**
 * @param {Pick<GoalEvent, 'distanceM'>} goalEvent
 * @returns {RaceProfile} That of the nearest standard distance.
 */
export function getRaceProfile({ distanceM }) {
  return RACE_PROFILES.find(({ maxDistanceM }) => distanceM <= maxDistanceM);
}
