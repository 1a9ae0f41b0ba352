import sumBy from 'lodash-es/sumBy.js';
import { insertRow, runInTransaction, updateRow } from '../../lib/database.js';
import { ConflictError } from '../../lib/errors.js';
import { lockMerchant } from '../../lib/locks.js';
import { createCharityTotals } from '../ledger/charity-totals.js';
import { voidDonations } from '../ledger/service.js';
import { getMerchant } from '../merchants/repository.js';
import { notifyDonationsRecorded } from '../notifications/service.js';
import { importChunk } from './chunk-import.js';
import { getFeedImport } from './import-repository.js';
import { loadMatchingContext } from './matching-context.js';
import { parseFeed, readFeed } from './parser.js';
import {
  findPurchaseRefundedByImport,
  voidRefunds,
} from './refund-repository.js';
import { createReport, redactReport, summarizeBySupporter } from './report.js';
import { voidTransactions } from './transaction-repository.js';

/** Imports `body`, CSV text or `{ transactions }`, in one transaction, and returns the report. */
export async function importFeed(
  { pool, clock },
  { merchantId, body, isDryRun = false },
) {
  const merchant = await getMerchant(pool, merchantId);
  const feed = await readFeed(body);
  const { importId, report } = await runInTransaction(
    pool,
    async client => {
      await lockMerchant(client, merchant.id);
      return storeFeed(client, { merchant, feed, now: clock.now() });
    },
    { isDryRun },
  );
  return { importId: isDryRun ? null : importId, ...report };
}

async function storeFeed(client, { merchant, feed, now }) {
  const { id: importId } = await insertRow(client, 'feed_imports', {
    merchantId: merchant.id,
    format: feed.format,
    createdAt: now,
  });
  const report = createReport();
  const importState = {
    merchantId: merchant.id,
    importId,
    now,
    report,
    matchingContext: await loadMatchingContext(client, merchant.id),
    charityTotals: createCharityTotals(),
    donationsById: new Map(),
    latestPurchaseMs: null,
  };
  const { timeZone } = merchant;
  for await (const rows of parseFeed(feed, { timeZone, now, report })) {
    await importChunk(client, importState, rows);
  }

  const donations = [...importState.donationsById.values()];
  report.donationCount = donations.length;
  report.donationCents = sumBy(donations, 'netDonationCents');
  await updateRow(client, 'feed_imports', importId, {
    report: redactReport(report),
    latestPurchaseAt:
      importState.latestPurchaseMs && new Date(importState.latestPurchaseMs),
  });
  const summaries = summarizeBySupporter(donations);
  await importState.charityTotals.saveTotals(client);
  await notifyDonationsRecorded(client, { merchant, summaries, now });
  return { importId, report };
}

/** Reverses an import's donations and frees its feedRefs. Voiding it again changes nothing. */
export function voidFeedImport({ pool, clock }, { importId, reason }) {
  return runInTransaction(pool, async client => {
    const { merchantId } = await getFeedImport(client, importId);
    await lockMerchant(client, merchantId);
    const feedImport = await getFeedImport(client, importId);
    if (feedImport.voidedAt) {
      return feedImport;
    }
    const purchase = await findPurchaseRefundedByImport(client, importId);
    if (purchase) {
      throw new ConflictError(
        'import_has_applied_refunds',
        `Import ${importId} cannot be voided: it refunded feedRef "${purchase.feedRef}" of import ${purchase.importId}`,
      );
    }

    const now = clock.now();
    await voidRefunds(client, importId);
    const donationIds = await voidTransactions(client, importId);
    await voidDonations(client, { donationIds, now });
    const voidFields = { voidedAt: now, voidReason: reason };
    await updateRow(client, 'feed_imports', importId, voidFields);
    return { ...feedImport, ...voidFields };
  });
}
