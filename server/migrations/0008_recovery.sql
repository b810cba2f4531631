-- Up Migration

-- A row exists while the rider has recovery switched on.
CREATE TABLE recovery_consents (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- New with each consent, so that an upload that began under an earlier one is refused.
  id text NOT NULL,
  given_at timestamptz NOT NULL,
  suggestion_ignored_on date
);

-- What one source measured on one day. The second foreign key deletes it with the consent.
CREATE TABLE recovery_days (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  local_date date NOT NULL,
  source text NOT NULL,
  hrv_ms double precision,
  hrv_metric text CHECK (hrv_metric IN ('rmssd', 'sdnn')),
  hrv_origin text,
  resting_hr double precision,
  sleep_min double precision,
  breath_rate double precision,
  PRIMARY KEY (user_id, local_date, source),
  FOREIGN KEY (user_id) REFERENCES recovery_consents ON DELETE CASCADE
);
CREATE INDEX ON recovery_days (local_date);

-- Down Migration

DROP TABLE recovery_days, recovery_consents;
