import { runInTransaction } from '../../lib/database.js';
import { NotFoundError } from '../../lib/errors.js';
import { enqueueJob, enqueueJobs } from '../../lib/jobs.js';
import { lockUser, lockUserIfExists } from '../users/repository.js';
import {
  deleteUserCustomers,
  deleteUserSetups,
  insertDetachRequest,
} from './provider-repository.js';
import {
  deleteUserCards,
  findLinkedCard,
  findUserCard,
  markCardRemoved,
} from './repository.js';

/** The card stops earning at the commit, and a job detaches it. Repeating it changes nothing. */
export function removeCard({ pool, clock }, { userId, cardId }) {
  return runInTransaction(pool, async client => {
    await lockUser(client, userId);
    const card = await findUserCard(client, { userId, cardId });
    if (!card) {
      throw new NotFoundError('Card', cardId);
    }
    if (card.status === 'removed') {
      return;
    }
    const now = clock.now();
    await markCardRemoved(client, { cardId, now });
    await requestDetach(client, card.providerPaymentMethodId, now);
  });
}

export function detachUnlessLinked({ pool, clock }, params) {
  return runInTransaction(pool, async client => {
    await lockUserIfExists(client, params.userId);
    if (!(await findLinkedCard(client, params))) {
      await requestDetach(client, params.paymentMethodId, clock.now());
    }
  });
}

/** Deletes the card data of `userId`, whose row the caller has locked, and enqueues the provider calls. */
export async function deleteUserCardData(client, { userId, now }) {
  for (const paymentMethodId of await deleteUserCards(client, userId)) {
    await requestDetach(client, paymentMethodId, now);
  }
  const setups = await deleteUserSetups(client, userId);
  await enqueueJobs(client, 'closeCardSetup', setups);
  const customers = await deleteUserCustomers(client, userId);
  await enqueueJobs(client, 'deletePaymentCustomer', customers);
}

/** The caller holds the lock of the payment method's user. */
export async function requestDetach(client, paymentMethodId, now) {
  if (await insertDetachRequest(client, { paymentMethodId, now })) {
    await enqueueJob(client, 'detachPaymentMethod', { paymentMethodId });
  }
}
