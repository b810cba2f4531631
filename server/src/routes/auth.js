import { z } from 'zod';
import { authSessionSchema, emailCodeSchema, emailSchema } from '../schemas/auth.js';
import { profileSchema } from '../schemas/rider.js';
import { revokeAuthSession } from '../services/authSessions.js';
import { sendCode } from '../services/emailCodes.js';
import { signInWithCode } from '../services/signIn.js';

/** @type {import('./index.js').Route[]} */
export const authRoutes = [
  {
    operationId: 'requestSignInCode',
    summary: 'E-mail a sign-in code',
    method: 'post',
    path: '/v1/auth/codes',
    isPublic: true,
    hourlyLimitPerClient: 60,
    body: z.object({ email: emailSchema }),
    status: 202,
    response: z.object({ resendAfterS: z.int() }),
    errorCodes: ['resendTooSoon', 'rateLimited', 'mailUnavailable'],
    handle: (dependencies, { body }) => sendCode(dependencies, { ...body, purpose: 'signIn' }),
  },
  {
    operationId: 'createAuthSession',
    summary: 'Exchange a sign-in code for a token; timeZone and units seed a new user',
    method: 'post',
    path: '/v1/auth/sessions',
    isPublic: true,
    hourlyLimitPerClient: 120,
    body: z.object({
      email: emailSchema,
      code: emailCodeSchema,
      timeZone: profileSchema.shape.timeZone,
      units: profileSchema.shape.units,
    }),
    status: 201,
    response: authSessionSchema,
    errorCodes: ['invalidCode', 'rateLimited'],
    handle: (dependencies, { body }) => signInWithCode(dependencies, body),
  },
  {
    operationId: 'deleteAuthSession',
    summary: 'Revoke the token of this request',
    method: 'delete',
    path: '/v1/auth/sessions/current',
    status: 204,
    handle: (dependencies, { token }) => revokeAuthSession(dependencies, token),
  },
];
