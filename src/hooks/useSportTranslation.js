import { useTranslation } from 'react-i18next';
import { LANGUAGE_BY_SPORT } from '../i18n/sportWording';

/**
 * Translates for one activity's sport, which may differ from the plan's.
 *
 * @param {import('@peakward/training').Sport} [sport]
 * @returns {{ t: import('i18next').TFunction }}
 */
export function useSportTranslation(sport = 'cycle') {
  return useTranslation(undefined, { lng: LANGUAGE_BY_SPORT[sport] });
}
