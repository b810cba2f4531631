import { formatDay, formatDistance, formatDuration, formatTarget } from '../../format';
import { t } from '../../i18n';

/**
 * @param {{ raceDayForm: number, formBand: { min: number, max: number } }} taper
 * @returns {'good' | 'caution'} Judged on the rounded value that the rider sees.
 */
export function getFormColor({ raceDayForm, formBand }) {
  const form = Math.round(raceDayForm);
  return form >= formBand.min && form <= formBand.max ? 'good' : 'caution';
}

function describeGoalSize({ distanceM, estFinishS }, { units, sport }) {
  return distanceM ? formatDistance(distanceM, units, sport) : formatDuration(estFinishS);
}

/**
 * @param {import('@peakward/training').GoalEvent} goalEvent
 * @param {{ units: string, sport?: string }} rider
 * @returns {string} "160 km · Sun 4 Apr"
 */
export function describeGoal(goalEvent, rider) {
  return [describeGoalSize(goalEvent, rider), formatDay(goalEvent.date)].join(' · ');
}

/**
 * @param {import('@peakward/training').Session} session
 * @param {{ taper: object, goalEvent: import('@peakward/training').GoalEvent, rider: object }} season
 * @returns {string | undefined} The line under the final long ride or the goal event.
 */
export function describeTaperSession(session, { taper, goalEvent, rider }) {
  const duration = formatDuration(session.durationS);
  if (session.role === 'goalEvent') {
    return goalEvent.distanceM
      ? t('taper.goalEvent', {
          distance: describeGoalSize(goalEvent, rider),
          duration,
          target: formatTarget(session.workout.targetPctFtp, rider),
        })
      : duration;
  }
  if (session.id !== taper.finalLongRide?.id) return undefined;

  const pct = Math.round(taper.finalLongRidePct);
  return session.targetDistanceM
    ? t('taper.finalRideDistance', {
        distance: formatDistance(session.targetDistanceM, rider.units, rider.sport),
        pct,
      })
    : t('taper.finalRideTime', { duration, pct });
}
