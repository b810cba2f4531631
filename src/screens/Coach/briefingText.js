import { formatHours, formatSigned } from '../../format';
import { t } from '../../i18n';
import { describeDecision } from '../Course/courseText';
import { formatMessageFacts } from './formatMessageFacts';

/** @import { Rider } from '../../coach/facts' */

const joinSentences = (sentences) => sentences.filter(Boolean).join(' ');

function translateFacts(key, facts, rider) {
  return t(`coachFeed.briefing.${key}`, formatMessageFacts(facts, rider));
}

function describeForm({ form }, rider) {
  return translateFacts(`form.${form.verdict}`, form, rider);
}

function describePacing(facts, rider) {
  const { setting, raceProfile, course, isCourseMissing } = facts;
  if (setting === 'virtual') {
    return t(`coachFeed.briefing.pacing.virtual.${raceProfile ?? 'unknown'}`);
  }
  return joinSentences([
    course?.finish
      ? translateFacts('pacing.course', course.finish, rider)
      : translateFacts('pacing.even', facts, rider),
    course && describeDecision(course, rider.units),
    course?.climbs.length > 0 && !course.finish && t('coachFeed.briefing.pacing.byEffort'),
    isCourseMissing && t('coachFeed.briefing.pacing.courseMissing'),
  ]);
}

function describeFuelling({ fuelling }, rider) {
  if (!fuelling) return t('coachFeed.briefing.fuelling.none');
  return joinSentences([
    translateFacts('fuelling.rate', fuelling, rider),
    fuelling.practisedCarbsGPerHour && translateFacts('fuelling.practised', fuelling, rider),
  ]);
}

function describeWarmup({ setting, warmup }, rider) {
  if (!warmup) return t('coachFeed.briefing.warmup.none');
  const facts = { ...warmup, ...warmup.workout, count: warmup.workout.repetitionCount };
  const runKey = facts.count > 0 ? 'run' : 'jog';
  return joinSentences([
    translateFacts(`warmup.${setting === 'run' ? runKey : 'ride'}`, facts, rider),
    translateFacts('warmup.gap', facts, rider),
  ]);
}

/**
 * @param {object} facts Of a briefing.
 * @param {Rider} rider
 * @returns {{ title: string, sentences: string[] }} What its card in the feed says.
 */
export function describeBriefingLead(facts, rider) {
  return {
    title: facts.name ?? t('coachFeed.briefing.unnamed'),
    sentences: [describeForm(facts, rider)],
  };
}

/**
 * @param {object} facts Of a briefing.
 * @param {Rider} rider
 * @returns {{ label: string, value: string, term?: string }[]} Time, target and form.
 */
export function listBriefingStats({ durationS, targetPctFtp, course, form }, rider) {
  const values = formatMessageFacts({ powerW: course?.finish?.powerW, targetPctFtp }, rider);
  // Without a threshold, a target is a description of the effort, which is no figure.
  const hasThreshold = Boolean(rider.ftpW || rider.thresholdPaceSPerKm);
  const target = hasThreshold && (values.powerW ?? values.targetPctFtp);
  return [
    { label: t('coachFeed.briefing.stats.time'), value: formatHours(durationS) },
    target && { label: t('coachFeed.briefing.stats.target'), value: target },
    {
      label: t('coachFeed.briefing.stats.form'),
      value: formatSigned(form.raceDayForm),
      term: 'form',
    },
  ].filter(Boolean);
}

/**
 * @param {object} facts Of a briefing.
 * @param {Rider} rider
 * @returns {{ form: string, pacing: string, fuelling: string, warmup: string,
 *   checklist: { item: string, label: string }[] }}
 */
export function describeBriefing(facts, rider) {
  return {
    form: describeForm(facts, rider),
    pacing: describePacing(facts, rider),
    fuelling: describeFuelling(facts, rider),
    warmup: describeWarmup(facts, rider),
    checklist: facts.checklist.map((item) => ({
      item,
      label: translateFacts(`checklist.${item}`, facts.fuelling ?? {}, rider),
    })),
  };
}
