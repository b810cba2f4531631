import { z } from 'zod';
import { printableTextSchema } from '../schemas/common.js';
import { deleteAccount } from '../services/accountDeletion.js';
import { exportAccount } from '../services/accountExport.js';
import { savePushToken } from '../services/push.js';

const MAX_PUSH_TOKEN_LENGTH = 512;

/** @type {import('./index.js').Route[]} */
export const accountRoutes = [
  {
    operationId: 'getCapabilities',
    summary: 'Tell which optional services this server has',
    method: 'get',
    path: '/v1/capabilities',
    isPublic: true,
    status: 200,
    response: z.object({ hasStore: z.boolean(), hasPasskeys: z.boolean(), hasPush: z.boolean() }),
    handle: async ({ billingVerifier, config, push }) => ({
      hasStore: Boolean(billingVerifier),
      hasPasskeys: Boolean(config.publicUrl),
      hasPush: Boolean(push),
    }),
  },
  {
    operationId: 'savePushToken',
    summary: 'Set where push messages reach the phone of this session; null stops them',
    method: 'post',
    path: '/v1/push-token',
    body: z.object({ pushToken: printableTextSchema.min(1).max(MAX_PUSH_TOKEN_LENGTH).nullable() }),
    status: 204,
    handle: (dependencies, { userId, token, body }) =>
      savePushToken(dependencies, { userId, token, ...body }),
  },
  {
    operationId: 'exportAccount',
    summary: "Download all of the rider's data as a zip archive",
    method: 'get',
    path: '/v1/account/export',
    hourlyLimitPerClient: 10,
    status: 200,
    downloadType: 'application/zip',
    errorCodes: ['rateLimited'],
    handle: (dependencies, { userId }) => exportAccount(dependencies, userId),
  },
  {
    operationId: 'deleteAccount',
    summary: 'Delete the account with all of its data, jobs and provider links',
    method: 'delete',
    path: '/v1/account',
    status: 204,
    handle: (dependencies, { userId }) => deleteAccount(dependencies, userId),
  },
];
