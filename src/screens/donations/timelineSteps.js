import { addDays } from 'date-fns/addDays';

const TYPICAL_SETTLEMENT_DAYS = 7;

const UPCOMING_STATUSES = {
  pending: ['confirmed', 'paid_out'],
  confirmed: ['paid_out'],
  paid_out: [],
  reversed: [],
};

/** Returns the key of the entry's title and description under `timeline` in the strings. */
const getStepType = ({ cause, status, refundedCents }, { purchaseCents }) => {
  if (cause !== 'refund') {
    return cause;
  }
  if (status !== 'reversed') {
    return 'partialRefund';
  }
  return refundedCents === purchaseCents ? 'fullRefund' : 'refundBelowMinimum';
};

/** Returns the donation's history, then the statuses that it has yet to reach. */
export const buildTimelineSteps = (donation, now) => {
  const typicalSettlementAt = addDays(
    donation.createdAt,
    TYPICAL_SETTLEMENT_DAYS,
  );
  return [
    ...donation.statusHistory.map(entry => ({
      ...entry,
      type: getStepType(entry, donation),
    })),
    ...UPCOMING_STATUSES[donation.status].map(status => ({
      status,
      isUpcoming: true,
      expectedAt:
        status === 'confirmed' && typicalSettlementAt > now
          ? typicalSettlementAt
          : undefined,
    })),
  ];
};
