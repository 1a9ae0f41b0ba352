-- Up Migration

-- A foreign key costs a query for each row. transaction_id, merchant_id and the ids in
-- ledger_entries have none: an import writes them together with the rows that they reference,
-- those rows cannot be deleted, and reconciliation checks each reference.
CREATE TABLE donations (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- NULL after the supporter's account is deleted.
  user_id bigint REFERENCES users,
  transaction_id bigint NOT NULL UNIQUE,
  merchant_id bigint NOT NULL,
  charity_id bigint NOT NULL REFERENCES charities,
  occurred_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  status_changed_at timestamptz NOT NULL,
  local_date date NOT NULL,
  purchase_cents integer NOT NULL,
  rate_bps integer NOT NULL,
  multiplier integer NOT NULL,
  donation_cents integer NOT NULL,
  refunded_cents integer NOT NULL DEFAULT 0,
  net_donation_cents integer NOT NULL CHECK (net_donation_cents BETWEEN 0 AND donation_cents),
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'confirmed', 'paid_out', 'reversed'))
);

CREATE INDEX donations_user ON donations (user_id, occurred_at, id);
CREATE INDEX donations_doubled ON donations (merchant_id, local_date) WHERE multiplier > 1;

-- Every change after a donation was recorded. The first timeline entry, pending, is
-- donations.created_at and has no row here.
CREATE TABLE donation_status_history (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  donation_id bigint NOT NULL REFERENCES donations,
  changed_at timestamptz NOT NULL,
  refunded_cents integer NOT NULL,
  net_donation_cents integer NOT NULL,
  status text NOT NULL,
  cause text NOT NULL CHECK (cause IN ('settlement', 'payout', 'refund', 'void'))
);

CREATE INDEX donation_status_history_donation ON donation_status_history (donation_id);

-- A donation's entries sum to its net_donation_cents. Writers hold the merchant's advisory lock.
CREATE TABLE ledger_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  donation_id bigint NOT NULL,
  merchant_id bigint NOT NULL,
  charity_id bigint NOT NULL,
  created_at timestamptz NOT NULL,
  amount_cents integer NOT NULL,
  kind text NOT NULL CHECK (kind IN ('donation', 'refund', 'void')),
  CHECK ((kind = 'donation') = (amount_cents >= 0))
);

CREATE INDEX ledger_entries_donation ON ledger_entries (donation_id);
CREATE INDEX ledger_entries_merchant ON ledger_entries (merchant_id, id);

CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only: % is not allowed', TG_TABLE_NAME, TG_OP;
END
$$;

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
CREATE TRIGGER reject_deletion BEFORE DELETE OR TRUNCATE ON donations
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
CREATE TRIGGER reject_deletion BEFORE DELETE OR TRUNCATE ON transactions
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();

-- Running totals, written with the ledger, so that reading a charity's total does not scan its
-- donations. The counts leave out reversed donations.
CREATE TABLE charity_year_totals (
  charity_id bigint NOT NULL REFERENCES charities,
  year integer NOT NULL,
  total_cents bigint NOT NULL,
  donation_count integer NOT NULL,
  supporter_count integer NOT NULL,
  PRIMARY KEY (charity_id, year)
);

-- Tells when a change adds a supporter to charity_year_totals.supporter_count or removes one.
CREATE TABLE charity_year_supporters (
  user_id bigint NOT NULL,
  charity_id bigint NOT NULL,
  year integer NOT NULL,
  donation_count integer NOT NULL,
  PRIMARY KEY (user_id, charity_id, year)
);
