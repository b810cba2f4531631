import { formatDay, formatDayRange, formatDuration } from '../../format';
import { t } from '../../i18n';
import { getRangeEndDate } from '../../plan/dateRanges';

/** Race-day fitness may fall by this much and the goal still "holds". */
const MAX_HARMLESS_FITNESS_LOSS = 2;

function getCauseKey({ type, dayCount }) {
  return dayCount === 0 ? `${type}Cancelled` : type;
}

/**
 * @param {import('../../api').Schemas['PlanVersionCause']} cause
 * @returns {string} What led to a version of the plan: "Ill for 2 days".
 */
export function describeCause(cause) {
  const { startDate, dayCount, date, durationS, rating } = cause;
  return t([`changes.causes.${getCauseKey(cause)}`, 'changes.causes.sync'], {
    count: dayCount,
    range: startDate && formatDayRange(startDate, getRangeEndDate({ startDate, dayCount })),
    day: date && formatDay(date),
    duration: durationS && formatDuration(durationS),
    rating: rating && t(`session.ratings.${rating}`),
  });
}

/**
 * @param {Pick<import('../../store/feedbackSlice').ChangeReport, 'cause' | 'outlookBefore' | 'outlookAfter' | 'newWarnings'>} report
 * @param {boolean} isGoalAhead
 * @returns {string} What the change means for the goal: "Rest first. Your goal holds."
 */
export function describeOutcome(
  { cause, outlookBefore, outlookAfter, newWarnings = [] },
  isGoalAhead,
) {
  const lead = t([`changes.leads.${getCauseKey(cause)}`, 'changes.leads.sync']);
  if (!isGoalAhead || !outlookBefore) return lead;

  const fitnessLoss =
    Math.round(outlookBefore.raceDayFitness) - Math.round(outlookAfter.raceDayFitness);
  if (newWarnings.length > 0) return `${lead} ${t('changes.verdicts.warning')}`;
  if (fitnessLoss > MAX_HARMLESS_FITNESS_LOSS) {
    return `${lead} ${t('changes.verdicts.costsFitness')}`;
  }
  return `${lead} ${t('changes.verdicts.holds')}`;
}
