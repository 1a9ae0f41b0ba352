-- Up Migration

CREATE TABLE charities (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  external_id text UNIQUE,
  name text NOT NULL CHECK (btrim(name) <> ''),
  tax_id text NOT NULL,
  city text NOT NULL,
  logo_url text,
  contact_email text,
  goal_cents bigint CHECK (goal_cents > 0),
  active boolean NOT NULL DEFAULT true,
  successor_charity_id bigint REFERENCES charities CHECK (successor_charity_id <> id),
  created_at timestamptz NOT NULL DEFAULT now()
);
