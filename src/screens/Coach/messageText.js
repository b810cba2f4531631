import {
  describeExplanation,
  describeRefusal,
  describeWarning,
  getSessionTitle,
} from '../../coach';
import { formatShortDate } from '../../format';
import { t } from '../../i18n';
import { describeCause } from '../Changes/describeCause';
import { describeRoom, formatWeekRange } from '../Races/raceText';
import { describeBriefingLead } from './briefingText';
import { formatMessageFacts } from './formatMessageFacts';

/** @import { Rider } from '../../coach/facts' */

function getDirection(from, to) {
  if (from === to) return 'same';
  return to > from ? 'up' : 'down';
}

function describeOutlook({ isGoalAhead, outlookBefore, outlookAfter }) {
  if (!isGoalAhead || !outlookBefore) return null;
  const fromFitness = Math.round(outlookBefore.raceDayFitness);
  const toFitness = Math.round(outlookAfter.raceDayFitness);
  const context = getDirection(fromFitness, toFitness);
  return t('coachFeed.outlook.fitness', { context, fromFitness, toFitness });
}

function describeWeekAhead(facts, rider) {
  const values = {
    ...formatMessageFacts(facts, rider),
    range: formatWeekRange(facts.weekStartDate),
    count: facts.trainingDayCount,
  };
  return {
    title: t(`coachFeed.weekAhead.titles.${facts.theme}`),
    sentences: [
      t('coachFeed.weekAhead.body', values),
      facts.daysToGoal && t('coachFeed.weekAhead.toGoal', values),
      facts.keySessions.length === 0 && t('coachFeed.weekAhead.noKeySessions'),
    ],
  };
}

function describeWeekReview(facts, rider) {
  const values = {
    ...formatMessageFacts(facts, rider),
    range: formatWeekRange(facts.weekStartDate),
  };
  const context = getDirection(facts.fromFitness, facts.toFitness);
  return {
    title: t(`coachFeed.weekReview.titles.${facts.verdict}`),
    sentences: [
      facts.dueCount > 0
        ? t('coachFeed.weekReview.sessions', { ...values, count: facts.dueCount })
        : t('coachFeed.weekReview.unplanned', values),
      t('coachFeed.weekReview.fitness', { ...values, context }),
      facts.isLightWeek && context === 'down' && t('coachFeed.weekReview.lightWeek'),
    ],
  };
}

function describeReplan(facts) {
  return {
    title: describeCause(facts.cause),
    sentences: [t('coachFeed.replan.body', { count: facts.changeCount }), describeOutlook(facts)],
  };
}

function getActivityTitle({ records, previousLongestS, comparison }) {
  if (records.length > 0) return t('coachFeed.activity.titles.record', { count: records.length });
  if (previousLongestS) return t('coachFeed.activity.titles.longest');
  const session = getSessionTitle(comparison.session);
  return t(`coachFeed.activity.titles.${comparison.verdict}`, { session });
}

function describeActivity(facts, rider) {
  const { records, previousLongestS, comparison } = facts;
  const translateRideText = (key, values) =>
    t(`coachFeed.activity.${key}`, formatMessageFacts(values, rider));
  return {
    title: getActivityTitle(facts),
    sentences: [
      ...records.map((record) => translateRideText('record', record)),
      previousLongestS && translateRideText('longest', facts),
      comparison && translateRideText(`verdicts.${comparison.verdict}`, comparison),
    ],
  };
}

function describeFtpChange(facts, rider) {
  const values = {
    ...formatMessageFacts(facts, rider),
    previousDay: formatShortDate(facts.previousDate),
    context: getDirection(facts.previousFtpW, facts.ftpW),
  };
  return {
    title: t('coachFeed.ftpChange.title', values),
    sentences: [t('coachFeed.ftpChange.body', values)],
  };
}

function describeOnTrack(facts, rider) {
  const values = formatMessageFacts(facts, rider);
  return {
    title: t(`coachFeed.onTrack.titles.${facts.verdict}`),
    sentences: [
      facts.dueCount > 0 && t('coachFeed.onTrack.adherence', { ...values, count: facts.dueCount }),
      t('coachFeed.onTrack.projection', values),
      facts.warning && describeWarning(facts.warning, rider).body,
      facts.verdict === 'behind' && t('coachFeed.onTrack.behind'),
    ],
  };
}

function describeWhySession({ session, explanation }, rider) {
  const { date } = formatMessageFacts({ date: session.date }, rider);
  return {
    title: t('coachFeed.whySession.title', { session: getSessionTitle(session), date }),
    sentences: [describeExplanation(explanation, rider)],
  };
}

function describeSkipSession(facts, rider) {
  const { session, refusal, movedToDate } = facts;
  if (refusal) {
    return {
      title: t('coachFeed.skipSession.title', { context: 'refused' }),
      sentences: [describeRefusal(refusal, rider)],
    };
  }
  const values = formatMessageFacts({ kind: session.kind, date: session.date, movedToDate }, rider);
  return {
    title: t('coachFeed.skipSession.title', {
      ...values,
      context: movedToDate ? 'moved' : 'dropped',
    }),
    sentences: [
      t('coachFeed.skipSession.body', values),
      describeOutlook(facts),
      t('coachFeed.skipSession.unchanged'),
    ],
  };
}

function describeRaceRoom(facts, rider) {
  const { title, body } = describeRoom(facts, rider);
  return { title, sentences: [body] };
}

function describeUnknown() {
  return { title: t('coachFeed.unknown.title'), sentences: [t('coachFeed.unknown.body')] };
}

const DESCRIBER_BY_TYPE = {
  weekAhead: describeWeekAhead,
  weekReview: describeWeekReview,
  replan: describeReplan,
  activity: describeActivity,
  ftpChange: describeFtpChange,
  onTrack: describeOnTrack,
  whySession: describeWhySession,
  skipSession: describeSkipSession,
  raceRoom: describeRaceRoom,
  briefing: describeBriefingLead,
};

/**
 * @param {import('@peakward/training/src/coach/types').CoachMessage} message
 * @param {Rider} rider From `getMessageRider`.
 * @returns {{ title: string, body: string }} Worded from the message's facts alone.
 */
export function describeMessage({ type, facts }, rider) {
  const { title, sentences } = (DESCRIBER_BY_TYPE[type] ?? describeUnknown)(facts, rider);
  return { title, body: sentences.filter(Boolean).join(' ') };
}
