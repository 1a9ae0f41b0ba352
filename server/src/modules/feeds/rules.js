import {
  calculateDonationCents,
  MIN_PURCHASE_CENTS,
} from '../donations/rules.js';

export const SUPPORTED_CURRENCY = 'USD';

export const UNQUALIFIED_REASONS = [
  'merchant_paused',
  'card_not_linked',
  'no_active_charity',
  'unsupported_currency',
  'below_minimum',
];

/** A period is half-open: it includes `startsAt` and excludes `endsAt`, which may be null. */
function isInPeriod({ startsAt, endsAt }, time) {
  return startsAt <= time && (endsAt === null || time < endsAt);
}

/** `merchantHistory` is in id order, and its first row applies to all earlier times. */
function findMerchantTerms(merchantHistory, time) {
  return merchantHistory.findLast(terms => terms.startsAt <= time);
}

/** Returns why a purchase earns nothing, or null when it qualifies. */
function getUnqualifiedReason(
  { currency, amountCents },
  { merchantStatus, isCardLinked, hasActiveCharity },
) {
  if (merchantStatus !== 'active') {
    return 'merchant_paused';
  }
  if (!isCardLinked) {
    return 'card_not_linked';
  }
  if (!hasActiveCharity) {
    return 'no_active_charity';
  }
  if (currency !== SUPPORTED_CURRENCY) {
    return 'unsupported_currency';
  }
  return amountCents < MIN_PURCHASE_CENTS ? 'below_minimum' : null;
}

/**
 * Evaluates `purchase` against the state at its own time, so that the upload
 * time and order do not matter. `donation` is null when it does not qualify.
 */
export function evaluatePurchase(
  purchase,
  { merchantHistory, multipliersByDate, periodsByFingerprint, periodsByUserId },
) {
  const { occurredAtMs, localDate, amountCents: purchaseCents } = purchase;
  const { status, rateBps } = findMerchantTerms(merchantHistory, occurredAtMs);
  const cardPeriod = periodsByFingerprint
    .get(purchase.cardFingerprint)
    ?.find(
      period =>
        isInPeriod(period, occurredAtMs) && localDate <= period.expiresOn,
    );
  const charityPeriod = periodsByUserId
    .get(cardPeriod?.userId)
    ?.find(period => isInPeriod(period, occurredAtMs));

  const cardId = cardPeriod?.cardId ?? null;
  const unqualifiedReason = getUnqualifiedReason(purchase, {
    merchantStatus: status,
    isCardLinked: cardPeriod !== undefined,
    hasActiveCharity: charityPeriod !== undefined,
  });
  if (unqualifiedReason) {
    return { cardId, unqualifiedReason, donation: null };
  }

  const multiplier = multipliersByDate.get(localDate) ?? 1;
  const donation = {
    userId: cardPeriod.userId,
    charityId: charityPeriod.charityId,
    occurredAtMs,
    localDate,
    purchaseCents,
    rateBps,
    multiplier,
    donationCents: calculateDonationCents({
      purchaseCents,
      rateBps,
      multiplier,
    }),
  };
  return { cardId, unqualifiedReason, donation };
}

/** Lists the fields in which `row` differs from the earlier row with its feedRef. */
export function listConflictingFields(row, earlierRow) {
  if (row.type !== earlierRow.type) {
    return ['type'];
  }
  const fields =
    row.type === 'refund'
      ? ['amountCents', 'originalFeedRef']
      : ['amountCents', 'currency', 'cardFingerprint'];
  // A stored null is an erased fingerprint, which is not compared.
  const conflictingFields = fields.filter(
    field => earlierRow[field] !== null && earlierRow[field] !== row[field],
  );
  return row.occurredAtMs === earlierRow.occurredAtMs
    ? conflictingFields
    : [...conflictingFields, 'occurredAt'];
}

/** The two feed forms may describe the same refund, so they are compared, not added. */
export function calculateRefundedCents({
  amountCents,
  cumulativeCents,
  refundRowCents,
}) {
  return Math.min(amountCents, Math.max(cumulativeCents, refundRowCents));
}
