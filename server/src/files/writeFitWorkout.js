import { createHash } from 'node:crypto';
import { Profile } from '@garmin/fitsdk';
import { SECOND_MS } from '../time.js';
import { encodeFit, FIT_SPORTS } from './fit.js';

/** @import { DeviceWorkout } from './types.js' */

// FIT tells absolute targets from percentages by these offsets.
const WATTS_OFFSET = 1000;
const BPM_OFFSET = 100;

// A device warns outside the range, so a target needs room on both sides.
const POWER_MARGIN_SHARE = 0.05;
const CADENCE_MARGIN_RPM = 5;
const SPEED_MARGIN_SHARE = { work: 0.03, other: 0.05 };

const KILOMETER_MM = 1_000_000;

// Some platforms reject a step without a name.
const FIELDS_BY_ROLE = {
  warmup: { wktStepName: 'Warm-up', intensity: 'warmup' },
  work: { wktStepName: 'Effort', intensity: 'active' },
  rest: { wktStepName: 'Recover', intensity: 'recovery' },
  steady: { wktStepName: 'Steady', intensity: 'active' },
  cooldown: { wktStepName: 'Cool-down', intensity: 'cooldown' },
};

/**
 * @param {DeviceWorkout} workout
 * @returns {Buffer} The middle of each power or speed range is the step's target.
 */
export function writeFitWorkout(workout) {
  const { name, date, steps, sport = 'cycle' } = workout;
  // A device keeps one workout per serial number, so a changed session needs a new one.
  const serialNumber = createHash('sha256').update(JSON.stringify(workout)).digest().readUInt32BE();
  return encodeFit({ type: 'workout', timeCreated: new Date(date), serialNumber }, [
    {
      mesgNum: Profile.MesgNum.WORKOUT,
      sport: FIT_SPORTS[sport],
      wktName: name,
      numValidSteps: steps.length,
    },
    ...steps.map((step, index) => buildStepMessage(step, index, sport)),
  ]);
}

// The encoder silently drops subfields such as `durationTime`, so these are the raw fields.
function buildStepMessage(step, messageIndex, sport) {
  const { targetType, low, high } = sport === 'run' ? buildRunTarget(step) : buildTarget(step);
  return {
    mesgNum: Profile.MesgNum.WORKOUT_STEP,
    messageIndex,
    ...FIELDS_BY_ROLE[step.role],
    durationType: 'time',
    durationValue: step.durationS * SECOND_MS,
    targetType,
    // Any other value selects one of the device's zones.
    targetValue: 0,
    customTargetValueLow: low,
    customTargetValueHigh: high,
    ...(step.cadenceRpm && buildCadenceFields(step.cadenceRpm)),
  };
}

function buildTarget({ heartRate, powerW, targetPctFtp }) {
  if (heartRate) {
    const { minBpm, maxBpm } = heartRate;
    return { targetType: 'heartRate', low: minBpm + BPM_OFFSET, high: maxBpm + BPM_OFFSET };
  }
  const margin = Math.round((powerW ?? targetPctFtp) * POWER_MARGIN_SHARE);
  const targetValue = powerW === null ? targetPctFtp : powerW + WATTS_OFFSET;
  return { targetType: 'power', low: targetValue - margin, high: targetValue + margin };
}

// FIT holds a pace as a speed in millimetres a second.
function buildRunTarget({ role, paceSPerKm }) {
  if (paceSPerKm === null) return { targetType: 'open', low: 0, high: 0 };
  const speed = Math.round(KILOMETER_MM / paceSPerKm);
  const margin = Math.round(speed * SPEED_MARGIN_SHARE[role === 'work' ? 'work' : 'other']);
  return { targetType: 'speed', low: speed - margin, high: speed + margin };
}

function buildCadenceFields(cadenceRpm) {
  return {
    secondaryTargetType: 'cadence',
    secondaryTargetValue: 0,
    secondaryCustomTargetValueLow: cadenceRpm - CADENCE_MARGIN_RPM,
    secondaryCustomTargetValueHigh: cadenceRpm + CADENCE_MARGIN_RPM,
  };
}
