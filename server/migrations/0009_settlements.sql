-- Up Migration

CREATE TABLE settlements (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  merchant_id bigint NOT NULL REFERENCES merchants,
  last_entry_id bigint NOT NULL,
  entry_count integer NOT NULL,
  donation_cents bigint NOT NULL,
  credit_cents bigint NOT NULL,
  total_cents bigint NOT NULL CHECK (total_cents >= 0),
  issued_at timestamptz NOT NULL,
  paid_at timestamptz,
  -- NULL when total_cents is 0, which is issued as paid.
  payment_reference text,
  emailed_at timestamptz,
  UNIQUE (merchant_id, last_entry_id),
  CHECK (total_cents = donation_cents - credit_cents)
);

-- The primary key keeps an entry from being billed twice.
CREATE TABLE settlement_entries (
  entry_id bigint PRIMARY KEY REFERENCES ledger_entries,
  -- No foreign key: settlements are never deleted, and a check planned while that table was small
  -- scans it for every entry.
  settlement_id bigint NOT NULL
);

CREATE INDEX settlement_entries_settlement ON settlement_entries (settlement_id);

-- A settlement bills every unbilled entry, under the lock that the merchant's ledger writers
-- hold, so the unbilled entries are those after its last one. No query scans older entries.
CREATE FUNCTION list_unbilled_entries(merchant_id bigint) RETURNS SETOF ledger_entries
LANGUAGE sql STABLE AS $$
  SELECT * FROM ledger_entries
  WHERE merchant_id = $1
    AND id > (SELECT coalesce(max(last_entry_id), 0) FROM settlements WHERE merchant_id = $1)
$$;

-- An issued row takes its payment once. Otherwise only emailed_at may change.
CREATE FUNCTION protect_issued_row() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  mutable_columns text[] := CASE
    WHEN OLD.paid_at IS NULL THEN '{emailed_at, paid_at, payment_reference}'
    ELSE '{emailed_at}'
  END;
BEGIN
  IF to_jsonb(NEW) - mutable_columns IS DISTINCT FROM to_jsonb(OLD) - mutable_columns THEN
    RAISE EXCEPTION 'row % of % is issued: only % may change',
      OLD.id, TG_TABLE_NAME, array_to_string(mutable_columns, ', ');
  END IF;
  RETURN NEW;
END
$$;

CREATE TRIGGER protect_issued_row BEFORE UPDATE OR DELETE ON settlements
  FOR EACH ROW EXECUTE FUNCTION protect_issued_row();
CREATE TRIGGER append_only BEFORE TRUNCATE ON settlements
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON settlement_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
