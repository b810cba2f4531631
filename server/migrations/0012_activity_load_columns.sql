-- Up Migration

-- Fitness and records read these from a rider's whole history, which must not parse each activity.
-- Processes of the previous release may still be running. Without the prefix, `sport` and `tss`
-- would be ambiguous in their queries.
ALTER TABLE activities
  ADD COLUMN activity_sport text GENERATED ALWAYS AS (activity->>'sport') STORED,
  ADD COLUMN activity_duration_s float8 GENERATED ALWAYS AS ((activity->>'durationS')::float8) STORED,
  ADD COLUMN activity_tss float8 GENERATED ALWAYS AS ((activity->>'tss')::float8) STORED;

-- Down Migration

ALTER TABLE activities
  DROP COLUMN activity_sport, DROP COLUMN activity_duration_s, DROP COLUMN activity_tss;
