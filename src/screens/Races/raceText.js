import { addDays, countDaysBetween, getWeekStartDate } from '@peakward/training';
import { describeRefusal } from '../../coach';
import { getKindNoun } from '../../coach/facts';
import {
  formatDayRange,
  formatDistance,
  formatList,
  formatMeasure,
  formatShortDate,
  formatWeekday,
} from '../../format';
import { t } from '../../i18n';

/** @import { Rider } from '../../coach/facts' */

/** @typedef {ReturnType<typeof import('@peakward/training').summarizeRaceRoom>} RaceRoom */

const WEEK_KEY_BY_LEAD_DAY_COUNT = { 0: 'current', 7: 'next' };

/**
 * @param {string} weekStartDate
 * @returns {string} "8–14 Mar"
 */
export function formatWeekRange(weekStartDate) {
  return formatDayRange(weekStartDate, addDays(weekStartDate, 6));
}

/**
 * @param {{ type: string, profile: string, category: string | null, distanceM?: number | null, ascentM?: number | null }} race
 * @param {import('../../format/units').Units} units
 * @returns {string} "24 km · punchy · category C". A climb gives its ascent in place of its profile.
 */
export function describeRace({ type, profile, category, distanceM, ascentM }, units) {
  const terrain =
    profile === 'climb' && ascentM
      ? formatMeasure(ascentM, 'ascent', units)
      : t(`races.profiles.${profile}`);
  const text = [
    distanceM ? formatDistance(distanceM, units) : null,
    type === 'group' ? t('races.groupRide') : terrain,
    category ? t('races.category', { category }) : null,
  ]
    .filter(Boolean)
    .join(' · ');
  return text[0].toUpperCase() + text.slice(1);
}

/**
 * @param {RaceRoom} room
 * @returns {string} Where else a refused race could go: other days of its week, and the next week
 *   with room.
 */
export function describeAlternatives({ days, nextWeekStartDate }) {
  const weekdays = days.filter(({ refusal }) => !refusal).map(({ date }) => formatWeekday(date));
  const laterWeek = nextWeekStartDate
    ? t('races.room.nextWeek', { range: formatWeekRange(nextWeekStartDate) })
    : t('races.room.noLaterWeek');
  if (weekdays.length === 0) return laterWeek;
  return `${t('races.room.otherDays', { days: formatList(weekdays) })} ${laterWeek}`;
}

/**
 * @param {RaceRoom} room
 * @param {Rider} rider
 * @returns {{ title: string, body: string }} The frequency guide in words.
 */
export function describeRoom(room, rider) {
  const { weekStartDate, roomCount, replacedSession, refusal, races } = room;
  const leadDayCount = countDaysBetween(getWeekStartDate(rider.today), weekStartDate);
  const week = t(`races.room.weeks.${WEEK_KEY_BY_LEAD_DAY_COUNT[leadDayCount] ?? 'later'}`, {
    date: formatShortDate(weekStartDate),
  });
  if (refusal) {
    return {
      title: t(races.length > 0 ? 'races.room.full' : 'races.room.none', { week }),
      body: `${describeRefusal(refusal, rider)} ${describeAlternatives(room)}`,
    };
  }
  return {
    title: t(races.length > 0 ? 'races.room.another' : 'races.room.title', {
      count: roomCount,
      week,
    }),
    body: t('races.room.replaces', {
      count: roomCount,
      weekday: formatWeekday(replacedSession.date),
      kind: getKindNoun(replacedSession.kind),
    }),
  };
}
