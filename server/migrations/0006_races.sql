-- Up Migration

-- What is known about a ride as a race. A race that is still to be ridden is part of its plan.
CREATE TABLE race_activities (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  activity_id text NOT NULL,
  -- False once the rider has said that it was no race, which also overrides the plan.
  is_race boolean NOT NULL,
  -- The platform's result without the pack. Null for a ride that the rider marked.
  result json,
  -- The pack's effort for each second. Apart from result, so that lists never read it.
  pack_w_per_kg real[],
  PRIMARY KEY (user_id, activity_id),
  FOREIGN KEY (user_id, activity_id) REFERENCES activities ON DELETE CASCADE
);

-- Down Migration

DROP TABLE race_activities;
