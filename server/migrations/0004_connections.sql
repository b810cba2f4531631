-- Up Migration

-- Authorizations that a rider has started and not yet completed.
CREATE TABLE authorization_states (
  state_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  provider_id text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON authorization_states (user_id);

CREATE TABLE connections (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  provider_id text NOT NULL,
  encrypted_credentials bytea NOT NULL,
  status text NOT NULL CHECK (status IN ('linked', 'expired', 'error')),
  -- When the latest successful import began.
  last_sync_at timestamptz,
  is_syncing boolean NOT NULL DEFAULT false,
  PRIMARY KEY (user_id, provider_id)
);

-- The sessions that a rider wants on a device. Stored plans never hold the status 'sent'.
CREATE TABLE deliveries (
  user_id uuid NOT NULL,
  provider_id text NOT NULL,
  plan_id text NOT NULL,
  session_id text NOT NULL,
  -- Of the workout that the provider holds. Null while it holds none.
  content_hash text,
  PRIMARY KEY (user_id, provider_id, plan_id, session_id),
  FOREIGN KEY (user_id, provider_id) REFERENCES connections ON DELETE CASCADE
);

-- Each id of an activity that its rider deleted, so that no sync imports it again.
CREATE TABLE activity_tombstones (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  PRIMARY KEY (user_id, id)
);

-- Down Migration

DROP TABLE activity_tombstones, deliveries, connections, authorization_states;
