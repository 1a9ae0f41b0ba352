-- Up Migration

CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE cards (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users,
  provider_payment_method_id text NOT NULL,
  fingerprint text NOT NULL,
  brand text NOT NULL CHECK (brand IN ('visa', 'mastercard', 'amex', 'discover', 'other')),
  last4 text NOT NULL CHECK (length(last4) = 4),
  exp_month integer NOT NULL CHECK (exp_month BETWEEN 1 AND 12),
  exp_year integer NOT NULL,
  status text NOT NULL CHECK (status IN ('active', 'expired', 'removed')),
  created_at timestamptz NOT NULL,
  removed_at timestamptz,
  UNIQUE (user_id, fingerprint)
);

-- A card earns when occurred_at is in [starts_at, ends_at) and local_date <= expires_on.
CREATE TABLE card_periods (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  card_id bigint NOT NULL REFERENCES cards,
  user_id bigint NOT NULL REFERENCES users,
  fingerprint text NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz CHECK (ends_at >= starts_at),
  expires_on date NOT NULL,
  consented_at timestamptz NOT NULL,
  terms_version text NOT NULL,
  -- The collation keeps the planner from choosing this GiST index over card_periods_fingerprint.
  EXCLUDE USING gist ((fingerprint COLLATE "C") WITH =, tstzrange(starts_at, ends_at) WITH &&)
);

CREATE INDEX card_periods_fingerprint ON card_periods (fingerprint);
CREATE INDEX card_periods_card ON card_periods (card_id);
