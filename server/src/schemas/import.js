import { z } from 'zod';
import { commandIdSchema, entityIdSchema, localDateSchema, sportSchema } from './common.js';

const importedActivitySchema = z.object({
  id: entityIdSchema,
  date: localDateSchema,
  sport: sportSchema,
  name: z.string().nullable(),
  durationS: z.number(),
  tss: z.number(),
});

const importResultSchema = z
  .object({
    fileName: z.string(),
    outcome: z.enum(['imported', 'merged', 'failed']),
    errorCode: z.string().nullable(),
    activity: importedActivitySchema.nullable(),
  })
  .meta({ id: 'ImportResult' });

export const importSchema = z
  .object({
    id: commandIdSchema,
    status: z.enum(['queued', 'running', 'finished']),
    totalCount: z.int().nullable(),
    results: z.array(importResultSchema),
  })
  .meta({ id: 'Import' });
