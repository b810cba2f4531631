import { z } from 'zod';
import { commandIdSchema, createCommandSchema } from '../schemas/common.js';
import { planVersionPageSchema, planVersionSchema } from '../schemas/planVersion.js';
import { riderStateSchema } from '../schemas/rider.js';
import { planSettingsSchema } from '../schemas/settings.js';
import { triggerSchema } from '../schemas/trigger.js';
import { getPlanVersion, listPlanVersions } from '../services/planHistory.js';
import { applyTrigger, startPlan } from '../services/plans.js';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;
const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;

const planParamsSchema = z.object({ planId: commandIdSchema });
const versionSchema = z.coerce.number().int().min(1).max(MAX_POSTGRES_INTEGER);

/** @type {import('./index.js').Route[]} */
export const planRoutes = [
  {
    operationId: 'createPlan',
    summary: 'Build a plan, whose id is commandId, and make it the current plan',
    method: 'post',
    path: '/v1/plans',
    body: createCommandSchema({ settings: planSettingsSchema }),
    status: 200,
    response: riderStateSchema,
    errorCodes: ['invalidSettings'],
    handle: (dependencies, { userId, body }) => startPlan(dependencies, { userId, ...body }),
  },
  {
    operationId: 'replanSessions',
    summary:
      "Apply a trigger to the current plan; a refusal by the engine is a 422 with the engine's code",
    method: 'post',
    path: '/v1/plans/{planId}/triggers',
    params: planParamsSchema,
    body: createCommandSchema({ trigger: triggerSchema }),
    status: 200,
    response: riderStateSchema,
    errorCodes: ['planReplaced', 'undoOutdated'],
    handle: (dependencies, { userId, params, body }) =>
      applyTrigger(dependencies, { userId, ...params, ...body }),
  },
  {
    operationId: 'listPlanVersions',
    summary: 'List the versions of a plan, newest first',
    method: 'get',
    path: '/v1/plans/{planId}/versions',
    params: planParamsSchema,
    query: z.object({
      beforeVersion: versionSchema.optional(),
      limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
    }),
    status: 200,
    response: planVersionPageSchema,
    errorCodes: ['notFound'],
    handle: (dependencies, { userId, params, query }) =>
      listPlanVersions(dependencies, { userId, ...params, ...query }),
  },
  {
    operationId: 'getPlanVersion',
    summary: 'Get one version with its changes and reasons',
    method: 'get',
    path: '/v1/plans/{planId}/versions/{version}',
    params: planParamsSchema.extend({ version: versionSchema }),
    status: 200,
    response: planVersionSchema,
    errorCodes: ['notFound'],
    handle: (dependencies, { userId, params }) =>
      getPlanVersion(dependencies, { userId, ...params }),
  },
];
