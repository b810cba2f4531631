import { describeRefusal } from '../coach';
import { formatDuration } from '../format';
import { t } from '../i18n';
import errorMessages from '../i18n/en/errors.json';

/**
 * @param {{ code: string, facts?: object }} error From the server or an adapter, or a refusal by the engine.
 * @param {object} [rider] Needed to word a refusal by the engine.
 * @returns {string} A sentence for the rider.
 */
export function describeApiError(error, rider) {
  if (error.code in errorMessages) {
    return t(`errors.${error.code}`, { wait: formatDuration(error.facts?.retryAfterS ?? 0) });
  }
  return rider ? describeRefusal(error, rider) : t('errors.internalError');
}
