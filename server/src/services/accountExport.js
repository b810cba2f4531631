import { Readable } from 'node:stream';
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

/**
 * Streams the archive: each entry is read only when the download reaches it.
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
  archive.on('error', (error) => archive.outputStream.destroy(error));
  function addEntry(path, readContent) {
    archive.addReadStreamLazy(path, (callback) =>
      readContent().then((content) => callback(null, Readable.from(content)), callback),
    );
  }

  addEntry('README.txt', async () => README);
  addEntry('profile.json', async () => JSON.stringify(user, null, 2));
  addEntry('plan.json', async () => JSON.stringify(plan, null, 2));
  for (const table of Object.keys(EXPORTED_COLUMNS_BY_TABLE)) {
    addEntry(`data/${table}.json`, () => readTableAsJson(pool, userId, table));
  }
  // An activity's id may hold any printable character, so it is no safe file name.
  activities.forEach((activity, index) =>
    addEntry(`activities/${activity.date}-${activity.sport}-${index + 1}.fit`, () =>
      buildActivityFile(dependencies, userId, activity),
    ),
  );
  archive.end();

  const today = getLocalDate(clock.now(), user.timeZone);
  return { fileName: `peakward-${today}.zip`, stream: archive.outputStream };
}
