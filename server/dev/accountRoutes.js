import { TRIAL_DAY_COUNT } from '@peakward/training';
import { z } from 'zod';
import { saveSubscription } from '../src/repositories/users.js';
import { addMilliseconds, DAY_MS } from '../src/time.js';
import { createPasskey, signChallenge } from './softwareAuthenticator.js';

const SUBSCRIPTIONS = {
  none: { kind: null, remainingDayCount: null },
  trial: { kind: 'trial', remainingDayCount: TRIAL_DAY_COUNT },
  active: { kind: 'active', remainingDayCount: 365 },
  expired: { kind: 'active', remainingDayCount: -1 },
};

const anyObjectSchema = z.looseObject({});

async function setSubscription({ pool, clock }, { body: { userId, status } }) {
  const { kind, remainingDayCount } = SUBSCRIPTIONS[status];
  const expiresAt = kind && addMilliseconds(clock.now(), remainingDayCount * DAY_MS);
  await pool.query('DELETE FROM purchases WHERE user_id = $1', [userId]);
  await saveSubscription(pool, userId, { kind, expiresAt });
  return { status };
}

/** What the preview's store, push service and passkeys need from the dev server. */
export const DEV_ACCOUNT_ROUTES = [
  {
    method: 'post',
    path: '/subscription',
    body: z.object({ userId: z.uuid(), status: z.enum(Object.keys(SUBSCRIPTIONS)) }),
    handle: setSubscription,
  },
  {
    method: 'post',
    path: '/store/sales',
    body: z.object({ planId: z.enum(['monthly', 'yearly']) }),
    handle: ({ billingVerifier }, { body }) => ({ receipt: billingVerifier.sell(body.planId) }),
  },
  { method: 'get', path: '/push', handle: ({ push }) => ({ messages: push.messages }) },
  {
    method: 'post',
    path: '/passkeys',
    body: anyObjectSchema,
    handle: (_dependencies, { body }) => createPasskey(body),
  },
  {
    method: 'post',
    path: '/passkeys/signatures',
    body: z.object({ key: anyObjectSchema, options: anyObjectSchema }),
    handle: (_dependencies, { body }) => signChallenge(body.key, body.options),
  },
];
