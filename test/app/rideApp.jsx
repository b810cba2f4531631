import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';
import { createSimulatedRadio } from '../../dev/fakes/bluetooth/radio';
import { App } from '../../src/App';
import { buildRiderState, TODAY } from './builders';
import { createTestServices } from './createTestServices';

/** @param {string | RegExp} name */
export async function pressButton(name) {
  const button = await screen.findByRole('button', { name }, { timeout: 20_000 });
  await act(async () => {
    fireEvent.press(button);
    await jest.advanceTimersByTimeAsync(0);
  });
}

/** Finishes the ride on the screen and saves it. */
export async function saveRide() {
  await pressButton('Pause');
  await pressButton('Finish');
  await pressButton('Save ride');
}

/**
 * Renders the whole app on fake timers, pairs the simulated trainer, and starts today's session.
 *
 * @param {'Start ride' | 'Ride without sensors'} [buttonName]
 * @param {(services: object) => void} [prepareRide] Called on the screen before the ride.
 * @returns {Promise<object>}
 */
export async function startRideInApp(buttonName = 'Start ride', prepareRide) {
  jest.useFakeTimers({
    now: new Date(`${TODAY}T18:00`),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  const riderState = buildRiderState();
  const services = createTestServices(riderState);
  services.clock.now = () => Date.now();
  const radio = createSimulatedRadio(services.clock);
  services.bluetooth = radio.transport;
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener').mockClear();
  const addAppStateListener = jest.spyOn(AppState, 'addEventListener').mockClear();

  async function simulateSeconds(durationS) {
    for (let second = 0; second < durationS; second += 1) {
      await jest.advanceTimersByTimeAsync(1000);
      radio.emitPackets();
    }
  }

  async function advanceSeconds(durationS) {
    for (let second = 0; second < durationS; second += 1) await act(() => simulateSeconds(1));
  }

  render(<App services={services} />);
  await pressButton('Ride indoors');
  await pressButton('Pair: Trainer');
  await advanceSeconds(1);
  await pressButton(/Smart Trainer/);
  prepareRide?.(services);
  await pressButton(buttonName);
  await advanceSeconds(3);

  const [[, handleBackPress]] = addBackListener.mock.calls;
  const [, handleAppState] = addAppStateListener.mock.calls.find(([type]) => type === 'change');
  return {
    riderState,
    services,
    radio,
    advanceSeconds,
    // Like `advanceSeconds`, but renders only the last second.
    skipSeconds: (durationS) => act(() => simulateSeconds(durationS)),
    pressAndroidBack: () => act(async () => void handleBackPress()),
    returnToForeground: () => act(async () => handleAppState('active')),
  };
}
