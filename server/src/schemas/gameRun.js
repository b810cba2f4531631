import { LIMITS } from '@peakward/training';
import { z } from 'zod';
import { createRangeSchema, entityIdSchema } from './common.js';

const MAX_ITEM_COUNT = 100;

const scoreSchema = createRangeSchema(LIMITS.gameScore).int();
const itemCountSchema = z.int().min(0).max(MAX_ITEM_COUNT);
const runShape = { id: entityIdSchema, routeId: entityIdSchema };

const secretRunSchema = z.object({
  ...runShape,
  mode: z.literal('secret'),
  roundNumber: z.int32().min(1),
  clueCount: itemCountSchema,
});

const exploreRunSchema = z.object({
  ...runShape,
  mode: z.literal('explore'),
  score: scoreSchema,
  distanceM: createRangeSchema(LIMITS.activityDistanceM).int(),
  correctCount: itemCountSchema,
  finishS: z.int().min(0).max(LIMITS.activityDurationS.max).nullable(),
});

export const gameRunInputSchema = z
  .discriminatedUnion('mode', [secretRunSchema, exploreRunSchema])
  .meta({ id: 'GameRunInput' });

export const guessSchema = z.object({
  guessLat: z.number().min(-90).max(90),
  guessLon: z.number().min(-180).max(180),
  score: scoreSchema,
});

export const gameRunSchema = z
  .object({
    ...runShape,
    activityId: entityIdSchema,
    mode: z.enum(['secret', 'explore']),
    score: z.int().nullable(),
    roundNumber: z.int().nullable(),
    clueCount: z.int().nullable(),
    guessLat: z.number().nullable(),
    guessLon: z.number().nullable(),
    distanceM: z.int().nullable(),
    correctCount: z.int().nullable(),
    finishS: z.int().nullable(),
  })
  .meta({ id: 'GameRun' });
