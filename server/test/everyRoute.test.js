import { beforeAll, describe, expect, test } from 'vitest';
import { findPaidFeature, OPERATION_IDS_BY_PAID_FEATURE } from '../src/paidFeatures.js';
import { expectError } from './support/assertions.js';
import { createCompleteRider, PRIVATE_TEXT } from './support/completeRider.js';
import { OPERATIONS, PRIVATE_OPERATIONS } from './support/operations.js';
import { onboardRider } from './support/phone.js';
import { findRowsOfRider } from './support/tables.js';
import { setUpTestServer } from './support/testServer.js';
import { buildValidInput, sendRequest } from './support/validRequests.js';

const server = setUpTestServer();

const listIds = (operations) => operations.map(({ operationId }) => operationId).sort();

// Some operations sign out or delete the sender, so each gets a rider of its own.
async function sendEachOperation(resources, { isFree }) {
  const responseByOperationId = {};
  for (const operation of PRIVATE_OPERATIONS) {
    const email = `${operation.operationId.toLowerCase()}@example.com`;
    const { phone, planId } = await onboardRider(server, { email, isFree });
    const input = buildValidInput(operation, isFree ? { ...resources, planId } : resources);
    responseByOperationId[operation.operationId] = await sendRequest(phone, operation, input);
  }
  return responseByOperationId;
}

const findOperationIds = (responses, isMatch) =>
  Object.keys(responses)
    .filter((operationId) => isMatch(responses[operationId]))
    .sort();

describe('a token', () => {
  test('is required except to sign in and to ask about the server', () => {
    expect(listIds(OPERATIONS.filter(({ isPublic }) => isPublic))).toEqual([
      'createAuthSession',
      'getCapabilities',
      'getHealth',
      'requestSignInCode',
      'signInWithPasskey',
      'startPasskeySignIn',
    ]);
  });

  test.each(PRIVATE_OPERATIONS)('is checked by $operationId', async ({ method, path }) => {
    const response = await server.http[method](path.replaceAll(/\{\w+\}/g, '12345678')).send({});

    expectError(response, 401, 'unauthorized');
  });
});

describe("a rider who names another rider's ids in every operation", () => {
  let owner;
  let responses;
  let rowsBefore;
  let rowsAfter;

  beforeAll(async () => {
    await server.reset();
    owner = await createCompleteRider(server);
    rowsBefore = await findRowsOfRider(server.pool, owner);
    responses = await sendEachOperation(owner.resources, { isFree: false });
    rowsAfter = await findRowsOfRider(server.pool, owner);
  }, 120_000);

  test('passes validation, without which the next tests would prove nothing', () => {
    const isInconclusive = ({ status, body }) =>
      status >= 500 || body.error?.code === 'invalidRequest';

    expect(findOperationIds(responses, isInconclusive)).toEqual([]);
  });

  test('reads none of their data', () => {
    const secrets = [PRIVATE_TEXT, owner.userId, owner.email];
    const hasSecret = ({ text }) => secrets.some((secret) => text?.includes(secret));

    expect(findOperationIds(responses, hasSecret)).toEqual([]);
  });

  test('changes none of their rows', () => {
    expect(rowsAfter).toEqual(rowsBefore);
  });
});

describe('the table of paid features', { timeout: 120_000 }, () => {
  test('names only operations that exist', () => {
    const paidIds = Object.values(OPERATION_IDS_BY_PAID_FEATURE).flat();

    expect(listIds(PRIVATE_OPERATIONS)).toEqual(expect.arrayContaining(paidIds));
  });

  test('names exactly the operations that refuse a free rider', async () => {
    const { resources } = await createCompleteRider(server);

    const responses = await sendEachOperation(resources, { isFree: true });

    expect(findOperationIds(responses, ({ status }) => status === 402)).toEqual(
      listIds(PRIVATE_OPERATIONS).filter(findPaidFeature),
    );
  });
});
