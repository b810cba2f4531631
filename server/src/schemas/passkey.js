import { z } from 'zod';
import { instantSchema } from './common.js';

// WebAuthn allows a credential id of 1,023 bytes.
const MAX_ID_LENGTH = 1364;

// iOS pads some of these values, so `z.base64url` would refuse them.
const encodedSchema = z.string().regex(/^[\w=-]+$/);

export const passkeyIdSchema = encodedSchema.max(MAX_ID_LENGTH);

function createCredentialSchema(responseShape) {
  return z.object({
    id: passkeyIdSchema,
    rawId: passkeyIdSchema,
    type: z.literal('public-key'),
    response: z.object({ clientDataJSON: encodedSchema, ...responseShape }),
  });
}

export const attestationSchema = createCredentialSchema({ attestationObject: encodedSchema });

export const assertionSchema = createCredentialSchema({
  authenticatorData: encodedSchema,
  signature: encodedSchema,
});

/** The app passes these to the authenticator unread. */
export const passkeyOptionsSchema = z.looseObject({ challenge: z.string() });

const passkeySchema = z.object({
  id: z.string(),
  platform: z.enum(['ios', 'android']),
  createdAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
});

export const passkeyListSchema = z
  .object({ passkeys: z.array(passkeySchema) })
  .meta({ id: 'PasskeyList' });
