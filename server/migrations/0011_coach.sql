-- Up Migration

CREATE TABLE coach_messages (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Equal for two messages that say the same.
  key text NOT NULL,
  id bigint GENERATED ALWAYS AS IDENTITY,
  -- Of the plan, since a message is worded for its sport.
  sport text NOT NULL,
  local_date date NOT NULL,
  -- Orders the messages of one day: the time of the event or of the question.
  created_at timestamptz NOT NULL,
  type text NOT NULL,
  is_asked boolean NOT NULL,
  -- There is no text: the app words these in the rider's units.
  facts json NOT NULL,
  -- The ticked items of a briefing's checklist.
  checked_items text[] NOT NULL DEFAULT '{}',
  -- The activity that the message is about, and is deleted with.
  activity_id text,
  PRIMARY KEY (user_id, key),
  FOREIGN KEY (user_id, activity_id) REFERENCES activities ON DELETE CASCADE
);
CREATE INDEX ON coach_messages (user_id, local_date, created_at, id);
CREATE INDEX ON coach_messages (user_id, activity_id) WHERE activity_id IS NOT NULL;

-- Down Migration

DROP TABLE coach_messages;
