import { BIKE_MASS_KG, calculateGapS, calculateSpeedKmh } from '@peakward/training';
import { describe, expect, test } from 'vitest';
import { startRide } from '../src/services/groupRides.js';
import { applyTicks } from '../src/services/groupRideTicks.js';
import { MINUTE_MS, SECOND_MS } from '../src/time.js';
import {
  createGroupRide,
  openLiveRide,
  openLobby,
  openSocket,
  TICK,
} from './support/groupRides.js';
import { signInPhone } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

describe('a tick', () => {
  test('reaches the others with its power unchanged and its speed banded', async () => {
    const { host, guest } = await openLiveRide(server);
    await host.send('tick', TICK);

    await guest.send('tick', { ...TICK, powerW: 100, speedKmh: 26 });

    expect(await host.waitForEvent('tick', ({ riderId }) => riderId === guest.riderId)).toEqual({
      riderId: guest.riderId,
      powerW: 100,
      effortPctFtp: 80,
      positionM: 0,
      // The mean of 31 km/h, less a fifth of the rider's deficit.
      speedKmh: 30,
      tickedAtMs: server.clock.now().getTime(),
    });
  });

  test.each([
    { powerW: -1 },
    { powerW: '200' },
    { speedKmh: 101 },
    { distanceM: null },
    { effortPctFtp: undefined },
  ])('with %o is refused', async (values) => {
    const { guest } = await openLiveRide(server);

    expect((await guest.send('tick', { ...TICK, ...values })).error.code).toBe('invalidRequest');
  });

  test('is refused before the start', async () => {
    const { guest } = await openLobby(server);

    expect((await guest.send('tick', TICK)).error.code).toBe('notFound');
  });

  test('is refused just after the previous one, also on a second socket', async () => {
    const { url, ride, guest } = await openLiveRide(server);
    const secondClient = openSocket(url, guest.phone.token);
    await secondClient.send('join', { rideId: ride.id });
    await guest.send('tick', TICK);
    server.clock.advance(100);

    expect((await secondClient.send('tick', TICK)).error.code).toBe('rateLimited');
  });

  test('after a dropped connection adds the distance ridden meanwhile', async () => {
    const { url, ride, host, guest } = await openLiveRide(server);
    await guest.send('tick', TICK);
    guest.socket.disconnect();
    server.clock.advance(MINUTE_MS);

    const client = openSocket(url, guest.phone.token);
    await client.send('join', { rideId: ride.id });
    await client.send('tick', { ...TICK, distanceM: 600 });

    expect(await host.waitForEvent('tick', ({ positionM }) => positionM > 0)).toMatchObject({
      riderId: guest.riderId,
      positionM: 600,
    });
  });
});

describe('a batch of ticks', () => {
  const buildRequest = ({ userId }, ride, tick = TICK) => ({ userId, rideId: ride.id, tick });

  test("refuses a rider's second tick, and applies the rest", async () => {
    const { ride, host, guest } = await openLiveRide(server);
    const requests = [host, host, guest].map(({ phone }) => buildRequest(phone, ride));

    expect(await applyTicks(server.dependencies, requests)).toMatchObject([
      { riderId: host.riderId },
      { code: 'rateLimited' },
      { riderId: guest.riderId },
    ]);
  });

  test('does not band riders of different rides', async () => {
    const { ride, host } = await openLiveRide(server);
    const nonMember = await signInPhone(server);
    const { ride: otherRide } = (await createGroupRide(nonMember)).body;
    await startRide(server.dependencies, { userId: nonMember.userId, rideId: otherRide.id });

    const results = await applyTicks(server.dependencies, [
      buildRequest(host.phone, ride),
      buildRequest(nonMember, otherRide, { ...TICK, speedKmh: 20 }),
    ]);

    expect(results).toMatchObject([{ speedKmh: 36 }, { speedKmh: 20 }]);
  });
});

describe('riders of 150 W and 300 W FTP, after an hour at 75%', () => {
  // The slowest rate at which riders count as connected keeps the number of queries low.
  const TICK_INTERVAL_S = 5;

  async function measureFinalGapS(hasRubberBand) {
    const { ride, host, guest } = await openLobby(server);
    await host.send('lobby:update', { hasRubberBand });
    await host.send('start');

    function buildRequest({ phone }, ftpW, elapsedS) {
      const powerW = ftpW * 0.75;
      const massKg = 75 + BIKE_MASS_KG;
      const speedKmh = calculateSpeedKmh({ powerW, massKg, grade: 0, surface: 'road' });
      const tick = { powerW, effortPctFtp: 75, speedKmh, distanceM: (speedKmh / 3.6) * elapsedS };
      return { userId: phone.userId, rideId: ride.id, tick };
    }

    let gapS;
    for (let elapsedS = 0; elapsedS <= 3600; elapsedS += TICK_INTERVAL_S) {
      const requests = [buildRequest(guest, 150, elapsedS), buildRequest(host, 300, elapsedS)];
      gapS = calculateGapS(...(await applyTicks(server.dependencies, requests)));
      server.clock.advance(TICK_INTERVAL_S * SECOND_MS);
    }
    return Math.abs(gapS);
  }

  test('are within 10 s with the rubber band on', async () => {
    expect(await measureFinalGapS(true)).toBeLessThan(10);
  });

  test('are more than 10 minutes apart with it off', async () => {
    expect(await measureFinalGapS(false)).toBeGreaterThan(600);
  });
});
