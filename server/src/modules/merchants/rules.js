import { calculateDonationCents } from '../donations/rules.js';
import { describeRate } from '../events/rules.js';

const EXAMPLE_PURCHASE_CENTS = 4000;

/** Adds today's rate and a worked example to a row that has today's `multiplier`. */
export function addTodayRate(merchant) {
  const { rateBps, multiplier } = merchant;
  const purchaseCents = EXAMPLE_PURCHASE_CENTS;
  return Object.assign(merchant, describeRate(merchant), {
    isDoubleToday: multiplier > 1,
    example: {
      purchaseCents,
      usualDonationCents: calculateDonationCents({
        purchaseCents,
        rateBps,
        multiplier: 1,
      }),
      todayDonationCents: calculateDonationCents({
        purchaseCents,
        rateBps,
        multiplier,
      }),
    },
  });
}
