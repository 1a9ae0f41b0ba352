import maxBy from 'lodash-es/maxBy.js';
import { DateTime } from 'luxon';
import { getLocalDate } from '../../lib/dates.js';
import {
  calculateDonationCents,
  MIN_PURCHASE_CENTS,
} from '../donations/rules.js';
import {
  evaluatePurchase,
  SUPPORTED_CURRENCY,
  UNQUALIFIED_REASONS,
} from '../feeds/rules.js';

export const CLAIMABLE_OUTCOMES = ['awaiting_feed', 'no_match'];

/** Explains what happened to `purchase`, from the `records` that loadPurchaseRecords returns. */
export function buildPurchaseCheck(purchase, records) {
  const { merchant, claimId } = records;
  const { latestPurchaseAt, timeZone } = merchant;
  const evaluations = evaluatePurchaseDate(purchase, records);
  const receivedThrough =
    latestPurchaseAt && getLocalDate(latestPurchaseAt, timeZone);
  const result =
    explainStoredMatch(purchase, records) ??
    explainUnqualifiedDate(purchase, records, evaluations) ??
    explainMissingMatch(purchase, records, receivedThrough);

  return {
    donations: [],
    cardExpiredOn: null,
    ...result,
    cardLinkedAt: findLinkTime(evaluations),
    receivedThrough,
    nextDonationCents: calculateNextDonationCents(purchase, merchant),
    isClaimable: CLAIMABLE_OUTCOMES.includes(result.outcome) && !claimId,
    claimId,
  };
}

/**
 * The supporter gives no time of day, so the feed's rules run at the start of
 * `purchaseDate` and at every later time that day when a period starts.
 */
function evaluatePurchaseDate({ userId, purchaseDate, amountCents }, records) {
  const { merchant, matchingContext, cardPeriods, charityPeriods } = records;
  const cardFingerprint = cardPeriods[0]?.fingerprint;
  const context = {
    ...matchingContext,
    periodsByFingerprint: new Map([[cardFingerprint, cardPeriods]]),
    periodsByUserId: new Map([[userId, charityPeriods]]),
  };
  const dayStart = DateTime.fromISO(purchaseDate, { zone: merchant.timeZone });
  const startTimes = [
    ...cardPeriods,
    ...charityPeriods,
    ...context.merchantHistory,
  ]
    .map(period => Number(period.startsAt))
    .filter(time => time > dayStart && time <= dayStart.endOf('day'))
    .sort((first, second) => first - second);

  return [dayStart.toMillis(), ...startTimes].map(occurredAtMs => ({
    occurredAtMs,
    ...evaluatePurchase(
      {
        occurredAtMs,
        localDate: purchaseDate,
        amountCents,
        currency: SUPPORTED_CURRENCY,
        cardFingerprint,
      },
      context,
    ),
  }));
}

function explainStoredMatch({ purchaseDate, amountCents }, records) {
  const matches = records.transactions.filter(
    transaction =>
      transaction.localDate === purchaseDate &&
      transaction.amountCents === amountCents,
  );
  if (matches.length === 0) {
    return null;
  }
  const donations = records.donations.filter(donation =>
    matches.some(match => match.id === donation.transactionId),
  );
  if (donations.length === 0) {
    return { outcome: matches[0].unqualifiedReason };
  }
  const isRefunded = donations.every(
    donation => donation.status === 'reversed',
  );
  return { outcome: isRefunded ? 'refunded' : 'counted', donations };
}

/** Returns null when the purchase would have qualified at some time of the day. */
function explainUnqualifiedDate(purchase, records, evaluations) {
  const reasons = evaluations.map(evaluation => evaluation.unqualifiedReason);
  if (reasons.includes(null)) {
    return null;
  }
  // UNQUALIFIED_REASONS is in evaluation order, so the highest index came closest to qualifying.
  const reason = maxBy(reasons, value => UNQUALIFIED_REASONS.indexOf(value));
  const cardExpiredOn =
    reason === 'card_not_linked' ? findExpiryDate(purchase, records) : null;
  return { outcome: cardExpiredOn ? 'card_expired' : reason, cardExpiredOn };
}

/** A merchant's day is complete only once a purchase of a later day has arrived. */
function explainMissingMatch({ purchaseDate }, { donations }, receivedThrough) {
  const isDayReceived =
    receivedThrough !== null && receivedThrough > purchaseDate;
  return { outcome: isDayReceived ? 'no_match' : 'awaiting_feed', donations };
}

/** Returns null unless the card was still linked on an expiry date before `purchaseDate`. */
function findExpiryDate({ purchaseDate }, { cardPeriods, merchant }) {
  const getMerchantDate = instant => getLocalDate(instant, merchant.timeZone);
  const period = cardPeriods.findLast(
    ({ startsAt }) => getMerchantDate(startsAt) <= purchaseDate,
  );
  if (!period || period.expiresOn >= purchaseDate) {
    return null;
  }
  const wasRemovedFirst =
    period.endsAt && getMerchantDate(period.endsAt) <= period.expiresOn;
  return wasRemovedFirst ? null : period.expiresOn;
}

function findLinkTime(evaluations) {
  const index = evaluations.findIndex(evaluation => evaluation.cardId);
  return index > 0 ? new Date(evaluations[index].occurredAtMs) : null;
}

function calculateNextDonationCents({ amountCents }, { status, rateBps }) {
  return status === 'active' && amountCents >= MIN_PURCHASE_CENTS
    ? calculateDonationCents({
        purchaseCents: amountCents,
        rateBps,
        multiplier: 1,
      })
    : null;
}
