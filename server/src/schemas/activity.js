import { LIMITS, LOAD_METHODS } from '@peakward/training';
import { z } from 'zod';
import {
  createRangeSchema,
  entityIdSchema,
  instantSchema,
  localDateSchema,
  nameSchema,
  sportSchema,
} from './common.js';

const HEART_RATE_RANGE_BPM = { min: 20, max: 250 };

export const activityInputSchema = z
  .object({
    id: entityIdSchema,
    source: z.enum([
      'app',
      'manual',
      'bikeComputerA',
      'bikeComputerB',
      'analysisSite',
      'racingPlatform',
      'health',
      'file',
    ]),
    sport: sportSchema,
    name: nameSchema.nullish(),
    start: instantSchema,
    durationS: createRangeSchema(LIMITS.activityDurationS),
    elapsedS: createRangeSchema(LIMITS.activityDurationS).nullish(),
    distanceM: createRangeSchema(LIMITS.activityDistanceM).nullish(),
    ascentM: createRangeSchema(LIMITS.activityAscentM).nullish(),
    avgPowerW: createRangeSchema(LIMITS.activityPowerW).nullish(),
    normPowerW: createRangeSchema(LIMITS.activityPowerW).nullish(),
    hrAvg: createRangeSchema(HEART_RATE_RANGE_BPM).nullish(),
    perceivedEffort: z.enum(['easy', 'hard']).nullish(),
    sessionId: entityIdSchema.nullish(),
  })
  .meta({ id: 'ActivityInput' });

export const activitySchema = z
  .looseObject({
    ...activityInputSchema.shape,
    date: localDateSchema,
    tss: z.number(),
    isLoadEstimated: z.boolean(),
    loadMethod: z.enum(LOAD_METHODS),
    ftpW: z.number().nullable(),
    hasSamples: z.boolean(),
    rideType: z.enum(['hard', 'long', 'easy']),
  })
  .meta({ id: 'Activity' });
