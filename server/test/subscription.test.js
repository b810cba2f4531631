import { replanSessions } from '@peakward/training';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../src/time.js';
import { expectError } from './support/assertions.js';
import { createSkipTrigger, findSession } from './support/fixtures.js';
import { onboardRider, signInPhone } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

describe('the trial', () => {
  test('lasts 14 days', async () => {
    const phone = await signInPhone(server);

    const { body } = await phone.startTrial().expect(200);

    expect(body.user).toMatchObject({
      subscription: 'trial',
      subscriptionExpiresAt: '2027-03-15T12:00:00.000Z',
      isTrialAvailable: false,
    });
  });

  test('is not extended by a repeated request', async () => {
    const phone = await signInPhone(server);
    const first = await phone.startTrial();
    server.clock.advance(13 * DAY_MS);

    await phone.startTrial().expect(200, first.body);
  });

  test('is the same for concurrent requests', async () => {
    const phone = await signInPhone(server);

    const [first, second] = await Promise.all([
      phone.startTrial().expect(200),
      phone.startTrial().expect(200),
    ]);

    expect(second.body).toEqual(first.body);
  });

  test('expires by the server clock', async () => {
    const { phone } = await onboardRider(server);
    server.clock.advance(14 * DAY_MS);

    expect((await phone.getState()).user.subscription).toBe('expired');
  });

  test('is refused after it has expired', async () => {
    const { phone } = await onboardRider(server);
    server.clock.advance(14 * DAY_MS);

    expectError(await phone.startTrial(), 409, 'trialAlreadyUsed');
  });
});

describe('a command that arrives after a trial that ended on 15 March', () => {
  test.each([
    ['is applied if it was raised during the trial', '2027-03-15', '2027-03-22', 200],
    ['is refused if it was raised after the trial', '2027-03-16', '2027-03-16', 402],
    ['is refused if it is more than 7 days late', '2027-03-15', '2027-03-23', 402],
  ])('%s', async (_name, raisedOn, arrivalDate, expectedStatus) => {
    const { phone, planId, plan } = await onboardRider(server);
    server.clock.setDate(arrivalDate);

    const trigger = createSkipTrigger(plan, '2027-04-03');
    const { status } = await phone.sendTrigger(planId, trigger, { raisedOn });

    expect(status).toBe(expectedStatus);
  });

  test('moves a missed session if it was raised during the trial', async () => {
    const { phone, planId, plan } = await onboardRider(server);
    server.clock.setDate('2027-03-16');
    const trigger = { type: 'reconcileActivities' };

    const { body } = await phone.sendTrigger(planId, trigger, { raisedOn: '2027-03-05' });

    const context = { today: '2027-03-05', activities: [], isAdaptationLocked: false };
    expect(body.plan).toEqual(replanSessions(plan, trigger, context).plan);
  });
});

describe('a rider without a subscription', () => {
  test('cannot skip a session', async () => {
    const { phone, planId, plan } = await onboardRider(server, { isFree: true });

    const response = await phone.sendTrigger(planId, createSkipTrigger(plan, '2027-03-02'));

    expectError(response, 402, 'subscriptionRequired');
  });

  test('can report illness', async () => {
    const { phone, planId } = await onboardRider(server, { isFree: true });

    const trigger = { type: 'reportIllness', startDate: '2027-03-01', dayCount: 2 };
    const { body } = await phone.sendTrigger(planId, trigger).expect(200);

    expect(findSession(body.plan, '2027-03-02').kind).toBe('recovery');
  });

  test('has a missed session marked but not moved', async () => {
    const { phone, planId, plan } = await onboardRider(server, { isFree: true });
    server.clock.setDate('2027-03-05');

    const { body } = await phone.sendTrigger(planId, { type: 'reconcileActivities' }).expect(200);

    expect(findSession(body.plan, '2027-03-04').status).toBe('missed');
    expect(findSession(body.plan, '2027-03-05')).toEqual(findSession(plan, '2027-03-05'));
  });

  test('cannot set the subscription through the profile', async () => {
    const phone = await signInPhone(server);

    const { body } = await phone.updateProfile({
      subscription: 'active',
      subscriptionKind: 'active',
    });

    expect(body.user.subscription).toBe('none');
  });
});
