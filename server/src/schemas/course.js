import { LIMITS } from '@peakward/training';
import { z } from 'zod';
import { commandIdSchema, createRangeSchema } from './common.js';

const climbSchema = z
  .object({
    startM: z.int(),
    lengthM: z.int(),
    gainM: z.int(),
    avgGradePct: z.number(),
    maxGradePct: z.number(),
    category: z.enum(['4', '3', '2', '1', 'HC']).nullable(),
  })
  .meta({ id: 'Climb' });

const commonShape = {
  id: commandIdSchema,
  name: z.string(),
  distanceM: z.int(),
  ascentM: z.int().nullable(),
};

export const courseSchema = z
  .object({
    ...commonShape,
    climbs: z.array(climbSchema),
    route: z.string(),
    altitudesM: z.array(z.number()).nullable(),
  })
  .meta({ id: 'Course' });

const courseSummarySchema = z
  .object({
    ...commonShape,
    climbCount: z.int(),
    thumbnailAltitudesM: z.array(z.number()).nullable(),
  })
  .meta({ id: 'CourseSummary' });

export const courseListSchema = z.object({ courses: z.array(courseSummarySchema) });

/** The fields that `attachCourse` adds to a goal. */
export const goalCourseShape = {
  courseId: commandIdSchema.nullish(),
  enteredSize: z
    .object({
      distanceM: createRangeSchema(LIMITS.goalDistanceM).nullable(),
      ascentM: createRangeSchema(LIMITS.goalAscentM).nullable(),
      estFinishS: createRangeSchema(LIMITS.goalDurationS).nullable(),
    })
    .nullish(),
};
