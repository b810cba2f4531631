import { replanSessions } from '@peakward/training';
import { act, screen } from '@testing-library/react-native';
import { TODAY } from '../../../test/app/builders';
import { buildErrorResponse } from '../../../test/app/createTestServices';
import { pressButton, saveRide, startRideInApp } from '../../../test/app/rideApp';
import { listRideIds } from '../../recording/rideFiles';
import { darkColors } from '../../theme';

afterEach(() => jest.clearAllTimers());

test("Android's back button asks before leaving", async () => {
  const { pressAndroidBack } = await startRideInApp();

  await pressAndroidBack();

  expect(screen.getByText('Leave this ride?')).toBeOnTheScreen();
});

test('a ride keeps the screen awake and allows rotation', async () => {
  const { services } = await startRideInApp();

  expect(services.keepAwake.activate).toHaveBeenCalled();
  expect(services.orientation.allowRotation).toHaveBeenCalled();
});

test.each([
  ['Start ride', 1],
  ['Ride without sensors', 0],
])('"%s" starts the foreground service %i times', async (buttonName, expectedCount) => {
  const { services } = await startRideInApp(buttonName);

  expect(services.foregroundService.start).toHaveBeenCalledTimes(expectedCount);
});

test('the last three seconds of a step sound and vibrate', async () => {
  const { riderState, services, skipSeconds } = await startRideInApp();

  await skipSeconds(riderState.plan.sessions[0].intervals[0].durationS);

  expect(services.audio.playCue.mock.calls.flat()).toEqual([
    'countdown',
    'countdown',
    'countdown',
    'stepStart',
  ]);
  expect(services.haptics.playWarning).toHaveBeenCalledTimes(1);
});

test('the power is dimmed during a dropout', async () => {
  const { radio, advanceSeconds } = await startRideInApp();

  await act(async () => radio.setConditions({ isTrainerInRange: false }));
  await advanceSeconds(8);

  const [power] = screen.getAllByText('–');
  expect(power).toHaveStyle({ color: darkColors.muted });
});

test('a saved ride releases what it held on the phone', async () => {
  const { services, skipSeconds } = await startRideInApp();
  await skipSeconds(60);

  await saveRide();

  await screen.findByText('Ride summary');
  expect(services.keepAwake.deactivate).toHaveBeenCalled();
  expect(services.orientation.lockPortrait).toHaveBeenCalled();
  expect(services.foregroundService.stop).toHaveBeenCalled();
});

test('the summary draws how far the session was ridden', async () => {
  const { skipSeconds } = await startRideInApp('Ride without sensors');
  await skipSeconds(60);

  await saveRide();

  expect(await screen.findByRole('img', { name: /Stopped after / })).toBeOnTheScreen();
});

test('a save that fails says so and keeps the ride', async () => {
  const { services, skipSeconds } = await startRideInApp();
  await skipSeconds(60);
  jest
    .spyOn(services.fileStorage, 'writeFile')
    .mockRejectedValueOnce(new Error('The disk is full.'));
  await saveRide();
  await screen.findByText(/Your ride is intact/);

  await pressButton('Save ride');

  expect(await screen.findByText('Ride summary')).toBeOnTheScreen();
});

test('a change to the plan is shown only after the ride', async () => {
  const { riderState, advanceSeconds, returnToForeground } = await startRideInApp();
  const illness = { type: 'reportIllness', startDate: TODAY, dayCount: 2 };
  riderState.plan = replanSessions(riderState.plan, illness, { today: TODAY, activities: [] }).plan;

  await returnToForeground();
  await advanceSeconds(1);
  expect(screen.queryByText(/Brought up to date/)).toBeNull();

  await pressButton('Pause');
  await pressButton('Finish');
  await pressButton('Discard');
  expect(await screen.findByText(/Brought up to date/)).toBeOnTheScreen();
});

test('an expired token neither interrupts nor loses the ride', async () => {
  const { riderState, services, skipSeconds, returnToForeground } = await startRideInApp();
  services.http.fetch.mockImplementation(async () => buildErrorResponse(401, 'unauthorized'));
  await returnToForeground();
  await skipSeconds(60);

  await saveRide();

  await screen.findByText('Send me a code');
  await skipSeconds(1);
  const { outbox } = JSON.parse(await services.keyValueStorage.getItem('persist:peakward'));
  expect(JSON.parse(outbox)).toMatchObject([
    { operationId: 'saveActivity', userId: riderState.user.id },
  ]);
});

test('a ride whose screen the system destroys stays on disk', async () => {
  const { riderState, services, advanceSeconds } = await startRideInApp();
  const appendFile = jest.spyOn(services.fileStorage, 'appendFile');

  screen.unmount();
  await advanceSeconds(20);

  expect(appendFile).toHaveBeenCalledTimes(1);
  const files = { fileStorage: services.fileStorage, riderId: riderState.user.id };
  expect(await listRideIds(files, 'journals')).toHaveLength(1);
});
