import { DateTime } from 'luxon';
import { createCsvStream } from '../../lib/csv-writer.js';
import { convertBpsToPercent } from '../../lib/rates.js';

const STATUS_LABELS = {
  pending: 'Pending',
  confirmed: 'Confirmed',
  paid_out: 'Paid out',
  reversed: 'Reversed',
};

const COLUMNS = [
  { key: 'localDate', header: 'Date' },
  { key: 'localTime', header: 'Time' },
  { key: 'merchantName', header: 'Merchant' },
  { key: 'charityName', header: 'Charity' },
  { key: 'purchaseCents', header: 'Purchase (USD)', isCents: true },
  { key: 'refundedCents', header: 'Refunded (USD)', isCents: true },
  { key: 'ratePercent', header: 'Rate applied (%)' },
  { key: 'doubleDayLabel', header: 'Double day' },
  { key: 'netDonationCents', header: 'Donation (USD)', isCents: true },
  { key: 'statusLabel', header: 'Status' },
  { key: 'reference', header: 'Reference' },
];

/** The donation column is net of refunds, so it sums to the total that the app shows. */
export function createDonationCsvStream(donations) {
  return createCsvStream(COLUMNS, donations.map(buildCsvRow));
}

function buildCsvRow(donation) {
  const { occurredAt, merchantTimeZone: zone } = donation;
  return {
    ...donation,
    localTime: DateTime.fromJSDate(occurredAt, { zone }).toFormat('HH:mm'),
    ratePercent: convertBpsToPercent(donation.effectiveRateBps),
    doubleDayLabel: donation.multiplier > 1 ? 'Yes' : 'No',
    statusLabel: STATUS_LABELS[donation.status],
  };
}
