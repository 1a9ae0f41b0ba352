import { runInTransaction } from '../../lib/database.js';
import { ConflictError } from '../../lib/errors.js';
import { acquireLock } from '../../lib/locks.js';
import { changeDonationStatus } from '../ledger/service.js';
import { notifyDonationsPaidOut } from '../notifications/service.js';
import { enqueueStatementEmails } from '../statements/service.js';
import {
  listPaidOutDonationIds,
  getPayoutBatch,
  insertPayoutBatch,
  markBatchPaid,
} from './repository.js';

const PAYOUT_LOCK_NAME = 'payouts';

/** Issues one payout for each charity that has a balance and a payee. */
export function createPayoutBatch({ pool, clock }) {
  return runInTransaction(pool, async client => {
    await acquireLock(client, PAYOUT_LOCK_NAME);
    const now = clock.now();
    const batchId = await insertPayoutBatch(client, now);
    if (!batchId) {
      throw new ConflictError(
        'nothing_due',
        'No charity has a payable balance; GET /admin/reconciliation/charities shows what is pending or held',
      );
    }
    const batch = await getPayoutBatch(client, batchId);
    const payoutIds = batch.payouts.map(payout => payout.id);
    await enqueueStatementEmails(client, 'payout', payoutIds);
    await markDonationsPaidOut(client, { batchId, now });
    return batch;
  });
}

/** A batch that is already paid keeps its first payment. */
export function recordBatchPayment(
  { pool, clock },
  { batchId, paymentReference },
) {
  return runInTransaction(pool, async client => {
    await acquireLock(client, PAYOUT_LOCK_NAME);
    const now = clock.now();
    if (await markBatchPaid(client, { batchId, paymentReference, now })) {
      await markDonationsPaidOut(client, { batchId, now });
    }
    return getPayoutBatch(client, batchId);
  });
}

async function markDonationsPaidOut(client, { batchId, now }) {
  const donationIds = await changeDonationStatus(client, {
    donationIds: await listPaidOutDonationIds(client, batchId),
    status: 'paid_out',
    now,
  });
  await notifyDonationsPaidOut(client, { donationIds, now });
}
