import { getTimeZone, usesMetricSystem } from 'react-native-localize';

/** The phone's regional settings. */
export const locale = {
  getTimeZone,
  getUnits: () => (usesMetricSystem() ? 'metric' : 'imperial'),
};
