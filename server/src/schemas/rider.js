import { LIMITS } from '@peakward/training';
import { z } from 'zod';
import { isTimeZone } from '../time.js';
import { activitySchema } from './activity.js';
import { commandIdSchema, createRangeSchema, instantSchema } from './common.js';
import { gameRunSchema } from './gameRun.js';
import { planSchema } from './plan.js';
import { ftpEntrySchema } from './progress.js';

export const profileSchema = z.object({
  weightKg: createRangeSchema(LIMITS.weightKg).nullable(),
  ftpW: createRangeSchema(LIMITS.ftpW).nullable(),
  restingHr: createRangeSchema(LIMITS.restingHr).nullable(),
  maxHr: createRangeSchema(LIMITS.maxHr).nullable(),
  thresholdHr: createRangeSchema(LIMITS.thresholdHr).nullable(),
  thresholdPaceSPerKm: createRangeSchema(LIMITS.thresholdPaceSPerKm).nullable(),
  strengthTable: z.enum(['men', 'women']).nullable(),
  hasPowerMeter: z.boolean(),
  units: z.enum(['metric', 'imperial']),
  timeZone: z.string().max(64).refine(isTimeZone, 'Expected an IANA time zone'),
});

export const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    createdAt: instantSchema,
    ...profileSchema.shape,
    subscription: z.enum(['none', 'trial', 'active', 'expired']),
    subscriptionExpiresAt: instantSchema.nullable(),
    willSubscriptionRenew: z.boolean(),
    isTrialAvailable: z.boolean(),
  })
  .meta({ id: 'User' });

export const riderStateSchema = z
  .object({
    user: userSchema,
    planId: commandIdSchema.nullable(),
    plan: planSchema.or(z.null()),
    activities: z.array(activitySchema),
    ftpEntries: z.array(ftpEntrySchema),
    gameRuns: z.array(gameRunSchema),
    recoveryConsentId: commandIdSchema.nullable(),
  })
  .meta({ id: 'RiderState' });
