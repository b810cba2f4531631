import { addDays } from '../dates.js';
import { calculateMean } from '../ride/channels.js';
import { roundNumber } from '../units.js';
import { RECOVERY_LIMITS } from './measures.js';

/** @import { Activity, LocalDate } from '../types.js' */
/** @import { Measure } from './measures.js' */
/** @import { Comparison } from './series.js' */

/**
 * @typedef {object} Response The mean change from the norm on the mornings after one type of ride.
 * @property {'cycle' | 'run'} sport
 * @property {'hard' | 'long' | 'easy'} rideType
 * @property {number} rideCount
 * @property {number | null} hrvChangePct Null with too few rides.
 * @property {number | null} restingHrChangeBpm Null with too few rides.
 */

const SPORTS = ['cycle', 'run'];
const RIDE_TYPES_HARDEST_FIRST = ['hard', 'long', 'easy'];

const rankActivity = ({ rideType }) => RIDE_TYPES_HARDEST_FIRST.indexOf(rideType);

// A morning answers to the hardest ride of the day before.
function findHardestActivities(activities) {
  const activityByDate = new Map();
  for (const activity of activities) {
    const hardestActivity = activityByDate.get(activity.date);
    if (!hardestActivity || rankActivity(activity) < rankActivity(hardestActivity)) {
      activityByDate.set(activity.date, activity);
    }
  }
  return [...activityByDate.values()];
}

function averageChanges(comparisons, calculateChange) {
  const changes = comparisons.filter((comparison) => comparison?.norm).map(calculateChange);
  if (changes.length < RECOVERY_LIMITS.minResponseRideCount) return null;
  return roundNumber(calculateMean(changes), 1);
}

function summarizeMornings(mornings) {
  return {
    rideCount: mornings.length,
    hrvChangePct: averageChanges(
      mornings.map(({ hrvMs }) => hrvMs),
      ({ value, norm }) => (value / norm.mean - 1) * 100,
    ),
    restingHrChangeBpm: averageChanges(
      mornings.map(({ restingHr }) => restingHr),
      ({ value, norm }) => value - norm.mean,
    ),
  };
}

/**
 * @param {Map<LocalDate, Record<Measure, Comparison | null>>} comparisonsByDate
 * @param {Activity[]} activities
 * @returns {Response[]} One for each sport and ride type.
 */
export function summarizeResponses(comparisonsByDate, activities) {
  const hardestActivities = findHardestActivities(activities);
  return SPORTS.flatMap((sport) =>
    RIDE_TYPES_HARDEST_FIRST.map((rideType) => {
      const mornings = hardestActivities
        .filter((activity) => activity.sport === sport && activity.rideType === rideType)
        .map(({ date }) => comparisonsByDate.get(addDays(date, 1)))
        .filter((morning) => morning?.hrvMs?.norm || morning?.restingHr?.norm);
      return { sport, rideType, ...summarizeMornings(mornings) };
    }),
  );
}
