-- Up Migration

CREATE FUNCTION get_earth_radius_km() RETURNS float8
LANGUAGE sql IMMUTABLE PARALLEL SAFE RETURN 6371.0088::float8;

-- The haversine formula.
CREATE FUNCTION get_distance_km(lat float8, lng float8, origin_lat float8, origin_lng float8)
RETURNS float8 LANGUAGE sql IMMUTABLE PARALLEL SAFE
-- float8smaller, unlike least, returns NULL for a NULL origin.
RETURN 2 * get_earth_radius_km() * asin(float8smaller(1, sqrt(
  sin(radians(lat - origin_lat) / 2) ^ 2
  + cos(radians(lat)) * cos(radians(origin_lat)) * sin(radians(lng - origin_lng) / 2) ^ 2
)));

-- Half the width, in degrees, of a circle's bounding box. A circle that contains a pole or
-- crosses the antimeridian gets a box that spans every longitude.
CREATE FUNCTION get_longitude_delta(origin_lat float8, origin_lng float8, radius_km float8)
RETURNS float8 LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
  angle float8 := radius_km / get_earth_radius_km();
  delta float8;
BEGIN
  IF abs(origin_lat) + degrees(angle) >= 90 THEN
    RETURN 360;
  END IF;
  delta := asind(least(1, sin(angle) / cosd(origin_lat)));
  RETURN CASE WHEN abs(origin_lng) + delta >= 180 THEN 360 ELSE delta END;
END
$$;

-- The planner inlines this function, so the bounding box uses a btree on (lat, lng). The box is
-- one meter wider than the circle, so that rounding cannot exclude a point on the edge.
CREATE FUNCTION is_within_radius(
  lat float8, lng float8, origin_lat float8, origin_lng float8, radius_km float8
) RETURNS boolean LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lat >= origin_lat - degrees((radius_km + 0.001) / get_earth_radius_km())
  AND lat <= origin_lat + degrees((radius_km + 0.001) / get_earth_radius_km())
  AND lng >= origin_lng - get_longitude_delta(origin_lat, origin_lng, radius_km + 0.001)
  AND lng <= origin_lng + get_longitude_delta(origin_lat, origin_lng, radius_km + 0.001)
  AND get_distance_km(lat, lng, origin_lat, origin_lng) <= radius_km;

-- The IANA names that PostgreSQL and Node read alike. AT TIME ZONE also accepts abbreviations
-- and POSIX offsets, whose sign is the reverse of Node's.
CREATE TABLE time_zones (name text PRIMARY KEY);

INSERT INTO time_zones
SELECT name FROM pg_timezone_names
WHERE name = 'UTC'
  OR name ~ '^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Etc|Europe|Indian|Pacific|US)/';

CREATE FUNCTION get_local_date(instant timestamptz, time_zone text) RETURNS date
LANGUAGE sql IMMUTABLE PARALLEL SAFE RETURN (instant AT TIME ZONE time_zone)::date;

CREATE TABLE merchants (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  external_id text UNIQUE,
  name text NOT NULL CHECK (btrim(name) <> ''),
  category text NOT NULL CHECK (category IN ('food', 'retail', 'services', 'health', 'other')),
  address text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  time_zone text NOT NULL REFERENCES time_zones,
  rate_bps integer NOT NULL CHECK (rate_bps BETWEEN 50 AND 500),
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'paused')),
  contact_email text,
  created_at timestamptz NOT NULL DEFAULT now(),
  search_name text GENERATED ALWAYS AS (normalize_search_text(name)) STORED
);

CREATE INDEX merchants_location ON merchants (lat, lng) INCLUDE (id, category, search_name, time_zone)
  WHERE status = 'active';
CREATE INDEX merchants_search_name ON merchants USING gin (search_name gin_trgm_ops);

-- The row in force at a time is the one with the highest id whose starts_at is not after it.
CREATE TABLE merchant_history (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  merchant_id bigint NOT NULL REFERENCES merchants ON DELETE CASCADE,
  rate_bps integer NOT NULL,
  status text NOT NULL,
  starts_at timestamptz NOT NULL
);

CREATE INDEX merchant_history_merchant ON merchant_history (merchant_id, id);

-- A trigger, so that edits in the database console are recorded too. The server sets
-- nearkind.now from its clock; the first row applies to all earlier times.
CREATE FUNCTION record_merchant_history() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    INSERT INTO merchant_history (merchant_id, rate_bps, status, starts_at)
    VALUES (NEW.id, NEW.rate_bps, NEW.status, '-infinity');
  ELSIF (NEW.rate_bps, NEW.status) <> (OLD.rate_bps, OLD.status) THEN
    INSERT INTO merchant_history (merchant_id, rate_bps, status, starts_at)
    VALUES (
      NEW.id, NEW.rate_bps, NEW.status,
      coalesce(nullif(current_setting('nearkind.now', true), '')::timestamptz, now())
    );
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER record_merchant_history AFTER INSERT OR UPDATE OF rate_bps, status ON merchants
  FOR EACH ROW EXECUTE FUNCTION record_merchant_history();

CREATE TABLE events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  merchant_id bigint NOT NULL REFERENCES merchants,
  date date NOT NULL,
  multiplier integer NOT NULL DEFAULT 2 CHECK (multiplier = 2),
  title text NOT NULL,
  cancelled boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE UNIQUE INDEX events_live ON events (merchant_id, date) INCLUDE (id) WHERE NOT cancelled;
CREATE INDEX events_date ON events (date, id) WHERE NOT cancelled;

CREATE TABLE follows (
  user_id bigint NOT NULL REFERENCES users,
  merchant_id bigint NOT NULL REFERENCES merchants,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, merchant_id)
);

CREATE INDEX follows_merchant ON follows (merchant_id);

CREATE TABLE offers (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  merchant_id bigint NOT NULL REFERENCES merchants,
  title text NOT NULL,
  description text,
  starts_on date NOT NULL,
  ends_on date CHECK (ends_on >= starts_on),
  cancelled boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX offers_merchant ON offers (merchant_id);
