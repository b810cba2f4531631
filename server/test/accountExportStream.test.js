import { buffer } from 'node:stream/consumers';
import { expect, test, vi } from 'vitest';
import { exportAccount } from '../src/services/accountExport.js';
import { createRide, createSamples } from './support/fixtures.js';
import { signInPhone } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';
import { readZipFile } from './support/uploads.js';

const server = setUpTestServer();

const DATES = ['2027-02-01', '2027-02-02', '2027-02-03', '2027-02-04'];

// The rider has one ride on each of DATES, and each ride's id is its date.
async function signInWithRides() {
  const phone = await signInPhone(server);
  for (const date of DATES) {
    const ride = createRide({ id: date, start: `${date}T08:00:00Z` });
    await phone.saveActivity(ride, { samples: createSamples({ durationS: 60 }) }).expect(200);
  }
  return phone;
}

async function startExport(phone, writeActivity) {
  const { user } = await phone.getState();
  const dependencies = { ...server.dependencies, fileReader: { writeActivity } };
  return (await exportAccount(dependencies, user.id)).stream;
}

test('each FIT file holds the ride that its name gives', async () => {
  const phone = await signInWithRides();
  const stream = await startExport(phone, async ({ date }) => Buffer.from(date));

  const files = await readZipFile(await buffer(stream));

  const paths = DATES.map((date, index) => `activities/${date}-cycle-${index + 1}.fit`);
  expect(paths.map((path) => String(files[path]))).toEqual(DATES);
});

test('the next FIT file is started before the current one is finished', async () => {
  const writeActivity = vi.fn(() => new Promise(() => {}));

  const phone = await signInWithRides();
  const stream = await startExport(phone, writeActivity);
  stream.resume();

  await vi.waitFor(() => expect(writeActivity).toHaveBeenCalledTimes(2), { timeout: 5000 });
});

test('a prefetched FIT file that cannot be written fails the download', async () => {
  const phone = await signInWithRides();
  const stream = await startExport(phone, async ({ date }) => {
    if (date === DATES[1]) throw new Error('The worker thread exited.');
    return Buffer.from(date);
  });

  await expect(buffer(stream)).rejects.toThrow('The worker thread exited.');
});

test('a ride that is deleted during the download is left out of the export', async () => {
  const phone = await signInWithRides();
  const stream = await startExport(phone, async ({ date }) => {
    if (date === DATES[0]) await phone.deleteActivity(DATES[2]).expect(200);
    return Buffer.from(date);
  });

  const paths = Object.keys(await readZipFile(await buffer(stream)));

  expect(paths.filter((path) => path.endsWith('.fit'))).toEqual([
    'activities/2027-02-01-cycle-1.fit',
    'activities/2027-02-02-cycle-2.fit',
    'activities/2027-02-04-cycle-4.fit',
  ]);
});
