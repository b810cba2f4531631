import { describe, expect, test } from 'vitest';
import { expectError } from './support/assertions.js';
import { createRide, createSamples, findSession, SETTINGS } from './support/fixtures.js';
import { onboardRider } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';
import { createFitFile } from './support/uploads.js';

const server = setUpTestServer();

const CONNECTION_PATH = '/v1/connections/bikeComputerA';

async function onboardTwoRiders() {
  const owner = await onboardRider(server);
  const { phone: otherPhone } = await onboardRider(server, { email: 'other@example.com' });
  return { ...owner, otherPhone, sessionId: findSession(owner.plan, '2027-03-02').id };
}

describe("another rider's rides", () => {
  async function onboardWithRide() {
    const riders = await onboardTwoRiders();
    const ride = createRide({ id: 'ride', start: '2027-02-20T08:00:00Z' });
    await riders.phone.saveActivity(ride, { samples: createSamples({ powerW: 300 }) }).expect(200);
    await riders.phone.updateProfile({ ftpW: 260 });
    return riders;
  }

  test.each([
    ['/v1/activities', { activities: [] }],
    ['/v1/training-history', { history: null, ftpEstimateW: null }],
    ['/v1/ftp', { entries: [{ ftpW: 250 }], estimate: null }],
    ['/v1/progress', { pastDays: [], recentCurve: [], allTimeCurve: [] }],
  ])('are not in %s', async (path, expected) => {
    const { otherPhone } = await onboardWithRide();

    expect(await otherPhone.getBody(path)).toMatchObject(expected);
  });

  test('cannot be opened', async () => {
    const { otherPhone } = await onboardWithRide();

    expectError(await otherPhone.request('get', '/v1/activities/ride'), 404, 'notFound');
  });

  test('keep their samples when the id is reused', async () => {
    const { phone, otherPhone } = await onboardWithRide();

    await otherPhone
      .saveActivity(createRide({ id: 'ride' }), { samples: createSamples() })
      .expect(200);

    expect((await phone.getActivity('ride')).summary.avgPowerW).toBe(300);
  });
});

describe("another rider's import", () => {
  const importId = 'shared-id';

  test('cannot be read', async () => {
    const { phone, otherPhone } = await onboardTwoRiders();
    await phone.importFile(createFitFile(), { importId });

    expectError(await otherPhone.request('get', `/v1/imports/${importId}`), 404, 'notFound');
  });

  test('with the same id and file is separate', async () => {
    const { phone, otherPhone } = await onboardTwoRiders();
    await phone.upload(createFitFile(), { importId }).expect(202);

    const { results } = await otherPhone.importFile(createFitFile(), { importId });

    expect(results).toMatchObject([{ outcome: 'imported' }]);
    expect(await phone.listActivities()).toHaveLength(1);
  });
});

describe("another rider's connection", () => {
  async function onboardLinked() {
    const riders = await onboardTwoRiders();
    await riders.phone.linkProvider('bikeComputerA');
    return riders;
  }

  test('is not listed', async () => {
    const { otherPhone } = await onboardLinked();

    expect((await otherPhone.getConnection('bikeComputerA')).status).toBeNull();
  });

  test('cannot be synced', async () => {
    const { otherPhone } = await onboardLinked();

    expectError(await otherPhone.syncConnection('bikeComputerA'), 404, 'notFound');
  });

  test('cannot be deleted', async () => {
    const { phone, otherPhone } = await onboardLinked();

    await otherPhone.request('delete', CONNECTION_PATH).expect(200);

    expect((await phone.getConnection('bikeComputerA')).status).toBe('linked');
  });

  test('cannot be completed with its state', async () => {
    const { phone, otherPhone } = await onboardTwoRiders();
    const grant = await phone.authorize('bikeComputerA');

    expectError(await otherPhone.request('post', CONNECTION_PATH).send(grant), 400, 'invalidState');
  });
});

describe("another rider's session", () => {
  test('cannot be exported', async () => {
    const { otherPhone, planId, sessionId } = await onboardTwoRiders();

    expectError(await otherPhone.exportSession(planId, sessionId, 'fit'), 409, 'planReplaced');
  });

  test('cannot be sent', async () => {
    const { otherPhone, planId, sessionId } = await onboardTwoRiders();
    await otherPhone.linkProvider('bikeComputerA');

    expectError(await otherPhone.sendSession(planId, sessionId), 409, 'planReplaced');
  });

  test('is not marked sent by a plan with the same id', async () => {
    const { phone, otherPhone, planId, plan, sessionId } = await onboardTwoRiders();
    await otherPhone.createPlan(SETTINGS, { commandId: planId }).expect(200);
    await otherPhone.linkProvider('bikeComputerA');

    await otherPhone.sendSession(planId, sessionId).expect(200);

    expect((await phone.getState()).plan).toEqual(plan);
  });
});
