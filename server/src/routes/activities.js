import { z } from 'zod';
import { activityInputSchema } from '../schemas/activity.js';
import { activityDetailSchema, activityPageSchema } from '../schemas/activityHistory.js';
import { createCommandSchema, entityIdSchema, localDateSchema } from '../schemas/common.js';
import { exportedFileSchema } from '../schemas/exportedFile.js';
import { riderStateSchema } from '../schemas/rider.js';
import { rideSamplesSchema } from '../schemas/samples.js';
import { deleteActivity, saveActivity } from '../services/activities.js';
import { exportActivity } from '../services/activityExport.js';
import { getActivity, listActivities } from '../services/activityHistory.js';

// 48 hours of seven channels, with up to 12 characters a value.
const MAX_RECORDED_RIDE_BYTES = 14 * 1024 * 1024;

const activityParamsSchema = z.object({ activityId: entityIdSchema });

/** @type {import('./index.js').Route[]} */
export const activityRoutes = [
  {
    operationId: 'listActivities',
    summary: 'List activities in pages of whole weeks, newest first',
    method: 'get',
    path: '/v1/activities',
    query: z.object({ beforeDate: localDateSchema.optional() }),
    status: 200,
    response: activityPageSchema,
    handle: (dependencies, { userId, query }) => listActivities(dependencies, { userId, ...query }),
  },
  {
    operationId: 'getActivity',
    summary: 'Get an activity with its charts, zones, route, best efforts and session',
    method: 'get',
    path: '/v1/activities/{activityId}',
    params: activityParamsSchema,
    status: 200,
    response: activityDetailSchema,
    errorCodes: ['notFound'],
    handle: (dependencies, { userId, params }) => getActivity(dependencies, { userId, ...params }),
  },
  {
    operationId: 'exportActivity',
    summary: 'Get an activity that has samples as a FIT file',
    method: 'get',
    path: '/v1/activities/{activityId}/exports/fit',
    params: activityParamsSchema,
    status: 200,
    response: exportedFileSchema,
    errorCodes: ['notFound'],
    handle: (dependencies, { userId, params }) =>
      exportActivity(dependencies, { userId, ...params }),
  },
  {
    operationId: 'saveActivity',
    summary: 'Save an activity, merge it with a duplicate, and reconcile the plan',
    method: 'post',
    path: '/v1/activities',
    body: createCommandSchema({
      activity: activityInputSchema,
      samples: rideSamplesSchema.nullish(),
    }),
    maxBodyBytes: MAX_RECORDED_RIDE_BYTES,
    status: 200,
    response: riderStateSchema,
    errorCodes: ['activityInFuture'],
    handle: (dependencies, { userId, body }) => saveActivity(dependencies, { userId, ...body }),
  },
  {
    operationId: 'deleteActivity',
    summary: 'Delete an activity, if it exists, and reconcile the plan',
    method: 'post',
    path: '/v1/activities/{activityId}/deletion',
    params: activityParamsSchema,
    body: createCommandSchema({}),
    status: 200,
    response: riderStateSchema,
    handle: (dependencies, { userId, params, body }) =>
      deleteActivity(dependencies, { userId, ...params, ...body }),
  },
];
