import { z } from 'zod';
import { entityIdSchema, localDateSchema } from './common.js';

const historySummarySchema = z
  .looseObject({
    rideCount: z.int(),
    startFitness: z.number(),
    longestSessionS: z.number(),
    recentHoursPerWeek: z.number(),
  })
  .meta({ id: 'HistorySummary' });

export const ftpEntrySchema = z.object({ date: localDateSchema, ftpW: z.number() });

const ftpEstimateSchema = z
  .looseObject({
    ftpW: z.number(),
    bestPowerW: z.number(),
    date: localDateSchema,
    activityId: entityIdSchema,
  })
  .meta({ id: 'FtpEstimate' });

const fitnessDaySchema = z
  .looseObject({
    date: localDateSchema,
    tss: z.number(),
    fitness: z.number(),
    fatigue: z.number(),
    form: z.number(),
  })
  .meta({ id: 'FitnessDay' });

const bestEffortSchema = z
  .looseObject({
    durationS: z.number(),
    powerW: z.number(),
    activityId: entityIdSchema,
    date: localDateSchema,
  })
  .meta({ id: 'BestEffort' });

const axisKeySchema = z.enum(['sprint', 'attack', 'climb', 'ftp']);

const strengthProfileSchema = z
  .looseObject({
    axes: z.array(
      z.looseObject({
        key: axisKeySchema,
        durationS: z.number(),
        powerW: z.number().nullable(),
        wPerKg: z.number().nullable(),
        score: z.number().nullable(),
      }),
    ),
    riderType: z.enum(['sprinter', 'attacker', 'climber', 'timeTrialist', 'allRounder']).nullable(),
    weakestKey: axisKeySchema.nullable(),
    missingKeys: z.array(axisKeySchema),
  })
  .meta({ id: 'StrengthProfile' });

export const trainingHistorySchema = z
  .object({
    history: historySummarySchema.or(z.null()),
    runHistory: historySummarySchema.or(z.null()),
    ftpEstimateW: z.number().nullable(),
  })
  .meta({ id: 'TrainingHistory' });

export const ftpHistorySchema = z
  .object({
    entries: z.array(ftpEntrySchema),
    estimate: ftpEstimateSchema.or(z.null()),
  })
  .meta({ id: 'FtpHistory' });

export const progressSchema = z
  .object({
    historyStart: historySummarySchema.or(z.null()),
    pastDays: z.array(fitnessDaySchema),
    recentCurve: z.array(bestEffortSchema),
    allTimeCurve: z.array(bestEffortSchema),
    strength: strengthProfileSchema.or(z.null()),
  })
  .meta({ id: 'Progress' });
