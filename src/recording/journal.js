import { getRidePath, parseCompleteJson } from './rideFiles.js';

/**
 * @import { RiderFiles } from './rideFiles.js'
 * @import { RideEvent, RideSetup } from './types.js'
 */

/**
 * @typedef {object} Journal
 * @property {(entry: RideEvent | ['setup', RideSetup]) => void} addEntry
 * @property {() => Promise<void>} flush Never rejects: unwritten entries wait for the next flush.
 * @property {() => boolean} isFailing
 * @property {() => Promise<void>} remove
 */

/**
 * An append-only file with one JSON array per line: a sequence number, then the entry.
 *
 * @param {RiderFiles} files
 * @param {string} rideId
 * @param {number} [firstSequence] Continues an existing file.
 * @returns {Journal}
 */
export function openJournal({ fileStorage, riderId }, rideId, firstSequence = 0) {
  const path = getRidePath(riderId, 'journals', rideId);
  let sequence = firstSequence;
  let pendingText = '';
  let isFailing = false;
  let lastWrite = Promise.resolve();

  async function appendPendingText() {
    const text = pendingText;
    if (text === '') return;
    try {
      await fileStorage.appendFile(path, text);
      pendingText = pendingText.slice(text.length);
      isFailing = false;
    } catch {
      isFailing = true;
    }
  }

  return {
    addEntry(entry) {
      // The line break comes first, so that an entry never joins a half-written line.
      pendingText += `\n${JSON.stringify([sequence, ...entry])}`;
      sequence += 1;
    },
    flush() {
      lastWrite = lastWrite.then(appendPendingText);
      return lastWrite;
    },
    isFailing: () => isFailing,
    async remove() {
      pendingText = '';
      await lastWrite;
      await fileStorage.deleteFile(path);
    },
  };
}

/**
 * @param {RiderFiles} files
 * @param {string} rideId
 * @returns {Promise<{ setup: RideSetup | null, events: RideEvent[], nextSequence: number }>}
 */
export async function readJournal({ fileStorage, riderId }, rideId) {
  const text = (await fileStorage.readFile(getRidePath(riderId, 'journals', rideId))) ?? '';
  const content = { setup: null, events: [], nextSequence: 0 };
  for (const line of text.split('\n').map(parseCompleteJson).filter(Array.isArray)) {
    const [sequence, ...entry] = line;
    // An append that failed partway is repeated in full, which duplicates its first lines.
    if (sequence < content.nextSequence) continue;
    content.nextSequence = sequence + 1;
    if (entry[0] === 'setup') content.setup = entry[1];
    else content.events.push(entry);
  }
  return content;
}
