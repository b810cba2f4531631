import { formatInviteCode } from '@peakward/training';
import { describe, expect, test } from 'vitest';
import { deleteExpiredRows } from '../src/services/cleanUp.js';
import { getCurrentGroupRide } from '../src/services/groupRideInvites.js';
import { endRide, leaveRide, startRide } from '../src/services/groupRides.js';
import { DAY_MS, HOUR_MS } from '../src/time.js';
import { expectError } from './support/assertions.js';
import { findSession } from './support/fixtures.js';
import { acceptInvite, createGroupRide } from './support/groupRides.js';
import { onboardRider, signInPhone } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const UNKNOWN_CODE = 'ZZZZZZZZ';

const signInGuest = (number = 1) => signInPhone(server, { email: `guest${number}@example.com` });
const getMembership = async (phone) => (await phone.getBody('/v1/group-rides/current')).membership;

async function hostRide() {
  const host = await signInPhone(server);
  const { ride } = (await createGroupRide(host).expect(200)).body;
  return { host, ride, hostKey: { userId: host.userId, rideId: ride.id } };
}

async function addGuests(ride, guestCount) {
  for (let number = 100; number < 100 + guestCount; number += 1) {
    await acceptInvite(await signInGuest(number), ride.inviteCode).expect(200);
  }
}

describe('hosting', () => {
  test('a rider without a subscription gets a lobby and a link', async () => {
    const { ride } = await hostRide();

    expect(ride).toMatchObject({ state: 'lobby', hasRubberBand: true, riders: [{ isHost: true }] });
    expect(ride.inviteUrl).toBe(`https://peakward.example/join/${ride.inviteCode}`);
  });

  test('a server without PUBLIC_URL leaves the link to the app', async () => {
    const { host } = await hostRide();
    const dependencies = { ...server.dependencies, config: { publicUrl: null } };

    const { membership } = await getCurrentGroupRide(dependencies, host.userId);

    expect(membership.ride.inviteUrl).toBeNull();
  });

  test('a repeated request gives the same ride', async () => {
    const { host, ride } = await hostRide();

    expect((await createGroupRide(host)).body.ride.id).toBe(ride.id);
  });

  test("the ride has the chosen session's steps, and not its status or role", async () => {
    const { phone, planId, plan } = await onboardRider(server);
    const { id, kind, intervals, durationS, plannedTss, workout } = findSession(plan, '2027-03-02');

    const { body } = await createGroupRide(phone, { planId, sessionId: id });

    const source = { riderId: body.riderId, sessionId: id };
    expect(body.ride.session).toEqual({ kind, intervals, durationS, plannedTss, workout, source });
  });

  test("another rider's session cannot be chosen", async () => {
    const { planId, plan } = await onboardRider(server);
    const guest = await signInGuest();

    const response = await createGroupRide(guest, { planId, sessionId: plan.sessions[0].id });

    expectError(response, 409, 'planReplaced');
    expect(await getMembership(guest)).toBeNull();
  });

  test('a lobby closes after 24 hours', async () => {
    const { host } = await hostRide();
    server.clock.advance(DAY_MS + 1);

    expect(await getMembership(host)).toBeNull();
  });
});

