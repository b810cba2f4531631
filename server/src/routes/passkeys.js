import { z } from 'zod';
import { authSessionSchema } from '../schemas/auth.js';
import {
  assertionSchema,
  attestationSchema,
  passkeyIdSchema,
  passkeyListSchema,
  passkeyOptionsSchema,
} from '../schemas/passkey.js';
import {
  deletePasskey,
  listPasskeys,
  registerPasskey,
  signInWithPasskey,
  startPasskeyRegistration,
  startPasskeySignIn,
} from '../services/passkeys.js';

/** @type {import('./index.js').Route[]} */
export const passkeyRoutes = [
  {
    operationId: 'startPasskeySignIn',
    summary: 'Get a single-use challenge to sign in with a passkey',
    method: 'post',
    path: '/v1/auth/passkey-challenges',
    isPublic: true,
    hourlyLimitPerClient: 120,
    status: 201,
    response: passkeyOptionsSchema,
    errorCodes: ['passkeysNotConfigured', 'rateLimited'],
    handle: startPasskeySignIn,
  },
  {
    operationId: 'signInWithPasskey',
    summary: 'Exchange a signed challenge for a token',
    method: 'post',
    path: '/v1/auth/passkey-sessions',
    isPublic: true,
    hourlyLimitPerClient: 120,
    body: assertionSchema,
    status: 201,
    response: authSessionSchema,
    errorCodes: ['invalidPasskey', 'unknownPasskey', 'passkeysNotConfigured', 'rateLimited'],
    handle: (dependencies, { body }) => signInWithPasskey(dependencies, body),
  },
  {
    operationId: 'listPasskeys',
    summary: "List the rider's passkeys, oldest first",
    method: 'get',
    path: '/v1/passkeys',
    status: 200,
    response: passkeyListSchema,
    handle: (dependencies, { userId }) => listPasskeys(dependencies, userId),
  },
  {
    operationId: 'startPasskeyRegistration',
    summary: 'Get a single-use challenge to create a passkey',
    method: 'post',
    path: '/v1/passkey-challenges',
    hourlyLimitPerClient: 120,
    status: 201,
    response: passkeyOptionsSchema,
    errorCodes: ['passkeysNotConfigured', 'tooManyPasskeys', 'rateLimited'],
    handle: (dependencies, { userId }) => startPasskeyRegistration(dependencies, userId),
  },
  {
    operationId: 'registerPasskey',
    summary: 'Store a passkey that the phone has created',
    method: 'post',
    path: '/v1/passkeys',
    body: attestationSchema,
    status: 201,
    response: passkeyListSchema,
    errorCodes: ['invalidPasskey', 'passkeysNotConfigured', 'tooManyPasskeys'],
    handle: (dependencies, { userId, body }) =>
      registerPasskey(dependencies, { userId, response: body }),
  },
  {
    operationId: 'deletePasskey',
    summary: 'Remove a passkey; an unknown one is no error',
    method: 'delete',
    path: '/v1/passkeys/{passkeyId}',
    params: z.object({ passkeyId: passkeyIdSchema }),
    status: 200,
    response: passkeyListSchema,
    handle: (dependencies, { userId, params }) =>
      deletePasskey(dependencies, { userId, ...params }),
  },
];
