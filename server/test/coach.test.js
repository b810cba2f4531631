import { randomUUID } from 'node:crypto';
import { addDays, answerQuestion, QUESTIONS } from '@peakward/training';
import { describe, expect, test } from 'vitest';
import { getLocalDate } from '../src/time.js';
import { expectError } from './support/assertions.js';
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

const FEED_PATH = '/v1/coach/messages';
const TUESDAY = '2027-03-02';

function sendCommand(phone, path, fields) {
  const raisedOn = getLocalDate(server.clock.now(), 'UTC');
  return phone.request('post', path).send({ commandId: randomUUID(), raisedOn, ...fields });
}

const ask = (phone, question) => sendCommand(phone, '/v1/coach/questions', { question });
const tick = (phone, key, item, isChecked = true) =>
  sendCommand(phone, '/v1/coach/checklist-ticks', { key, item, isChecked });

const listMessages = async (phone) => (await phone.getBody(FEED_PATH)).messages;
const listTypes = async (phone) => (await listMessages(phone)).map(({ type }) => type);
const findMessage = async (phone, type) =>
  (await listMessages(phone)).find((message) => message.type === type);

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

  test('starts with the week ahead, once, also when read concurrently', async () => {
    const { phone } = await onboardRider(server);

    await Promise.all([listMessages(phone), listMessages(phone), listMessages(phone)]);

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

  test('gets the briefing unasked in race week', async () => {
    const { phone } = await onboardRider(server);
    const goalEvent = { ...SETTINGS.goalEvent, date: '2027-03-14' };
    await phone.createPlan({ ...SETTINGS, goalEvent }).expect(200);
    expect(await listTypes(phone)).not.toContain('briefing');

    server.clock.setDate('2027-03-08');

    expect((await listMessages(phone))[0]).toMatchObject({ type: 'briefing', isAsked: false });
  });

  test('gets the briefing unasked on the day before a virtual race', async () => {
    const { phone, planId } = await onboardRider(server);
    const race = { id: 'race-1', date: TUESDAY, durationS: 2700 };
    await phone.sendTrigger(planId, { type: 'addRace', race }).expect(200);

    const { facts } = await findMessage(phone, 'briefing');

    expect(facts).toMatchObject({ eventDate: TUESDAY, setting: 'virtual' });
  });

  test('is paged without a gap or a repeat', async () => {
    const { phone } = await onboardRider(server);
    for (let ftpW = 200; ftpW < 225; ftpW += 1) {
      await phone.updateProfile({ ftpW }).expect(200);
      await ask(phone, 'whySession').expect(200);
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
    for (const question of QUESTIONS) await ask(phone, question).expect(200);

    expect(JSON.stringify(await listMessages(phone))).not.toMatch(/resting/i);
  });
});

describe('an answer', () => {
  test.each(QUESTIONS)('to %s is stored as the phone computed it', async (question) => {
    const { phone } = await onboardRider(server);

    const { user, plan, activities } = (await ask(phone, question).expect(200)).body;

    const context = { today: PLAN_START_DATE, activities };
    const expected = answerQuestion(question, { plan, context, profile: user, course: null });
    expect(await findMessage(phone, question)).toMatchObject(expected);
  });

  test('that is asked for again moves to the end', async () => {
    const { phone } = await onboardRider(server);
    await listMessages(phone);

    for (const question of ['onTrack', 'whySession', 'onTrack']) {
      await ask(phone, question).expect(200);
    }

    expect(await listTypes(phone)).toEqual(['onTrack', 'whySession', 'weekAhead']);
  });

  test('is refused for an unknown question', async () => {
    const { phone } = await onboardRider(server);

    expectError(await ask(phone, 'horoscope'), 400, 'invalidRequest');
  });
});

describe('a checklist', () => {
  async function onboardWithBriefing() {
    const { phone } = await onboardRider(server);
    await ask(phone, 'briefing').expect(200);
    return { phone, key: (await findMessage(phone, 'briefing')).key };
  }

  test('keeps its ticks when the briefing is asked for again', async () => {
    const { phone, key } = await onboardWithBriefing();
    for (const item of ['bike', 'kit', 'kit']) await tick(phone, key, item).expect(200);
    await tick(phone, key, 'bike', false).expect(200);

    await ask(phone, 'briefing').expect(200);

    expect((await findMessage(phone, 'briefing')).checkedItems).toEqual(['kit']);
  });

  test('cannot be read or ticked by another rider', async () => {
    const { key } = await onboardWithBriefing();
    const { phone: otherPhone } = await onboardRider(server, { email: 'other@example.com' });

    expectError(await tick(otherPhone, key, 'bike'), 404, 'notFound');
    expect(await listTypes(otherPhone)).toEqual(['weekAhead']);
  });
});
