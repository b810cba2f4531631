/** @import { FileStorage, FinishedRide } from './types.js' */

/** @typedef {{ fileStorage: FileStorage, riderId: string }} RiderFiles */

const EXTENSIONS = { journals: '.jsonl', finished: '.json' };

const getDirectoryPath = (riderId, kind) => `rides/${riderId}/${kind}`;

/**
 * @param {string} riderId
 * @param {'journals' | 'finished'} kind
 * @param {string} rideId
 * @returns {string}
 */
export const getRidePath = (riderId, kind, rideId) =>
  `${getDirectoryPath(riderId, kind)}/${rideId}${EXTENSIONS[kind]}`;

/**
 * @param {RiderFiles} files
 * @param {'journals' | 'finished'} kind
 * @returns {Promise<string[]>}
 */
export async function listRideIds({ fileStorage, riderId }, kind) {
  const names = await fileStorage.listFileNames(getDirectoryPath(riderId, kind));
  const extension = EXTENSIONS[kind];
  return names
    .filter((name) => name.endsWith(extension))
    .map((name) => name.slice(0, -extension.length));
}

/**
 * @param {string | null} text
 * @returns {unknown} Null for text that is missing, or that a kill cut short.
 */
export function parseCompleteJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Keeps a ride until it has been uploaded. Saving it again replaces the file.
 *
 * @param {RiderFiles} files
 * @param {FinishedRide} ride
 * @returns {Promise<void>}
 */
export function saveFinishedRide({ fileStorage, riderId }, ride) {
  return fileStorage.writeFile(
    getRidePath(riderId, 'finished', ride.input.id),
    JSON.stringify(ride),
  );
}

/**
 * @param {RiderFiles} files
 * @param {string} rideId
 * @returns {Promise<FinishedRide | null>} Null if the file is missing or incomplete.
 */
export async function readFinishedRide({ fileStorage, riderId }, rideId) {
  return parseCompleteJson(await fileStorage.readFile(getRidePath(riderId, 'finished', rideId)));
}

/**
 * @param {RiderFiles} files
 * @param {string} rideId
 * @returns {Promise<void>}
 */
export function deleteFinishedRide({ fileStorage, riderId }, rideId) {
  return fileStorage.deleteFile(getRidePath(riderId, 'finished', rideId));
}
