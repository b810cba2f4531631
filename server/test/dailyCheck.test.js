import { buildActivity, diffPlans, replanSessions } from '@peakward/training';
import { describe, expect, test } from 'vitest';
import { runDailyCheck } from '../src/services/dailyCheck.js';
import {
  createRideForSession,
  createSkipTrigger,
  findSession,
  SETTINGS,
} from './support/fixtures.js';
import { onboardRider } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const TUESDAY = '2027-03-02';
const WEDNESDAY = '2027-03-03';
const THURSDAY = '2027-03-04';
const FRIDAY = '2027-03-05';
const SATURDAY = '2027-03-06';

const server = setUpTestServer();

function runCheckOn(date) {
  server.clock.setDate(date);
  return runDailyCheck(server.dependencies);
}

async function getSessionStatus({ phone }, date) {
  return findSession((await phone.getState()).plan, date).status;
}

describe('the daily check', () => {
  test("marks a session missed only after midnight in the rider's time zone", async () => {
    const inBerlin = await onboardRider(server, {
      email: 'a@example.com',
      timeZone: 'Europe/Berlin',
    });
    const inLondon = await onboardRider(server, {
      email: 'b@example.com',
      timeZone: 'Europe/London',
    });
    server.clock.setInstant(`${TUESDAY}T23:15:00Z`);

    await runDailyCheck(server.dependencies);

    expect(await getSessionStatus(inBerlin, TUESDAY)).toBe('missed');
    expect(await getSessionStatus(inLondon, TUESDAY)).toBe('planned');
  });

  test('appears in the history as the cause', async () => {
    const { phone, planId } = await onboardRider(server);

    await runCheckOn(WEDNESDAY);

    expect(await phone.getVersion(planId, 2)).toMatchObject({
      cause: { type: 'dailyCheck' },
      appliedOn: WEDNESDAY,
    });
  });

  test('checks a rider once a day', async () => {
    await onboardRider(server);
    await runCheckOn(WEDNESDAY);

    expect(await runCheckOn(WEDNESDAY)).toEqual({ checkedCount: 0, failedCount: 0 });
  });

  test('checks a rider once when two processes run it together', async () => {
    await onboardRider(server);

    const [first, second] = await Promise.all([runCheckOn(WEDNESDAY), runCheckOn(WEDNESDAY)]);

    expect(first.checkedCount + second.checkedCount).toBe(1);
  });

  test("continues after one rider's failure", async () => {
    const { phone } = await onboardRider(server, { email: 'a@example.com' });
    await onboardRider(server, { email: 'b@example.com' });
    await server.pool.query(`UPDATE plan_versions SET plan = '{}' WHERE user_id = $1`, [
      phone.userId,
    ]);

    expect(await runCheckOn(WEDNESDAY)).toEqual({ checkedCount: 1, failedCount: 1 });
  });
});

describe('a rider who has not been seen for four weeks', () => {
  test('is no longer checked', async () => {
    await onboardRider(server);

    expect((await runCheckOn('2027-03-29')).checkedCount).toBe(1);
    expect((await runCheckOn('2027-03-30')).checkedCount).toBe(0);
  });

  test('gets a reconciled plan with the next request', async () => {
    const { phone } = await onboardRider(server);
    server.clock.setDate('2027-04-05');

    const { plan } = await phone.getState();

    expect(findSession(plan, TUESDAY).status).toBe('missed');
  });

  test('is checked again after a request', async () => {
    const { phone } = await onboardRider(server);
    server.clock.setDate('2027-04-05');

    await phone.getState();

    expect((await runCheckOn('2027-04-06')).checkedCount).toBe(1);
  });
});

describe('a phone that was offline from Monday to Saturday', () => {
  async function onboardAndGoOffline() {
    const rider = await onboardRider(server);
    for (const date of [TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY]) await runCheckOn(date);
    return { ...rider, checkedPlan: (await rider.phone.getState()).plan };
  }

  test('gets the sessions that it showed', async () => {
    const { phone, planId, plan } = await onboardAndGoOffline();
    const session = findSession(plan, TUESDAY);
    const ride = createRideForSession(session);
    const skip = createSkipTrigger(plan, THURSDAY);

    await phone.saveActivity(ride, { raisedOn: TUESDAY }).expect(200);
    const { body } = await phone.sendTrigger(planId, skip, { raisedOn: THURSDAY }).expect(200);

    const activities = [buildActivity(ride, { date: TUESDAY, ftpW: SETTINGS.ftpW, session })];
    const ridden = replanSessions(
      plan,
      { type: 'reconcileActivities' },
      { today: TUESDAY, activities },
    );
    const skipped = replanSessions(ridden.plan, skip, { today: THURSDAY, activities });
    expect(body.plan.sessions).toEqual(skipped.plan.sessions);
  });

  test('keeps its first command when the daily check runs between two of them', async () => {
    const rider = await onboardAndGoOffline();
    const { phone, planId, plan } = rider;
    await phone.sendTrigger(planId, createSkipTrigger(plan, TUESDAY), { raisedOn: TUESDAY });
    await runCheckOn(SATURDAY);

    await phone.sendTrigger(planId, createSkipTrigger(plan, THURSDAY), { raisedOn: THURSDAY });

    expect(await getSessionStatus(rider, TUESDAY)).toBe('skipped');
    expect(await getSessionStatus(rider, THURSDAY)).toBe('skipped');
  });

  test('adds a version whose changes lead from the checked plan', async () => {
    const { phone, planId, plan, checkedPlan } = await onboardAndGoOffline();

    const { body } = await phone.sendTrigger(planId, createSkipTrigger(plan, TUESDAY), {
      raisedOn: TUESDAY,
    });

    expect(body.plan.version).toBe(checkedPlan.version + 1);
    const { changes } = await phone.getVersion(planId, body.plan.version);
    expect(changes).toEqual(diffPlans(checkedPlan, body.plan));
  });

  test('can undo back to the plan that it showed', async () => {
    const { phone, planId, plan } = await onboardAndGoOffline();
    const command = { commandId: 'offline-skip', raisedOn: TUESDAY };
    await phone.sendTrigger(planId, createSkipTrigger(plan, TUESDAY), command).expect(200);

    const undo = { type: 'restoreVersion', undoneCommandId: command.commandId };
    const { body } = await phone.sendTrigger(planId, undo, { raisedOn: TUESDAY }).expect(200);

    expect(body.plan.sessions).toEqual(plan.sessions);
  });

  test('has the days after its last command checked again', async () => {
    const rider = await onboardAndGoOffline();
    const skip = createSkipTrigger(rider.plan, TUESDAY);
    await rider.phone.sendTrigger(rider.planId, skip, { raisedOn: TUESDAY }).expect(200);

    await runCheckOn(SATURDAY);

    expect(await getSessionStatus(rider, THURSDAY)).toBe('missed');
  });

  test('leaves the checked plan as it is when its command is refused', async () => {
    const { phone, planId, checkedPlan } = await onboardAndGoOffline();

    const trigger = { type: 'skipSession', sessionId: 'unknown' };
    await phone.sendTrigger(planId, trigger, { raisedOn: TUESDAY }).expect(422);

    expect((await phone.getState()).plan).toEqual(checkedPlan);
  });
});
