-- Up Migration

CREATE TABLE admin_tokens (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name text NOT NULL CHECK (btrim(name) <> ''),
  token_hash bytea NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now(),
  revoked_at timestamptz
);

CREATE UNIQUE INDEX admin_tokens_active_name ON admin_tokens (name) WHERE revoked_at IS NULL;

CREATE TABLE audit_log (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  admin_token_id bigint NOT NULL REFERENCES admin_tokens,
  request_id text NOT NULL,
  method text NOT NULL,
  url text NOT NULL,
  body jsonb,
  -- NULL when the process stopped before it sent a response.
  status_code integer,
  resource_id text,
  created_at timestamptz NOT NULL
);
