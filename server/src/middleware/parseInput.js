import { ApiError } from '../errors.js';

const REQUEST_PARTS = ['params', 'query', 'body'];
const MAX_REPORTED_ISSUE_COUNT = 10;

/**
 * Validates each part of `request` for which `schemas` has a schema.
 *
 * @param {Partial<Record<'params' | 'query' | 'body', import('zod').ZodType>>} schemas
 * @param {import('express').Request} request
 * @returns {{ params?: object, query?: object, body?: object }} Without unknown fields.
 * @throws {ApiError} `invalidRequest`, with the path of each invalid field in `facts.issues`.
 */
export function parseInput(schemas, request) {
  const input = {};
  for (const part of REQUEST_PARTS.filter((name) => schemas[name])) {
    const { data, error } = schemas[part].safeParse(request[part]);
    if (error) {
      const issues = error.issues
        .slice(0, MAX_REPORTED_ISSUE_COUNT)
        .map(({ path, message }) => ({ path: [part, ...path].join('.'), message }));
      throw new ApiError('invalidRequest', { issues });
    }
    input[part] = data;
  }
  return input;
}
