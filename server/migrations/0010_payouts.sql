-- Up Migration

CREATE TABLE payout_batches (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  payout_count integer NOT NULL,
  total_cents bigint NOT NULL CHECK (total_cents >= 0),
  issued_at timestamptz NOT NULL,
  paid_at timestamptz,
  payment_reference text
);

CREATE TABLE payouts (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  batch_id bigint NOT NULL REFERENCES payout_batches,
  charity_id bigint NOT NULL REFERENCES charities,
  -- charity_id, or its successor when it was closed at issued_at.
  payee_charity_id bigint NOT NULL REFERENCES charities,
  entry_count integer NOT NULL,
  donation_cents bigint NOT NULL,
  credit_cents bigint NOT NULL,
  total_cents bigint NOT NULL CHECK (total_cents >= 0),
  issued_at timestamptz NOT NULL,
  paid_at timestamptz,
  payment_reference text,
  emailed_at timestamptz,
  UNIQUE (batch_id, charity_id),
  CHECK (total_cents = donation_cents - credit_cents)
);

CREATE INDEX payouts_charity ON payouts (charity_id);

-- The primary key keeps an entry from being paid twice.
CREATE TABLE payout_entries (
  entry_id bigint PRIMARY KEY REFERENCES ledger_entries,
  payout_id bigint NOT NULL REFERENCES payouts
);

CREATE INDEX payout_entries_payout ON payout_entries (payout_id);

CREATE TRIGGER protect_issued_row BEFORE UPDATE OR DELETE ON payout_batches
  FOR EACH ROW EXECUTE FUNCTION protect_issued_row();
CREATE TRIGGER protect_issued_row BEFORE UPDATE OR DELETE ON payouts
  FOR EACH ROW EXECUTE FUNCTION protect_issued_row();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON payout_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();

-- How far each donation has come, by its first entry. Its later entries follow that one.
CREATE VIEW donation_progress AS
SELECT donation_id, settlement_id, payout_id,
  settlements.paid_at IS NOT NULL AS is_collected,
  payouts.paid_at IS NOT NULL AS is_paid_out
FROM ledger_entries
LEFT JOIN settlement_entries ON settlement_entries.entry_id = ledger_entries.id
LEFT JOIN settlements ON settlements.id = settlement_id
LEFT JOIN payout_entries ON payout_entries.entry_id = ledger_entries.id
LEFT JOIN payouts ON payouts.id = payout_id
WHERE kind = 'donation';

CREATE VIEW unpaid_entries AS
SELECT * FROM ledger_entries
WHERE NOT EXISTS (SELECT FROM payout_entries WHERE entry_id = ledger_entries.id);

-- The first active charity in the chain of successors, or NULL while the payouts are held.
CREATE FUNCTION find_payee_charity_id(charity_id bigint) RETURNS bigint
LANGUAGE sql STABLE AS $$
  WITH RECURSIVE chain AS (
    SELECT id, active, successor_charity_id FROM charities WHERE id = $1
    UNION
    SELECT charities.id, charities.active, charities.successor_charity_id
    FROM chain JOIN charities ON charities.id = chain.successor_charity_id
    WHERE NOT chain.active
  )
  SELECT id FROM chain WHERE active
$$;
