-- Up Migration

CREATE TABLE supported_charities (
  user_id bigint NOT NULL REFERENCES users,
  charity_id bigint NOT NULL REFERENCES charities,
  added_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, charity_id)
);

-- Periods are half-open: [starts_at, ends_at). The current period has no ends_at.
CREATE TABLE active_charity_periods (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users,
  charity_id bigint NOT NULL REFERENCES charities,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz CHECK (ends_at >= starts_at)
);

CREATE INDEX active_charity_periods_user ON active_charity_periods (user_id, starts_at);
CREATE UNIQUE INDEX active_charity_periods_current ON active_charity_periods (user_id)
  WHERE ends_at IS NULL;
