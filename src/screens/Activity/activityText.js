import { t } from '../../i18n';
import { getKindColor } from '../../theme';

const KIND_BY_RIDE_TYPE = { hard: 'threshold', long: 'long', easy: 'endurance' };

/**
 * @param {import('@peakward/training').Activity} activity
 * @returns {string} Its own name, else its type: "Hard ride".
 */
export function getActivityTitle({ name, sport, rideType }) {
  return name || t(`ride.types.${sport}.${rideType}`);
}

/**
 * @param {import('@peakward/training').Activity} activity
 * @returns {string}
 */
export function getActivityColor({ rideType }) {
  return getKindColor(KIND_BY_RIDE_TYPE[rideType]);
}
