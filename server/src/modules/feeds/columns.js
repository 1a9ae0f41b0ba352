/** Header aliases by field: our own names, then those of Stripe's payments export. */
export const FEED_CSV_FORMAT = {
  columns: {
    type: ['type'],
    feedRef: ['feedRef', 'id'],
    originalFeedRef: ['originalFeedRef'],
    cardFingerprint: ['cardFingerprint', 'Card Fingerprint'],
    amountDollars: ['amount'],
    amountCents: ['amountCents'],
    refundedDollars: ['Amount Refunded', 'refundedAmount'],
    refundedCents: ['refundedCents'],
    currency: ['currency'],
    occurredAt: [
      'occurredAt',
      'occurredAt (UTC)',
      'Created date (UTC)',
      'Created (UTC)',
      'Created date',
      'Created',
    ],
    status: ['Status'],
    captured: ['Captured'],
  },
  requiredFields: [
    'feedRef',
    'occurredAt',
    ['amountDollars', 'amountCents'],
    // A file of refund rows has originalFeedRef in place of these two.
    ['cardFingerprint', 'originalFeedRef'],
    ['currency', 'originalFeedRef'],
  ],
};

/** The values below are compared without case, spaces and punctuation. */
export const PURCHASE_TYPES = ['purchase', 'charge', 'payment', 'sale'];

export const REFUNDED_STATUSES = [
  'refunded',
  'partiallyrefunded',
  'partialrefund',
];

export const PAID_STATUSES = [
  'paid',
  'succeeded',
  'captured',
  'complete',
  'completed',
  'disputed',
  'refundpending',
  ...REFUNDED_STATUSES,
];

export const UNPAID_STATUSES = [
  'failed',
  'declined',
  'blocked',
  'canceled',
  'cancelled',
  'voided',
  'expired',
  'uncaptured',
  'incomplete',
  'pending',
  'processing',
  'requiresaction',
  'requirescapture',
  'requiresconfirmation',
  'requirespaymentmethod',
];
