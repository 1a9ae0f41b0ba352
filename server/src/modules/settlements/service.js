import { iterateChunks } from '../../lib/chunks.js';
import { runInTransaction } from '../../lib/database.js';
import { ConflictError } from '../../lib/errors.js';
import { lockMerchant } from '../../lib/locks.js';
import { changeDonationStatus } from '../ledger/service.js';
import { notifyDonationsConfirmed } from '../notifications/service.js';
import { enqueueStatementEmails } from '../statements/service.js';
import {
  listBilledDonationIds,
  listDueMerchantIds,
  listSettlementsByIds,
  getSettlement,
  getUnbilledCents,
  insertSettlements,
  markSettlementPaid,
} from './repository.js';

// Each merchant takes an advisory lock, and PostgreSQL's max_locks_per_transaction defaults to 64.
const MERCHANTS_PER_TRANSACTION = 25;

/** Bills one merchant for its unbilled entries. */
export function createSettlement({ pool, clock }, { merchantId }) {
  return runInTransaction(pool, async client => {
    const [settlement] = await issueSettlements(client, {
      merchantIds: [merchantId],
      clock,
    });
    if (!settlement) {
      const unbilledCents = await getUnbilledCents(client, merchantId);
      throw new ConflictError(
        'nothing_due',
        unbilledCents < 0
          ? `Merchant ${merchantId} has a credit of ${-unbilledCents} cents, which carries forward`
          : `Merchant ${merchantId} has no unbilled entries`,
      );
    }
    return settlement;
  });
}

/** Bills every merchant that is due. After a failure, another call bills the rest. */
export async function settleAllMerchants({ pool, clock }) {
  const settlements = [];
  const chunks = iterateChunks(
    await listDueMerchantIds(pool),
    MERCHANTS_PER_TRANSACTION,
  );
  for await (const merchantIds of chunks) {
    const chunkSettlements = await runInTransaction(pool, client =>
      issueSettlements(client, { merchantIds, clock }),
    );
    settlements.push(...chunkSettlements);
  }
  return settlements;
}

/** A settlement that is already paid keeps its first payment. */
export function recordSettlementPayment(
  { pool, clock },
  { settlementId, paymentReference },
) {
  return runInTransaction(pool, async client => {
    const { merchantId } = await getSettlement(client, settlementId);
    await lockMerchant(client, merchantId);
    const now = clock.now();
    const payment = { settlementId, paymentReference, now };
    if (await markSettlementPaid(client, payment)) {
      await confirmDonations(client, { settlementIds: [settlementId], now });
    }
    return getSettlement(client, settlementId);
  });
}

async function issueSettlements(client, { merchantIds, clock }) {
  for (const merchantId of merchantIds) {
    await lockMerchant(client, merchantId);
  }
  const now = clock.now();
  const settlementIds = await insertSettlements(client, { merchantIds, now });
  await enqueueStatementEmails(client, 'settlement', settlementIds);
  const settlements = await listSettlementsByIds(client, settlementIds);
  const paidIds = settlements.filter(row => row.paidAt).map(row => row.id);
  if (paidIds.length > 0) {
    await confirmDonations(client, { settlementIds: paidIds, now });
  }
  return settlements;
}

async function confirmDonations(client, { settlementIds, now }) {
  const donationIds = await changeDonationStatus(client, {
    donationIds: await listBilledDonationIds(client, settlementIds),
    status: 'confirmed',
    now,
  });
  await notifyDonationsConfirmed(client, { donationIds, now });
}
