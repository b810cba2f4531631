import { createPlan, replanSessions, summarizeOutlook } from '@peakward/training';
import { describe, expect, test } from 'vitest';
import { expectError } from './support/assertions.js';
import {
  createRideForSession,
  createSkipTrigger,
  findSession,
  PLAN_START_DATE,
  SETTINGS,
} from './support/fixtures.js';
import { onboardRider, signInPhone } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
const FIRST_DAY_CONTEXT = { today: PLAN_START_DATE, activities: [] };

describe('creating a plan', () => {
  test("stores the engine's plan under the command's id", async () => {
    const phone = await signInPhone(server);

    const { body } = await phone.createPlan(SETTINGS, { commandId: 'first-plan' }).expect(200);

    expect(body.planId).toBe('first-plan');
    expect(body.plan).toEqual(createPlan(SETTINGS, FIRST_DAY_CONTEXT));
  });

  test('is refused for a goal in the past', async () => {
    const phone = await signInPhone(server);
    const goalEvent = { ...SETTINGS.goalEvent, date: '2027-02-01' };

    expectError(await phone.createPlan({ ...SETTINGS, goalEvent }), 422, 'invalidSettings');
  });

  test('keeps the versions of the replaced plan', async () => {
    const { phone, planId } = await onboardRider(server);

    await phone.createPlan({ ...SETTINGS, hoursPerWeek: 6 }).expect(200);

    expect((await phone.listVersions(planId)).versions).toHaveLength(1);
  });

  test('ends triggers for the replaced plan', async () => {
    const { phone, planId, plan } = await onboardRider(server);
    await phone.createPlan(SETTINGS).expect(200);

    const response = await phone.sendTrigger(planId, createSkipTrigger(plan, '2027-03-02'));

    expectError(response, 409, 'planReplaced');
  });
});

describe('a trigger', () => {
  test('renames the goal without a subscription', async () => {
    const { phone, planId, plan } = await onboardRider(server, { isFree: true });
    const goalEvent = { ...plan.settings.goalEvent, name: 'Spring Classic' };
    const settings = { ...plan.settings, goalEvent };

    const { body } = await phone
      .sendTrigger(planId, { type: 'changeSettings', settings })
      .expect(200);

    expect(body.plan.settings).toEqual(settings);
  });

  const getId = (plan, date) => findSession(plan, date).id;

  test.each([
    ['reconcileActivities', () => ({})],
    ['skipSession', (plan) => ({ sessionId: getId(plan, '2027-03-04') })],
    ['reduceIntensity', (plan) => ({ sessionId: getId(plan, '2027-03-04') })],
    ['reportIllness', () => ({ startDate: '2027-03-03', dayCount: 2 })],
    ['addTimeOff', () => ({ startDate: '2027-04-12', dayCount: 7 })],
    ['moveSession', (plan) => ({ sessionId: getId(plan, '2027-03-04'), date: '2027-03-05' })],
    ['shortenSession', (plan) => ({ sessionId: getId(plan, '2027-03-06'), durationS: 2700 })],
    ['addSession', () => ({ date: '2027-03-03', durationS: 2700 })],
    ['rateSession', (plan) => ({ sessionId: getId(plan, '2027-03-02'), rating: 'tooHard' })],
    ['addRace', () => ({ race: { id: 'race-1', date: '2027-03-09', durationS: 3600 } })],
    ['changeSettings', () => ({ settings: { ...SETTINGS, hoursPerWeek: 6 } })],
  ])('%s gives the plan that the phone computes', async (type, createFields) => {
    const { phone, planId, plan } = await onboardRider(server);
    server.clock.setDate('2027-03-02');
    const ride = createRideForSession(findSession(plan, '2027-03-02'));
    const state = (await phone.saveActivity(ride)).body;
    server.clock.setDate('2027-03-03');
    const trigger = { type, ...createFields(plan) };

    const { body } = await phone.sendTrigger(planId, trigger).expect(200);

    const context = { today: '2027-03-03', activities: state.activities };
    expect(body.plan).toEqual(replanSessions(state.plan, trigger, context).plan);
  });

  test("that is impossible gets the engine's refusal and changes nothing", async () => {
    const { phone, planId, plan } = await onboardRider(server);
    const trigger = {
      type: 'moveSession',
      sessionId: getId(plan, '2027-03-04'),
      date: '2027-06-01',
    };

    const response = await phone.sendTrigger(planId, trigger);

    const { code, facts } = replanSessions(plan, trigger, FIRST_DAY_CONTEXT).error;
    expectError(response, 422, code, facts);
    expect((await phone.getState()).plan).toEqual(plan);
  });
});

