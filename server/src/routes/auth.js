import { LIMITS } from '@peakward/training';
import { z } from 'zod';
import { profileSchema, userSchema } from '../schemas/rider.js';
import { revokeAuthSession } from '../services/authSessions.js';
import { requestSignInCode, signInWithCode } from '../services/signIn.js';

const MAX_EMAIL_LENGTH = 254;

const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).check(z.email());
const codeSchema = z.string().regex(new RegExp(`^[0-9]{${LIMITS.signInCodeLength.max}}$`));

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
    handle: (dependencies, { body }) => requestSignInCode(dependencies, body.email),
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
      code: codeSchema,
      timeZone: profileSchema.shape.timeZone,
      units: profileSchema.shape.units,
    }),
    status: 201,
    response: z.object({ token: z.string(), user: userSchema }),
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
