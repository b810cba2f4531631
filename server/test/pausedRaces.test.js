import { expect, test, vi } from 'vitest';
import { listFakeRides } from '../dev/providers/fakeData.js';
import { expectError } from './support/assertions.js';
import { createRide, createSamples, PLAN_START_DATE } from './support/fixtures.js';
import { onboardRider } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const PROVIDER_ID = 'racingPlatform';
const PAUSE_INDEX = 60;
const PAUSE_S = 30;
const { samples: RACE_SAMPLES, ...RACE } = listFakeRides(PROVIDER_ID, PLAN_START_DATE).at(-1);

const createPausedSamples = (fields) => ({
  ...createSamples(),
  powerW: RACE_SAMPLES.powerW.toSpliced(PAUSE_INDEX, PAUSE_S),
  resumeIndexes: [PAUSE_INDEX],
  ...fields,
});

// The platform's record has no samples, so those of the app are analyzed.
async function analyzeRecording(samples) {
  const page = { activities: [RACE], nextCursor: null };
  vi.spyOn(server.providers[PROVIDER_ID], 'listActivities').mockResolvedValue(page);
  const { phone } = await onboardRider(server);
  await phone.saveActivity(createRide({ id: 'ride', start: RACE.start }), { samples }).expect(200);
  await phone.linkProvider(PROVIDER_ID);
  await server.runJobs();
  return phone.getBody('/v1/activities/ride/race-analysis');
}

test("a paused recording is aligned with the pack's surges", async () => {
  const samples = createPausedSamples({ pauseDurationsS: [PAUSE_S] });

  expect(await analyzeRecording(samples)).toMatchObject({
    durationS: RACE.durationS,
    surges: [{ isAnswered: true }, { isAnswered: true }],
  });
});

test('a paused recording has no surges without the duration of the pause', async () => {
  expect(await analyzeRecording(createPausedSamples())).toMatchObject({
    surges: null,
    noSurgesCause: 'paused',
  });
});

test.each([[[]], [[-1]], [[30, 30]]])(
  'one pause with pauseDurationsS %j is refused',
  async (values) => {
    const { phone } = await onboardRider(server);
    const samples = createPausedSamples({ pauseDurationsS: values });

    expectError(await phone.saveActivity(createRide(), { samples }), 400, 'invalidRequest');
  },
);
