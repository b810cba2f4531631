import { Readable } from 'node:stream';
import { constants } from 'node:zlib';
import yazl from 'yazl';
import {
  EXPORTED_COLUMNS_BY_TABLE,
  listRecordedActivities,
  readTableAsJson,
} from '../repositories/accountExport.js';
import { getLocalDate } from '../time.js';
import { buildActivityFile } from './activityExport.js';
import { getRiderState } from './riderState.js';

const README = `Your Peakward data

profile.json   your account and settings
plan.json      your current plan; weeks that it no longer holds are in data/retired_periods.json
data/          one file for each kind of record, such as activities and plan changes
activities/    a FIT file for each activity with recorded samples

Units are in the field names: S is seconds, M metres, W watts. A route is an encoded polyline.
`;

// The default level takes three times as long, for FIT files that are 1% smaller.
const ENTRY_OPTIONS = { compressionLevel: constants.Z_BEST_SPEED };

// Returns a function that gives each activity's file, in order. It also starts on the following
// file, so that a worker thread writes that one while this one is compressed and sent.
function createPrefetchingReader(activities, buildFile) {
  let nextFile = null;
  return (index) => {
    const file = nextFile ?? buildFile(activities[index]);
    nextFile = index + 1 < activities.length ? buildFile(activities[index + 1]) : null;
    // A failure is reported once the download reaches that file, which an aborted one never does.
    nextFile?.catch(() => {});
    return file;
  };
}

// Resolves once the download reaches the entry.
function addFileEntry(archive, path, file) {
  return new Promise((resolve) =>
    archive.addReadStreamLazy(path, ENTRY_OPTIONS, (callback) => {
      callback(null, Readable.from(file));
      resolve();
    }),
  );
}

// An entry cannot be withdrawn, so each is added only once its file exists. That leaves out an
// activity that is deleted during the download.
async function addActivityEntries(archive, activities, buildFile) {
  const readFile = createPrefetchingReader(activities, buildFile);
  for (const [index, { date, sport }] of activities.entries()) {
    const file = await readFile(index);
    // An activity's id may hold any printable character, so it is no safe file name.
    if (file) await addFileEntry(archive, `activities/${date}-${sport}-${index + 1}.fit`, file);
  }
}

/**
 * Streams the archive, building at most two FIT files ahead of the download.
 *
 * @param {import('../types.js').Dependencies} dependencies
 * @param {string} userId
 * @returns {Promise<import('../routes/index.js').Download>}
 */
export async function exportAccount(dependencies, userId) {
  const { pool, clock } = dependencies;
  const { user, plan } = await getRiderState(dependencies, userId);
  const activities = await listRecordedActivities(pool, userId);

  const archive = new yazl.ZipFile();
  // A download that ends early is then visibly broken, not silently incomplete.
  const failDownload = (error) => archive.outputStream.destroy(error);
  archive.on('error', failDownload);
  function addEntry(path, readContent) {
    archive.addReadStreamLazy(path, ENTRY_OPTIONS, (callback) =>
      readContent().then((content) => callback(null, Readable.from(content)), callback),
    );
  }

  addEntry('README.txt', async () => README);
  addEntry('profile.json', async () => JSON.stringify(user, null, 2));
  addEntry('plan.json', async () => JSON.stringify(plan, null, 2));
  for (const table of Object.keys(EXPORTED_COLUMNS_BY_TABLE)) {
    addEntry(`data/${table}.json`, () => readTableAsJson(pool, userId, table));
  }
  const buildFile = (activity) => buildActivityFile(dependencies, userId, activity);
  addActivityEntries(archive, activities, buildFile).then(() => archive.end(), failDownload);

  const today = getLocalDate(clock.now(), user.timeZone);
  return { fileName: `peakward-${today}.zip`, stream: archive.outputStream };
}
