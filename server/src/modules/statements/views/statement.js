import { formatCents } from '../../../lib/amounts.js';
import { formatDate, getLocalDate } from '../../../lib/dates.js';
import { formatCount } from './format.js';

/** Builds the content that the PDF, the CSV and the email share. `lines` are in date order. */
export function buildStatement({ type, record, lines, operator }) {
  const number = `${type.numberPrefix}-${String(record.id).padStart(6, '0')}`;
  const description = type.describeRecord(record, { number, operator });
  const formatInstant = instant =>
    formatDate(getLocalDate(instant, type.getTimeZone(record)));
  const donationLines = lines.filter(line => line.kind === 'donation');
  const paidStatus = record.paymentReference
    ? `Paid ${formatInstant(record.paidAt)}`
    : 'Nothing to pay';

  return {
    ...description,
    type,
    record,
    lines,
    operator,
    number,
    total: formatCents(record.totalCents),
    details: [
      { label: 'Issued', value: formatInstant(record.issuedAt) },
      { label: 'Purchases', value: formatPeriod(donationLines) },
      {
        label: 'Status',
        value: record.paidAt ? paidStatus : description.unpaidStatus,
      },
      { label: 'Reference', value: record.paymentReference },
    ].filter(detail => detail.value),
    subtotals: [
      {
        label: `Donations (${formatCount(donationLines.length)})`,
        value: formatCents(record.donationCents),
      },
      {
        label: `Credits (${formatCount(lines.length - donationLines.length)})`,
        value: formatCents(-record.creditCents),
      },
    ],
  };
}

function formatPeriod(lines) {
  const boundaryLines = [...lines.slice(0, 1), ...lines.slice(-1)];
  const dates = new Set(boundaryLines.map(line => formatDate(line.localDate)));
  return [...dates].join(' – ');
}
