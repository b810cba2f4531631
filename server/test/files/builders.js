import { buffer as readStream } from 'node:stream/consumers';
import { expect } from 'vitest';
import yazl from 'yazl';
import { readActivityFile } from '../../src/files/readActivityFile.js';

export const START = '2027-03-02T18:00:00.000Z';

/** Riding north at this rate is 10 m/s. */
const DEGREES_PER_SECOND = 10 / 111_195;

/**
 * @param {number} offsetS
 * @returns {Date}
 */
export function getTime(offsetS) {
  return new Date(Date.parse(START) + offsetS * 1000);
}

/**
 * @param {number} count
 * @param {(second: number) => object} [getFields] Overrides.
 * @returns {object[]} One point a second of a flat ride at 10 m/s, 200 W and 140 bpm.
 */
export function buildPoints(count, getFields = () => ({})) {
  return Array.from({ length: count }, (_, second) => ({
    time: getTime(second).toISOString(),
    latitude: 45 + second * DEGREES_PER_SECOND,
    longitude: 6,
    altitude: 500,
    power: 200,
    heartRate: 140,
    ...getFields(second),
  }));
}

function buildElement(name, content) {
  return content === null ? '' : `<${name}>${content}</${name}>`;
}

/**
 * @param {object[][]} segments Of `buildPoints`.
 * @param {{ name?: string, type?: string }} [track]
 * @returns {string} The prefix of its extensions is undeclared, as in some platforms' files.
 */
export function buildGpx(segments, { name = null, type = null } = {}) {
  const buildPoint = ({ time, latitude, longitude, altitude, power, heartRate }) =>
    `<trkpt lat="${latitude}" lon="${longitude}">
      ${buildElement('ele', altitude)}${buildElement('time', time)}
      <extensions>
        ${buildElement('power', power)}
        <ns3:TrackPointExtension>${buildElement('ns3:hr', heartRate)}</ns3:TrackPointExtension>
      </extensions>
    </trkpt>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
    <gpx version="1.1"><trk>
      ${buildElement('name', name)}${buildElement('type', type)}
      ${segments.map((points) => buildElement('trkseg', points.map(buildPoint).join(''))).join('')}
    </trk></gpx>`;
}

/**
 * @param {{ timerS?: number, distanceM?: number, tracks: object[][] }[]} laps
 * @param {string} [sport]
 * @returns {string}
 */
export function buildTcx(laps, sport = 'Biking') {
  const buildPoint = ({ time, latitude, longitude, power, heartRate }) =>
    `<Trackpoint>
      <Time>${time}</Time>
      <Position>
        <LatitudeDegrees>${latitude}</LatitudeDegrees>
        <LongitudeDegrees>${longitude}</LongitudeDegrees>
      </Position>
      <HeartRateBpm><Value>${heartRate}</Value></HeartRateBpm>
      <Extensions><ns3:TPX>${buildElement('ns3:Watts', power)}</ns3:TPX></Extensions>
    </Trackpoint>`;
  const buildLap = ({ timerS = null, distanceM = null, tracks }) =>
    `<Lap StartTime="${tracks[0]?.[0].time ?? START}">
      ${buildElement('TotalTimeSeconds', timerS)}${buildElement('DistanceMeters', distanceM)}
      ${tracks.map((points) => buildElement('Track', points.map(buildPoint).join(''))).join('')}
    </Lap>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
    <TrainingCenterDatabase><Activities>
      <Activity Sport="${sport}">${laps.map(buildLap).join('')}</Activity>
    </Activities></TrainingCenterDatabase>`;
}

/**
 * @param {Record<string, string | Buffer>} contentByPath
 * @param {{ compress?: boolean }} [options]
 * @returns {Promise<Buffer>}
 */
export function buildZip(contentByPath, { compress = true } = {}) {
  const archive = new yazl.ZipFile();
  for (const [path, content] of Object.entries(contentByPath)) {
    archive.addBuffer(Buffer.from(content), path, { compress });
  }
  archive.end();
  return readStream(archive.outputStream);
}

/**
 * @param {string | Buffer} content
 * @returns {ReturnType<typeof readActivityFile>}
 */
export function readContent(content) {
  return readActivityFile(Buffer.from(content));
}

/**
 * @param {string | Buffer} content
 * @param {string} code
 */
export function expectRefusal(content, code) {
  expect(() => readContent(content)).toThrow(expect.objectContaining({ code }));
}
