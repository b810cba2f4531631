import { formatClock, formatDay, formatDuration } from '../../format';
import { t } from '../../i18n';

/** @typedef {import('../../api').Schemas['RaceAnalysis']} RaceAnalysis */
/** @typedef {import('../../api').Schemas['RaceSummary']} RaceSummary */

const MIN_TOP_PERCENTILE = 50;

const formatPosition = (position) =>
  t('races.analysis.position', { count: position, ordinal: true });

/**
 * @param {RaceSummary} race
 * @returns {string}
 */
export function getRaceTitle({ name }) {
  return name || t('races.types.race');
}

/**
 * @param {{ position: number, finisherCount: number }} placing
 * @returns {string} "9th of 46"
 */
export function formatPlacing({ position, finisherCount }) {
  return t('races.analysis.placing', { position: formatPosition(position), finisherCount });
}

/**
 * @param {RaceSummary} race
 * @returns {string} "Wed 3 Feb · 40 min · 9th of 46"
 */
export function describePastRace({ date, durationS, placing }) {
  return [formatDay(date), formatDuration(durationS), placing && formatPlacing(placing)]
    .filter(Boolean)
    .join(' · ');
}

/**
 * @param {Pick<RaceAnalysis, 'race' | 'fieldPercentile'>} analysis
 * @returns {string | null} "Top 18%" in the front half, else the position. Null without a result.
 */
export function formatFieldStanding({ race: { placing }, fieldPercentile }) {
  if (!placing) return null;
  if (placing.position === 1 || fieldPercentile < MIN_TOP_PERCENTILE) {
    return formatPosition(placing.position);
  }
  return t('races.analysis.stats.top', { pct: Math.max(1, 100 - fieldPercentile) });
}

/**
 * @param {{ isAnswered: boolean }[]} surges
 * @returns {{ answeredCount: number, surgeCount: number }}
 */
export function countSurges(surges) {
  const answeredCount = surges.filter(({ isAnswered }) => isAnswered).length;
  return { answeredCount, surgeCount: surges.length };
}

/**
 * @param {RaceAnalysis['lessons'][number]} lesson
 * @returns {{ title: string, body: string }}
 */
export function describeLesson({ code, facts }) {
  const values = {
    ...facts,
    startS: formatClock(facts.startS ?? 0),
    durationS: formatDuration(facts.durationS ?? 0),
  };
  return {
    title: t(`races.analysis.lessons.${code}.title`),
    body: t(`races.analysis.lessons.${code}.body`, values),
  };
}
