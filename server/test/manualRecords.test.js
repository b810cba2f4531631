import { describe, expect, test } from 'vitest';
import { createRide, createSamples } from './support/fixtures.js';
import { onboardRider } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

function createManualRide(overrides) {
  const start = '2027-02-27T16:00:00Z';
  return createRide({ id: 'manual', source: 'manual', start, normPowerW: null, ...overrides });
}

function createRecording(overrides) {
  const start = '2027-02-27T15:52:00Z';
  return createRide({ id: 'recorded', source: 'file', start, durationS: 3720, ...overrides });
}

async function saveRides(rides) {
  const { phone } = await onboardRider(server);
  for (const ride of rides) await phone.saveActivity(ride).expect(200);
  return phone;
}

describe.each([
  ['before', (manual, recorded) => saveRides([manual, recorded])],
  ['after', (manual, recorded) => saveRides([recorded, manual])],
])('a ride that is added by hand %s a recording', (_order, savePair) => {
  test.each([
    ['overlaps it', { durationS: 7200 }],
    ['overlaps it from the day before', { start: '2027-02-26T23:00:00Z', elapsedS: 64_800 }],
    ['has its day and a similar duration', { start: '2027-02-27T07:00:00Z' }],
  ])('is replaced if the recording %s', async (_name, overrides) => {
    const phone = await savePair(createManualRide(), createRecording(overrides));

    expect(await phone.listActivities()).toMatchObject([{ id: 'recorded', loadMethod: 'power' }]);
  });

  test.each([
    ['another time and duration', { start: '2027-02-27T07:00:00Z', durationS: 2400 }],
    ['another day', { start: '2027-02-26T16:00:00Z' }],
    ['another sport', { sport: 'run' }],
  ])('stays if the recording has %s', async (_name, overrides) => {
    const phone = await savePair(createManualRide(), createRecording(overrides));

    expect(await phone.listActivities()).toHaveLength(2);
  });

  test('gives the recording its name', async () => {
    const phone = await savePair(createManualRide({ name: 'Club ride' }), createRecording());

    expect((await phone.getActivity('manual')).activity).toMatchObject({
      id: 'recorded',
      name: 'Club ride',
    });
  });
});

test('a recording keeps its samples when its manual record arrives', async () => {
  const { phone } = await onboardRider(server);
  await phone.saveActivity(createRecording(), { samples: createSamples() });

  await phone.saveActivity(createManualRide());

  expect(await phone.getActivity('recorded')).toMatchObject({
    activity: { hasSamples: true },
    summary: { avgPowerW: 200 },
  });
});

test('two copies of a recording replace only the closest of two manual rides', async () => {
  const phone = await saveRides([
    createManualRide({ id: 'morning', start: '2027-02-27T07:00:00Z' }),
    createManualRide(),
    createRecording(),
    createRecording({ id: 'copy' }),
  ]);

  expect(await phone.listActivities()).toMatchObject([{ id: 'recorded' }, { id: 'morning' }]);
});
