import polyline from '@mapbox/polyline';
import { expect, test } from 'vitest';
import { readFitRecording } from '../src/files/readFitRecording.js';
import { expectError } from './support/assertions.js';
import { createRide, createSamples } from './support/fixtures.js';
import { onboardRider } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const DURATION_S = 500;
const RUN = createRide({ id: 'run', sport: 'run', start: '2027-02-20T08:00:00Z', distanceM: 2000 });

const createChannel = (getValue) =>
  Array.from({ length: DURATION_S }, (_, index) => getValue(index));

// Due north at 4 m/s, with no position in the first seconds and no other channel.
function createRunSamples(overrides) {
  return {
    ...createSamples({ powerW: null }),
    latitude: createChannel((index) => (index < 3 ? null : 51 + index * 0.000036)),
    longitude: createChannel((index) => (index < 3 ? null : -0.2)),
    distanceM: createChannel((index) => 4 * (index + 1)),
    ...overrides,
  };
}

async function onboardWithRun() {
  const { phone } = await onboardRider(server);
  await phone.saveActivity(RUN, { samples: createRunSamples() }).expect(200);
  return phone;
}

test('a run with only GPS channels keeps its duration', async () => {
  const { activity } = await (await onboardWithRun()).getActivity('run');

  expect(activity).toMatchObject({ sport: 'run', durationS: DURATION_S, hasSamples: true });
});

test("a run's route is simplified from its positions", async () => {
  const { route } = await (await onboardWithRun()).getActivity('run');

  expect(polyline.decode(route)).toEqual([
    [51.00011, -0.2],
    [51.01796, -0.2],
  ]);
});

test('a run has splits in both units', async () => {
  const { splits } = await (await onboardWithRun()).getActivity('run');

  expect(splits.metric.map(({ durationS }) => durationS)).toEqual([250, 250]);
  expect(splits.imperial[0].durationS).toBe(402.3);
});

test("a run's FIT file holds each second's position and distance", async () => {
  const { base64 } = await (await onboardWithRun()).getBody('/v1/activities/run/exports/fit');

  const [points] = (await readFitRecording(Buffer.from(base64, 'base64'))).segments;

  expect(points[100]).toMatchObject({ latitude: expect.closeTo(51.0036, 5), distanceM: 404 });
});

test("another rider cannot read a run's route", async () => {
  await onboardWithRun();
  const { phone } = await onboardRider(server, { email: 'other@example.com' });

  expectError(await phone.request('get', '/v1/activities/run'), 404, 'notFound');
});

test.each([
  ['latitudes without longitudes', { longitude: undefined }],
  ['a latitude whose longitude is null', { longitude: createChannel(() => null) }],
  ['a latitude beyond the pole', { latitude: createChannel((index) => (index < 3 ? null : 91)) }],
  ['a distance that decreases', { distanceM: createChannel((index) => 1000 - index) }],
  ['channels of different lengths', { distanceM: new Array(60).fill(0) }],
])('%s is refused', async (_name, overrides) => {
  const { phone } = await onboardRider(server);

  await phone.saveActivity(RUN, { samples: createRunSamples(overrides) }).expect(400);
});
