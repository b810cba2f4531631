import { flushPromises, startRide } from '../../test/app/rideSimulation';
import { shareConnections } from './shareConnections';

test('the devices stay connected from one holder to the next', async () => {
  const { devices, advanceSeconds } = await startRide();
  const acquireConnections = shareConnections(devices);

  acquireConnections()();
  acquireConnections();
  await advanceSeconds(5);

  expect(devices.getSnapshot().trainerStatus).toBe('connected');
});

test("the trainer's resistance is released before it is disconnected", async () => {
  const { ride, radio, devices, advanceSeconds } = await startRide();
  const releaseConnections = shareConnections(devices)();
  await advanceSeconds(2);

  ride.close();
  releaseConnections();
  jest.advanceTimersByTime(1000);
  await flushPromises();
  expect(radio.getTrainerLoad()).toEqual({ gradePct: 0 });
  expect(devices.getSnapshot().trainerStatus).toBe('connected');

  await advanceSeconds(1);
  expect(devices.getSnapshot().trainerStatus).toBe('disconnected');
});
