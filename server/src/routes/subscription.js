import { z } from 'zod';
import { printableTextSchema } from '../schemas/common.js';
import { riderStateSchema } from '../schemas/rider.js';
import { verifyPurchase } from '../services/purchases.js';
import { startTrial } from '../services/trial.js';

// Apple's signed transaction carries its certificate chain, and is about 6 kB.
const MAX_RECEIPT_LENGTH = 15_000;

/** @type {import('./index.js').Route[]} */
export const subscriptionRoutes = [
  {
    operationId: 'startTrial',
    summary: 'Start the free trial',
    method: 'post',
    path: '/v1/subscription/trial',
    status: 200,
    response: riderStateSchema,
    errorCodes: ['trialAlreadyUsed'],
    handle: (dependencies, { userId }) => startTrial(dependencies, userId),
  },
  {
    operationId: 'verifyPurchase',
    summary: 'Verify a receipt with the store, and set the entitlement from its answer',
    method: 'post',
    path: '/v1/subscription/purchases',
    hourlyLimitPerClient: 120,
    body: z.object({ receipt: printableTextSchema.min(1).max(MAX_RECEIPT_LENGTH) }),
    status: 200,
    response: riderStateSchema,
    errorCodes: [
      'invalidReceipt',
      'purchaseInUse',
      'purchasePending',
      'storeNotConfigured',
      'storeUnavailable',
      'rateLimited',
    ],
    handle: (dependencies, { userId, body }) => verifyPurchase(dependencies, { userId, ...body }),
  },
];
