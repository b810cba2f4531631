import { z } from 'zod';
import { commandIdSchema, entityIdSchema } from '../schemas/common.js';
import { exportedFileSchema } from '../schemas/exportedFile.js';
import { riderStateSchema } from '../schemas/rider.js';
import { sendSession } from '../services/deliveries.js';
import { exportSession } from '../services/sessionExport.js';

const sessionParamsSchema = z.object({ planId: commandIdSchema, sessionId: entityIdSchema });

/** @type {import('./index.js').Route[]} */
export const sessionRoutes = [
  {
    operationId: 'exportSession',
    summary: 'Get a session of the current plan as a workout file',
    method: 'get',
    path: '/v1/plans/{planId}/sessions/{sessionId}/exports/{format}',
    params: sessionParamsSchema.extend({ format: z.enum(['fit', 'zwo']) }),
    status: 200,
    response: exportedFileSchema,
    errorCodes: ['notFound', 'planReplaced', 'sessionNotRideable'],
    handle: (dependencies, { userId, params }) =>
      exportSession(dependencies, { userId, ...params }),
  },
  {
    operationId: 'sendSession',
    summary: 'Send a session to every linked provider that accepts sessions',
    method: 'post',
    path: '/v1/plans/{planId}/sessions/{sessionId}/deliveries',
    params: sessionParamsSchema,
    status: 200,
    response: riderStateSchema,
    errorCodes: [
      'notFound',
      'planReplaced',
      'sessionNotRideable',
      'noDeviceLinked',
      'providerUnavailable',
    ],
    handle: (dependencies, { userId, params }) => sendSession(dependencies, { userId, ...params }),
  },
];
