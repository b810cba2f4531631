import { addDays, answerQuestion, QUESTIONS } from '@peakward/training';
import { describe, expect, test } from 'vitest';
import { expectError } from './support/assertions.js';
import { askCoach, FEED_PATH, findMessage, listMessages, listTypes } from './support/coach.js';
import {
  createRide,
  createSamples,
  createSkipTrigger,
  findSession,
  PLAN_START_DATE,
  SETTINGS,
} from './support/fixtures.js';
import { onboardRider, signInPhone } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

const TUESDAY = '2027-03-02';

async function rideKeySession({ phone, plan }) {
  server.clock.setDate(TUESDAY);
  const { id, durationS } = findSession(plan, TUESDAY);
  const ride = createRide({ start: `${TUESDAY}T08:00:00Z`, sessionId: id, durationS });
  await phone.saveActivity(ride).expect(200);
  return ride;
}

describe('the feed', () => {
  test('is empty without a plan', async () => {
    const phone = await signInPhone(server);
    await phone.startTrial();

    expect(await listMessages(phone)).toEqual([]);
  });

  test('starts with the week ahead', async () => {
    const { phone } = await onboardRider(server);

    expect(await listTypes(phone)).toEqual(['weekAhead']);
  });

  test('gets each replan with the stored reasons', async () => {
    const { phone, planId, plan } = await onboardRider(server);
    await phone.sendTrigger(planId, createSkipTrigger(plan, TUESDAY)).expect(200);

    const { facts } = await findMessage(phone, 'replan');

    const { changes, outlookAfter } = await phone.getVersion(planId, 2);
    expect(facts).toMatchObject({ changeCount: changes.length, outlookAfter });
    expect(facts.changes[0].reason).toEqual(changes[0].reason);
  });

  test('reviews a week before it looks ahead to the next', async () => {
    const rider = await onboardRider(server);
    await rideKeySession(rider);
    server.clock.setDate('2027-03-08');

    expect(await listTypes(rider.phone)).toEqual(['weekAhead', 'weekReview', 'activity']);
  });

  test('corrects a review when a ride arrives late', async () => {
    const rider = await onboardRider(server);
    const { durationS } = await rideKeySession(rider);
    server.clock.setDate('2027-03-08');
    const { id } = await findMessage(rider.phone, 'weekReview');

    await rider.phone.saveActivity(createRide({ start: '2027-03-03T08:00:00Z' })).expect(200);

    const review = await findMessage(rider.phone, 'weekReview');
    expect(review).toMatchObject({ id, facts: { doneDurationS: durationS + 3600 } });
  });

  test('loses the message of a deleted ride', async () => {
    const rider = await onboardRider(server);
    const ride = await rideKeySession(rider);
    expect(await listTypes(rider.phone)).toContain('activity');

    await rider.phone.deleteActivity(ride.id).expect(200);

    expect(await listTypes(rider.phone)).not.toContain('activity');
  });

  test('compares a ride with the records from before the plan', async () => {
    const { phone } = await onboardRider(server);
    for (const [dayCount, powerW] of [
      [-50, 210],
      [-40, 200],
      [-30, 200],
      [-20, 200],
      [-10, 200],
      [0, 220],
    ]) {
      const ride = createRide({ start: `${addDays(PLAN_START_DATE, dayCount)}T08:00:00Z` });
      await phone.saveActivity(ride, { samples: createSamples({ powerW }) }).expect(200);
    }

    const { facts } = await findMessage(phone, 'activity');

    expect(facts.records.at(-1)).toEqual({ effortS: 1200, powerW: 220, previousPowerW: 210 });
  });

  test('withdraws a change of FTP that is taken back on the same day', async () => {
    const { phone } = await onboardRider(server);
    server.clock.setDate(TUESDAY);
    await phone.updateProfile({ ftpW: 260 }).expect(200);
    expect((await findMessage(phone, 'ftpChange')).facts).toMatchObject({ differenceW: 10 });

    await phone.updateProfile({ ftpW: SETTINGS.ftpW }).expect(200);

    expect(await listTypes(phone)).not.toContain('ftpChange');
  });

  test('holds each post once after concurrent reads', async () => {
    const rider = await onboardRider(server);
    await rideKeySession(rider);
    await rider.phone.updateProfile({ ftpW: 260 }).expect(200);
    server.clock.setDate('2027-03-08');

    const feeds = await Promise.all([1, 2, 3].map(() => listTypes(rider.phone)));

    const expected = ['weekAhead', 'weekReview', 'ftpChange', 'activity'].toSorted();
    for (const types of feeds) expect(types.toSorted()).toEqual(expected);
  });

  test('is paged without a gap or a repeat', async () => {
    const { phone } = await onboardRider(server);
    for (let ftpW = 200; ftpW < 225; ftpW += 1) {
      await phone.updateProfile({ ftpW }).expect(200);
      await askCoach(server, phone, 'whySession').expect(200);
    }

    const first = await phone.getBody(FEED_PATH);
    const second = await phone.getBody(FEED_PATH, { beforeKey: first.nextBeforeKey });

    const answers = [...first.messages, ...second.messages].filter(({ isAsked }) => isAsked);
    expect(answers.map(({ facts }) => facts.thresholds.ftpW)).toEqual(
      Array.from({ length: 25 }, (_, index) => 224 - index),
    );
    expect([first.messages.length, second.nextBeforeKey]).toEqual([20, null]);
  });

  test("holds no resting heart rate, although the rider's profile does", async () => {
    const { phone } = await onboardRider(server);
    await phone.updateProfile({ restingHr: 47 }).expect(200);
    for (const question of QUESTIONS) await askCoach(server, phone, question).expect(200);

    expect(JSON.stringify(await listMessages(phone))).not.toMatch(/resting/i);
  });
});

describe('an answer', () => {
  test.each(QUESTIONS)('to %s is stored as the phone computed it', async (question) => {
    const { phone } = await onboardRider(server);

    const { user, plan, activities } = (await askCoach(server, phone, question).expect(200)).body;

    const context = { today: PLAN_START_DATE, activities };
    const expected = answerQuestion(question, { plan, context, profile: user, course: null });
    expect(await findMessage(phone, question)).toMatchObject(expected);
  });

  test('that is asked for again moves to the end', async () => {
    const { phone } = await onboardRider(server);
    await listMessages(phone);

    for (const question of ['onTrack', 'whySession', 'onTrack']) {
      await askCoach(server, phone, question).expect(200);
    }

    expect(await listTypes(phone)).toEqual(['onTrack', 'whySession', 'weekAhead']);
  });

  test('is refused for an unknown question', async () => {
    const { phone } = await onboardRider(server);

    expectError(await askCoach(server, phone, 'horoscope'), 400, 'invalidRequest');
  });
});
