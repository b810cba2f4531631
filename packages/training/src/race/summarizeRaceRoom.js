import { toDate, toDay, toWeekStartDay, WEEK_DAY_COUNT } from '../dates.js';
import { createDraft, findActiveSession, getEndDay, listRides } from '../draft/draft.js';
import { replanSessions } from '../replan/replanSessions.js';
import { recordActivities } from '../replan/settlePlan.js';
import { MINUTE_S } from '../units.js';
import { checkRaceDay } from './checkRaceDay.js';

/** @import { LocalDate, Plan, PlanContext, Reason, Session } from '../types.js' */

/**
 * @typedef {object} RaceDay
 * @property {LocalDate} date
 * @property {Session | null} session The day's active session.
 * @property {Reason | null} refusal What `addRace` would answer on this date.
 * @property {Session | null} replacedSession What a race on this date would replace.
 */

/**
 * @typedef {object} RaceRoom
 * @property {LocalDate} weekStartDate
 * @property {Session[]} races Those that the week already holds.
 * @property {0 | 1 | 2} roomCount How many more it can take.
 * @property {Session | null} replacedSession With room: the hard session that gives way, for a race
 *   on the requested date or, if that is refused, on the week's best day.
 * @property {Reason | null} refusal Without room: why.
 * @property {LocalDate | null} nextWeekStartDate Of the next week with room, if the plan has one.
 * @property {LocalDate | null} nextWeekBestDate The best day of that week for a race.
 * @property {RaceDay[]} days Monday to Sunday.
 */

/** Whether a second race fits depends on the load of the first, which is assumed to be typical. */
const TYPICAL_RACE = { id: 'typical race', durationS: 45 * MINUTE_S };

/** Refusals that explain a whole week, not one day, by precedence. */
const WEEK_REFUSAL_CODES = [
  'raceLimitReached',
  'secondRaceNearGoal',
  'secondRaceNeedsForm',
  'raceInRaceWeek',
  'dateInIllness',
  'dateInTimeOff',
  'noHardSessionLeft',
];

const isOpenDay = ({ refusal }) => refusal === null;
const isHardDay = ({ date, replacedSession }) => replacedSession?.date === date;

/**
 * The race-frequency guide for the week of `date`. It answers for a free rider too.
 *
 * @param {Plan} plan
 * @param {PlanContext} context
 * @param {LocalDate} date
 * @returns {RaceRoom}
 */
export function summarizeRaceRoom(plan, context, date) {
  const unlockedContext = { ...context, isAdaptationLocked: false };
  const draft = createCheckedDraft(plan, unlockedContext);
  const weekStartDay = toWeekStartDay(toDay(date));
  const days = checkWeek(draft, weekStartDay);
  const races = listRides(draft, weekStartDay, weekStartDay + WEEK_DAY_COUNT - 1).filter(
    ({ kind }) => kind === 'race',
  );
  const openDays = days.filter(isOpenDay);
  const bestDay = openDays.find((day) => day.date === date) ?? findBestDay(days);
  const nextWeekDays = findNextWeekWithRoom(draft, weekStartDay);
  const hasRoomForTwo =
    races.length === 0 &&
    openDays.some((day) => isHardDay(day) && allowsSecondRace(plan, unlockedContext, day.date));

  return {
    weekStartDate: toDate(weekStartDay),
    races,
    roomCount: hasRoomForTwo ? 2 : Math.min(openDays.length, 1),
    replacedSession: bestDay?.replacedSession ?? null,
    refusal: bestDay ? null : selectWeekRefusal(days, context.today),
    nextWeekStartDate: nextWeekDays && nextWeekDays[0].date,
    nextWeekBestDate: nextWeekDays && findBestDay(nextWeekDays).date,
    days,
  };
}

// The draft that replanSessions hands to a trigger, so that the guide and addRace agree.
function createCheckedDraft(plan, context) {
  const draft = createDraft(plan, context);
  recordActivities(draft);
  return draft;
}

function checkWeek(draft, weekStartDay) {
  return Array.from({ length: WEEK_DAY_COUNT }, (_, index) => {
    const day = weekStartDay + index;
    return {
      date: toDate(day),
      session: findActiveSession(draft, day),
      ...checkRaceDay(draft, day),
    };
  });
}

// A race on the day of a hard session disturbs the week the least.
function findBestDay(days) {
  return days.find(isHardDay) ?? days.find(isOpenDay);
}

function allowsSecondRace(plan, context, date) {
  const trigger = { type: 'addRace', race: { ...TYPICAL_RACE, date } };
  const draft = createDraft(replanSessions(plan, trigger, context).plan, context);
  return checkWeek(draft, toWeekStartDay(toDay(date))).some(isOpenDay);
}

function selectWeekRefusal(days, today) {
  const remainingDays = days.filter(({ date }) => date >= today);
  const refusals = (remainingDays.length > 0 ? remainingDays : days).map(({ refusal }) => refusal);
  const weekRefusals = WEEK_REFUSAL_CODES.flatMap((code) =>
    refusals.filter((refusal) => refusal.code === code),
  );
  return weekRefusals[0] ?? refusals[0];
}

function findNextWeekWithRoom(draft, weekStartDay) {
  const firstDay = Math.max(weekStartDay + WEEK_DAY_COUNT, draft.today);
  for (let day = firstDay; day <= getEndDay(draft); day += 1) {
    if (isOpenDay(checkRaceDay(draft, day))) return checkWeek(draft, toWeekStartDay(day));
  }
  return null;
}
