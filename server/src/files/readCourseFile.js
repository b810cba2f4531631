import { isInRange, LIMITS } from '@peakward/training';
import { buildCourse } from './buildCourse.js';
import { FileError } from './fileError.js';
import { readGpxRecording } from './readGpxRecording.js';
import { POSITION_RANGES } from './track.js';
import { findRootName, parseXml, readNumber } from './xml.js';

/**
 * Reads the tracks of a GPX file, or its routes if it has none. Waypoints are not a course.
 *
 * @param {Buffer} buffer
 * @returns {import('./buildCourse.js').CourseFile}
 * @throws {FileError}
 */
export function readCourseFile(buffer) {
  if (buffer.length > LIMITS.courseFileBytes.max) throw new FileError('fileTooLarge');
  const text = buffer.toString('utf8').trim();
  if (text === '') throw new FileError('emptyFile');
  const rootName = findRootName(text);
  if (rootName === null) throw new FileError('damagedFile');
  if (rootName !== 'gpx') throw new FileError('unsupportedFormat');
  return buildCourse(readGpxRecording(parseXml(text, rootName), readPosition));
}

function readPosition({ lat, lon, ele }) {
  return {
    latitude: readWithin(lat, POSITION_RANGES.latitude),
    longitude: readWithin(lon, POSITION_RANGES.longitude),
    altitudeM: readWithin(ele, POSITION_RANGES.altitudeM),
    distanceM: null,
  };
}

function readWithin(element, range) {
  const value = readNumber(element);
  return isInRange(value, range) ? value : null;
}
