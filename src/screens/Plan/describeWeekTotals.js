import { formatHours, formatNumber } from '../../format';
import { t } from '../../i18n';

const describeTotals = (durationS, tss) =>
  t('plan.weekTotals', { hours: formatHours(durationS), tss: formatNumber(tss) });

/**
 * @param {{ startDate: string, plannedDurationS: number, plannedTss: number, riddenDurationS: number, riddenTss: number }} week
 * @param {string} today
 * @returns {string} Once the week has begun, what was ridden stands against the plan.
 */
export function describeWeekTotals(week, today) {
  const { startDate, plannedDurationS, plannedTss, riddenDurationS, riddenTss } = week;
  if (plannedDurationS === 0) {
    return riddenDurationS > 0 ? describeTotals(riddenDurationS, riddenTss) : t('plan.weekEmpty');
  }
  if (startDate > today) return describeTotals(plannedDurationS, plannedTss);
  return t('plan.weekProgress', {
    plannedHours: formatHours(plannedDurationS),
    plannedTss: formatNumber(plannedTss),
    riddenHours: formatHours(riddenDurationS),
    riddenTss: formatNumber(riddenTss),
  });
}
