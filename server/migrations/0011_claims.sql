-- Up Migration

CREATE TABLE donation_claims (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id bigint NOT NULL REFERENCES users,
  merchant_id bigint NOT NULL REFERENCES merchants,
  card_id bigint NOT NULL REFERENCES cards,
  -- In the merchant's time zone.
  purchase_date date NOT NULL,
  amount_cents integer NOT NULL CHECK (amount_cents > 0),
  -- The result of the purchase check when the claim was filed.
  outcome text NOT NULL CHECK (outcome IN ('awaiting_feed', 'no_match')),
  note text,
  answer text,
  status text NOT NULL
    GENERATED ALWAYS AS (CASE WHEN answer IS NULL THEN 'open' ELSE 'answered' END) STORED,
  created_at timestamptz NOT NULL,
  answered_at timestamptz,
  CHECK ((answer IS NULL) = (answered_at IS NULL)),
  UNIQUE (card_id, merchant_id, purchase_date, amount_cents)
);

CREATE INDEX donation_claims_user ON donation_claims (user_id, id);
CREATE INDEX donation_claims_open ON donation_claims (id) WHERE status = 'open';
