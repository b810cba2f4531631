import { z } from 'zod';

const splitSchema = z
  .object({
    endM: z.number(),
    distanceM: z.number(),
    durationS: z.number(),
    hrAvg: z.number().nullable(),
    altitudeChangeM: z.number().nullable(),
  })
  .meta({ id: 'Split' });

export const splitsSchema = z
  .object({ metric: z.array(splitSchema), imperial: z.array(splitSchema) })
  .meta({ id: 'Splits' });
