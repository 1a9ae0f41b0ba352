-- Up Migration

-- A deleted user keeps a row in which every personal column is NULL.
CREATE TABLE users (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email text,
  email_verified_at timestamptz,
  password_hash text,
  display_name text,
  postal_code text,
  country_code text NOT NULL DEFAULT 'US' CHECK (length(country_code) = 2),
  home_lat double precision,
  home_lng double precision,
  active_charity_id bigint REFERENCES charities,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  CHECK ((deleted_at IS NULL) = (email IS NOT NULL))
);

CREATE UNIQUE INDEX users_email ON users (lower(email));

CREATE TABLE sessions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users,
  token_hash bytea NOT NULL UNIQUE,
  push_token text,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_user ON sessions (user_id);
CREATE INDEX sessions_expiry ON sessions (expires_at);

-- The short-lived tokens of the sign-in redirect and of emailed links.
CREATE TABLE user_tokens (
  token_hash bytea PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users,
  purpose text NOT NULL
    CHECK (purpose IN ('authorization_code', 'email_verification', 'password_reset')),
  code_challenge text,
  expires_at timestamptz NOT NULL,
  CHECK ((purpose = 'authorization_code') = (code_challenge IS NOT NULL))
);

CREATE INDEX user_tokens_user ON user_tokens (user_id);

-- Fixed-window counters. Keys hold email and IP addresses, so only their digests are stored.
CREATE TABLE rate_limit_counters (
  key_hash bytea PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
