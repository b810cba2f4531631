import { RUBBER_BAND_RANGE_S, MINUTE_S } from '@peakward/training';
import { formatClock } from '../../format';
import { t } from '../../i18n';
import { LANGUAGE_BY_SPORT } from '../../i18n/sportWording';
import { darkColors, getZoneColor } from '../../theme';

/** @import { Standing } from '../../groupRide/standings' */

/**
 * @param {{ displayName: string | null, isSelf?: boolean }} rider
 * @returns {string}
 */
export function getRiderName({ displayName, isSelf }) {
  return isSelf ? t('groupRide.you') : (displayName ?? t('groupRide.unnamed'));
}

/**
 * @param {string} name
 * @returns {string} Its first character, which may be outside the Basic Multilingual Plane.
 */
export function getInitial(name) {
  return [...name][0].toUpperCase();
}

/**
 * @param {number} index In the order of joining.
 * @returns {string} The rider's colour in the lobby.
 */
export function getLobbyColor(index) {
  const [, ...colors] = darkColors.zones;
  return colors[index % colors.length];
}

/**
 * @param {Standing} standing
 * @returns {string} The colour of the rider's power zone, or grey for one who is not riding.
 */
export function getEffortColor({ status, tick }) {
  return status === 'riding' ? getZoneColor(tick.effortPctFtp) : darkColors.muted;
}

/**
 * @param {number} gapS
 * @returns {string} "4 s ahead", "1:20 behind" or "Level".
 */
export function formatGap(gapS) {
  const roundedS = Math.round(Math.abs(gapS));
  if (roundedS === 0) return t('groupRide.road.level');
  const gap =
    roundedS < MINUTE_S ? t('common.duration.seconds', { value: roundedS }) : formatClock(roundedS);
  return t(gapS > 0 ? 'groupRide.road.ahead' : 'groupRide.road.behind', { gap });
}

/**
 * @param {Standing} standing
 * @returns {string} "92% FTP", or why the rider has no effort.
 */
export function describeRiderEffort({ status, tick }) {
  if (status !== 'riding') return t(`groupRide.road.status.${status}`);
  return t('common.pctFtp', { value: Math.round(tick.effortPctFtp), lng: LANGUAGE_BY_SPORT.cycle });
}

/**
 * @param {Standing[]} standings
 * @returns {string} Where this phone's rider is among the others.
 */
export function describeSituation(standings) {
  const others = standings.filter(({ isSelf, tick }) => !isSelf && tick);
  const nearCount = others.filter(({ gapS }) => Math.abs(gapS) <= RUBBER_BAND_RANGE_S).length;
  if (others.length === 0) return t('groupRide.road.alone');
  if (nearCount === others.length) return t('groupRide.road.together');
  if (nearCount > 0) return t('groupRide.road.inGroup', { count: nearCount + 1 });
  return t(
    others.some(({ gapS }) => gapS > 0) ? 'groupRide.road.chasing' : 'groupRide.road.leading',
  );
}
