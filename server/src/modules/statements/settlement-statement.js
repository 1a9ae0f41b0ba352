import { getEffectiveRateBps } from '../donations/rules.js';
import { findSettlementRecord, listSettlementLines } from './repository.js';
import { formatTaxId } from './views/format.js';
import {
  AMOUNT_COLUMNS,
  buildPartyTable,
  buildTable,
  COUNT_COLUMN,
  DATE_COLUMN,
  defineCentsColumn,
  groupLines,
} from './views/tables.js';

const getRatePercent = line => getEffectiveRateBps(line) / 100;

const TAX_ID_COLUMN = {
  header: 'Tax ID',
  width: 68,
  formatLine: line => formatTaxId(line.taxId),
};

const RATE_COLUMN = {
  header: 'Rate',
  width: 62,
  formatLine: line =>
    `${getRatePercent(line)}%${line.multiplier > 1 ? ` (${line.multiplier}×)` : ''}`,
};

/** No line names its charity: the merchant could tell which cause a customer supports. */
export const SETTLEMENT_STATEMENT = {
  entityName: 'Settlement',
  table: 'settlements',
  numberPrefix: 'S',
  findRecord: findSettlementRecord,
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
    footnote:
      'Each donation is rounded down to the cent, and no rate exceeds 5%, double-donation days (2×) included. Credits return the donation on a purchase that was refunded or voided. This statement is not a tax receipt.',
  }),

  buildTables: lines => [
    buildPartyTable(lines, {
      title: 'By charity',
      header: 'Charity',
      extraColumns: [TAX_ID_COLUMN],
    }),
    buildTable({
      title: 'By day',
      groups: groupLines(
        lines,
        line => `${line.localDate} ${line.rateBps} ${line.multiplier}`,
      ),
      columns: [
        DATE_COLUMN,
        RATE_COLUMN,
        {
          ...defineCentsColumn('Sales', totals => totals.purchaseCents),
          width: 84,
        },
        COUNT_COLUMN,
        ...AMOUNT_COLUMNS,
      ],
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
    ratePercent: getRatePercent(line),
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
