import polyline from '@mapbox/polyline';
import { describe, expect, it } from 'vitest';
import { buildGpx, buildPoints, expectRefusal, getTime, readContent, START } from './builders.js';

const POINTS = buildPoints(121);
const GPX = buildGpx([POINTS]);

const readPoints = (count, getFields) => readContent(buildGpx([buildPoints(count, getFields)]));
const readTrack = (track) => readContent(buildGpx([POINTS], track));

describe('reading a GPX file', () => {
  it('derives the totals from the points', () => {
    expect(readContent(GPX)).toMatchObject({
      start: START,
      sport: 'cycle',
      name: null,
      durationS: 121,
      elapsedS: 120,
      distanceM: 1200,
      ascentM: 0,
      avgPowerW: 200,
      normPowerW: 200,
      hrAvg: 140,
    });
  });

  it.each([
    ['a byte order mark', `\uFEFF${GPX}`],
    ['spaces before the declaration', ` \n ${GPX}`],
    ['CR-only line ends', GPX.replaceAll('\n', '\r')],
    ['an empty first segment', buildGpx([[], POINTS])],
    ['the newest point first', buildGpx([POINTS.toReversed()])],
    ['only route points', GPX.replace(/<\/?trkseg>/g, '').replaceAll('trk', 'rte')],
    ['a unit inside a value', GPX.replaceAll('>140<', '>140 bpm<')],
    ['decimal commas', GPX.replaceAll('lat="45.', 'lat="45,')],
    ['times with an offset', GPX.replaceAll('T18:', 'T12:').replaceAll('Z<', '-06:00<')],
    ['times without an offset', GPX.replaceAll('Z<', '<')],
  ])('gives the same result with %s', (_, text) => {
    expect(readContent(text)).toEqual(readContent(GPX));
  });

  it.each(['--', 'None', '-', 'nan', '', '255'])(
    'takes a heart rate of "%s" as missing',
    (text) => {
      const { hrAvg } = readPoints(121, (second) => (second % 2 ? { heartRate: text } : {}));

      expect(hrAvg).toBe(140);
    },
  );

  it('has no power when every point says 0', () => {
    expect(readPoints(121, () => ({ power: 0 }))).toMatchObject({
      avgPowerW: null,
      normPowerW: null,
      samples: { powerW: null },
    });
  });

  it('has a duration and a distance but no ascent with positions alone', () => {
    expect(readPoints(121, () => ({ altitude: null, power: null, heartRate: null }))).toMatchObject(
      {
        durationS: 121,
        distanceM: 1200,
        ascentM: null,
      },
    );
  });

  it("keeps a run's distance for each second", () => {
    const { samples } = readTrack({ type: 'running' });

    expect([samples.distanceM.length, Math.round(samples.distanceM.at(-1))]).toEqual([121, 1200]);
  });

  it('measures a climb through noise and missing elevations', () => {
    const getAltitude = (second) => 500 + Math.min(Math.max(second - 50, 0), 100) + (second % 2);

    const { ascentM } = readPoints(200, (second) => ({
      altitude: second === 100 ? 'nan' : getAltitude(second),
    }));

    expect(ascentM).toBeCloseTo(100, -1);
  });

  it('counts neither distance nor time between segments', () => {
    const segments = [POINTS.slice(0, 51), POINTS.slice(70)];

    expect(readContent(buildGpx(segments))).toMatchObject({
      durationS: 102,
      distanceM: 1000,
      samples: { resumeIndexes: [51] },
    });
  });

  it('leaves a stop of an hour out of the duration', () => {
    const activity = readPoints(120, (second) => ({
      time: getTime(second < 60 ? second : second + 3600).toISOString(),
    }));

    expect(activity).toMatchObject({ durationS: 120, elapsedS: 3719, avgPowerW: 200 });
  });

  it('ignores positions from before the fix', () => {
    const noFix = { latitude: 0, longitude: 0 };

    expect(readPoints(121, (second) => (second < 20 ? noFix : {})).distanceM).toBe(1000);
  });

  it('simplifies a straight road to its ends', () => {
    expect(polyline.decode(readContent(GPX).route)).toEqual([
      [45, 6],
      [45.01079, 6],
    ]);
  });

  it('decodes the entities of a name', () => {
    expect(readTrack({ name: 'Caf&#233; &amp; col' }).name).toBe('Café & col');
  });

  it('cuts a name to 80 characters', () => {
    expect(readTrack({ name: 'a'.repeat(81) }).name).toHaveLength(80);
  });

  it.each([
    ['trail_running', 'run'],
    ['9', 'run'],
    ['Vélo', 'cycle'],
  ])('reads the type %s as %s', (type, expectedSport) => {
    expect(readTrack({ type }).sport).toBe(expectedSport);
  });

  it('refuses a hike', () => {
    expectRefusal(buildGpx([POINTS], { type: 'hiking' }), 'unsupportedSport');
  });

  it.each([
    ['no times', null],
    ['the same time throughout', START],
  ])('refuses a course with %s', (_, time) => {
    expectRefusal(buildGpx([buildPoints(121, () => ({ time }))]), 'notAnActivity');
  });
});
