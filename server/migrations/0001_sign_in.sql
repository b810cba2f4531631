-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  -- Of the latest request, to within a day.
  last_seen_at timestamptz NOT NULL,
  weight_kg double precision,
  ftp_w double precision,
  units text NOT NULL CHECK (units IN ('metric', 'imperial')),
  time_zone text NOT NULL,
  -- The status that the rider has until subscription_expires_at.
  subscription_kind text CHECK (subscription_kind IN ('trial', 'active')),
  subscription_expires_at timestamptz,
  CHECK ((subscription_kind IS NULL) = (subscription_expires_at IS NULL))
);

-- Keyed by address, not by user: no user exists before the first sign-in.
CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea NOT NULL,
  guess_count integer NOT NULL DEFAULT 0,
  sent_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE auth_sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON auth_sessions (user_id);
CREATE INDEX ON auth_sessions (expires_at);

CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  hit_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE rate_limits, auth_sessions, sign_in_codes, users;
