import { QUESTIONS } from '@peakward/training';
import { z } from 'zod';
import { factsSchema, instantSchema, localDateSchema } from './common.js';

const POST_TYPES = ['weekAhead', 'weekReview', 'replan', 'activity', 'ftpChange'];

/** A type, and the ids and dates that make it unique: printable ASCII without spaces. */
export const messageKeySchema = z.string().regex(/^[!-~]{1,256}$/);

const coachMessageSchema = z
  .object({
    id: z.int().meta({ description: 'Higher for a message that was stored later' }),
    key: messageKeySchema,
    type: z.enum([...POST_TYPES, ...QUESTIONS]),
    date: localDateSchema,
    createdAt: instantSchema,
    isAsked: z.boolean(),
    facts: factsSchema,
    checkedItems: z.array(z.string()),
  })
  .meta({ id: 'CoachMessage' });

export const coachMessagePageSchema = z
  .object({ messages: z.array(coachMessageSchema), nextBeforeKey: messageKeySchema.nullable() })
  .meta({ id: 'CoachMessagePage' });
