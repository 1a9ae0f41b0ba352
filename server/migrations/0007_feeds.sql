-- Up Migration

CREATE TABLE feed_imports (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  merchant_id bigint NOT NULL REFERENCES merchants,
  format text NOT NULL CHECK (format IN ('json', 'csv')),
  report jsonb,
  -- The latest occurred_at among the purchases that this import stored.
  latest_purchase_at timestamptz,
  created_at timestamptz NOT NULL,
  voided_at timestamptz,
  void_reason text,
  fingerprints_erased_at timestamptz,
  UNIQUE (merchant_id, id)
);

CREATE INDEX feed_imports_latest_purchase ON feed_imports (merchant_id, latest_purchase_at)
  WHERE voided_at IS NULL;
CREATE INDEX feed_imports_awaiting_erasure ON feed_imports (created_at)
  WHERE fingerprints_erased_at IS NULL;

CREATE TABLE transactions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  merchant_id bigint NOT NULL,
  import_id bigint NOT NULL,
  -- The card that was linked at occurred_at, whether or not the purchase qualified.
  card_id bigint REFERENCES cards,
  occurred_at timestamptz NOT NULL,
  local_date date NOT NULL,
  amount_cents integer NOT NULL CHECK (amount_cents >= 0),
  refunded_cents integer NOT NULL DEFAULT 0 CHECK (refunded_cents BETWEEN 0 AND amount_cents),
  is_voided boolean NOT NULL DEFAULT false,
  currency text NOT NULL,
  feed_ref text COLLATE "C" NOT NULL,
  -- NULL once erased.
  card_fingerprint text COLLATE "C",
  unqualified_reason text CHECK (unqualified_reason IN (
    'merchant_paused', 'card_not_linked', 'no_active_charity', 'below_minimum',
    'unsupported_currency'
  )),
  FOREIGN KEY (merchant_id, import_id) REFERENCES feed_imports (merchant_id, id)
);

CREATE UNIQUE INDEX transactions_feed_ref ON transactions (merchant_id, feed_ref)
  WHERE NOT is_voided;
CREATE INDEX transactions_import ON transactions (import_id);
CREATE INDEX transactions_card ON transactions (card_id, local_date) WHERE card_id IS NOT NULL;
CREATE INDEX transactions_unmatched_fingerprint ON transactions (card_fingerprint)
  WHERE card_id IS NULL AND card_fingerprint IS NOT NULL;

-- A refund row of a feed or, where feed_ref is NULL, the cumulative refundedCents of a purchase
-- row. original_feed_ref is not a foreign key: a refund may arrive before its purchase.
CREATE TABLE refunds (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  merchant_id bigint NOT NULL,
  import_id bigint NOT NULL,
  occurred_at timestamptz NOT NULL,
  amount_cents integer NOT NULL CHECK (amount_cents > 0),
  is_voided boolean NOT NULL DEFAULT false,
  feed_ref text COLLATE "C",
  original_feed_ref text COLLATE "C" NOT NULL,
  FOREIGN KEY (merchant_id, import_id) REFERENCES feed_imports (merchant_id, id)
);

CREATE UNIQUE INDEX refunds_feed_ref ON refunds (merchant_id, feed_ref) WHERE NOT is_voided;
CREATE INDEX refunds_original ON refunds (merchant_id, original_feed_ref) WHERE NOT is_voided;
CREATE INDEX refunds_import ON refunds (import_id);
