import fc from 'fast-check';
import {
  createEvent,
  createMerchant,
  createSupporterWithCard,
} from './factories.js';

const PURCHASES_PER_MERCHANT = 8;
const LINKED_AT = '2025-01-01T00:00:00Z';
const DOUBLE_DAY = '2025-12-31';
// In New York, the first is still on the double day and in 2025.
const PURCHASE_TIMES = ['2026-01-01T04:30:00Z', '2026-01-01T05:30:00Z'];

// The constants make balances of exactly zero likely, and straddle the 1.00 minimum.
const amountArbitrary = fc.oneof(
  fc.constant(4000),
  fc.constantFrom(99, 100, 199),
  fc.integer({ min: 100, max: 50_000 }),
);

export const purchasesArbitrary = fc.array(
  fc.record({
    supporterIndex: fc.nat(1),
    amountCents: amountArbitrary,
    occurredAt: fc.constantFrom(...PURCHASE_TIMES),
  }),
  { minLength: PURCHASES_PER_MERCHANT, maxLength: PURCHASES_PER_MERCHANT },
);

/** Rows name few purchases, so resends, and refunds before their purchase, are frequent. */
export const rowArbitrary = fc.oneof(
  defineRowArbitrary('purchase', [0]),
  defineRowArbitrary('purchase', [0, 0, 25, 60, 100]),
  defineRowArbitrary('refund', [10, 50, 60, 100]),
);

function defineRowArbitrary(type, refundPercents) {
  return fc.record({
    type: fc.constant(type),
    purchaseIndex: fc.nat(PURCHASES_PER_MERCHANT - 1),
    refundPercent: fc.constantFrom(...refundPercents),
  });
}

/** Two supporters, each with a charity of their own, and merchants at 3% and 0.5%. */
export async function createParties(app) {
  const supporters = [];
  const merchants = [];
  const now = app.clock.now();
  app.clock.setTime(LINKED_AT);
  for (const rateBps of [300, 50]) {
    supporters.push(await createSupporterWithCard(app));
    merchants.push(await createMerchant(app, { rateBps }));
    await createEvent(app, merchants.at(-1), { date: DOUBLE_DAY });
  }
  app.clock.setTime(now);
  return { supporters, merchants };
}

/** Returns a generated `row` as a `feedRow`, and the `facts` that the model needs with it. */
export function buildRandomRow({ purchases, supporters, merchant }, row) {
  const { type, purchaseIndex, refundPercent } = row;
  const { supporterIndex, amountCents, occurredAt } = purchases[purchaseIndex];
  const feedRef = `${merchant.id}-${purchaseIndex}`;
  const refundedCents = Math.floor((amountCents * refundPercent) / 100);
  if (type === 'refund') {
    const feedRow = {
      type,
      feedRef: `${feedRef}-refund-${refundPercent}`,
      originalFeedRef: feedRef,
      amountCents: refundedCents,
      occurredAt,
    };
    return { feedRow };
  }
  const { card, charity } = supporters[supporterIndex];
  return {
    feedRow: {
      feedRef,
      cardFingerprint: card.fingerprint,
      amountCents,
      refundedCents,
      currency: 'USD',
      occurredAt,
    },
    facts: {
      charityId: charity.id,
      rateBps: merchant.rateBps,
      isDoubleDay: occurredAt === PURCHASE_TIMES[0],
    },
  };
}
