import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCompleteRider } from './support/completeRider.js';
import { PRIVATE_OPERATIONS } from './support/operations.js';
import { setUpTestServer } from './support/testServer.js';
import { buildValidInput, sendRequest } from './support/validRequests.js';

const server = setUpTestServer();

const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 12);
const SEED = Number(process.env.PROPERTY_SEED ?? 1);

const SESSION_ENDING_IDS = ['deleteAccount', 'deleteAuthSession'];

const EDGE_VALUES = [
  ...[null, true, [], {}, 0, -1, 0.5, 2 ** 31, 1e308],
  ...['', ' ', '\0', '\ud800', "'; --", '__proto__', '0001-01-01', '9999-12-31', 'x'.repeat(5000)],
];

const replacementArbitrary = fc.oneof(fc.constantFrom(...EDGE_VALUES), fc.jsonValue());

// Lists the path of every value in a JSON document, so that each can be replaced.
function listPaths(value, path = []) {
  if (value === null || typeof value !== 'object' || Buffer.isBuffer(value)) return [path];
  const keys = Array.isArray(value) ? Object.keys(value).slice(0, 2) : Object.keys(value);
  return [path, ...keys.flatMap((key) => listPaths(value[key], [...path, key]))];
}

function replaceValue(document, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(document) ? [...document] : { ...document };
  copy[key] = replaceValue(document[key], rest, replacement);
  return copy;
}

// A URL can carry only well-formed text.
const toUrlText = (value) => JSON.stringify(value).replace(/^"|"$/g, '').replace('\\u0000', '\0');

function mutateInput(input, [pathIndex, replacement]) {
  const paths = listPaths(input).filter(([part, field]) => part !== 'upload' && field);
  if (paths.length === 0) return null;
  const path = paths[pathIndex % paths.length];
  return replaceValue(input, path, path[0] === 'body' ? replacement : toUrlText(replacement));
}

test('no operation answers a damaged request with a 500', { timeout: 600_000 }, async () => {
  const { phone, resources } = await createCompleteRider(server);
  const operations = PRIVATE_OPERATIONS.filter(
    ({ operationId }) => !SESSION_ENDING_IDS.includes(operationId),
  );
  const faults = [];

  for (const [index, operation] of operations.entries()) {
    const options = { numRuns: RUN_COUNT, seed: SEED + index };
    for (const mutation of fc.sample(fc.tuple(fc.nat(), replacementArbitrary), options)) {
      const input = mutateInput(buildValidInput(operation, resources), mutation);
      if (input && (await sendRequest(phone, operation, input)).status === 500) {
        faults.push(`${operation.operationId} ${JSON.stringify(input).slice(0, 600)}`);
      }
    }
  }

  expect(faults).toEqual([]);
});
