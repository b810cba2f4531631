import { clampNumber } from '@peakward/training';
import { computeDestinationPoint, findNearest, getDistance, getGreatCircleBearing } from 'geolib';
import { CITIES } from './cities.js';

/** @import { Coordinate } from './routes/types.js' */

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const DEGREES_PER_COMPASS_POINT = 360 / COMPASS_POINTS.length;
/** Maps end about here. */
const MAX_LATITUDE = 85;

const removeAccents = (text) => text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
const toSearchText = (text) => removeAccents(text).toLowerCase().trim();

/**
 * @param {Coordinate} point A map that wraps around may report a longitude past 180 degrees.
 * @returns {Coordinate} The same place, within the ranges that the server accepts.
 */
export function normalizePin({ latitude, longitude }) {
  return {
    latitude: clampNumber(latitude, -MAX_LATITUDE, MAX_LATITUDE),
    longitude: longitude - 360 * Math.round(longitude / 360),
  };
}

/**
 * @param {Coordinate} pin
 * @param {'N' | 'E' | 'S' | 'W'} direction
 * @param {number} distanceM
 * @returns {Coordinate}
 */
export function movePin(pin, direction, distanceM) {
  const bearing = COMPASS_POINTS.indexOf(direction) * DEGREES_PER_COMPASS_POINT;
  return normalizePin(computeDestinationPoint(pin, distanceM, bearing));
}

/**
 * @param {Coordinate} pin
 * @returns {{ city: import('./cities.js').City, distanceM: number, direction: string }} Where the
 *   pin is, as seen from the nearest city. `direction` is a compass point such as `NE`.
 */
export function locatePin(pin) {
  const city = findNearest(pin, CITIES);
  const pointIndex = Math.round(getGreatCircleBearing(city, pin) / DEGREES_PER_COMPASS_POINT);
  const direction = COMPASS_POINTS[pointIndex % COMPASS_POINTS.length];
  return { city, distanceM: getDistance(city, pin), direction };
}

/**
 * @param {string} query Part of a city's or a country's name, with or without accents.
 * @returns {import('./cities.js').City[]}
 */
export function searchCities(query) {
  const searchText = toSearchText(query);
  return CITIES.filter(({ name, country }) =>
    toSearchText(`${name}, ${country}`).includes(searchText),
  );
}
