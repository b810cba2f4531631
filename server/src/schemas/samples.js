import { LIMITS } from '@peakward/training';
import { z } from 'zod';
import { hasConsistentTrack } from '../files/sampledTrack.js';
import { createRangeSchema } from './common.js';

const POWER_RANGE_W = { min: 0, max: 5000 };
const HEART_RATE_RANGE_BPM = { min: 0, max: 255 };
const CADENCE_RANGE_RPM = { min: 0, max: 255 };
const ALTITUDE_RANGE_M = { min: -1000, max: 10_000 };

function createChannelSchema(valueSchema) {
  const { min, max } = LIMITS.activityDurationS;
  return z.array(valueSchema).min(min).max(max).nullable();
}

function listChannelLengths({ resumeIndexes, pauseDurationsS, ...channels }) {
  return Object.values(channels)
    .filter((channel) => channel !== null)
    .map((channel) => channel.length);
}

function hasOneLength(samples) {
  return new Set(listChannelLengths(samples)).size === 1;
}

function hasOrderedResumeIndexes(samples) {
  const bounds = [0, ...samples.resumeIndexes, listChannelLengths(samples)[0]];
  return bounds.every((bound, index) => index === 0 || bound > bounds[index - 1]);
}

function hasDurationForEachPause({ resumeIndexes, pauseDurationsS }) {
  return !pauseDurationsS || pauseDurationsS.length === resumeIndexes.length;
}

export const rideSamplesSchema = z
  .object({
    powerW: createChannelSchema(createRangeSchema(POWER_RANGE_W)),
    heartRateBpm: createChannelSchema(createRangeSchema(HEART_RATE_RANGE_BPM).nullable()),
    cadenceRpm: createChannelSchema(createRangeSchema(CADENCE_RANGE_RPM).nullable()),
    altitudeM: createChannelSchema(createRangeSchema(ALTITUDE_RANGE_M).nullable()),
    latitude: createChannelSchema(z.number().min(-90).max(90).nullable()).optional(),
    longitude: createChannelSchema(z.number().min(-180).max(180).nullable()).optional(),
    distanceM: createChannelSchema(createRangeSchema(LIMITS.activityDistanceM)).optional(),
    resumeIndexes: z.array(z.int()).max(LIMITS.activityDurationS.max),
    pauseDurationsS: z.array(z.int().min(0).max(LIMITS.activityDurationS.max)).optional(),
  })
  .refine(hasConsistentTrack, 'Expected both coordinates, and a distanceM that never decreases')
  .refine(hasOneLength, 'Expected one or more channels, all of the same length')
  .refine(hasOrderedResumeIndexes, 'Expected ascending resumeIndexes within the channels')
  .refine(hasDurationForEachPause, 'Expected one of pauseDurationsS for each of resumeIndexes')
  .meta({ id: 'RideSamples' });
