import { Decoder, Stream } from '@garmin/fitsdk';
import { expect, test } from 'vitest';
import { expectError } from './support/assertions.js';
import { findSession } from './support/fixtures.js';
import { onboardRider } from './support/phone.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

async function onboardWithSession(options) {
  const { phone, planId, plan } = await onboardRider(server, options);
  const session = findSession(plan, '2027-03-02');
  return {
    phone,
    planId,
    session,
    exportAs: (format) => phone.exportSession(planId, session.id, format),
  };
}

function decodeSteps({ base64 }) {
  const stream = Stream.fromBuffer(Buffer.from(base64, 'base64'));
  return new Decoder(stream).read().messages.workoutStepMesgs;
}

test("a FIT export has the session's steps", async () => {
  const { session, exportAs } = await onboardWithSession();

  const { body } = await exportAs('fit').expect(200);

  expect(decodeSteps(body).map(({ durationTime }) => durationTime)).toEqual(
    session.intervals.map(({ durationS }) => durationS),
  );
});

test('a rider without a power meter gets heart-rate targets', async () => {
  const { phone, exportAs } = await onboardWithSession();
  await phone.updateProfile({ hasPowerMeter: false, thresholdHr: 170 });

  const { body } = await exportAs('fit').expect(200);

  expect(decodeSteps(body)[0].targetType).toBe('heartRate');
});

test('a ZWO export is named after its date and kind', async () => {
  const { session, exportAs } = await onboardWithSession();

  const { body } = await exportAs('zwo').expect(200);

  expect(body.fileName).toBe(`peakward-2027-03-02-${session.kind}.zwo`);
  expect(Buffer.from(body.base64, 'base64').toString()).toContain('<workout_file>');
});

test('an export needs a subscription', async () => {
  const { exportAs } = await onboardWithSession({ isFree: true });

  expectError(await exportAs('fit'), 402, 'subscriptionRequired');
});

test('an unknown session cannot be exported', async () => {
  const { phone, planId } = await onboardWithSession();

  expectError(await phone.exportSession(planId, 'unknown', 'fit'), 404, 'notFound');
});
