-- Up Migration

-- A store subscription. Its id stays the same through renewals, and it belongs to one rider.
CREATE TABLE purchases (
  id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  receipt text NOT NULL,
  plan_id text NOT NULL,
  expires_at timestamptz NOT NULL,
  will_renew boolean NOT NULL,
  verified_at timestamptz NOT NULL
);
CREATE INDEX ON purchases (user_id);

-- True while the entitlement comes from a purchase that the store will renew.
ALTER TABLE users ADD COLUMN will_subscription_renew boolean NOT NULL DEFAULT false;

CREATE TABLE passkeys (
  -- The credential id, in base64url.
  id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  public_key bytea NOT NULL,
  signature_count bigint NOT NULL,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  created_at timestamptz NOT NULL,
  last_used_at timestamptz
);
CREATE INDEX ON passkeys (user_id);

CREATE TABLE passkey_challenges (
  challenge text PRIMARY KEY,
  -- Null for a sign-in, where the rider is not known yet.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON passkey_challenges (user_id);

-- Signing out deletes the session, and with it the phone's push token.
CREATE TABLE push_tokens (
  session_token_hash bytea PRIMARY KEY REFERENCES auth_sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  push_token text NOT NULL UNIQUE
);
CREATE INDEX ON push_tokens (user_id);

-- Down Migration

DROP TABLE push_tokens, passkey_challenges, passkeys, purchases;
ALTER TABLE users DROP COLUMN will_subscription_renew;
