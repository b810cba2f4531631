import { LIMITS } from '@peakward/training';
import { ApiError } from '../errors.js';
import { findConnection } from '../repositories/connections.js';
import { raceEventSchema } from '../schemas/race.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import { runWithAccount } from './providerAccounts.js';

/** @import { Dependencies } from '../types.js' */

const PROVIDER_ID = 'racingPlatform';
const HORIZON_MS = 21 * DAY_MS;
const MAX_EVENT_COUNT = 3000;

// An event that could not be added, such as one of 12 hours, must not hide the others.
function selectUpcomingEvents(events, { from, until }) {
  const parseEvent = (event) => {
    const name = event.name?.slice(0, LIMITS.nameLength.max).toWellFormed();
    return raceEventSchema.safeParse({ ...event, name }).data ?? [];
  };
  return events
    .flatMap(parseEvent)
    .filter(({ start }) => new Date(start) >= from && new Date(start) < until)
    .sort((left, right) => new Date(left.start) - new Date(right.start))
    .slice(0, MAX_EVENT_COUNT);
}

/**
 * @param {Dependencies} dependencies
 * @param {string} userId
 * @returns {Promise<import('zod').infer<typeof import('../schemas/race.js').raceCalendarSchema>>}
 * @throws {ApiError} `providerUnavailable`.
 */
export async function getRaceCalendar(dependencies, userId) {
  const { pool, clock, logger, providers } = dependencies;
  const platformName = providers[PROVIDER_ID]?.name ?? null;
  const createCalendar = (status, events = []) => ({ status, platformName, events });
  if (!platformName) return createCalendar('notConfigured');

  const key = { userId, providerId: PROVIDER_ID };
  const connection = await findConnection(pool, key);
  if (!connection) return createCalendar('unlinked');
  if (connection.status === 'expired') return createCalendar('expired');

  const period = { from: clock.now(), until: addMilliseconds(clock.now(), HORIZON_MS) };
  let events;
  try {
    const isLinked = await runWithAccount(dependencies, connection, async (provider, account) => {
      events = selectUpcomingEvents(await provider.listEvents(account, period), period);
    });
    return isLinked ? createCalendar('linked', events) : createCalendar('expired');
  } catch (err) {
    logger.warn({ err, ...key }, 'Provider did not list its events');
    throw new ApiError('providerUnavailable');
  }
}
