import { runInTransaction } from '../../lib/database.js';
import { revokeUserAccess } from '../auth/repository.js';
import { deleteUserCardData } from '../cards/removal-service.js';
import { deleteUserCharities } from '../charities/supported-repository.js';
import { deleteUserClaims } from '../claims/repository.js';
import { eraseUserFingerprints } from '../feeds/transaction-repository.js';
import { deleteUserFollows } from '../follows/repository.js';
import { anonymizeDonations } from '../ledger/repository.js';
import { deleteUserNotifications } from '../notifications/service.js';
import { eraseUser, lockUserForDeletion } from '../users/repository.js';

/**
 * Erases the account in one transaction. Jobs call the payment provider after
 * the commit, so an outage there does not block the deletion.
 */
export function deleteAccount({ pool, clock }, { userId }) {
  return runInTransaction(pool, async client => {
    await lockUserForDeletion(client, userId);
    const now = clock.now();

    await anonymizeDonations(client, userId);
    // Claims and transactions reference cards, so they are handled before the cards.
    await deleteUserClaims(client, userId);
    await eraseUserFingerprints(client, userId);
    await deleteUserCardData(client, { userId, now });

    await deleteUserCharities(client, userId);
    await deleteUserFollows(client, userId);
    await deleteUserNotifications(client, userId);
    await revokeUserAccess(client, userId);
    await eraseUser(client, { userId, now });
  });
}
