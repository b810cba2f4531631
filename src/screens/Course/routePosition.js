/** @typedef {{ latitude: number, longitude: number }} Coordinate */

/**
 * @param {Coordinate[]} coordinates At equal distances along a course.
 * @param {number} share Of the course's distance, from 0 to 1.
 * @returns {Coordinate}
 */
export function findCoordinateAt(coordinates, share) {
  return coordinates[Math.round(share * (coordinates.length - 1))];
}

/**
 * @param {Coordinate[]} coordinates At equal distances along a course.
 * @param {Coordinate} target
 * @returns {number} The share of the course's distance at which it passes closest to `target`.
 */
export function findNearestShare(coordinates, target) {
  const longitudeScale = Math.cos((target.latitude * Math.PI) / 180);
  const separations = coordinates.map(({ latitude, longitude }) =>
    Math.hypot(latitude - target.latitude, (longitude - target.longitude) * longitudeScale),
  );
  return separations.indexOf(Math.min(...separations)) / (coordinates.length - 1);
}
