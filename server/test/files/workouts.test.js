import { WORKOUT_IDS } from '@peakward/training';
import { describe, expect, it } from 'vitest';
import { buildWorkout } from '../../src/files/buildWorkout.js';
import { decodeFit } from '../../src/files/fit.js';
import { writeFitWorkout } from '../../src/files/writeFitWorkout.js';
import { writeZwoWorkout } from '../../src/files/writeZwoWorkout.js';
import { parseXml } from '../../src/files/xml.js';

const SESSION = {
  date: '2027-03-09',
  workout: { id: 'threshold', repetitionCount: 3, repetitionS: 720 },
  intervals: [
    { role: 'warmup', durationS: 600, targetPctFtp: 55, cadence: null },
    { role: 'work', durationS: 720, targetPctFtp: 98, cadence: 90 },
    { role: 'rest', durationS: 240, targetPctFtp: 50, cadence: null },
  ],
};
const RIDER = { ftpW: 250, thresholdHr: 160, hasPowerMeter: true, goalName: 'Marmotte' };

const buildForRider = (rider) => buildWorkout(SESSION, { ...RIDER, ...rider });

describe('buildWorkout', () => {
  it('names the main set and the date', () =>
    expect(buildForRider().name).toBe('Threshold 3x12 9 Mar'));

  it.each(WORKOUT_IDS)('has a title for %s', (id) => {
    const session = { ...SESSION, workout: { id, repetitionCount: 0 } };

    expect(buildWorkout(session, RIDER).name).toMatch(/^[A-Z].{3,10} 9 Mar$/);
  });

  it('gives watts to a rider with a power meter', () => {
    expect(buildForRider().steps[1]).toEqual({
      durationS: 720,
      role: 'work',
      targetPctFtp: 98,
      powerW: 245,
      heartRate: null,
      cadenceRpm: 90,
    });
  });

  it('gives heart rate instead to a rider without one', () => {
    expect(buildForRider({ hasPowerMeter: false }).steps[1]).toMatchObject({
      powerW: null,
      heartRate: { minBpm: 152, maxBpm: 168 },
    });
  });

  it('keeps watts while the threshold heart rate is unknown', () => {
    expect(buildForRider({ hasPowerMeter: false, thresholdHr: null }).steps[1].powerW).toBe(245);
  });
});

describe('writeFitWorkout', () => {
  const writeAndDecode = (rider) => decodeFit(writeFitWorkout(buildForRider(rider)));

  it('writes a named cycling workout', () => {
    expect(writeAndDecode()).toMatchObject({
      fileIdMesgs: [{ type: 'workout', timeCreated: new Date(SESSION.date) }],
      workoutMesgs: [{ wktName: 'Threshold 3x12 9 Mar', sport: 'cycling', numValidSteps: 3 }],
    });
  });

  it('decodes to the same steps and watts', () => {
    const steps = writeAndDecode().workoutStepMesgs.map((step) => [
      step.intensity,
      step.durationTime,
      (step.customTargetPowerLow + step.customTargetPowerHigh) / 2 - 1000,
    ]);

    expect(steps).toEqual([
      ['warmup', 600, 138],
      ['active', 720, 245],
      ['recovery', 240, 125],
    ]);
  });

  it('writes cadence as the secondary target', () => {
    expect(writeAndDecode().workoutStepMesgs[1]).toMatchObject({
      secondaryCustomTargetCadenceLow: 85,
      secondaryCustomTargetCadenceHigh: 95,
    });
  });

  it('writes heart rate plus 100 without a power meter', () => {
    expect(writeAndDecode({ hasPowerMeter: false }).workoutStepMesgs[1]).toMatchObject({
      customTargetHeartRateLow: 252,
      customTargetHeartRateHigh: 268,
    });
  });

  it('writes percentages without an FTP', () => {
    expect(writeAndDecode({ ftpW: null }).workoutStepMesgs[1]).toMatchObject({
      customTargetPowerLow: 93,
      customTargetPowerHigh: 103,
    });
  });

  it('gives a changed workout a new serial number', () => {
    const getSerialNumber = (ftpW) => writeAndDecode({ ftpW }).fileIdMesgs[0].serialNumber;

    expect(getSerialNumber(260)).not.toBe(getSerialNumber(250));
  });
});

describe('writeZwoWorkout', () => {
  const writeAndDecode = (workout) => parseXml(String(writeZwoWorkout(workout)), 'workout_file');

  it('writes each step as a share of FTP', () => {
    expect(writeAndDecode(buildForRider()).workout.SteadyState).toEqual([
      { Duration: '600', Power: '0.55' },
      { Duration: '720', Power: '0.98', Cadence: '90' },
      { Duration: '240', Power: '0.5' },
    ]);
  });

  it('keeps markup characters in a name', () => {
    const name = 'Cols & <Crêtes> "200"';

    expect(writeAndDecode({ ...buildForRider(), name }).name).toBe(name);
  });

  it("describes the rider's goal without control characters", () => {
    expect(writeAndDecode(buildForRider({ goalName: 'A\u0007&B' })).description).toBe(
      'Threshold 3x12, from your Peakward plan for A&B.',
    );
  });

  it('shows the heart-rate range without a power meter', () => {
    const { textevent } = writeAndDecode(buildForRider({ hasPowerMeter: false })).workout
      .SteadyState[1];

    expect(textevent.message).toBe('Heart rate 152 to 168');
  });
});
