import { indexSession, listRides } from '../draft/draft.js';
import { LIMIT_CAUSE, putSession } from '../draft/edits.js';
import { getDayTss, projectStates } from '../draft/projection.js';
import { advanceState, getForm } from '../load/fitness.js';
import { RACE_WEEK_DAY_COUNT, TAPER_DAY_COUNT } from '../plan/calendar.js';
import { isAdjustableRide } from '../sessions.js';
import { floorDuration, roundNumber } from '../units.js';
import { MIN_RIDE_S, resizeSession } from '../workouts/buildSession.js';
import { limitRaceWeek } from './limitRaceWeek.js';

/** @import { Draft } from '../draft/draft.js' */

/** The form in which a rider is fresh without having gone stale. */
export const FORM_BAND = { min: 5, max: 25 };

/** From this many days before the goal, every trigger solves the taper again. */
const SOLVE_LEAD_DAY_COUNT = 21;

const MIN_LOAD_SHARE = 0.5;
const MIN_FITNESS_SHARE = 0.88;

/**
 * Cuts the week before race week just enough to reach the form band on the morning of the goal.
 * It never adds load.
 *
 * @param {Draft} draft
 */
export function solveTaper(draft) {
  if (draft.today >= draft.goalDay || (isSolveAhead(draft) && !draft.isTaperDue)) return;
  limitRaceWeek(draft);

  const { cuts, fromForm, toForm } = findCuts(draft);
  for (const { session, cut } of cuts) {
    putSession(draft, cut, {
      code: 'taperCut',
      facts: {
        kind: session.kind,
        date: session.date,
        fromForm: roundNumber(fromForm, 1),
        toForm: roundNumber(toForm, 1),
        fromDurationS: session.durationS,
        toDurationS: cut.durationS,
      },
      cause: LIMIT_CAUSE,
    });
  }
}

/**
 * @param {Draft} draft
 * @returns {boolean} Whether the goal is still too far away for a trigger to solve the taper.
 */
export function isSolveAhead({ goalDay, today }) {
  return goalDay - today > SOLVE_LEAD_DAY_COUNT;
}

/**
 * @param {Draft} draft Left as it is.
 * @returns {number} The form on the morning of the goal if the taper were solved now.
 */
export function previewSolvedForm(draft) {
  return findCuts(draft).toForm;
}

function findCuts(draft) {
  const firstDay = Math.max(draft.today, draft.startDay, draft.goalDay - TAPER_DAY_COUNT);
  const projectGoal = createGoalProjector(draft, firstDay);
  const fromForm = projectGoal().form;
  // A late cut buys the most form for the fitness that it costs.
  const cuts = listRides(draft, firstDay, draft.goalDay - RACE_WEEK_DAY_COUNT - 1)
    .filter((session) => isAdjustableRide(session) && session.role === null)
    .reverse()
    .map((session) => ({ session, cut: cutRide(draft, session, projectGoal) }))
    .filter(({ session, cut }) => cut !== session);
  const toForm = projectGoal().form;
  for (const { session } of cuts) indexSession(draft, session);
  return { cuts, fromForm, toForm };
}

// The days before `firstDay` do not change while the taper is solved, so they are projected once.
function createGoalProjector(draft, firstDay) {
  const states = projectStates(draft, firstDay);
  const earlierPeak = states.reduce((peak, { fitness }) => Math.max(peak, fitness), 0);
  return () => {
    let state = states[states.length - 1];
    let peak = earlierPeak;
    for (let day = firstDay; day < draft.goalDay; day += 1) {
      state = advanceState(state, getDayTss(draft, day));
      peak = Math.max(peak, state.fitness);
    }
    return { form: getForm(state), isFitnessKept: state.fitness >= peak * MIN_FITNESS_SHARE };
  };
}

// Leaves the cut session in the draft, so that the next ride is cut against it.
function cutRide(draft, session, projectGoal) {
  const preTaperTss = session.preTaperTss ?? session.plannedTss;
  let cutSession = session;
  while (projectGoal().form < FORM_BAND.min && cutSession.durationS > MIN_RIDE_S) {
    const shorterSession = {
      ...resizeSession(cutSession, floorDuration(cutSession.durationS - 1)),
      preTaperTss,
    };
    indexSession(draft, shorterSession);
    if (shorterSession.plannedTss < preTaperTss * MIN_LOAD_SHARE || !projectGoal().isFitnessKept) {
      break;
    }
    cutSession = shorterSession;
  }
  indexSession(draft, cutSession);
  return cutSession;
}
