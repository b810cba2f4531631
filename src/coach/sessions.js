import { getPowerZone } from '@peakward/training';
import { getRunEffortKey } from '../format';
import { t } from '../i18n';
import { formatFacts } from './facts';

/** @import { Session } from '@peakward/training' */
/** @import { Rider } from './facts' */

/**
 * @param {string} kind
 * @returns {string} "Threshold"
 */
export function getKindLabel(kind) {
  return t([`coach.kindLabels.${kind}`, 'coach.kindLabels.unknown']);
}

// A final long ride that was cut short has a plain long ride's workout, but keeps its name.
function getWorkoutId({ role, workout }) {
  return role === 'finalLongRide' ? 'dressRehearsal' : workout.id;
}

function formatWorkoutFacts({ workout, durationS, targetDistanceM }, rider) {
  return formatFacts({ ...workout, durationS, targetDistanceM }, rider);
}

/**
 * @param {Session} session
 * @returns {string} "Threshold 3 × 12", short enough for a list row.
 */
export function getSessionTitle(session) {
  if (!session.workout) return getKindLabel(session.kind);
  if (session.kind === 'race' && session.raceEntry) return session.raceEntry.name;
  const { repetitionCount, repetitionS } = session.workout;
  return t(`coach.workouts.${getWorkoutId(session)}.title`, {
    defaultValue: getKindLabel(session.kind),
    repetitionCount,
    repetitionMin: repetitionS / 60,
  });
}

/**
 * @param {Session} session
 * @param {import('@peakward/training').GoalEvent} goalEvent
 * @returns {string} The name of the activity that completes `session`.
 */
export function getActivityName(session, goalEvent) {
  return session.role === 'goalEvent' ? goalEvent.name : getSessionTitle(session);
}

const WORKOUT_IDS_WITH_OWN_HEADLINE = [
  'ftpTest',
  'overUnders',
  'cadenceDrills',
  'recoverySpin',
  'paceTest',
  'runWalk',
  'strides',
  'shakeout',
  'tempoRun',
  'goalRun',
];

function getHeadlineKey({ workout, kind, targetDistanceM }) {
  if (WORKOUT_IDS_WITH_OWN_HEADLINE.includes(workout.id)) return workout.id;
  if (targetDistanceM) return 'distance';
  if (kind === 'race') return workout.id === 'goalEvent' ? 'goalEvent' : 'race';
  if (workout.repetitionCount === 0) return 'steady';
  return kind === 'threshold' || kind === 'vo2' ? 'intervals' : 'efforts';
}

/**
 * @param {Session} session
 * @param {Rider} rider
 * @returns {string} "3 × 12 min at 245 W"
 */
export function getSessionHeadline(session, rider) {
  if (!session.workout) return t('coach.headlines.rest');
  return t(`coach.headlines.${getHeadlineKey(session)}`, {
    ...formatWorkoutFacts(session, rider),
    count: session.workout.repetitionCount,
  });
}

/**
 * @param {Session} session
 * @param {Rider} rider
 * @returns {{ purpose: string, outdoorAdvice: string } | null} Null on a day without riding.
 */
export function describeWorkout(session, rider) {
  if (!session.workout) return null;
  const values = formatWorkoutFacts(session, rider);
  const translatePart = (part) =>
    t(
      [`coach.workouts.${getWorkoutId(session)}.${part}`, `coach.workouts.unknown.${part}`],
      values,
    );
  return { purpose: translatePart('purpose'), outdoorAdvice: translatePart('outdoorAdvice') };
}

/**
 * @param {number} pctFtp
 * @param {import('@peakward/training').Sport} [sport]
 * @returns {string} How that power or pace feels: "Easy, you can chat".
 */
export function describeEffort(pctFtp, sport = 'cycle') {
  if (sport === 'run') return t(`running.efforts.${getRunEffortKey(pctFtp)}`);
  return t(`coach.efforts.zone${getPowerZone(pctFtp)}`);
}
