import { DateTime } from 'luxon';
import { runInTransaction, updateRow } from '../../lib/database.js';
import { lockMerchant } from '../../lib/locks.js';
import { listImportsAwaitingErasure } from './import-repository.js';
import { eraseUnmatchedFingerprints } from './transaction-repository.js';

const FINGERPRINT_RETENTION = { days: 90 };

/** Erases the fingerprints that matched no card, 90 days after their upload. */
async function eraseExpiredFingerprints({ pool, clock }) {
  const now = clock.now();
  const createdBefore = DateTime.fromJSDate(now, { zone: 'utc' })
    .minus(FINGERPRINT_RETENTION)
    .toJSDate();
  const feedImports = await listImportsAwaitingErasure(pool, createdBefore);
  for (const { id, merchantId } of feedImports) {
    await runInTransaction(pool, async client => {
      await lockMerchant(client, merchantId);
      await eraseUnmatchedFingerprints(client, id);
      await updateRow(client, 'feed_imports', id, {
        fingerprintsErasedAt: now,
      });
    });
  }
}

export const tasks = { eraseExpiredFingerprints };

export const schedules = [
  { task: 'eraseExpiredFingerprints', match: '40 * * * *' },
];
