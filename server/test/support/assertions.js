import { expect } from 'vitest';

/**
 * @param {import('supertest').Response} response
 * @param {number} status
 * @param {string} code
 * @param {object} [facts]
 * @returns {void}
 */
export function expectError(response, status, code, facts = expect.any(Object)) {
  expect({ status: response.status, body: response.body }).toEqual({
    status,
    body: { error: { code, message: expect.any(String), facts } },
  });
}
