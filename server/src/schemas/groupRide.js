import { z } from 'zod';
import { entityIdSchema, nameSchema } from './common.js';
import { sessionSchema } from './plan.js';

const MAX_INVITE_CODE_LENGTH = 64;
const MAX_POWER_W = 3000;
const MAX_EFFORT_PCT_FTP = 6000;
const MAX_SPEED_KMH = 100;
const MAX_DISTANCE_M = 5_000_000;

const groupSessionSchema = sessionSchema
  .pick({ kind: true, intervals: true, durationS: true, plannedTss: true, workout: true })
  .extend({ source: z.object({ riderId: z.uuid(), sessionId: z.string() }) })
  .meta({ id: 'GroupSession' });

const groupRideSchema = z
  .object({
    id: z.uuid(),
    inviteCode: z.string(),
    inviteUrl: z.string().nullable().describe('Null on a server without PUBLIC_URL'),
    state: z.enum(['lobby', 'live', 'ended']),
    session: groupSessionSchema.or(z.null()),
    hasRubberBand: z.boolean(),
    revision: z.int(),
    riders: z.array(
      z.object({ id: z.uuid(), displayName: z.string().nullable(), isHost: z.boolean() }),
    ),
  })
  .meta({ id: 'GroupRide' });

export const membershipSchema = z
  .object({ riderId: z.uuid(), ride: groupRideSchema })
  .meta({ id: 'GroupRideMembership' });

/** A session of the rider's own plan, or null for a free ride. */
export const sessionChoiceSchema = z
  .object({ planId: entityIdSchema, sessionId: entityIdSchema })
  .or(z.null());

export const inviteCodeSchema = z.string().max(MAX_INVITE_CODE_LENGTH);

export const joinSchema = z.object({ rideId: z.uuid() });

export const settingsSchema = z.object({
  session: sessionChoiceSchema.optional(),
  hasRubberBand: z.boolean().optional(),
});

export const renameSchema = z.object({ displayName: z.string().trim().pipe(nameSchema) });

export const tickSchema = z.object({
  powerW: z.number().min(0).max(MAX_POWER_W).nullable(),
  effortPctFtp: z.number().min(0).max(MAX_EFFORT_PCT_FTP),
  speedKmh: z.number().min(0).max(MAX_SPEED_KMH),
  distanceM: z.number().min(0).max(MAX_DISTANCE_M),
});

/** @typedef {z.infer<typeof groupRideSchema>} GroupRide */
/** @typedef {z.infer<typeof membershipSchema>} Membership */
/** @typedef {z.infer<typeof sessionChoiceSchema>} SessionChoice */
/** @typedef {z.infer<typeof tickSchema>} Tick */
