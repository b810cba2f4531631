import { toDay } from '../../dates.js';
import { findActiveSession } from '../../draft/draft.js';
import { createCause, createSessionId, putSession } from '../../draft/edits.js';
import { projectState } from '../../draft/projection.js';
import { estimateSustainableShare } from '../../load/finishTime.js';
import { getForm } from '../../load/fitness.js';
import { buildRaceWarmup } from '../../race/buildRaceWarmup.js';
import { checkRaceDay } from '../../race/checkRaceDay.js';
import { classifyRace } from '../../race/classifyRace.js';
import { isKeySession } from '../../sessions.js';
import { applyWorkout, createBlankSession } from '../../workouts/buildSession.js';
import { createWorkout } from '../../workouts/library.js';
import { relocateSession } from '../freeDays.js';
import { createError } from './refusals.js';

/** @import { Draft } from '../../draft/draft.js' */
/** @import { RaceEntry } from '../../race/types.js' */
/** @import { Reason } from '../../types.js' */

/** Drafting keeps a race a little below the power that could be held alone. */
const RACE_POWER_SHARE = 0.95;
const GROUP_EVENT_POWER_SHARE = 0.8;

/**
 * Adds a virtual race with its warm-up, in the place of one hard session of its week.
 *
 * @param {Draft} draft
 * @param {{ race: { id: string, date: string, durationS: number, entry?: RaceEntry } }} trigger
 * @returns {Reason | null}
 */
export function addRace(draft, { race }) {
  if ([...draft.sessionById.values()].some(({ raceEntryId }) => raceEntryId === race.id)) {
    return createError('duplicateRace', { raceId: race.id });
  }
  const day = toDay(race.date);
  const { refusal, replacedSession } = checkRaceDay(draft, day);
  if (refusal) return refusal;

  const cause = createCause('race', race.id);
  draft.activeCauses.add(cause);
  const replaceSession = (session) =>
    putSession(
      draft,
      { ...session, status: 'replaced' },
      { code: 'replacedByRace', facts: { kind: session.kind, raceDate: race.date }, cause },
    );
  replaceSession(replacedSession);

  const occupant = findActiveSession(draft, day);
  const edit = { code: 'movedToMakeRoom', facts: { movedKind: 'race' }, cause };
  if (occupant && !(isKeySession(occupant) && relocateSession(draft, occupant, edit))) {
    replaceSession(occupant);
  }
  putRace(draft, race, replacedSession, cause);
  putWarmup(draft, race, cause);
  return null;
}

function createEntrySession(draft, { id, date, entry }, idPrefix) {
  return {
    ...createBlankSession(createSessionId(draft, `${idPrefix}-${id}`), date),
    isPinned: true,
    raceEntryId: id,
    ...(entry && { raceEntry: { ...entry } }),
  };
}

function putRace(draft, race, replaced, cause) {
  const { date, durationS, entry } = race;
  const powerShare = entry?.type === 'group' ? GROUP_EVENT_POWER_SHARE : RACE_POWER_SHARE;
  const pctFtp = Math.round(estimateSustainableShare(durationS) * powerShare * 100);
  const session = { ...createEntrySession(draft, race, 'race'), replacedSessionId: replaced.id };
  putSession(
    draft,
    applyWorkout(session, createWorkout('virtualRace', pctFtp), Math.round(durationS)),
    {
      code: 'raceAdded',
      facts: {
        raceDate: date,
        durationS,
        replacedKind: replaced.kind,
        replacedDate: replaced.date,
      },
      cause,
    },
  );
}

function putWarmup(draft, race, cause) {
  const { date, durationS, entry } = race;
  const form = getForm(projectState(draft, toDay(date)));
  const warmup = buildRaceWarmup(classifyRace({ ...entry, durationS }), form);
  putSession(
    draft,
    { ...createEntrySession(draft, race, 'warmup'), ...warmup },
    { code: 'raceWarmupAdded', facts: { raceDate: date, durationS: warmup.durationS }, cause },
  );
}
