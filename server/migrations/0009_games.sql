-- Up Migration

-- A run outlives its activity, so that deleting a ride neither repeats a route nor removes a score.
CREATE TABLE game_runs (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The id under which its ride was sent.
  id text NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz NOT NULL,
  mode text NOT NULL CHECK (mode IN ('secret', 'explore')),
  route_id text NOT NULL,
  -- Null while a Secret Stage waits for its guess.
  score integer,
  -- A Secret Stage's round, within which no route repeats.
  round_number integer,
  clue_count integer,
  guess_lat double precision,
  guess_lon double precision,
  distance_m integer,
  correct_count integer,
  finish_s integer,
  PRIMARY KEY (user_id, id)
);

-- Down Migration

DROP TABLE game_runs;
