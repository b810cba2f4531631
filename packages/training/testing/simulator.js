import { addDays, filterByDate, listDates, MINUTE_S } from './calendar.js';
import {
  applyTrigger,
  buildPlannedRide,
  buildUnplannedRide,
  listSteps,
  missUntil,
  RECONCILE,
  rideUntil,
  saveActivity,
  startSeason,
} from './season.js';
import { isPending, listRides } from './sessions.js';
import { addRace, addTimeOff, changeSettings, reportIllness } from './triggers.js';

/** @typedef {import('./season.js').Step} Step */

/**
 * Something that happens to a rider. Its fields are relative to the day on which it happens, so
 * that an event stays meaningful when fast-check shrinks the events before it.
 *
 * @typedef {object} SeasonEvent
 * @property {keyof typeof EVENT_HANDLERS} type
 * @property {number} waitDayCount Days ridden as written before the event.
 * @property {number} sessionIndex
 * @property {number} dayOffset
 * @property {number} dayCount
 * @property {number} durationMin
 * @property {number} intensityFactor
 * @property {number} share Of a session's planned time and load that was ridden.
 * @property {import('../src/types.js').Rating} rating
 * @property {{ hoursPerWeek: number, availableDays: number[] }} schedule
 */

/**
 * @typedef {object} Season
 * @property {string} startDate
 * @property {import('../src/types.js').PlanSettings} settings
 * @property {SeasonEvent[]} events
 */

const getEventDate = (step, { dayOffset }) => addDays(step.context.today, dayOffset);

function applyToUpcomingRide(step, event, fields) {
  const rides = listRides(step.plan).filter(isPending);
  if (rides.length === 0) return step;
  const sessionId = rides[event.sessionIndex % rides.length].id;
  return applyTrigger(step, { type: event.type, sessionId, ...fields });
}

export const EVENT_HANDLERS = {
  missDays: (step, { dayCount }) => missUntil(step, addDays(step.context.today, dayCount)),

  missDayByDay: (step, { dayCount }) =>
    listDates(addDays(step.context.today, 1), Math.min(dayCount, 7)).reduce(missUntil, step),

  rescheduleDropped: (step, event) => {
    const skipped = applyToUpcomingRide(step, { ...event, type: 'skipSession' });
    if (skipped === step) return step;
    const { sessionId } = skipped.trigger;
    return applyTrigger(skipped, {
      type: 'moveSession',
      sessionId,
      date: getEventDate(step, event),
    });
  },

  rideUnplanned: (step, { durationMin, intensityFactor }) => {
    const ride = buildUnplannedRide(step.context.today, durationMin * MINUTE_S, intensityFactor);
    const id = `unplanned-${step.context.activities.length}`;
    return saveActivity(step, { ...ride, id, sport: step.plan.settings.sport });
  },

  ridePartly: (step, { share }) => {
    const ride = listRides(step.plan).find(isPending);
    if (!ride) return step;
    const fields = {
      id: `partial-${step.context.activities.length}`,
      sessionId: null,
      durationS: Math.round(ride.durationS * share),
      tss: Math.round(ride.plannedTss * share),
    };
    return saveActivity(rideUntil(step, ride.date), buildPlannedRide(ride, fields));
  },

  importLate: (step) => {
    const { today } = step.context;
    const [session] = filterByDate(
      listRides(step.plan).filter(isPending),
      today,
      addDays(today, 6),
    );
    if (!session) return step;
    const missed = missUntil(rideUntil(step, session.date), addDays(session.date, 1));
    return saveActivity(missed, buildPlannedRide(session));
  },

  deleteActivity: (step) =>
    applyTrigger(step, RECONCILE, { activities: step.context.activities.slice(0, -1) }),

  skipSession: (step, event) => applyToUpcomingRide(step, event),

  reduceIntensity: (step, event) => applyToUpcomingRide(step, event),

  moveSession: (step, event) =>
    applyToUpcomingRide(step, event, { date: getEventDate(step, event) }),

  shortenSession: (step, event) =>
    applyToUpcomingRide(step, event, { durationS: event.durationMin * MINUTE_S }),

  addSession: (step, event) =>
    applyTrigger(step, {
      type: 'addSession',
      date: getEventDate(step, event),
      durationS: event.durationMin * MINUTE_S,
    }),

  rateSession: (step, { rating }) => {
    const session = step.plan.sessions.findLast(({ status }) => status === 'done');
    if (!session) return step;
    return applyTrigger(step, { type: 'rateSession', sessionId: session.id, rating });
  },

  reportIllness: (step, { dayCount }) => reportIllness(step, step.context.today, dayCount),

  reportIllnessLate: (step, { dayCount }) => {
    const startDate = step.context.today;
    return reportIllness(missUntil(step, addDays(startDate, 2)), startDate, dayCount);
  },

  reviseIllness: (step, { dayCount }) => {
    const illness = step.plan.illnesses.at(-1);
    return illness ? reportIllness(step, illness.startDate, dayCount) : step;
  },

  addTimeOff: (step, event) => addTimeOff(step, getEventDate(step, event), event.dayCount),

  reviseTimeOff: (step, { dayCount }) => {
    const timeOff = step.plan.timeOff.at(-1);
    return timeOff ? addTimeOff(step, timeOff.startDate, dayCount - 1) : step;
  },

  addRace: (step, event) => addRace(step, getEventDate(step, event)),

  removeRace: (step) => {
    const race = step.plan.sessions.find((session) => session.raceEntryId && isPending(session));
    return race ? applyTrigger(step, { type: 'removeRace', raceId: race.raceEntryId }) : step;
  },

  changeSchedule: (step, { schedule }) =>
    changeSettings(step, { ...step.plan.settings, ...schedule }),

  moveGoal: (step, { dayCount, dayOffset }) => {
    const { goalEvent } = step.plan.settings;
    const date = addDays(goalEvent.date, 3 * (dayOffset - dayCount));
    return changeSettings(step, { ...step.plan.settings, goalEvent: { ...goalEvent, date } });
  },

  undo: (step) => {
    const lastChange = listSteps(step).findLast(({ changes }) => changes.length > 0);
    if (!lastChange) return step;
    return applyTrigger(step, { type: 'restoreVersion', previousPlan: lastChange.previous.plan });
  },
};

export const EVENT_TYPES = Object.keys(EVENT_HANDLERS);

/**
 * Plays a season's events, then rides as written to the morning of the goal.
 *
 * @param {Season} season
 * @returns {Step[]} Every call of the engine, oldest first.
 */
export function simulateSeason({ startDate, settings, events }) {
  let step = startSeason(settings, { today: startDate });
  for (const event of events) {
    const date = addDays(step.context.today, event.waitDayCount);
    if (date > step.plan.settings.goalEvent.date) break;
    if (event.waitDayCount > 0) step = rideUntil(step, date);
    step = EVENT_HANDLERS[event.type](step, event);
  }
  const goalDate = step.plan.settings.goalEvent.date;
  return listSteps(step.context.today < goalDate ? rideUntil(step, goalDate) : step);
}
