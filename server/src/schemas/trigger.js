import { LIMITS } from '@peakward/training';
import { z } from 'zod';
import { commandIdSchema, createRangeSchema, entityIdSchema, localDateSchema } from './common.js';
import { ratingSchema } from './plan.js';
import { raceEntrySchema } from './race.js';
import { planSettingsSchema } from './settings.js';

const sessionDurationSchema = createRangeSchema(LIMITS.sessionDurationS).int();

const FIELDS_BY_TRIGGER_TYPE = {
  reconcileActivities: {},
  skipSession: { sessionId: entityIdSchema },
  reduceIntensity: { sessionId: entityIdSchema },
  reportIllness: {
    startDate: localDateSchema,
    dayCount: createRangeSchema(LIMITS.illnessDayCount).int(),
  },
  addTimeOff: {
    startDate: localDateSchema,
    dayCount: createRangeSchema(LIMITS.timeOffDayCount).int(),
  },
  moveSession: { sessionId: entityIdSchema, date: localDateSchema },
  shortenSession: { sessionId: entityIdSchema, durationS: sessionDurationSchema },
  addSession: { date: localDateSchema, durationS: sessionDurationSchema },
  rateSession: { sessionId: entityIdSchema, rating: ratingSchema },
  addRace: {
    race: z.object({
      id: entityIdSchema,
      date: localDateSchema,
      durationS: createRangeSchema(LIMITS.raceDurationS).int(),
      entry: raceEntrySchema.optional(),
    }),
  },
  removeRace: { raceId: entityIdSchema },
  changeSettings: { settings: planSettingsSchema },
  // The engine takes `previousPlan`. The server looks it up, so that no client can supply a plan.
  restoreVersion: { undoneCommandId: commandIdSchema },
};

export const triggerSchema = z
  .discriminatedUnion(
    'type',
    Object.entries(FIELDS_BY_TRIGGER_TYPE).map(([type, fields]) =>
      z.object({ type: z.literal(type), ...fields }),
    ),
  )
  .meta({ id: 'Trigger' });
