-- Up Migration

-- What a course file says. Times and watts depend on the rider, so they are never stored.
CREATE TABLE courses (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  created_at timestamptz NOT NULL,
  name text NOT NULL,
  distance_m integer NOT NULL,
  -- Null for a file without elevation, as are both arrays of altitudes.
  ascent_m integer,
  climbs json NOT NULL,
  -- An encoded polyline with its vertices at equal distances.
  route text NOT NULL,
  -- One for each vertex of route.
  altitudes_m real[],
  -- A few of them, so that a list never reads altitudes_m.
  thumbnail_altitudes_m real[],
  PRIMARY KEY (user_id, id)
);

-- Down Migration

DROP TABLE courses;
