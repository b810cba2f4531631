import { LIMITS, RACE_LESSON_CODES, RACE_PROFILES, RACE_TYPES } from '@peakward/training';
import { z } from 'zod';
import {
  createRangeSchema,
  instantSchema,
  localDateSchema,
  nameSchema,
  printableTextSchema,
} from './common.js';

const MAX_CATEGORY_LENGTH = 20;
const MAX_EXTERNAL_ID_LENGTH = 256;
const PACK_RANGE_W_PER_KG = { min: 0, max: 30 };

const categorySchema = printableTextSchema.min(1).max(MAX_CATEGORY_LENGTH).nullable();
const externalIdSchema = printableTextSchema.min(1).max(MAX_EXTERNAL_ID_LENGTH);

const raceShape = {
  name: nameSchema,
  start: instantSchema,
  type: z.enum(RACE_TYPES),
  profile: z.enum(RACE_PROFILES),
  category: categorySchema,
};

export const raceEntrySchema = z
  .object({ ...raceShape, externalEventId: externalIdSchema.nullable() })
  .meta({ id: 'RaceEntry' });

export const raceEventSchema = z
  .object({
    ...raceShape,
    externalId: externalIdSchema,
    durationS: createRangeSchema(LIMITS.raceDurationS).int(),
    distanceM: createRangeSchema(LIMITS.activityDistanceM).nullable(),
    ascentM: createRangeSchema(LIMITS.activityAscentM).nullable(),
  })
  .meta({ id: 'RaceEvent' });

export const raceCalendarSchema = z
  .object({
    status: z.enum(['notConfigured', 'unlinked', 'expired', 'linked']),
    platformName: z.string().nullable(),
    events: z.array(raceEventSchema),
  })
  .meta({ id: 'RaceCalendar' });

const placingShape = {
  category: categorySchema,
  position: z.int().positive(),
  finisherCount: z.int().positive(),
};

export const providerRaceResultSchema = z
  .object({
    ...placingShape,
    activityExternalId: z.string(),
    start: instantSchema,
    durationS: createRangeSchema(LIMITS.activityDurationS).int(),
    weightKg: createRangeSchema(LIMITS.weightKg).nullable(),
    packWPerKg: z
      .array(createRangeSchema(PACK_RANGE_W_PER_KG))
      .min(1)
      .max(LIMITS.activityDurationS.max)
      .nullable(),
  })
  .refine(
    ({ position, finisherCount }) => position <= finisherCount,
    'Expected position to be at most finisherCount',
  );

const raceSummarySchema = z
  .object({
    activityId: z.string(),
    name: z.string().nullable(),
    date: localDateSchema,
    durationS: z.number(),
    placing: z.object(placingShape).nullable(),
  })
  .meta({ id: 'RaceSummary' });

export const raceListSchema = z.object({ races: z.array(raceSummarySchema) });

const surgeSchema = z.object({
  startS: z.int(),
  durationS: z.int(),
  packWPerKg: z.number(),
  riderWPerKg: z.number(),
  isAnswered: z.boolean(),
  tankPct: z.int().nullable(),
});

const tankSchema = z.object({
  criticalPowerW: z.int(),
  capacityJ: z.int(),
  isEstimated: z.boolean(),
  stepS: z.int(),
  energyTank: z.array(z.int()),
  lowestPct: z.int(),
  lowestAtS: z.int(),
  finishPct: z.int(),
});

const sprintSchema = z.object({
  best5sW: z.int(),
  best15sW: z.int(),
  tankPct: z.int().nullable(),
  powerW: z.array(z.number()),
});

export const raceAnalysisSchema = z
  .object({
    race: raceSummarySchema,
    durationS: z.int().nullable(),
    surges: z.array(surgeSchema).nullable(),
    noSurgesCause: z.enum(['noPower', 'noField', 'noWeight', 'paused']).or(z.null()),
    tank: tankSchema.nullable(),
    sprint: sprintSchema.nullable(),
    fieldPercentile: z.int().nullable(),
    lessons: z.array(
      z.object({ code: z.enum(RACE_LESSON_CODES), facts: z.record(z.string(), z.number()) }),
    ),
  })
  .meta({ id: 'RaceAnalysis' });
