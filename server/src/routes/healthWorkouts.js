import { z } from 'zod';
import { entityIdSchema, instantSchema, sportSchema } from '../schemas/common.js';
import { importHealthWorkouts } from '../services/healthWorkouts.js';

const MAX_WORKOUT_COUNT = 500;
const MAX_BODY_BYTES = 256 * 1024;

// Ranges are checked for each workout as it is stored, so that a faulty one does not block the rest.
const healthWorkoutSchema = z
  .object({
    externalId: entityIdSchema,
    sport: sportSchema,
    start: instantSchema,
    durationS: z.number(),
    elapsedS: z.number(),
    distanceM: z.number().nullable(),
    hrAvg: z.number().nullable(),
  })
  .meta({ id: 'HealthWorkout' });

/** @type {import('./index.js').Route[]} */
export const healthWorkoutRoutes = [
  {
    operationId: 'importHealthWorkouts',
    summary: "Store the rides and runs of the phone's health store; repeating it changes nothing",
    method: 'post',
    path: '/v1/health-workouts',
    body: z.object({ workouts: z.array(healthWorkoutSchema).max(MAX_WORKOUT_COUNT) }),
    maxBodyBytes: MAX_BODY_BYTES,
    status: 204,
    handle: (dependencies, { userId, body }) =>
      importHealthWorkouts(dependencies, { userId, ...body }),
  },
];
