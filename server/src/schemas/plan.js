import { z } from 'zod';
import { factsSchema, localDateSchema } from './common.js';
import { raceEntrySchema } from './race.js';
import { planSettingsSchema } from './settings.js';

// These schemas describe the engine's output. They are loose because the engine may add fields.

export const ratingSchema = z.enum(['tooEasy', 'justRight', 'tooHard', 'notFinished']);

const reasonSchema = z.looseObject({ code: z.string(), facts: factsSchema }).meta({ id: 'Reason' });

const dateRangeSchema = z
  .looseObject({ startDate: localDateSchema, dayCount: z.int() })
  .meta({ id: 'DateRange' });

const intervalSchema = z
  .looseObject({
    durationS: z.number(),
    targetPctFtp: z.number(),
    cadence: z.number().nullable(),
    gradePct: z.number().nullable(),
    role: z.enum(['warmup', 'work', 'rest', 'steady', 'cooldown']),
  })
  .meta({ id: 'Interval' });

const workoutSchema = z
  .looseObject({
    id: z.string(),
    step: z.int().nullable(),
    repetitionCount: z.int(),
    repetitionS: z.number(),
    targetPctFtp: z.number(),
  })
  .meta({ id: 'Workout' });

export const sessionSchema = z
  .looseObject({
    id: z.string(),
    date: localDateSchema,
    kind: z.enum([
      'endurance',
      'tempo',
      'threshold',
      'vo2',
      'recovery',
      'long',
      'race',
      'warmup',
      'rest',
    ]),
    status: z.enum(['planned', 'sent', 'done', 'missed', 'skipped', 'replaced']),
    intervals: z.array(intervalSchema),
    durationS: z.number(),
    plannedTss: z.number(),
    workout: workoutSchema.or(z.null()),
    role: z
      .enum([
        'finalLongRide',
        'sharpener',
        'openers',
        'ftpTest',
        'goalEvent',
        'illness',
        'afterIllness',
      ])
      .nullable(),
    isPinned: z.boolean(),
    movedFromDate: localDateSchema.nullable(),
    targetDistanceM: z.number().nullable(),
    raceEntryId: z.string().nullable(),
    raceEntry: raceEntrySchema.optional(),
  })
  .meta({ id: 'Session' });

const weekSchema = z
  .looseObject({
    startDate: localDateSchema,
    phase: z.enum(['base', 'build', 'peak', 'taper', 'maintenance']),
    isRecoveryWeek: z.boolean(),
  })
  .meta({ id: 'Week' });

export const planSchema = z
  .looseObject({
    version: z.int(),
    startDate: localDateSchema,
    endDate: localDateSchema,
    settings: planSettingsSchema,
    sessions: z.array(sessionSchema),
    weeks: z.array(weekSchema),
    warnings: z.array(reasonSchema),
    illnesses: z.array(dateRangeSchema),
    timeOff: z.array(dateRangeSchema),
    reasonBySessionId: z.record(z.string(), reasonSchema),
    activityIdBySessionId: z.record(z.string(), z.string()),
    ratingBySessionId: z.record(z.string(), ratingSchema),
  })
  .meta({ id: 'Plan' });

export const changeSchema = z
  .looseObject({
    date: localDateSchema,
    before: sessionSchema.or(z.null()),
    after: sessionSchema.or(z.null()),
    reason: reasonSchema,
  })
  .meta({ id: 'Change' });
