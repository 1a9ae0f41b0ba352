import { formatDate } from '../../lib/dates.js';
import { convertBpsToPercent, formatRate } from '../../lib/rates.js';
import { getEffectiveRateBps } from '../donations/rules.js';
import { getSettlementRecord, listSettlementLines } from './repository.js';
import { formatTaxId } from './views/format.js';
import {
  AMOUNT_COLUMNS,
  buildTable,
  COUNT_COLUMN,
  defineCentsColumn,
  groupLines,
  groupLinesByParty,
  NET_COLUMN,
} from './views/tables.js';

function formatLineRate(line) {
  const rate = formatRate(getEffectiveRateBps(line));
  return line.multiplier > 1 ? `${rate} (${line.multiplier}×)` : rate;
}

const CHARITY_COLUMNS = [
  { header: 'Charity', formatLine: line => line.partyName },
  { header: 'Tax ID', width: 80, formatLine: line => formatTaxId(line.taxId) },
  COUNT_COLUMN,
  NET_COLUMN,
];

const DAY_COLUMNS = [
  { header: 'Purchase date', formatLine: line => formatDate(line.localDate) },
  { header: 'Rate', width: 58, formatLine: formatLineRate },
  COUNT_COLUMN,
  defineCentsColumn('Sales', totals => totals.purchaseCents),
  ...AMOUNT_COLUMNS,
];

/** No line names its charity: the merchant could tell which cause a customer supports. */
export const SETTLEMENT_STATEMENT = {
  table: 'settlements',
  numberPrefix: 'S',
  getRecord: getSettlementRecord,
  listLines: listSettlementLines,
  getTimeZone: record => record.timeZone,

  describeRecord: (record, context) => ({
    title: 'Merchant statement',
    recipientLabel: 'Billed to',
    recipientDetails: [record.address],
    totalLabel: record.paymentReference ? 'Amount paid' : 'Amount due',
    unpaidStatus: 'Payment due',
    paragraphs: [
      'Thank you for giving back to the charities that your customers care about.',
      describePayment(record, context),
    ],
    note: 'Each donation is rounded down to the cent, and no rate exceeds 5%, double-donation days (2×) included. Credits return the donation on a purchase that was refunded or voided. This statement is not a tax receipt.',
  }),

  buildTables: lines => [
    buildTable({
      title: 'By charity',
      groups: groupLinesByParty(lines),
      columns: CHARITY_COLUMNS,
    }),
    buildTable({
      title: 'By day',
      groups: groupLines(
        lines,
        line => `${line.localDate} ${line.rateBps} ${line.multiplier}`,
      ),
      columns: DAY_COLUMNS,
    }),
  ],

  csvColumns: [
    { key: 'merchantName', header: 'Merchant' },
    { key: 'purchaseCents', header: 'Purchase (USD)', isCents: true },
    { key: 'ratePercent', header: 'Rate (%)' },
  ],
  // A credit repeats no purchase amount, so that the column sums to the sales.
  getCsvFields: (record, line) => ({
    merchantName: record.recipientName,
    purchaseCents: line.kind === 'donation' ? line.purchaseCents : null,
    ratePercent: convertBpsToPercent(getEffectiveRateBps(line)),
  }),
};

function describePayment({ totalCents, paidAt }, { number, operator }) {
  if (totalCents === 0) {
    return 'This statement comes to zero, so there is nothing to pay.';
  }
  return paidAt
    ? 'We have received your payment for this statement.'
    : `Please pay the amount due to ${operator.name} and quote ${number} with your payment.`;
}
