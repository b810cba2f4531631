-- Up Migration

ALTER TABLE users
  ADD COLUMN resting_hr double precision,
  ADD COLUMN max_hr double precision,
  ADD COLUMN threshold_hr double precision,
  ADD COLUMN threshold_pace_s_per_km double precision,
  ADD COLUMN strength_table text CHECK (strength_table IN ('men', 'women')),
  ADD COLUMN has_power_meter boolean NOT NULL DEFAULT true;

CREATE TABLE ftp_entries (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  local_date date NOT NULL,
  ftp_w double precision NOT NULL,
  PRIMARY KEY (user_id, local_date)
);
INSERT INTO ftp_entries SELECT id, created_at::date, ftp_w FROM users WHERE ftp_w IS NOT NULL;

-- Activities from before this migration get the fields that it introduces.
UPDATE activities SET activity = activity::jsonb || jsonb_build_object(
  'hasSamples', false,
  'ftpW', (SELECT ftp_w FROM users WHERE id = user_id),
  'loadMethod', CASE WHEN (activity->>'isLoadEstimated')::boolean THEN 'duration' ELSE 'power' END
);

-- Best mean power for each of POWER_CURVE_DURATIONS_S. Null unless it is a ride with power samples.
ALTER TABLE activities ADD COLUMN power_curve integer[];
-- Whether power_curve is the first with the rider's all-time maximum for some duration.
ALTER TABLE activities ADD COLUMN has_power_record boolean NOT NULL DEFAULT false;
CREATE INDEX ON activities (user_id) WHERE has_power_record;

-- Apart from activities, so that lists never read it.
CREATE TABLE activity_recordings (
  user_id uuid NOT NULL,
  activity_id text NOT NULL,
  -- RideSamples as gzipped JSON.
  samples bytea,
  -- An encoded polyline.
  route text,
  PRIMARY KEY (user_id, activity_id),
  FOREIGN KEY (user_id, activity_id) REFERENCES activities ON DELETE CASCADE
);
ALTER TABLE activity_recordings ALTER COLUMN samples SET STORAGE EXTERNAL;

CREATE TABLE imports (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  created_at timestamptz NOT NULL,
  file_name text NOT NULL,
  byte_count integer NOT NULL,
  status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'running', 'finished')),
  total_count integer,
  PRIMARY KEY (user_id, id)
);

-- An upload, until its import has finished. Chunks keep each statement short.
CREATE TABLE upload_chunks (
  user_id uuid NOT NULL,
  import_id text NOT NULL,
  chunk_index integer NOT NULL,
  content bytea NOT NULL,
  PRIMARY KEY (user_id, import_id, chunk_index),
  FOREIGN KEY (user_id, import_id) REFERENCES imports ON DELETE CASCADE
);
ALTER TABLE upload_chunks ALTER COLUMN content SET STORAGE EXTERNAL;

CREATE TABLE import_results (
  user_id uuid NOT NULL,
  import_id text NOT NULL,
  file_index integer NOT NULL,
  result json NOT NULL,
  PRIMARY KEY (user_id, import_id, file_index),
  FOREIGN KEY (user_id, import_id) REFERENCES imports ON DELETE CASCADE
);

-- Down Migration

DROP TABLE import_results, upload_chunks, imports, activity_recordings, ftp_entries;
ALTER TABLE activities DROP COLUMN power_curve, DROP COLUMN has_power_record;
ALTER TABLE users
  DROP COLUMN resting_hr,
  DROP COLUMN max_hr,
  DROP COLUMN threshold_hr,
  DROP COLUMN threshold_pace_s_per_km,
  DROP COLUMN strength_table,
  DROP COLUMN has_power_meter;
