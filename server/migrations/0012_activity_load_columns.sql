-- Up Migration

-- Fitness and records read these from a rider's whole history, which must not parse each activity.
ALTER TABLE activities
  ADD COLUMN sport text GENERATED ALWAYS AS (activity->>'sport') STORED,
  ADD COLUMN duration_s float8 GENERATED ALWAYS AS ((activity->>'durationS')::float8) STORED,
  ADD COLUMN tss float8 GENERATED ALWAYS AS ((activity->>'tss')::float8) STORED;

-- Down Migration

ALTER TABLE activities DROP COLUMN sport, DROP COLUMN duration_s, DROP COLUMN tss;
