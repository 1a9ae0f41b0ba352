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
  -- The last day of the expiry month.
  expires_on date NOT NULL GENERATED ALWAYS AS (
    (make_date(exp_year, exp_month, 1) + interval '1 month')::date - 1
  ) STORED,
  status text NOT NULL CHECK (status IN ('active', 'expired', 'removed')),
  has_expiry_reminder boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  removed_at timestamptz,
  UNIQUE (user_id, fingerprint)
);

CREATE INDEX cards_active_expiry ON cards (expires_on) WHERE status = 'active';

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

CREATE TABLE payment_customers (
  user_id bigint PRIMARY KEY REFERENCES users,
  provider_customer_id text NOT NULL
);

-- An open card form, and the consent that was given before it loaded.
CREATE TABLE card_setups (
  provider_setup_id text PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users,
  token_hash bytea NOT NULL UNIQUE,
  consented_at timestamptz NOT NULL,
  terms_version text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE INDEX card_setups_user ON card_setups (user_id, consented_at);

-- The provider reports a payment method as attached until its detach job has run. A row here
-- keeps it from being linked in the meantime.
CREATE TABLE detach_requests (
  provider_payment_method_id text PRIMARY KEY,
  requested_at timestamptz NOT NULL
);
