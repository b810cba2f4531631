import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';
import { createGroupConnection } from './groupConnection';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

const RIDE = { id: 'ride', state: 'live', revision: 5, riders: [{ id: 'self' }, { id: 'friend' }] };
const JOIN_ANSWER = { data: { riderId: 'self', ride: RIDE } };
const RETRY_DELAY_MS = 8000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function connectToRide(firstAnswer = JOIN_ANSWER) {
  const server = new EventEmitter();
  const socket = {
    connected: true,
    on: (name, listener) => server.on(name, listener),
    timeout: () => socket,
    connect: jest.fn(),
    disconnect: jest.fn(),
    emit: jest.fn(),
    emitWithAck: jest.fn().mockResolvedValueOnce(firstAnswer).mockResolvedValue(JOIN_ANSWER),
  };
  io.mockReturnValue(socket);
  const connection = createGroupConnection({ baseUrl: 'http://api.test', rideId: RIDE.id });
  connection.connect('token');
  server.emit('connect');
  await jest.advanceTimersByTimeAsync(0);
  return { connection, socket, server };
}

test("each reconnection joins again by the ride's id", async () => {
  const { socket, server } = await connectToRide();

  server.emit('disconnect');
  server.emit('connect');

  expect(socket.emitWithAck).toHaveBeenNthCalledWith(2, 'join', { rideId: RIDE.id });
});

test('a join that the server fails is repeated', async () => {
  const { connection } = await connectToRide({ error: { code: 'internalError' } });

  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(connection.getSnapshot().status).toBe('connected');
});

test('a connection that the server refuses is tried again', async () => {
  const { socket, server } = await connectToRide();
  Object.assign(socket, { connected: false, active: false });

  server.emit('connect_error');
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(socket.connect).toHaveBeenCalledTimes(2);
});

test('a tick is sent while connected', async () => {
  const { connection, socket } = await connectToRide();

  connection.sendTick({ powerW: 200 });

  expect(socket.emit).toHaveBeenCalledWith('tick', { powerW: 200 });
});

test('ticks are dropped while reconnecting', async () => {
  const { connection, socket, server } = await connectToRide();
  server.emit('disconnect');

  connection.sendTick({ powerW: 200 });

  expect(socket.emit).not.toHaveBeenCalled();
});

test('an update that arrives late is ignored', async () => {
  const { connection, server } = await connectToRide();

  server.emit('lobby:update', { ...RIDE, state: 'lobby', revision: 4 });

  expect(connection.getSnapshot().ride.state).toBe('live');
});

test('a rider who is missing from an update has been removed', async () => {
  const { connection, server } = await connectToRide();

  server.emit('lobby:update', { ...RIDE, riders: [{ id: 'friend' }] });

  expect(connection.getSnapshot().status).toBe('removed');
});

test("the others' ticks are published together with the rider's own", async () => {
  const { connection, server } = await connectToRide();
  const listener = jest.fn();
  connection.subscribe(listener);

  server.emit('tick', { riderId: 'friend' });
  server.emit('tick', { riderId: 'self' });

  expect(listener).toHaveBeenCalledTimes(1);
  expect(Object.keys(connection.getSnapshot().tickByRiderId)).toEqual(['friend', 'self']);
});

test('disconnecting waits for the answer to leave', async () => {
  const { connection, socket } = await connectToRide();
  socket.emitWithAck.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 100, {})));

  connection.send('leave');
  connection.disconnect();

  await jest.advanceTimersByTimeAsync(99);
  expect(socket.disconnect).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(socket.disconnect).toHaveBeenCalled();
});
