-- Up Migration

-- A ride belongs to no user, so it outlives its host's account. The host is its earliest rider.
CREATE TABLE group_rides (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  invite_code text NOT NULL UNIQUE,
  state text NOT NULL DEFAULT 'lobby' CHECK (state IN ('lobby', 'live', 'ended')),
  -- A copy of the host's session, with its steps in percent of FTP. Null for a free ride.
  session jsonb,
  has_rubber_band boolean NOT NULL DEFAULT true,
  -- Raised by each change, so that a phone can discard an update that arrives late.
  revision integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  started_at timestamptz
);
CREATE INDEX ON group_rides (created_at);

CREATE TABLE group_ride_riders (
  -- The other riders see this id, and never user_id.
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  group_ride_id uuid NOT NULL REFERENCES group_rides ON DELETE CASCADE,
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  join_order bigint GENERATED ALWAYS AS IDENTITY
);
CREATE INDEX ON group_ride_riders (group_ride_id);

-- Each row is rewritten every second. A crash of PostgreSQL empties the table, and the riders then
-- start again side by side.
CREATE UNLOGGED TABLE group_ride_positions (
  rider_id uuid PRIMARY KEY REFERENCES group_ride_riders ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  position_m double precision NOT NULL,
  speed_kmh double precision NOT NULL,
  own_speed_kmh double precision NOT NULL,
  own_distance_m double precision NOT NULL,
  ticked_at timestamptz NOT NULL
) WITH (fillfactor = 50);
CREATE INDEX ON group_ride_positions (user_id);

CREATE TABLE display_names (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  display_name text NOT NULL
);

-- The Socket.IO adapter keeps a message here for 30 seconds if it is too large for NOTIFY.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea NOT NULL
);

-- Down Migration

DROP TABLE socket_io_attachments, display_names, group_ride_positions, group_ride_riders, group_rides;
