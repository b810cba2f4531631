import { LIMITS } from '@peakward/training';
import { z } from 'zod';
import {
  createRangeSchema,
  entityIdSchema,
  instantSchema,
  localDateSchema,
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
      'health',
      'file',
    ]),
    sport: sportSchema,
    start: instantSchema,
    durationS: createRangeSchema(LIMITS.activityDurationS),
    elapsedS: createRangeSchema(LIMITS.activityDurationS).nullish(),
    distanceM: createRangeSchema(LIMITS.activityDistanceM).nullish(),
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
    rideType: z.enum(['hard', 'long', 'easy']),
  })
  .meta({ id: 'Activity' });
