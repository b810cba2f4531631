import { t } from '../../i18n';
import { getKindColor } from '../../theme';

const KIND_BY_RIDE_TYPE = { hard: 'threshold', long: 'long', easy: 'endurance' };

/**
 * @param {import('@peakward/training').Activity} activity
 * @returns {string} "Hard ride" or "Easy run".
 */
export function getActivityType({ sport, rideType }) {
  return t(`ride.types.${sport}.${rideType}`);
}

/**
 * @param {import('@peakward/training').Activity} activity
 * @returns {string} Its own name, else its type.
 */
export function getActivityTitle(activity) {
  return activity.name || getActivityType(activity);
}

/**
 * @param {import('@peakward/training').Activity} activity
 * @returns {string}
 */
export function getActivityColor({ rideType }) {
  return getKindColor(KIND_BY_RIDE_TYPE[rideType]);
}
