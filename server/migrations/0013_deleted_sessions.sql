-- Up Migration

-- The sessions of deleted accounts, so that a phone can tell a deletion from an expiry and erase
-- its copy. A row names no rider.
CREATE TABLE deleted_sessions (
  token_hash bytea PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE deleted_sessions;
