import { z } from 'zod';
import { ApiError } from '../src/errors.js';
import { getUser } from '../src/repositories/users.js';
import { providerIdSchema } from '../src/schemas/connection.js';
import { profileSchema } from '../src/schemas/rider.js';
import { runDailyCheck } from '../src/services/dailyCheck.js';
import { DAY_MS } from '../src/time.js';
import { DEV_ACCOUNT_ROUTES } from './accountRoutes.js';
import { DEMO_RIDERS, recreateDemoRider, signInDemoRider } from './demoRiders.js';
import { rideTodayAsPlanned } from './rideAsPlanned.js';
import { SIMULATED_RIDER_ROUTES } from './simulatedRiders.js';

const MAX_ADVANCE_DAY_COUNT = 366;

const DEMO_RIDER_SCHEMAS = {
  params: z.object({ key: z.enum(DEMO_RIDERS.map(({ key }) => key)) }),
  body: profileSchema.pick({ timeZone: true }),
};

function listMessages({ inbox }) {
  const messages = inbox.messages.map(({ text, html, ...summary }) => summary);
  return { messages };
}

function getClockOffset({ clock }) {
  return { offsetMs: clock.getOffsetMs() };
}

async function advanceClock(dependencies, { dayCount, rideAsPlannedUserId: userId }) {
  if (userId && !(await getUser(dependencies.pool, userId))) throw new ApiError('notFound');
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    if (userId) await rideTodayAsPlanned(dependencies, userId);
    await dependencies.clock.advance(DAY_MS);
    await runDailyCheck(dependencies);
  }
  return getClockOffset(dependencies);
}

function listProviders({ providers }) {
  const summaries = Object.entries(providers).map(([provider, { name, mode, listSessions }]) => ({
    provider,
    name,
    mode,
    sessions: listSessions().map(({ date, workout }) => ({
      name: workout.name,
      date,
      stepCount: workout.steps.length,
    })),
  }));
  return { providers: summaries };
}

function setProviderMode(dependencies, { params, body }) {
  dependencies.providers[params.provider].mode = body.mode;
  return listProviders(dependencies);
}

/** The dev panel's API. Its handlers also need `inbox`, a movable `clock` and fake `providers`. */
export const DEV_ROUTES = [
  ...DEV_ACCOUNT_ROUTES,
  { method: 'get', path: '/inbox', handle: listMessages },
  { method: 'get', path: '/clock', handle: getClockOffset },
  {
    method: 'post',
    path: '/clock/advance',
    body: z.object({
      dayCount: z.int().min(1).max(MAX_ADVANCE_DAY_COUNT),
      rideAsPlannedUserId: z.uuid().nullish(),
    }),
    handle: (dependencies, { body }) => advanceClock(dependencies, body),
  },
  {
    method: 'get',
    path: '/riders',
    handle: () => ({ riders: DEMO_RIDERS.map(({ key, label, email }) => ({ key, label, email })) }),
  },
  {
    method: 'post',
    path: '/riders/{key}',
    ...DEMO_RIDER_SCHEMAS,
    handle: (dependencies, { params, body }) =>
      recreateDemoRider(dependencies, params.key, body.timeZone),
  },
  {
    method: 'post',
    path: '/riders/{key}/sessions',
    ...DEMO_RIDER_SCHEMAS,
    handle: (dependencies, { params, body }) =>
      signInDemoRider(dependencies, params.key, body.timeZone),
  },
  { method: 'get', path: '/providers', handle: listProviders },
  {
    method: 'post',
    path: '/providers/{provider}',
    params: z.object({ provider: providerIdSchema }),
    body: z.object({ mode: z.enum(['working', 'failing', 'expired']) }),
    handle: setProviderMode,
  },
  ...SIMULATED_RIDER_ROUTES,
].map((route) => ({ ...route, isPublic: true, status: 200 }));
