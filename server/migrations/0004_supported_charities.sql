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

-- Lets the most supported charities be read from an index. It is not a column of charities,
-- where each change would also rewrite the search indexes.
CREATE TABLE charity_supporter_counts (
  charity_id bigint PRIMARY KEY REFERENCES charities ON DELETE CASCADE,
  supporter_count integer NOT NULL
);

CREATE INDEX charity_supporter_counts_rank
  ON charity_supporter_counts (supporter_count DESC, charity_id);

-- The argument is 1 for inserted rows and -1 for deleted rows. ORDER BY sets the lock order.
CREATE FUNCTION count_charity_supporters() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO charity_supporter_counts AS counts (charity_id, supporter_count)
  SELECT charity_id, count(*) * TG_ARGV[0]::integer FROM changed_rows
  GROUP BY charity_id ORDER BY charity_id
  ON CONFLICT (charity_id)
    DO UPDATE SET supporter_count = counts.supporter_count + excluded.supporter_count;
  RETURN NULL;
END
$$;

CREATE TRIGGER count_added_supporters AFTER INSERT ON supported_charities
  REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION count_charity_supporters('1');
CREATE TRIGGER count_removed_supporters AFTER DELETE ON supported_charities
  REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION count_charity_supporters('-1');
