import { z } from 'zod';
import { activityInputSchema } from '../schemas/activity.js';
import { createCommandSchema, entityIdSchema } from '../schemas/common.js';
import { riderStateSchema } from '../schemas/rider.js';
import { deleteActivity, saveActivity } from '../services/activities.js';

/** @type {import('./index.js').Route[]} */
export const activityRoutes = [
  {
    operationId: 'saveActivity',
    summary: 'Save an activity, merge it with a duplicate, and reconcile the plan',
    method: 'post',
    path: '/v1/activities',
    body: createCommandSchema({ activity: activityInputSchema }),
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
    params: z.object({ activityId: entityIdSchema }),
    body: createCommandSchema({}),
    status: 200,
    response: riderStateSchema,
    handle: (dependencies, { userId, params, body }) =>
      deleteActivity(dependencies, { userId, ...params, ...body }),
  },
];
