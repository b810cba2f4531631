import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../src/time.js';
import { expectError } from './support/assertions.js';
import { createRide, createSkipTrigger, SETTINGS } from './support/fixtures.js';
import { onboardRider, signInPhone } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

describe('tokens', () => {
  test('an unknown token is refused', async () => {
    const response = await server.http.get('/v1/rider').auth('unknown', { type: 'bearer' });

    expectError(response, 401, 'unauthorized');
  });

  test("signing out revokes only that phone's token", async () => {
    const phone = await signInPhone(server);
    const otherPhone = await signInPhone(server);

    await phone.request('delete', '/v1/auth/sessions/current').expect(204);

    await phone.request('get', '/v1/rider').expect(401);
    await otherPhone.request('get', '/v1/rider').expect(200);
  });

  test('a token expires after 180 days without use', async () => {
    const phone = await signInPhone(server);
    server.clock.advance(180 * DAY_MS);

    expectError(await phone.request('get', '/v1/rider'), 401, 'unauthorized');
  });

  test('using a token extends it', async () => {
    const phone = await signInPhone(server);
    server.clock.advance(179 * DAY_MS);
    await phone.getState();
    server.clock.advance(179 * DAY_MS);

    await phone.request('get', '/v1/rider').expect(200);
  });
});

describe('another rider', () => {
  async function onboardTwoRiders() {
    const owner = await onboardRider(server);
    const { phone: otherPhone } = await onboardRider(server, { email: 'other@example.com' });
    await owner.phone.saveActivity(createRide({ id: 'shared-id' })).expect(200);
    return { ...owner, otherPhone, stateBefore: await owner.phone.getState() };
  }

  test('does not get the activities', async () => {
    const { otherPhone } = await onboardTwoRiders();

    expect((await otherPhone.getState()).activities).toEqual([]);
  });

  test.each(['versions', 'versions/1'])("cannot read the plan's %s", async (path) => {
    const { otherPhone, planId } = await onboardTwoRiders();

    expectError(await otherPhone.request('get', `/v1/plans/${planId}/${path}`), 404, 'notFound');
  });

  test('cannot change the plan', async () => {
    const { phone, otherPhone, planId, plan, stateBefore } = await onboardTwoRiders();

    const response = await otherPhone.sendTrigger(planId, createSkipTrigger(plan, '2027-03-02'));

    expectError(response, 409, 'planReplaced');
    expect(await phone.getState()).toEqual(stateBefore);
  });

  test('cannot overwrite the plan by reusing its id', async () => {
    const { phone, otherPhone, planId, stateBefore } = await onboardTwoRiders();

    await otherPhone
      .createPlan({ ...SETTINGS, hoursPerWeek: 4 }, { commandId: planId })
      .expect(200);

    expect(await phone.getState()).toEqual(stateBefore);
  });

  test('cannot overwrite an activity by reusing its id', async () => {
    const { phone, otherPhone, stateBefore } = await onboardTwoRiders();

    await otherPhone.saveActivity(createRide({ id: 'shared-id', durationS: 600 })).expect(200);

    expect(await phone.getState()).toEqual(stateBefore);
  });

  test('cannot delete an activity', async () => {
    const { phone, otherPhone, stateBefore } = await onboardTwoRiders();

    await otherPhone.deleteActivity('shared-id').expect(200);

    expect(await phone.getState()).toEqual(stateBefore);
  });
});
