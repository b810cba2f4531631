import polyline from '@mapbox/polyline';
import { LIMITS } from '@peakward/training';
import { describe, expect, it } from 'vitest';
import { readCourseFile } from '../../src/files/readCourseFile.js';
import { buildGpx, buildPoints, getTime } from './builders.js';

const readText = (text) => readCourseFile(Buffer.from(text));
const readSegments = (...segments) => readText(buildGpx(segments));

function expectRefusal(text, code) {
  expect(() => readText(text)).toThrow(expect.objectContaining({ code }));
}

// Points are 10 m apart: 1 km flat, 4 km at 6%, and 1 km flat.
const HILL = buildPoints(601, (index) => ({
  time: null,
  altitude: 500 + 0.6 * Math.min(Math.max(index - 100, 0), 400),
}));
const HILL_GPX = buildGpx([HILL], { name: 'Col &amp; Combe' });

describe('a course', () => {
  it('has its name, distance and ascent', () => {
    expect(readText(HILL_GPX)).toMatchObject({
      name: 'Col & Combe',
      distanceM: 6000,
      ascentM: 240,
    });
  });

  it('has its climb', () => {
    expect(readText(HILL_GPX).climbs).toMatchObject([
      { startM: expect.closeTo(1000, -2), lengthM: expect.closeTo(4000, -2), category: '3' },
    ]);
  });

  it('has one route vertex for each altitude, from the first point to the last', () => {
    const { route, altitudesM } = readText(HILL_GPX);
    const vertices = polyline.decode(route);

    expect(vertices).toHaveLength(altitudesM.length);
    expect([vertices[0][0], vertices.at(-1)[0]]).toEqual([
      45,
      expect.closeTo(HILL[600].latitude, 4),
    ]);
  });

  it('keeps at most 2,001 samples', () => {
    const points = buildPoints(2, (index) => ({ latitude: 45 + 3 * index }));

    expect(readSegments(points).altitudesM).toHaveLength(2001);
  });

  it('follows the order of the file, not of its times', () => {
    const points = HILL.map((point, index) => ({ ...point, time: getTime(-index).toISOString() }));

    expect(readSegments(points).ascentM).toBe(240);
  });

  it('counts a gap between segments as neither distance nor ascent', () => {
    const higher = buildPoints(101, () => ({ longitude: 7, altitude: 900 }));

    expect(readSegments(buildPoints(101), higher)).toMatchObject({
      distanceM: 2000,
      ascentM: 0,
      climbs: [],
    });
  });

  it('smooths altitude noise', () => {
    const points = buildPoints(501, (index) => ({ altitude: 500 + (index % 3) }));

    expect(readSegments(points).ascentM).toBeLessThan(3);
  });

  it('skips a point without elevation', () => {
    const altitudes = [500, 'nan', 510];
    const points = buildPoints(3, (index) => ({
      latitude: 45 + index / 100,
      altitude: altitudes[index],
    }));

    expect(readSegments(points).ascentM).toBe(10);
  });

  it.each([null, 0, '--'])('has a distance but no ascent if each elevation is %s', (altitude) => {
    expect(readSegments(buildPoints(101, () => ({ altitude })))).toMatchObject({
      distanceM: 1000,
      ascentM: null,
      altitudesM: null,
      climbs: [],
    });
  });
});

describe('an ordinary file', () => {
  it.each([
    ['spaces before the declaration', `\n  ${HILL_GPX}`],
    ['a byte order mark', `\uFEFF${HILL_GPX}`],
    ['CR-only line ends', HILL_GPX.replaceAll('\n', '\r')],
    ['a tag in a comment before the root', HILL_GPX.replace('<gpx', '<!-- <b>Route</b> --><gpx')],
    ['an empty first segment', HILL_GPX.replace('<trkseg>', '<trkseg/><trkseg>')],
    ['spaces around an equals sign', HILL_GPX.replaceAll('lat=', 'lat = ')],
    ['a name in CDATA', HILL_GPX.replace('Col &amp; Combe', '\n <![CDATA[Col & Combe]]>\n')],
    ['a prefix on each element', HILL_GPX.replaceAll(/<(\/?)(?=\w)/g, '<$1g:')],
    [
      'a long description',
      HILL_GPX.replace('<trk>', `<trk><desc>${'&amp;'.repeat(99_999)}</desc>`),
    ],
    ['a unit inside a value', HILL_GPX.replaceAll('</ele>', ' m</ele>')],
    ['only route points', HILL_GPX.replaceAll(/<\/?trkseg>/g, '').replaceAll('trk', 'rte')],
  ])('gives the same course with %s', (_, text) => {
    expect(readText(text)).toEqual(readText(HILL_GPX));
  });
});

describe('a bad file', () => {
  const entities = Array.from(
    { length: 9 },
    (_, level) => `<!ENTITY e${level + 1} "${`&e${level};`.repeat(10)}">`,
  );

  it.each([
    ['no content', ' ', 'emptyFile'],
    ['plain text', 'Turn left at the church.', 'damagedFile'],
    ['an unmatched tag', HILL_GPX.replace('</ele>', ''), 'damagedFile'],
    ['its second half missing', HILL_GPX.slice(0, HILL_GPX.length / 2), 'truncatedFile'],
    ['two root elements', '<gpx></gpx><gpx></gpx>', 'damagedFile'],
    ['another root', '<kml><Document/></kml>', 'unsupportedFormat'],
    ['only waypoints', '<gpx><wpt lat="45" lon="6"/><wpt lat="46" lon="6"/></gpx>', 'tooFewPoints'],
    ['one point', buildGpx([HILL.slice(0, 1)]), 'tooFewPoints'],
    ['one point twice', buildGpx([[HILL[0], HILL[0]]]), 'tooFewPoints'],
    ['a point off the globe', buildGpx([[HILL[0], { ...HILL[1], latitude: 95 }]]), 'tooFewPoints'],
    ['a point far away', buildGpx([[HILL[0], { ...HILL[1], latitude: -45 }]]), 'courseTooLong'],
    [
      'entity expansion',
      `<!DOCTYPE gpx [<!ENTITY e0 "x">${entities.join('')}]><gpx><name>&e9;</name></gpx>`,
      'unsupportedFormat',
    ],
    ['deep nesting', `<gpx>${'<a>'.repeat(500_000)}${'</a>'.repeat(500_000)}</gpx>`, 'damagedFile'],
    ['one byte too many', HILL_GPX.padEnd(LIMITS.courseFileBytes.max + 1), 'fileTooLarge'],
  ])('is refused for %s', (_, text, code) => {
    expectRefusal(text, code);
  });
});

describe('the limit of 10 MB', () => {
  const padToBytes = (byteCount) => HILL_GPX.padEnd(byteCount);

  it('admits 10,000,000 bytes', () => {
    expect(readText(padToBytes(10_000_000))).toEqual(readText(HILL_GPX));
  });

  it('refuses 10,000,001 bytes', () => {
    expectRefusal(padToBytes(10_000_001), 'fileTooLarge');
  });
});