describe('an invite', () => {
  test('works as it is displayed, and in lower case', async () => {
    const { ride } = await hostRide();

    const typedCode = formatInviteCode(ride.inviteCode).toLowerCase();
    const { body } = await acceptInvite(await signInGuest(), typedCode).expect(200);

    expect(body.ride.riders.at(-1)).toEqual({ id: body.riderId, displayName: null, isHost: false });
  });

  test('reveals no e-mail address and no user id', async () => {
    const { host, ride } = await hostRide();

    const { text } = await acceptInvite(await signInGuest(), ride.inviteCode).expect(200);

    expect(text).not.toMatch(new RegExp(`@|${host.userId}`));
  });

  test('adds a rider once, however often it is opened', async () => {
    const { host, ride } = await hostRide();
    const guest = await signInGuest();

    await Promise.all([1, 2, 3].map(() => acceptInvite(guest, ride.inviteCode).expect(200)));

    expect((await getMembership(host)).ride.riders).toHaveLength(2);
  });

  test('works after the start', async () => {
    const { ride, hostKey } = await hostRide();
    await startRide(server.dependencies, hostKey);

    const { body } = await acceptInvite(await signInGuest(), ride.inviteCode);

    expect(body.ride.state).toBe('live');
  });

  test('is refused to the 11th rider', async () => {
    const { ride } = await hostRide();
    await addGuests(ride, 9);

    expectError(await acceptInvite(await signInGuest(), ride.inviteCode), 409, 'groupRideFull');
  });

  test('admits one of five riders who ask for the last slot at once', async () => {
    const { ride } = await hostRide();
    await addGuests(ride, 8);
    const guests = await Promise.all([1, 2, 3, 4, 5].map(signInGuest));

    const responses = await Promise.all(
      guests.map((guest) => acceptInvite(guest, ride.inviteCode)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
  });

  test('works for 24 hours and no longer', async () => {
    const { ride } = await hostRide();
    server.clock.advance(DAY_MS);
    await acceptInvite(await signInGuest(1), ride.inviteCode).expect(200);
    server.clock.advance(1);

    expectError(await acceptInvite(await signInGuest(2), ride.inviteCode), 410, 'inviteExpired');
  });

  test.each([
    ['the host has ended the ride', endRide],
    ['the last rider has left', leaveRide],
  ])('is refused once %s', async (_name, closeRide) => {
    const { ride, hostKey } = await hostRide();
    await closeRide(server.dependencies, hostKey);

    expectError(await acceptInvite(await signInGuest(), ride.inviteCode), 410, 'groupRideEnded');
  });

  test('is unknown once the clean-up has deleted its ride', async () => {
    const { ride } = await hostRide();
    server.clock.advance(31 * DAY_MS);
    await deleteExpiredRows(server.dependencies);

    expectError(await acceptInvite(await signInGuest(), ride.inviteCode), 404, 'inviteNotFound');
  });

  test('takes a rider out of another ride only if they agree', async () => {
    const { ride } = await hostRide();
    const guest = await signInGuest();
    await createGroupRide(guest).expect(200);

    expectError(await acceptInvite(guest, ride.inviteCode), 409, 'alreadyInGroupRide');
    await acceptInvite(guest, ride.inviteCode, { leavesCurrentRide: true }).expect(200);

    expect((await getMembership(guest)).ride.id).toBe(ride.id);
  });
});

describe('guessing codes', () => {
  async function guessWrongly(phone, guessCount) {
    for (let attempt = 0; attempt < guessCount; attempt += 1) {
      expectError(await acceptInvite(phone, UNKNOWN_CODE), 404, 'inviteNotFound');
    }
  }

  test('after 10 wrong codes even the right one is refused for an hour', async () => {
    const { ride } = await hostRide();
    const guest = await signInGuest();
    await guessWrongly(guest, 10);

    expectError(await acceptInvite(guest, ride.inviteCode), 429, 'rateLimited');
    server.clock.advance(HOUR_MS);
    await acceptInvite(guest, ride.inviteCode).expect(200);
  });

  test('a right code is not counted', async () => {
    const { ride } = await hostRide();
    const guest = await signInGuest();
    await guessWrongly(guest, 9);

    await acceptInvite(guest, ride.inviteCode).expect(200);
    await acceptInvite(guest, ride.inviteCode).expect(200);
  });
});

describe('the web page', () => {
  test('opens the app, and shows the code to type', async () => {
    const { text } = await server.http.get('/join/K7QM4XWD').expect(200);

    expect(text).toContain('href="peakward://join/K7QM4XWD"');
    expect(text).toContain('K7QM-4XWD');
  });

  test('does not repeat text that is not a code', async () => {
    const { text } = await server.http.get('/join/%3Cb%3Ehello').expect(404);

    expect(text).not.toContain('hello');
  });

  test('is logged without its code', async () => {
    await server.http.get('/join/K7QM4XWD');

    await expect.poll(() => server.logLines.join()).toContain('/join/{code}');
    expect(server.logLines.join()).not.toContain('K7QM4XWD');
  });
});
