-- Up Migration

CREATE TABLE merchants (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  external_id text UNIQUE,
  name text NOT NULL CHECK (btrim(name) <> ''),
  category text NOT NULL CHECK (category IN ('food', 'retail', 'services', 'health', 'other')),
  address text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  time_zone text NOT NULL,
  rate_bps integer NOT NULL CHECK (rate_bps BETWEEN 50 AND 500),
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'paused')),
  contact_email text,
  created_at timestamptz NOT NULL DEFAULT now()
);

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

CREATE UNIQUE INDEX events_live ON events (merchant_id, date) WHERE NOT cancelled;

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
