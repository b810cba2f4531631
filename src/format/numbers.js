import { t } from '../i18n';

/**
 * @param {number} durationS
 * @returns {string} Hours and minutes without a unit: "1:15".
 */
export function formatHours(durationS) {
  const minuteCount = Math.round(durationS / 60);
  return `${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, '0')}`;
}

/**
 * @param {number} durationS
 * @returns {string} "30 s", "45 min" or "1:15 h".
 */
export function formatDuration(durationS) {
  const isShortEffort = durationS < 300 && durationS % 60 !== 0;
  if (isShortEffort) return t('common.duration.seconds', { value: Math.round(durationS) });
  const minuteCount = Math.round(durationS / 60);
  if (minuteCount < 60) return t('common.duration.minutes', { value: minuteCount });
  return t('common.duration.hours', { value: formatHours(durationS) });
}

/**
 * @param {number} value
 * @returns {string} The rounded value with thousands separators: "2,140".
 */
export function formatNumber(value) {
  return Math.round(value).toLocaleString('en-GB');
}

/**
 * @param {number} value
 * @returns {string} The rounded value with its sign: "+12", "−7" or "0".
 */
export function formatSigned(value) {
  const rounded = Math.round(value);
  if (rounded === 0) return '0';
  return `${rounded > 0 ? '+' : '−'}${Math.abs(rounded)}`;
}

/**
 * @param {string[]} items
 * @returns {string} "Tuesday, Thursday and Saturday"
 */
export function formatList(items) {
  if (items.length < 2) return items.join('');
  return t('common.list', {
    leading: items.slice(0, -1).join(', '),
    last: items[items.length - 1],
  });
}

/**
 * @param {number} pctFtp
 * @param {number | null} ftpW
 * @returns {string} "245 W", or "98% FTP" for a rider without an FTP.
 */
export function formatPower(pctFtp, ftpW) {
  return ftpW
    ? t('common.watts', { value: Math.round((pctFtp * ftpW) / 100) })
    : t('common.pctFtp', { value: Math.round(pctFtp) });
}

/**
 * @param {{ durationS: number, tss: number }} load
 * @returns {string} "1:15 h · 81 TSS"
 */
export function formatLoad({ durationS, tss }) {
  return t('common.load', { duration: formatDuration(durationS), tss: formatNumber(tss) });
}

/**
 * @param {number} durationS
 * @returns {string} As a stopwatch shows it: "7:42" or "1:15:00".
 */
export function formatClock(durationS) {
  const totalS = Math.round(durationS);
  const seconds = String(totalS % 60).padStart(2, '0');
  return totalS < 3600
    ? `${Math.floor(totalS / 60)}:${seconds}`
    : `${formatHours(totalS - (totalS % 60))}:${seconds}`;
}
