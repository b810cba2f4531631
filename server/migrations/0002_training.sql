-- Up Migration

-- The engine's values are json, not jsonb: they are only read whole, and json keeps key order.

ALTER TABLE users
  -- The local date on which the rider's latest command was applied.
  ADD COLUMN last_command_date date;

CREATE TABLE commands (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  received_at timestamptz NOT NULL,
  -- { code, facts } of a refused command; null for an applied one.
  refusal json,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE plan_versions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  plan_id text NOT NULL,
  version integer NOT NULL,
  created_at timestamptz NOT NULL,
  applied_on date NOT NULL,
  cause json NOT NULL,
  change_count integer NOT NULL,
  changes json NOT NULL,
  outlook_before json,
  outlook_after json NOT NULL,
  -- Updated in place by a replan without changes, such as one that marks a session done.
  plan json NOT NULL,
  -- The activities that complete a session of plan, so that a search need not read it.
  activity_ids text[] NOT NULL,
  PRIMARY KEY (user_id, plan_id, version)
);

CREATE TABLE current_plans (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  plan_id text NOT NULL,
  version integer NOT NULL,
  -- The version as of the rider's latest plan command. All later ones are daily checks.
  last_command_version integer NOT NULL,
  -- The local date up to which the plan has been reconciled.
  reconciled_on date NOT NULL,
  FOREIGN KEY (user_id, plan_id, version) REFERENCES plan_versions ON DELETE CASCADE
);

-- The latest command that changed the rider's plan, and the plan that it started from.
CREATE TABLE undo_points (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  command_id text NOT NULL,
  -- Null after createPlan, which cannot be undone.
  previous_plan json
);

CREATE TABLE activities (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  start_at timestamptz NOT NULL,
  local_date date NOT NULL,
  activity json NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON activities (user_id, local_date);
CREATE INDEX ON activities (user_id, start_at);

-- Every id under which an activity was sent: its own, and those of duplicates merged into it.
CREATE TABLE activity_aliases (
  user_id uuid NOT NULL,
  id text NOT NULL,
  activity_id text NOT NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, activity_id) REFERENCES activities ON DELETE CASCADE
);
CREATE INDEX ON activity_aliases (user_id, activity_id);

-- Down Migration

DROP TABLE activity_aliases, activities, undo_points, current_plans, plan_versions, commands;
ALTER TABLE users DROP COLUMN last_command_date;
