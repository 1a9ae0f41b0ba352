import { findPayoutRecord, listPayoutLines } from './repository.js';
import { formatTaxId } from './views/format.js';
import {
  AMOUNT_COLUMNS,
  buildPartyTable,
  buildTable,
  COUNT_COLUMN,
  DATE_COLUMN,
  groupLines,
} from './views/tables.js';

// A charity has no time zone, and US bank transfers are dated in Eastern time.
const PAYOUT_TIME_ZONE = 'America/New_York';

export const PAYOUT_STATEMENT = {
  entityName: 'Payout',
  table: 'payouts',
  numberPrefix: 'P',
  findRecord: findPayoutRecord,
  listLines: listPayoutLines,
  getTimeZone: () => PAYOUT_TIME_ZONE,

  describeRecord: (record, context) => ({
    title: 'Payout statement',
    recipientLabel: 'Payable to',
    recipientDetails: [
      [record.city, record.state].filter(Boolean).join(', '),
      `Tax ID ${formatTaxId(record.taxId)}`,
    ],
    totalLabel: 'Payout amount',
    unpaidStatus: 'Payment on its way',
    paragraphs: [describeSource(record), describePayment(record, context)],
    footnote:
      'The merchants are the donors, and supporters stay anonymous. Credits take back the donation on a purchase that was refunded or voided, also where it was part of an earlier payout.',
  }),

  buildTables: lines => [
    buildPartyTable(lines, { title: 'By merchant', header: 'Merchant' }),
    buildTable({
      title: 'By day',
      groups: groupLines(lines, line => line.localDate),
      columns: [DATE_COLUMN, COUNT_COLUMN, ...AMOUNT_COLUMNS],
    }),
  ],

  csvColumns: [
    { key: 'charityName', header: 'Charity' },
    { key: 'merchantName', header: 'Merchant' },
  ],
  getCsvFields: (record, line) => ({
    charityName: record.charityName,
    merchantName: line.partyName,
  }),
};

function describeSource({ charityId, payeeCharityId, charityName }) {
  return charityId === payeeCharityId
    ? 'Local merchants gave these donations when your supporters shopped with them.'
    : `Local merchants gave these donations to ${charityName}. You receive them as its successor.`;
}

function describePayment({ totalCents, paidAt }, { operator }) {
  if (totalCents === 0) {
    return 'This statement comes to zero, so no payment is made.';
  }
  return paidAt
    ? `${operator.name} has sent this payment.`
    : `${operator.name} is sending the payment. There is nothing you need to do.`;
}
