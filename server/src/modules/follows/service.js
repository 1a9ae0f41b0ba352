import { runInTransaction } from '../../lib/database.js';
import { NotFoundError } from '../../lib/errors.js';
import { lockUser } from '../users/repository.js';
import { insertFollow } from './repository.js';

export function followMerchant({ pool, clock }, { userId, merchantId }) {
  return runInTransaction(pool, async client => {
    // The lock keeps a concurrent account deletion from leaving this row behind.
    await lockUser(client, userId);
    const follow = { userId, merchantId, now: clock.now() };
    if (!(await insertFollow(client, follow))) {
      throw new NotFoundError('Merchant', merchantId);
    }
  });
}
