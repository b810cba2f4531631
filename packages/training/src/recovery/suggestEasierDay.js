import { addDays, getWeekday, getWeekStartDate, listDates, WEEK_DAY_COUNT } from '../dates.js';
import { replanSessions } from '../replan/replanSessions.js';
import { isActiveSession, isEventSession, isKeySession, isOpenRide } from '../sessions.js';

/** @import { Change, Plan, PlanContext, Session, Trigger } from '../types.js' */

/** @typedef {{ session: Session, trigger: Trigger, changes: Change[] }} Suggestion */

/** The reasons that an accepted suggestion leaves on the day's session. */
const ACCEPTED_REASON_CODES = ['easedByRider', 'swappedByMove'];

const listKeySessions = ({ sessions }) =>
  sessions.filter((session) => isActiveSession(session) && isKeySession(session));

function listMoveDates(plan, today) {
  const weekEndDate = addDays(getWeekStartDate(today), WEEK_DAY_COUNT - 1);
  const keyDates = listKeySessions(plan).map(({ date }) => date);
  return listDates(addDays(today, 1), weekEndDate).filter(
    (date) => plan.settings.availableDays.includes(getWeekday(date)) && !keyDates.includes(date),
  );
}

// A move must leave today without a key session, and must not cost the plan another one.
function suggestMove(plan, session, context) {
  for (const date of listMoveDates(plan, context.today)) {
    const trigger = { type: 'moveSession', sessionId: session.id, date };
    const result = replanSessions(plan, trigger, context);
    if (result.error) continue;
    const keySessions = listKeySessions(result.plan);
    const isTodayEasy = keySessions.every((keySession) => keySession.date !== context.today);
    if (isTodayEasy && keySessions.length >= listKeySessions(plan).length) {
      return { session, trigger, changes: result.changes };
    }
  }
  return null;
}

function suggestReduction(plan, session, context) {
  const trigger = { type: 'reduceIntensity', sessionId: session.id };
  const { changes, error } = replanSessions(plan, trigger, context);
  return error ? null : { session, trigger, changes };
}

/**
 * What to offer on a low day: a later day of this week for a key session, or else an easier session.
 * It takes no recovery value, so none can reach a trigger or a stored reason.
 *
 * @param {Plan} plan Is not changed.
 * @param {PlanContext} context
 * @returns {Suggestion | null} Null on a rest day, on a race day, and once today has been eased.
 */
export function suggestEasierDay(plan, context) {
  const session = plan.sessions.find(
    (candidate) =>
      candidate.date === context.today && isOpenRide(candidate) && !isEventSession(candidate),
  );
  if (!session || ACCEPTED_REASON_CODES.includes(plan.reasonBySessionId[session.id]?.code)) {
    return null;
  }
  const move = isKeySession(session) ? suggestMove(plan, session, context) : null;
  return move ?? suggestReduction(plan, session, context);
}
