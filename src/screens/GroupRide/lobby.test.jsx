import { fireEvent, render, screen } from '@testing-library/react-native';
import { createSimulatedRadio } from '../../../dev/fakes/bluetooth/radio';
import { buildRiderState, buildRunningPlan } from '../../../test/app/builders';
import { createTestServices } from '../../../test/app/createTestServices';
import { pressButton } from '../../../test/app/rideApp';
import { App } from '../../App';
import { createGroupConnection } from '../../groupRide/groupConnection';

jest.mock('../../groupRide/groupConnection', () => ({
  ...jest.requireActual('../../groupRide/groupConnection'),
  createGroupConnection: jest.fn(),
}));

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.clearAllTimers());

// The rider hosts a lobby whose session a previous host chose.
async function openLobby(riderState = buildRiderState()) {
  const [session] = buildRiderState().plan.sessions;
  const ride = {
    id: 'ride-1',
    inviteCode: 'K7QM4XWD',
    state: 'lobby',
    hasRubberBand: true,
    session: { ...session, source: { riderId: 'previous-host', sessionId: session.id } },
    riders: [{ id: 'self', displayName: 'Rider', isHost: true }],
  };
  const snapshot = { status: 'connected', ride, riderId: 'self', tickByRiderId: {} };
  const connection = {
    subscribe: () => () => {},
    getSnapshot: () => snapshot,
    connect: jest.fn(),
    disconnect: jest.fn(),
    send: jest.fn(async () => {}),
  };
  createGroupConnection.mockReturnValue(connection);
  const services = createTestServices(riderState, {
    '/v1/group-rides/current': { membership: snapshot },
  });
  services.bluetooth = createSimulatedRadio(services.clock).transport;
  render(<App services={services} />);
  await pressButton(/Your lobby is open/);
  return { connection, services };
}

test('the lobby keeps the screen awake until it closes', async () => {
  const { keepAwake } = (await openLobby()).services;
  expect(keepAwake.activate).toHaveBeenCalled();
  expect(keepAwake.deactivate).not.toHaveBeenCalled();

  await pressButton('Back');

  expect(keepAwake.deactivate).toHaveBeenCalled();
});

test('the main button pairs a trainer while no device is paired', async () => {
  await openLobby();

  await pressButton('Pair your trainer');

  expect(screen.getByText('Pair a trainer')).toBeOnTheScreen();
});

test('the host switches the rubber band off', async () => {
  const { connection } = await openLobby();

  fireEvent(screen.getByLabelText('Rubber band'), 'valueChange', false);

  await screen.findByText('Rubber band');
  expect(connection.send).toHaveBeenCalledWith('lobby:update', { hasRubberBand: false });
});

test("a previous host's session is not marked as chosen in the new host's plan", async () => {
  await openLobby();

  await pressButton(/ TSS$/);

  expect(screen.getByText('Choose the session')).toBeOnTheScreen();
  expect(screen.queryByText('Chosen')).toBeNull();
});

test("a runner returns to the lobby from Today, and sees the session's watts", async () => {
  const plan = buildRunningPlan();

  await openLobby({ ...buildRiderState({ thresholdPaceSPerKm: 270 }), plan });

  expect(screen.getByText(/ at \d+ W\b/)).toBeOnTheScreen();
});
