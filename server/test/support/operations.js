import { readFileSync } from 'node:fs';

const { paths } = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

/** @type {{ operationId: string, method: string, path: string, isPublic: boolean }[]} */
export const OPERATIONS = Object.entries(paths).flatMap(([path, operationByMethod]) =>
  Object.entries(operationByMethod).map(([method, { operationId, security }]) => ({
    operationId,
    method,
    path,
    isPublic: security.length === 0,
  })),
);

export const PRIVATE_OPERATIONS = OPERATIONS.filter(({ isPublic }) => !isPublic);
