import { LIMITS } from '@peakward/training';
import { describeApiError } from '../../api';
import {
  formatDistance,
  formatDuration,
  formatMeasure,
  getUnitLabel,
  toDisplayUnit,
} from '../../format';
import { t } from '../../i18n';

/** @import { AnalyzedClimb } from '@peakward/training/src/course/types' */
/** @import { Units } from '../../format/units' */

const MIN_WHOLE_DISTANCE = 20;
const MAX_AT_FINISH_M = 200;

/**
 * @param {number} distanceM
 * @param {Units} units
 * @param {import('@peakward/training').Sport} [sport]
 * @returns {string} "8.4" or "160", or for a run "21.1": with a decimal only where it matters.
 */
export function formatLengthValue(distanceM, units, sport = 'cycle') {
  const value = toDisplayUnit(distanceM, 'distance', units);
  return value.toLocaleString('en-GB', {
    maximumFractionDigits: sport === 'run' || value < MIN_WHOLE_DISTANCE ? 1 : 0,
  });
}

/**
 * @param {number} distanceM
 * @param {Units} units
 * @returns {string} "8.4 km" or "160 km".
 */
export function formatLength(distanceM, units) {
  return `${formatLengthValue(distanceM, units)} ${getUnitLabel('distance', units)}`;
}

/**
 * @param {number} distanceM
 * @param {Units} units
 * @returns {string} "km 28" or "mile 17.4".
 */
export function formatPosition(distanceM, units) {
  return t(`course.position.${units}`, { value: formatLengthValue(distanceM, units) });
}

/**
 * @param {number} gradePct
 * @returns {string} "6.1%" or "−2.0%".
 */
export function formatGrade(gradePct) {
  const magnitude = Math.abs(gradePct).toFixed(1);
  const sign = gradePct < 0 && Number(magnitude) > 0 ? '−' : '';
  return t('common.pct', { value: sign + magnitude });
}

/**
 * @param {number} durationS
 * @returns {string} In whole minutes, since an estimate is no more exact: "4 min" or "1:15 h".
 */
export function formatClimbTime(durationS) {
  return formatDuration(Math.max(1, Math.round(durationS / 60)) * 60);
}

/**
 * @param {AnalyzedClimb} climb
 * @param {Units} units
 * @returns {string} "8.4 km at 4.6%"
 */
export function describeClimbSize({ lengthM, avgGradePct }, units) {
  return t('course.climb.size', {
    length: formatLength(lengthM, units),
    grade: formatGrade(avgGradePct),
  });
}

/**
 * @param {AnalyzedClimb} climb With a `decisiveReason`.
 * @param {Units} units
 * @returns {string}
 */
export function describeDecisiveReason({ decisiveReason, ascentPct, toFinishM }, units) {
  const top = t('course.climb.top', {
    context: toFinishM <= MAX_AT_FINISH_M ? 'finish' : '',
    toFinish: formatLength(toFinishM, units),
  });
  return `${t(`course.climb.reasons.${decisiveReason}`, { ascentPct })} ${top}`;
}

/**
 * @param {import('@peakward/training/src/course/types').CourseAnalysis} analysis
 * @param {Units} units
 * @returns {string} How the race will be decided.
 */
export function describeDecision({ decision: { code, facts }, surface }, units) {
  const values = {
    ...facts,
    ascent: formatMeasure(facts.ascentM ?? 0, 'ascent', units),
    toFinish: formatLength(facts.toFinishM ?? 0, units),
    lastClimbToFinish: formatLength(facts.lastClimbToFinishM ?? 0, units),
    watts: t('common.watts', { value: facts.targetW }),
  };
  const translatePart = (part, context) =>
    t(`course.decisions.${code}.${part}`, { ...values, context });
  return [
    translatePart('situation', surface ? '' : 'run'),
    translatePart('advice', facts.targetW ? 'power' : ''),
  ].join(' ');
}

/**
 * @param {import('../../api').Schemas['CourseSummary']} summary
 * @param {Units} units
 * @returns {string} "160 km · 2,140 m up · 3 climbs"
 */
export function describeCourseSummary({ distanceM, ascentM, climbCount }, units) {
  const terrain =
    ascentM === null
      ? [t('course.list.noElevation')]
      : [
          t('course.list.ascent', { ascent: formatMeasure(ascentM, 'ascent', units) }),
          t('course.list.climbCount', { count: climbCount }),
        ];
  return [formatLength(distanceM, units), ...terrain].join(' · ');
}

/**
 * @param {{ code: string, facts: object }} error From a request about a course.
 * @param {Units} units
 * @returns {string}
 */
export function describeCourseError(error, units) {
  return t(`course.errors.${error.facts.reason ?? error.code}`, {
    defaultValue: describeApiError(error),
    maxCount: LIMITS.courseCount.max,
    maxDistance: formatDistance(LIMITS.courseDistanceM.max, units),
  });
}
