import { RECOVERY_LIMITS, RECOVERY_MEASURE_NAMES, RECOVERY_MEASURES } from '@peakward/training';
import { z } from 'zod';
import {
  commandIdSchema,
  createRangeSchema,
  localDateSchema,
  printableTextSchema,
  sportSchema,
} from './common.js';

const MAX_ORIGIN_LENGTH = 255;

const measureSchema = z.enum(RECOVERY_MEASURE_NAMES);
const countSchema = z.int().min(0);

const valueShape = Object.fromEntries(
  RECOVERY_MEASURE_NAMES.map((measure) => [
    measure,
    createRangeSchema(RECOVERY_MEASURES[measure]).nullable(),
  ]),
);

export const recoveryValuesSchema = z
  .object({
    date: localDateSchema,
    ...valueShape,
    hrvMetric: z.enum(['rmssd', 'sdnn']).nullish(),
    hrvOrigin: printableTextSchema.max(MAX_ORIGIN_LENGTH).nullish(),
  })
  .meta({ id: 'RecoveryValues' });

export const recoveryUploadSchema = z.object({
  consentId: commandIdSchema,
  source: z.enum(['health', 'file']),
  days: z.array(recoveryValuesSchema).max(RECOVERY_LIMITS.retentionDayCount),
});

export const recoverySwitchSchema = z
  .object({ isAvailable: z.boolean(), isEnabled: z.boolean(), storedDayCount: countSchema })
  .meta({ id: 'RecoverySwitch' });

const recoveryDaySchema = z
  .object({
    date: localDateSchema,
    ...valueShape,
    status: z.enum(['calibrating', 'incomplete', 'good', 'normal', 'low']),
    calibrationDaysLeft: countSchema,
    source: z.string(),
    expiresAt: localDateSchema,
  })
  .meta({ id: 'RecoveryDay' });

const measureSummarySchema = z
  .object({
    measure: measureSchema,
    value: z.number().nullable(),
    norm: z.object({ mean: z.number(), min: z.number(), max: z.number() }).nullable(),
    trend: z.array(z.object({ date: localDateSchema, value: z.number() })),
  })
  .meta({ id: 'RecoveryMeasure' });

const responseSchema = z
  .object({
    sport: sportSchema,
    rideType: z.enum(['hard', 'long', 'easy']),
    rideCount: countSchema,
    hrvChangePct: z.number().nullable(),
    restingHrChangeBpm: z.number().nullable(),
  })
  .meta({ id: 'RecoveryResponse' });

export const recoverySummarySchema = z
  .object({
    days: z.array(recoveryDaySchema),
    measures: z.array(measureSummarySchema),
    responses: z.array(responseSchema),
    suggestionIgnoredOn: localDateSchema.nullable(),
    isSyncing: z.boolean(),
  })
  .meta({ id: 'RecoverySummary' });

export const recoveryPreviewSchema = z
  .object({
    days: z.array(recoveryValuesSchema),
    columns: z.array(z.object({ measure: measureSchema, name: z.string() })),
    newDayCount: countSchema,
    completedDayCount: countSchema,
    expiredDayCount: countSchema,
    implausibleValueCount: countSchema,
  })
  .meta({ id: 'RecoveryPreview' });
