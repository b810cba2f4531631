import { startOutdoors } from '../../../test/app/outdoorSimulation';

const RIDE = { sport: 'cycle', targetMetric: 'power', steps: [[600, 100]] };

test('a trainer in range is neither controlled nor recorded', async () => {
  const { ride, radio, advanceSeconds } = await startOutdoors({ ...RIDE, roles: ['trainer'] });
  const idleLoad = radio.getTrainerLoad();
  await advanceSeconds(60);
  expect((await ride.finish()).samples.powerW).toBeNull();
  expect(radio.getTrainerLoad()).toEqual(idleLoad);
  expect(idleLoad.powerW).toBeUndefined();
});

test('a run records heart rate and no power', async () => {
  const { ride, advanceSeconds } = await startOutdoors({ roles: ['powerMeter', 'heartRate'] });
  await advanceSeconds(60);
  const { samples } = await ride.finish();
  expect(samples.powerW).toBeNull();
  expect(samples.heartRateBpm.at(-1)).toBeGreaterThan(100);
});

test('coasting does not pause a ride', async () => {
  const { ride, radio, advanceSeconds } = await startOutdoors({ ...RIDE, roles: ['powerMeter'] });
  radio.setConditions({ cadenceRpm: 0 });
  await advanceSeconds(30);
  expect(ride.getSnapshot()).toMatchObject({ status: 'riding', powerW: 0 });
});

test('power that covers under half of a ride is left out', async () => {
  const { ride, radio, advanceSeconds } = await startOutdoors({ ...RIDE, roles: ['powerMeter'] });
  await advanceSeconds(20);
  radio.setConditions({ isPoweredOn: false });
  await advanceSeconds(100);
  expect(await ride.finish()).toMatchObject({
    samples: { powerW: null },
    outdoor: { isPowerDiscarded: true },
  });
});

test('power that is left out gives no step a result', async () => {
  const { ride, radio, advanceSeconds } = await startOutdoors({ ...RIDE, roles: ['powerMeter'] });
  await advanceSeconds(20);
  radio.setConditions({ isPoweredOn: false });
  await advanceSeconds(100);
  const { stepResults } = (await ride.finish()).outdoor;
  expect(stepResults).toMatchObject([{ average: null, targetStatus: null }]);
});
