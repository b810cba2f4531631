import { useTranslation } from 'react-i18next';

/**
 * Translates for one recording's sport, which may differ from the plan's. A key with the suffix
 * `_run` replaces the plain key for a run.
 *
 * @param {'run' | 'cycle'} [sport]
 * @returns {{ t: (key: string, values?: object) => string }}
 */
export function useSportTranslation(sport = 'cycle') {
  const { t } = useTranslation();
  return { t: (key, values) => t(key, { ...values, context: sport }) };
}
