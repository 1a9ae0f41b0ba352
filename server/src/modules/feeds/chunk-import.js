import { recordDonations, refundDonations } from '../ledger/service.js';
import { findRefsStoredWithOtherZeros } from './leading-zeros.js';
import { loadCardholders } from './matching-context.js';
import {
  filterRefundedFeedRefs,
  findRefundedPurchases,
  insertRefunds,
  saveRefundedCents,
} from './refund-repository.js';
import { reportConflict } from './report.js';
import {
  calculateRefundedCents,
  evaluatePurchase,
  listConflictingFields,
} from './rules.js';
import {
  findStoredRows,
  insertTransactions,
} from './transaction-repository.js';

/**
 * Stores one chunk of valid feed rows. It updates the whole import's
 * `report`, `charityTotals`, `donationsById` and `latestPurchaseMs` in `importState`.
 */
export async function importChunk(client, importState, rows) {
  const { purchases, refunds } = await deduplicateRows(
    client,
    importState,
    rows,
  );
  if (purchases.length > 0) {
    await storePurchases(client, importState, purchases);
  }
  if (refunds.length > 0) {
    importState.report.refundCount += await insertRefunds(client, {
      ...importState,
      refunds,
    });
  }
  // A refund may have arrived before its purchase.
  const earlyRefundRefs = await filterRefundedFeedRefs(
    client,
    importState.merchantId,
    purchases.map(purchase => purchase.feedRef),
  );
  const feedRefs = new Set([
    ...earlyRefundRefs,
    ...refunds.map(refund => refund.originalFeedRef),
  ]);
  if (feedRefs.size > 0) {
    await applyRefunds(client, importState, [...feedRefs]);
  }
}

/** Returns the new purchases, and the refunds that `rows` report in either form. */
async function deduplicateRows(client, { merchantId, report }, rows) {
  const feedRefs = rows.map(row => row.feedRef);
  const storedRows = await findStoredRows(client, merchantId, feedRefs);
  const earlierRows = new Map(storedRows.map(row => [row.feedRef, row]));
  const renumberedRefs = await findRefsStoredWithOtherZeros(
    client,
    merchantId,
    rows,
  );
  const newRows = [];
  const consistentRows = [];

  for (const row of rows) {
    const earlierRow = earlierRows.get(row.feedRef);
    if (!earlierRow && renumberedRefs.has(row.feedRef)) {
      reportConflict(report, row, ['feedRef']);
      continue;
    }
    if (!earlierRow) {
      earlierRows.set(row.feedRef, row);
      newRows.push(row);
    }
    const fields = earlierRow ? listConflictingFields(row, earlierRow) : [];
    if (fields.length === 0) {
      consistentRows.push(row);
    } else {
      reportConflict(report, row, fields);
    }
  }
  report.storedCount += newRows.length;
  report.duplicateCount += rows.length - newRows.length;

  return {
    purchases: newRows.filter(row => row.type === 'purchase'),
    refunds: [
      ...newRows.filter(row => row.type === 'refund'),
      ...listCumulativeRefunds(consistentRows),
    ],
  };
}

/** Returns the highest `refundedCents` of each purchase in `rows`, as a refund with no feedRef. */
function listCumulativeRefunds(rows) {
  const refunds = new Map();
  for (const { feedRef, refundedCents, occurredAtMs } of rows) {
    if (refundedCents > (refunds.get(feedRef)?.amountCents ?? 0)) {
      refunds.set(feedRef, {
        originalFeedRef: feedRef,
        amountCents: refundedCents,
        occurredAtMs,
      });
    }
  }
  return [...refunds.values()];
}

async function storePurchases(client, importState, purchases) {
  importState.latestPurchaseMs = Math.max(
    importState.latestPurchaseMs ?? 0,
    ...purchases.map(purchase => purchase.occurredAtMs),
  );
  await loadCardholders(client, importState.matchingContext, purchases);
  const evaluations = purchases.map(purchase =>
    evaluatePurchase(purchase, importState.matchingContext),
  );
  const transactionIds = await insertTransactions(client, {
    ...importState,
    purchases,
    evaluations,
  });

  const donations = [];
  evaluations.forEach(({ donation, unqualifiedReason }, index) => {
    if (donation) {
      donation.transactionId = transactionIds.get(purchases[index].feedRef);
      donations.push(donation);
    } else {
      importState.report.unqualifiedCounts[unqualifiedReason] += 1;
    }
  });
  if (donations.length > 0) {
    await storeDonations(client, importState, donations);
  }
}

async function storeDonations(client, importState, donations) {
  const donationIds = await recordDonations(client, {
    ...importState,
    donations,
  });
  for (const donation of donations) {
    donation.id = donationIds.get(donation.transactionId);
    donation.refundedCents = 0;
    donation.netDonationCents = donation.donationCents;
    importState.donationsById.set(donation.id, donation);
  }
}

async function applyRefunds(client, importState, feedRefs) {
  const stored = await findRefundedPurchases(
    client,
    importState.merchantId,
    feedRefs,
  );
  const purchases = stored.flatMap(purchase => {
    const refundedCents = calculateRefundedCents(purchase);
    return refundedCents > purchase.refundedCents
      ? [{ ...purchase, refundedCents }]
      : [];
  });
  if (purchases.length === 0) {
    return;
  }
  await saveRefundedCents(client, purchases);

  const refundedCentsById = new Map(
    purchases
      .filter(purchase => purchase.donationId !== null)
      .map(purchase => [purchase.donationId, purchase.refundedCents]),
  );
  const changes = await refundDonations(client, {
    ...importState,
    refundedCentsById,
  });
  for (const { id, refundedCents, netDonationCents } of changes) {
    if (importState.donationsById.has(id)) {
      Object.assign(importState.donationsById.get(id), {
        refundedCents,
        netDonationCents,
      });
    }
  }
}
