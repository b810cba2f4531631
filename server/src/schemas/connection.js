import { z } from 'zod';
import { instantSchema } from './common.js';

export const providerIdSchema = z.enum([
  'bikeComputerA',
  'bikeComputerB',
  'analysisSite',
  'racingPlatform',
]);

const connectionSchema = z
  .object({
    provider: providerIdSchema,
    name: z.string().nullable(),
    isConfigured: z.boolean(),
    canSendSessions: z.boolean(),
    status: z.enum(['linked', 'expired', 'error']).nullable(),
    lastSyncAt: instantSchema.nullable(),
    isSyncing: z.boolean(),
  })
  .meta({ id: 'Connection' });

export const connectionListSchema = z
  .object({ connections: z.array(connectionSchema) })
  .meta({ id: 'ConnectionList' });

export const authorizationSchema = z
  .object({ url: z.string(), returnUrl: z.string() })
  .meta({ id: 'Authorization' });
