import { RECOVERY_LIMITS } from '@peakward/training';
import { describeApiError } from '../../api';
import { formatDay, formatNumber } from '../../format';
import { t } from '../../i18n';

/**
 * @param {{ code: string, facts: object }} error From the preview of a recovery file.
 * @returns {string} The cause and what to do about it.
 */
export function describeFileError(error) {
  const { code, facts } = error;
  const cause = code === 'invalidRecoveryFile' ? facts.cause : code;
  return t(`recovery.file.errors.${cause}`, {
    defaultValue: describeApiError(error),
    replace: {
      ...facts,
      day: facts.date && formatDay(facts.date),
      dayCount: RECOVERY_LIMITS.retentionDayCount,
      lineCount: formatNumber(RECOVERY_LIMITS.maxFileLineCount),
      sizeMb: RECOVERY_LIMITS.maxFileBytes / 1e6,
    },
  });
}
