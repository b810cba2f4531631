import { z } from 'zod';
import {
  authorizationSchema,
  connectionListSchema,
  providerIdSchema,
} from '../schemas/connection.js';
import {
  completeAuthorization,
  deleteConnection,
  listConnections,
  startAuthorization,
  syncConnection,
} from '../services/connections.js';

const MAX_CODE_LENGTH = 4096;
const MAX_STATE_LENGTH = 128;

const providerParamsSchema = z.object({ provider: providerIdSchema });

function toConnectionKey({ userId, params }) {
  return { userId, providerId: params.provider };
}

/** @type {import('./index.js').Route[]} */
export const connectionRoutes = [
  {
    operationId: 'listConnections',
    summary: "List every provider with the state of the rider's connection to it",
    method: 'get',
    path: '/v1/connections',
    status: 200,
    response: connectionListSchema,
    handle: (dependencies, { userId }) => listConnections(dependencies, userId),
  },
  {
    operationId: 'startAuthorization',
    summary: 'Get the consent page, which ends at returnUrl with code and state, or error',
    method: 'post',
    path: '/v1/connections/{provider}/authorizations',
    params: providerParamsSchema,
    status: 200,
    response: authorizationSchema,
    errorCodes: ['providerNotConfigured'],
    handle: (dependencies, input) => startAuthorization(dependencies, toConnectionKey(input)),
  },
  {
    operationId: 'completeAuthorization',
    summary: 'Link the provider and queue the first import',
    method: 'post',
    path: '/v1/connections/{provider}',
    params: providerParamsSchema,
    body: z.object({
      code: z.string().min(1).max(MAX_CODE_LENGTH),
      state: z.string().min(1).max(MAX_STATE_LENGTH),
    }),
    status: 200,
    response: connectionListSchema,
    errorCodes: ['invalidState', 'providerNotConfigured', 'providerUnavailable'],
    handle: (dependencies, input) =>
      completeAuthorization(dependencies, toConnectionKey(input), input.body),
  },
  {
    operationId: 'syncConnection',
    summary: 'Queue an import from a linked provider',
    method: 'post',
    path: '/v1/connections/{provider}/syncs',
    params: providerParamsSchema,
    status: 200,
    response: connectionListSchema,
    errorCodes: ['notFound', 'providerNotConfigured'],
    handle: (dependencies, input) => syncConnection(dependencies, toConnectionKey(input)),
  },
  {
    operationId: 'deleteConnection',
    summary: 'Unlink the provider, if it is linked, and keep its activities',
    method: 'delete',
    path: '/v1/connections/{provider}',
    params: providerParamsSchema,
    status: 200,
    response: connectionListSchema,
    handle: (dependencies, input) => deleteConnection(dependencies, toConnectionKey(input)),
  },
];
