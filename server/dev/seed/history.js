import { Interval } from 'luxon';
import { tasks as cardTasks } from '../../src/modules/cards/jobs.js';
import { createEvent } from '../../src/modules/events/service.js';
import { importFeed } from '../../src/modules/feeds/service.js';
import {
  createPayoutBatch,
  recordBatchPayment,
} from '../../src/modules/payouts/service.js';
import {
  recordSettlementPayment,
  settleAllMerchants,
} from '../../src/modules/settlements/service.js';
import { updateProfile } from '../../src/modules/users/service.js';

const VISITS_PER_PERIOD = 4;
const OTHER_PURCHASES_PER_VISIT = 9;
// Indexes into the demo merchants, in the order that the demo supporter visits them.
const MERCHANT_ROTATION = [0, 5, 4, 1, 2, 0, 3, 4, 5, 6, 1];
// The demo supporter backs their second charity in these periods.
const SECOND_CHARITY_PERIODS = [4, 5, 6];

/**
 * Replays every month from `startTime` to `today` through the feed, settlement
 * and payout code. The current month is three periods, paid out, confirmed and
 * pending, so that the current year has every status on any date.
 */
export async function replayHistory(dependencies, demo) {
  const { startTime, today, supporter, charities } = demo;
  const monthStart = today.startOf('month');
  const periods = [
    ...Interval.fromDateTimes(startTime, monthStart).splitBy({ months: 1 }),
    ...Interval.fromDateTimes(monthStart, today).divideEqually(3),
  ];

  for (const [periodIndex, period] of periods.entries()) {
    const charity =
      charities[SECOND_CHARITY_PERIODS.includes(periodIndex) ? 1 : 0];
    dependencies.clock.setTime(period.start);
    await cardTasks.expireCards(dependencies, {
      date: period.start.toISODate(),
    });
    await updateProfile(dependencies, {
      userId: supporter.userId,
      changes: { activeCharityId: charity.id },
    });

    const slots = period.divideEqually(VISITS_PER_PERIOD + 1);
    const closingSlot = slots.pop();
    for (const [slotIndex, slot] of slots.entries()) {
      const visitIndex = periodIndex * VISITS_PER_PERIOD + slotIndex;
      await replayVisit(dependencies, demo, { visitIndex, slot });
    }

    const laterPeriodCount = periods.length - periodIndex - 1;
    if (laterPeriodCount >= 1) {
      await collectSettlements(dependencies, closingSlot.start);
    }
    if (laterPeriodCount >= 2) {
      await payCharities(
        dependencies,
        closingSlot.end.minus({ milliseconds: 1 }),
      );
    }
  }
}

/** Imports one feed with a purchase of the demo supporter among those of other customers. */
async function replayVisit(dependencies, demo, { visitIndex, slot }) {
  const merchant =
    demo.merchants[MERCHANT_ROTATION[visitIndex % MERCHANT_ROTATION.length]];
  const daytime = slot.start.set({
    hour: 9 + (visitIndex % 11),
    minute: (visitIndex * 17) % 60,
  });
  const time = slot.contains(daytime) ? daytime : slot.start;
  dependencies.clock.setTime(time);

  if (visitIndex % 8 === 6 && !time.hasSame(demo.today, 'day')) {
    await createEvent(dependencies, {
      merchantId: merchant.id,
      date: time.toISODate(),
      title: 'Neighborhood day',
    });
  }
  await importFeed(dependencies, {
    merchantId: merchant.id,
    body: { transactions: buildPurchases(demo, { visitIndex, time }) },
  });
}

function buildPurchases({ supporter, otherCards }, { visitIndex, time }) {
  const firstCardIndex =
    (visitIndex * OTHER_PURCHASES_PER_VISIT) % otherCards.length;
  const cards = [
    supporter.cards[visitIndex % 3 === 1 ? 1 : 0],
    ...otherCards.slice(
      firstCardIndex,
      firstCardIndex + OTHER_PURCHASES_PER_VISIT,
    ),
    { fingerprint: `fp_not_linked_${visitIndex}` },
  ];
  return cards.map((card, cardIndex) => {
    const amountCents =
      1800 + ((visitIndex * 731 + cardIndex * 389) % 1700) * 10;
    return {
      feedRef: `ch_demo_${visitIndex}_${cardIndex}`,
      cardFingerprint: card.fingerprint,
      amountCents,
      refundedCents:
        cardIndex === 0 ? getRefundedCents(visitIndex, amountCents) : 0,
      currency: 'USD',
      occurredAt: time.toISO(),
    };
  });
}

function getRefundedCents(visitIndex, amountCents) {
  if (visitIndex % 20 === 13) {
    return amountCents;
  }
  return visitIndex % 20 === 17 ? 1200 : 0;
}

async function collectSettlements(dependencies, time) {
  dependencies.clock.setTime(time);
  for (const { id } of await settleAllMerchants(dependencies)) {
    await recordSettlementPayment(dependencies, {
      settlementId: id,
      paymentReference: `ACH-IN-${id}`,
    });
  }
}

async function payCharities(dependencies, time) {
  dependencies.clock.setTime(time);
  const { id } = await createPayoutBatch(dependencies);
  await recordBatchPayment(dependencies, {
    batchId: id,
    paymentReference: `ACH-OUT-${id}`,
  });
}