describe('undo', () => {
  const UNDO = { type: 'restoreVersion', undoneCommandId: 'first-skip' };

  async function onboardAndSkip() {
    const rider = await onboardRider(server);
    const trigger = createSkipTrigger(rider.plan, '2027-03-04');
    await rider.phone.sendTrigger(rider.planId, trigger, { commandId: 'first-skip' }).expect(200);
    return rider;
  }

  test('restores the sessions as a new version', async () => {
    const { phone, planId, plan } = await onboardAndSkip();

    const { body } = await phone.sendTrigger(planId, UNDO).expect(200);

    expect(body.plan.sessions).toEqual(plan.sessions);
    expect(body.plan.version).toBe(plan.version + 2);
  });

  test('ignores a plan sent by the client', async () => {
    const { phone, planId, plan } = await onboardAndSkip();

    const { body } = await phone.sendTrigger(planId, { ...UNDO, previousPlan: { sessions: [] } });

    expect(body.plan.sessions).toEqual(plan.sessions);
  });

  test('is refused after another command changed the plan', async () => {
    const { phone, planId, plan } = await onboardAndSkip();
    await phone.sendTrigger(planId, createSkipTrigger(plan, '2027-03-09')).expect(200);

    expectError(await phone.sendTrigger(planId, UNDO), 409, 'undoOutdated');
  });

  test('works after a command that left the plan as it was', async () => {
    const { phone, planId } = await onboardAndSkip();
    await phone.sendTrigger(planId, { type: 'reconcileActivities' }).expect(200);

    await phone.sendTrigger(planId, UNDO).expect(200);
  });

  test('reverses a command that changed no session', async () => {
    const { phone, planId, plan } = await onboardRider(server);
    const session = findSession(plan, '2027-03-02');
    server.clock.setDate(session.date);
    const ridden = await phone.saveActivity(createRideForSession(session));
    const rating = { type: 'rateSession', sessionId: session.id, rating: 'justRight' };
    await phone.sendTrigger(planId, rating, { commandId: 'first-rating' }).expect(200);

    const response = await phone.sendTrigger(planId, { ...UNDO, undoneCommandId: 'first-rating' });

    expect(response.body.plan).toEqual(ridden.body.plan);
  });

  test('is refused for the creation of the plan', async () => {
    const { phone, planId } = await onboardRider(server);

    const response = await phone.sendTrigger(planId, { ...UNDO, undoneCommandId: planId });

    expectError(response, 409, 'undoOutdated');
  });
});

describe('the history', () => {
  test('holds each version with its cause, changes and outlooks', async () => {
    const { phone, planId, plan } = await onboardRider(server);
    const trigger = createSkipTrigger(plan, '2027-03-04');
    await phone.sendTrigger(planId, trigger);

    const expected = replanSessions(plan, trigger, FIRST_DAY_CONTEXT);
    expect(await phone.getVersion(planId, 2)).toEqual({
      version: 2,
      createdAt: server.clock.now().toISOString(),
      appliedOn: PLAN_START_DATE,
      cause: trigger,
      changeCount: expected.changes.length,
      changes: expected.changes,
      outlookBefore: summarizeOutlook(plan, FIRST_DAY_CONTEXT),
      outlookAfter: summarizeOutlook(expected.plan, FIRST_DAY_CONTEXT),
    });
  });

  test('starts with a version that has no outlook before it', async () => {
    const { phone, planId } = await onboardRider(server);

    expect(await phone.getVersion(planId, 1)).toMatchObject({
      cause: { type: 'createPlan' },
      outlookBefore: null,
    });
  });

  test('is listed in pages, newest first', async () => {
    const { phone, planId, plan } = await onboardRider(server);
    await phone.sendTrigger(planId, createSkipTrigger(plan, '2027-03-02'));
    await phone.sendTrigger(planId, createSkipTrigger(plan, '2027-03-07'));

    const firstPage = await phone.listVersions(planId, { limit: 2 });
    const lastPage = await phone.listVersions(planId, {
      beforeVersion: firstPage.nextBeforeVersion,
    });

    expect(firstPage.versions).toMatchObject([{ version: 3 }, { version: 2 }]);
    expect(lastPage).toMatchObject({ versions: [{ version: 1 }], nextBeforeVersion: null });
  });
});
