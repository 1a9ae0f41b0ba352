import { formatDate } from '../../lib/dates.js';
import { getPayoutRecord, listPayoutLines } from './repository.js';
import { formatTaxId } from './views/format.js';
import {
  AMOUNT_COLUMNS,
  buildTable,
  COUNT_COLUMN,
  groupLines,
  groupLinesByParty,
} from './views/tables.js';

// A charity has no time zone, and US bank transfers are dated in Eastern time.
const PAYOUT_TIME_ZONE = 'America/New_York';

const defineColumns = (header, formatLine) => [
  { header, formatLine },
  COUNT_COLUMN,
  ...AMOUNT_COLUMNS,
];

export const PAYOUT_STATEMENT = {
  table: 'payouts',
  numberPrefix: 'P',
  getRecord: getPayoutRecord,
  listLines: listPayoutLines,
  getTimeZone: () => PAYOUT_TIME_ZONE,

  describeRecord: (record, context) => ({
    title: 'Payout statement',
    recipientLabel: 'Payable to',
    recipientDetails: [
      record.alternateName,
      [record.city, record.state].filter(Boolean).join(', '),
      `Tax ID ${formatTaxId(record.taxId)}`,
    ].filter(Boolean),
    totalLabel: 'Payout amount',
    unpaidStatus: 'Payment on its way',
    paragraphs: [describeSource(record), describePayment(record, context)],
    note: 'The merchants are the donors, and supporters stay anonymous. Credits take back the donation on a purchase that was refunded or voided, even if it was part of an earlier payout.',
  }),

  buildTables: lines => [
    buildTable({
      title: 'By merchant',
      groups: groupLinesByParty(lines),
      columns: defineColumns('Merchant', line => line.partyName),
    }),
    buildTable({
      title: 'By month',
      groups: groupLines(lines, line => line.localDate.slice(0, 7)),
      columns: defineColumns('Month of purchase', line =>
        formatDate(line.localDate, 'MMMM y'),
      ),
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
