import { Profile } from '@garmin/fitsdk';
import polyline from '@mapbox/polyline';
import { describe, expect, it } from 'vitest';
import { decodeFit, encodeFit } from '../../src/files/fit.js';
import { writeFitActivity } from '../../src/files/writeFitActivity.js';
import { expectRefusal, getTime, readContent, START } from './builders.js';

const { RECORD, SESSION } = Profile.MesgNum;

const buildChannel = (getValue) => Array.from({ length: 120 }, (_, second) => getValue(second));
const buildRecords = (firstS, power) =>
  buildChannel((second) => ({ mesgNum: RECORD, timestamp: getTime(firstS + second), power }));
const buildSession = (sport, firstS, durationS) => ({
  mesgNum: SESSION,
  sport,
  startTime: getTime(firstS),
  totalTimerTime: durationS,
  totalElapsedTime: durationS,
});
const buildFit = (messages, type = 'activity') =>
  encodeFit({ type, timeCreated: getTime(0) }, messages);

describe('writeFitActivity', () => {
  const ride = {
    start: START,
    sport: 'cycle',
    name: 'Evening ride',
    distanceM: 1200,
    samples: {
      powerW: buildChannel((second) => second * 3),
      heartRateBpm: buildChannel((second) => (second === 7 ? null : 140)),
      cadenceRpm: buildChannel(() => 90),
      altitudeM: buildChannel((second) => 500 + second),
      resumeIndexes: [40],
    },
  };

  it('writes a ride that reads back the same', () => {
    expect(readContent(writeFitActivity(ride))).toMatchObject({ ...ride, durationS: 120 });
  });

  it('writes a name in any script', () => {
    const name = 'Côte 富士山 🚲';

    expect(readContent(writeFitActivity({ ...ride, name })).name).toBe(name);
  });

  it('shortens a name to the whole characters that a FIT field holds', () => {
    const { workoutMesgs } = decodeFit(writeFitActivity({ ...ride, name: '🚲'.repeat(80) }));

    expect(workoutMesgs[0].wktName).toBe('🚲'.repeat(63));
  });

  it('writes the route', () => {
    const latitude = buildChannel((second) => (second < 60 ? -33.9 : -33.89));
    const longitude = buildChannel(() => 18.4);
    const samples = { ...ride.samples, latitude, longitude };

    const { route } = readContent(writeFitActivity({ ...ride, samples }));

    expect(polyline.decode(route)).toEqual([
      [-33.9, 18.4],
      [-33.89, 18.4],
    ]);
  });

  it.each([0, 900])('keeps an imported pause of %i s', (pauseS) => {
    const samples = { ...ride.samples, pauseDurationsS: [pauseS] };

    expect(readContent(writeFitActivity({ ...ride, samples }))).toMatchObject({
      elapsedS: 120 + pauseS,
      samples: { resumeIndexes: [40], pauseDurationsS: [pauseS] },
    });
  });

  it('rounds each value to the nearest that FIT can store', () => {
    const samples = {
      powerW: [199.9],
      heartRateBpm: [139.9],
      cadenceRpm: [89.9],
      altitudeM: [100.19],
      distanceM: [1.15],
      resumeIndexes: [],
    };

    expect(decodeFit(writeFitActivity({ ...ride, samples })).recordMesgs[0]).toMatchObject({
      power: 200,
      heartRate: 140,
      cadence: 90,
      enhancedAltitude: expect.closeTo(100.2),
      distance: 1.15,
    });
  });

  it('leaves out an altitude below the lowest that FIT can store', () => {
    const samples = { ...ride.samples, altitudeM: buildChannel(() => -600) };

    const [record] = decodeFit(writeFitActivity({ ...ride, samples })).recordMesgs;

    expect(record).not.toHaveProperty('enhancedAltitude');
  });

  it('writes an indoor ride with power alone', () => {
    const samples = { ...ride.samples, heartRateBpm: null, cadenceRpm: null, altitudeM: null };

    const activity = readContent(writeFitActivity({ ...ride, samples, distanceM: null }));

    expect(activity).toMatchObject({ samples, distanceM: null, ascentM: null, route: null });
  });
});

describe('reading a FIT file', () => {
  const records = buildRecords(0, 200);

  it("prefers the device's totals", () => {
    const session = { ...buildSession('cycling', 0, 125), totalDistance: 990, totalAscent: 12 };

    expect(readContent(buildFit([...records, session]))).toMatchObject({
      durationS: 125,
      distanceM: 990,
      ascentM: 12,
    });
  });

  it.each([
    ['a session with no times', [{ mesgNum: SESSION, sport: 'cycling' }]],
    ['no session', []],
  ])('derives the times from the records with %s', (_, sessions) => {
    expect(readContent(buildFit([...records, ...sessions]))).toMatchObject({
      start: START,
      durationS: 120,
      elapsedS: 119,
    });
  });

  it('reads the ride of a multisport file', () => {
    const run = [...buildRecords(0, 350), buildSession('running', 0, 150)];
    const ride = [...buildRecords(200, 200), buildSession('cycling', 200, 120)];

    expect(readContent(buildFit([...run, ...ride]))).toMatchObject({
      start: getTime(200).toISOString(),
      sport: 'cycle',
      avgPowerW: 200,
    });
  });

  it('refuses a swim', () => {
    expectRefusal(buildFit([...records, buildSession('swimming', 0, 120)]), 'unsupportedSport');
  });

  it('refuses a course, although it has timed records', () => {
    expectRefusal(buildFit(records, 'course'), 'notAnActivity');
  });

  it('refuses times that count from power-on, since the date is unknown', () => {
    const undated = records.map((record, second) => ({ ...record, timestamp: 5000 + second }));

    expectRefusal(buildFit(undated), 'damagedFile');
  });

  it('refuses a file that was cut off', () => {
    expectRefusal(buildFit(records).subarray(0, 400), 'truncatedFile');
  });

  it('refuses a file with a changed byte', () => {
    const file = buildFit(records);
    file[file.length - 3] ^= 1;

    expectRefusal(file, 'damagedFile');
  });

  it('stops at a flood of empty messages', () => {
    const header = buildFit([]).subarray(0, 14);
    const emptyRecordDefinition = Buffer.from([0x40, 0, 0, RECORD, 0, 0]);
    const file = Buffer.concat([header, emptyRecordDefinition], 1_000_000);
    file.writeUInt32LE(file.length - header.length - 2, 4);

    expectRefusal(file, 'fileTooLarge');
  });
});
