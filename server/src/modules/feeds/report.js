import groupBy from 'lodash-es/groupBy.js';
import maxBy from 'lodash-es/maxBy.js';
import sumBy from 'lodash-es/sumBy.js';
import { MAX_REPORT_ENTRY_COUNT } from '../../lib/uploads.js';
import { getEffectiveRateBps } from '../donations/rules.js';
import { UNQUALIFIED_REASONS } from './rules.js';

export function createReport() {
  return {
    rowCount: 0,
    storedCount: 0,
    donationCount: 0,
    donationCents: 0,
    refundCount: 0,
    duplicateCount: 0,
    conflictCount: 0,
    skippedCount: 0,
    errorCount: 0,
    unqualifiedCounts: Object.fromEntries(
      UNQUALIFIED_REASONS.map(reason => [reason, 0]),
    ),
    conflicts: [],
    errors: [],
  };
}

export function reportRowError(report, { rowNumber }, { field, message }) {
  report.errorCount += 1;
  if (report.errors.length < MAX_REPORT_ENTRY_COUNT) {
    report.errors.push({ rowNumber, field, message });
  }
}

export function reportConflict(report, row, fields) {
  report.conflictCount += 1;
  if (report.conflicts.length < MAX_REPORT_ENTRY_COUNT) {
    report.conflicts.push({
      rowNumber: row.rowNumber,
      feedRef: row.feedRef,
      fields,
      message: `${describeConflict(fields)}; the earlier row is kept`,
    });
  }
}

function describeConflict(fields) {
  return fields.includes('feedRef')
    ? 'An earlier row has this amount and feedRef, apart from leading zeros, which spreadsheets drop'
    : `An earlier row with this feedRef differs in ${fields.join(', ')}`;
}

/** The stored report omits received values: in a misaligned row, any may be a fingerprint. */
export function redactReport(report) {
  const errors = report.errors.map(error => ({
    ...error,
    message: error.message.split(', received ')[0],
  }));
  return { ...report, errors };
}

/** Returns one summary for each supporter who raised at least a cent with `donations`. */
export function summarizeBySupporter(donations) {
  const earningDonations = donations.filter(
    donation => donation.netDonationCents > 0,
  );
  return Object.values(groupBy(earningDonations, 'userId')).map(group => {
    const latest = maxBy(group, 'occurredAtMs');
    return {
      userId: latest.userId,
      donationCount: group.length,
      donationCents: sumBy(group, 'netDonationCents'),
      purchaseCents:
        sumBy(group, 'purchaseCents') - sumBy(group, 'refundedCents'),
      donationId: latest.id,
      charityId: latest.charityId,
      effectiveRateBps: getEffectiveRateBps(latest),
      hasSeveralCharities: group.some(
        donation => donation.charityId !== latest.charityId,
      ),
    };
  });
}
