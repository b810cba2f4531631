import { LIMITS } from '@peakward/training';
import { z } from 'zod';
import { createRangeSchema, localDateSchema, nameSchema, sportSchema } from './common.js';
import { goalCourseShape } from './course.js';

const goalEventSchema = z
  .object({
    name: nameSchema,
    date: localDateSchema,
    type: z.enum(['road', 'gravel', 'custom', 'run']),
    distanceM: createRangeSchema(LIMITS.goalDistanceM).nullish(),
    estFinishS: createRangeSchema(LIMITS.goalDurationS).nullish(),
    ascentM: createRangeSchema(LIMITS.goalAscentM).nullish(),
    focus: z.enum(['endurance', 'climbing', 'speed', 'punch']).nullish(),
    ...goalCourseShape,
  })
  .meta({ id: 'GoalEvent' });

export const planSettingsSchema = z
  .object({
    sport: sportSchema,
    hoursPerWeek: createRangeSchema(LIMITS.hoursPerWeek),
    availableDays: z.array(z.int().min(0).max(6)).min(1).max(7),
    maxDurationSByWeekday: z
      .record(z.string().regex(/^[0-6]$/), createRangeSchema(LIMITS.dayLimitS))
      .optional(),
    ftpW: createRangeSchema(LIMITS.ftpW).nullish(),
    thresholdPaceSPerKm: createRangeSchema(LIMITS.thresholdPaceSPerKm).nullish(),
    weightKg: createRangeSchema(LIMITS.weightKg).nullish(),
    startFitness: createRangeSchema(LIMITS.startFitness),
    longestSessionS: createRangeSchema(LIMITS.longestSessionS),
    goalEvent: goalEventSchema,
  })
  .meta({ id: 'PlanSettings' });
