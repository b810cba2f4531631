import { z } from 'zod';
import { activitySchema } from './activity.js';
import { localDateSchema } from './common.js';
import { sessionSchema } from './plan.js';
import { splitsSchema } from './splits.js';

const measurementSchema = z.number().nullable();
const channelSchema = z.array(measurementSchema).nullable();
const zoneTimesSchema = z.array(z.number()).nullable();

const rideSummarySchema = z
  .looseObject({
    durationS: z.number(),
    avgPowerW: measurementSchema,
    normPowerW: measurementSchema,
    maxPowerW: measurementSchema,
    hrAvg: measurementSchema,
    maxHr: measurementSchema,
    avgCadenceRpm: measurementSchema,
  })
  .meta({ id: 'RideSummary' });

const rideSeriesSchema = z
  .looseObject({
    stepS: z.number(),
    powerW: channelSchema,
    heartRateBpm: channelSchema,
    cadenceRpm: channelSchema,
    altitudeM: channelSchema,
  })
  .meta({ id: 'RideSeries' });

export const activityPageSchema = z
  .object({ activities: z.array(activitySchema), nextBeforeDate: localDateSchema.nullable() })
  .meta({ id: 'ActivityPage' });

export const activityDetailSchema = z
  .object({
    activity: activitySchema,
    summary: rideSummarySchema.or(z.null()),
    series: rideSeriesSchema.or(z.null()),
    zones: z.object({ powerS: zoneTimesSchema, heartRateS: zoneTimesSchema }),
    route: z.string().nullable().meta({ description: 'An encoded polyline' }),
    splits: splitsSchema.or(z.null()),
    bests: z.array(
      z.object({ durationS: z.int(), powerW: z.number(), isPersonalBest: z.boolean() }),
    ),
    session: sessionSchema.or(z.null()),
  })
  .meta({ id: 'ActivityDetail' });
