import { z } from 'zod';
import { getHealth } from '../services/health.js';

/** @type {import('./index.js').Route[]} */
export const healthRoutes = [
  {
    operationId: 'getHealth',
    summary: 'Check that the server and its database answer',
    method: 'get',
    path: '/health',
    isPublic: true,
    status: 200,
    response: z.object({ status: z.literal('ok') }),
    handle: (dependencies) => getHealth(dependencies),
  },
];
