-- Up Migration

-- A user with no row has every preference on.
CREATE TABLE notification_prefs (
  user_id bigint PRIMARY KEY REFERENCES users,
  push_donation boolean NOT NULL DEFAULT true,
  push_double_day boolean NOT NULL DEFAULT true,
  email_offers boolean NOT NULL DEFAULT true,
  email_summary boolean NOT NULL DEFAULT true,
  push_token text
);

-- One index and no foreign key, because a feed import inserts a row for each of its supporters.
CREATE TABLE notifications (
  id bigint GENERATED ALWAYS AS IDENTITY,
  user_id bigint NOT NULL,
  merchant_id bigint,
  charity_id bigint,
  created_at timestamptz NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  -- The push preference for this type was off at created_at.
  is_muted boolean NOT NULL DEFAULT false,
  type text NOT NULL,
  details json NOT NULL,
  PRIMARY KEY (user_id, id)
);

-- A row commits with the messages of one broadcast, so that each is enqueued once.
CREATE TABLE broadcasts (
  type text NOT NULL CHECK (type IN ('offer', 'event', 'double_day', 'monthly_summary')),
  -- The id of the offer or the event; 0 for a summary.
  subject_id bigint NOT NULL,
  -- The first day of the offer, the event or the month. A moved event is a new broadcast.
  date date NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (type, subject_id, date)
);

CREATE TABLE broadcast_emails (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users,
  type text NOT NULL,
  subject_id bigint NOT NULL,
  date date NOT NULL,
  -- Not hashed: a retry must send the same link, and the token can only turn one preference off.
  unsubscribe_token text NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  sent_at timestamptz
);

CREATE INDEX broadcast_emails_user ON broadcast_emails (user_id);

-- Makes every API instance refresh the event streams of user_ids. A NOTIFY payload is limited to
-- 8,000 bytes, so a longer list is sent as '*', which refreshes every stream.
CREATE FUNCTION signal_streams(user_ids bigint[]) RETURNS void LANGUAGE sql STRICT AS $$
  SELECT pg_notify(
    'notification_streams',
    CASE WHEN cardinality(user_ids) > 400 THEN '*' ELSE array_to_string(user_ids, ',') END
  )
$$;

-- A trigger, so that a session deleted in the database console ends its streams too.
CREATE FUNCTION signal_deleted_sessions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM signal_streams(array_agg(DISTINCT user_id)) FROM deleted_sessions;
  RETURN NULL;
END
$$;

CREATE TRIGGER signal_deleted_sessions AFTER DELETE ON sessions
  REFERENCING OLD TABLE AS deleted_sessions
  FOR EACH STATEMENT EXECUTE FUNCTION signal_deleted_sessions();
