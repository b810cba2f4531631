/** @import { FileStorage, FinishedRide } from './types.js' */

/**
 * @typedef {{ fileStorage: FileStorage, riderId: string }} RiderFiles
 * @typedef {'journals' | 'finished' | 'refused'} RideFileKind
 */

const EXTENSIONS = { journals: '.jsonl', finished: '.json', refused: '.json' };

const getDirectoryPath = (riderId, kind) => `rides/${riderId}/${kind}`;

/**
 * @param {string} riderId
 * @param {RideFileKind} kind
 * @param {string} rideId
 * @returns {string}
 */
export const getRidePath = (riderId, kind, rideId) =>
  `${getDirectoryPath(riderId, kind)}/${rideId}${EXTENSIONS[kind]}`;

/**
 * @param {RiderFiles} files
 * @param {RideFileKind} kind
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
 * @param {'finished' | 'refused'} kind
 * @param {string} rideId
 * @returns {Promise<FinishedRide | null>} Null if the file is missing or incomplete.
 */
export async function readRide({ fileStorage, riderId }, kind, rideId) {
  return parseCompleteJson(await fileStorage.readFile(getRidePath(riderId, kind, rideId)));
}

/**
 * @param {RiderFiles} files
 * @param {RideFileKind} kind
 * @param {string} rideId
 * @returns {Promise<void>}
 */
export function deleteRide({ fileStorage, riderId }, kind, rideId) {
  return fileStorage.deleteFile(getRidePath(riderId, kind, rideId));
}

/**
 * Writes the copy before it deletes the original, so that one of them always exists.
 *
 * @param {RiderFiles} files
 * @param {string} rideId
 * @param {{ from: RideFileKind, to: RideFileKind }} kinds
 * @returns {Promise<void>}
 */
export async function moveRide({ fileStorage, riderId }, rideId, { from, to }) {
  const sourcePath = getRidePath(riderId, from, rideId);
  const text = await fileStorage.readFile(sourcePath);
  if (text === null) return;
  await fileStorage.writeFile(getRidePath(riderId, to, rideId), text);
  await fileStorage.deleteFile(sourcePath);
}

/**
 * @param {RiderFiles} files
 * @returns {Promise<void>}
 */
export async function deleteAllRides(files) {
  for (const kind of Object.keys(EXTENSIONS)) {
    for (const rideId of await listRideIds(files, kind)) await deleteRide(files, kind, rideId);
  }
}
