import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { writeFitActivity } from '../src/files/writeFitActivity.js';
import { exportAccount } from '../src/services/accountExport.js';
import { createRide, createSamples } from './support/fixtures.js';
import { signInPhone } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';
import { readZipFile } from './support/uploads.js';

const server = setUpTestServer();

const DATES = ['2027-02-01', '2027-02-02', '2027-02-03', '2027-02-04'];

test('a ride that is deleted during the download is left out of the export', async () => {
  const phone = await signInPhone(server);
  for (const date of DATES) {
    const ride = createRide({ id: date, start: `${date}T08:00:00Z` });
    await phone.saveActivity(ride, { samples: createSamples({ durationS: 60 }) }).expect(200);
  }
  const { user } = await phone.getState();
  async function writeActivity(ride) {
    if (ride.id === '2027-02-01') await phone.deleteActivity('2027-02-03').expect(200);
    return writeFitActivity(ride);
  }
  const dependencies = { ...server.dependencies, fileReader: { writeActivity } };

  const { stream } = await exportAccount(dependencies, user.id);

  const paths = Object.keys(await readZipFile(await buffer(stream)));
  expect(paths.filter((path) => path.endsWith('.fit'))).toEqual([
    'activities/2027-02-01-cycle-1.fit',
    'activities/2027-02-02-cycle-2.fit',
    'activities/2027-02-04-cycle-4.fit',
  ]);
});
