-- Up Migration

-- What each rollover took out of a plan.
CREATE TABLE retired_periods (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  plan_id text NOT NULL,
  start_date date NOT NULL,
  created_at timestamptz NOT NULL,
  period json NOT NULL,
  -- The activities that complete a session of period, so that a search need not read it.
  activity_ids text[] NOT NULL,
  PRIMARY KEY (user_id, plan_id, start_date)
);

-- Down Migration

DROP TABLE retired_periods;
