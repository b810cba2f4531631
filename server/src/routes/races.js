import { z } from 'zod';
import { createCommandSchema, entityIdSchema } from '../schemas/common.js';
import { raceAnalysisSchema, raceCalendarSchema, raceListSchema } from '../schemas/race.js';
import { riderStateSchema } from '../schemas/rider.js';
import { getRaceCalendar } from '../services/raceCalendar.js';
import { getRaceAnalysis, listRaces, markRace } from '../services/races.js';

const activityParamsSchema = z.object({ activityId: entityIdSchema });

/** @type {import('./index.js').Route[]} */
export const raceRoutes = [
  {
    operationId: 'getRaceCalendar',
    summary: "List the racing platform's events of the next three weeks",
    method: 'get',
    path: '/v1/race-calendar',
    status: 200,
    response: raceCalendarSchema,
    errorCodes: ['providerUnavailable'],
    handle: (dependencies, { userId }) => getRaceCalendar(dependencies, userId),
  },
  {
    operationId: 'listRaces',
    summary: 'List the rides that were races, newest first',
    method: 'get',
    path: '/v1/races',
    status: 200,
    response: raceListSchema,
    handle: (dependencies, { userId }) => listRaces(dependencies, userId),
  },
  {
    operationId: 'getRaceAnalysis',
    summary: 'Analyze a ride as a race: surges, energy tank, sprint, percentile and lessons',
    method: 'get',
    path: '/v1/activities/{activityId}/race-analysis',
    params: activityParamsSchema,
    status: 200,
    response: raceAnalysisSchema,
    errorCodes: ['notFound'],
    handle: (dependencies, { userId, params }) =>
      getRaceAnalysis(dependencies, { userId, ...params }),
  },
  {
    operationId: 'markRace',
    summary: 'Say whether a ride was a race',
    method: 'post',
    path: '/v1/activities/{activityId}/race-mark',
    params: activityParamsSchema,
    body: createCommandSchema({ isRace: z.boolean() }),
    status: 200,
    response: riderStateSchema,
    errorCodes: ['notFound'],
    handle: (dependencies, { userId, params, body }) =>
      markRace(dependencies, { userId, ...params, ...body }),
  },
];
