import { queryRow, queryRows } from '../../lib/database.js';
import { NotFoundError } from '../../lib/errors.js';
import { listTransactionDonations } from '../donations/repository.js';
import { loadMatchingContext } from '../feeds/matching-context.js';
import { getMerchant } from '../merchants/repository.js';

/** A bank statement can date a purchase a few days late. */
const SIMILAR_PURCHASE_DAYS = 3;

/** Loads what buildPurchaseCheck needs. Nothing in it belongs to another user. */
export async function loadPurchaseRecords(db, purchase) {
  const merchant = await getMerchant(db, purchase.merchantId);
  const cardPeriods = await getCardPeriods(db, purchase);
  const transactions = await listSimilarTransactions(db, purchase);
  return {
    merchant,
    cardPeriods,
    transactions,
    donations: await listTransactionDonations(
      db,
      transactions.map(({ id }) => id),
    ),
    charityPeriods: await listCharityPeriods(db, purchase),
    matchingContext: await loadMatchingContext(db, purchase.merchantId),
    claimId: await findClaimId(db, purchase),
  };
}

/** Every card has a period, so this also verifies that `cardId` belongs to `userId`. */
async function getCardPeriods(db, { cardId, userId }) {
  const periods = await queryRows(
    db,
    'SELECT * FROM card_periods WHERE card_id = $1 AND user_id = $2 ORDER BY id',
    [cardId, userId],
  );
  if (cardId && periods.length === 0) {
    throw new NotFoundError('Card', cardId);
  }
  return periods;
}

/** Selects by card_id, never by fingerprint: card_id is set only while the card was linked. */
function listSimilarTransactions(db, { cardId, merchantId, purchaseDate }) {
  return queryRows(
    db,
    `SELECT id, local_date, amount_cents, unqualified_reason
     FROM transactions
     WHERE card_id = $1 AND merchant_id = $2 AND NOT is_voided
       AND local_date BETWEEN $3::date - $4::integer AND $3::date + $4::integer
     ORDER BY id`,
    [cardId, merchantId, purchaseDate, SIMILAR_PURCHASE_DAYS],
  );
}

function listCharityPeriods(db, { userId }) {
  return queryRows(
    db,
    'SELECT * FROM active_charity_periods WHERE user_id = $1',
    [userId],
  );
}

async function findClaimId(
  db,
  { cardId, merchantId, purchaseDate, amountCents },
) {
  const claim = await queryRow(
    db,
    `SELECT id FROM donation_claims
     WHERE card_id = $1 AND merchant_id = $2 AND purchase_date = $3 AND amount_cents = $4`,
    [cardId, merchantId, purchaseDate, amountCents],
  );
  return claim?.id ?? null;
}
