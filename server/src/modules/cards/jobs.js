import { runInTransaction } from '../../lib/database.js';
import { enqueueJobs } from '../../lib/jobs.js';
import {
  notifyCardsExpired,
  notifyCardsExpiring,
} from '../notifications/service.js';
import {
  deleteExpiredDetachRequests,
  deleteExpiredSetups,
} from './provider-repository.js';
import { detachUnlessLinked } from './removal-service.js';
import { markCardsExpired, markCardsReminded } from './repository.js';
import { EXPIRY_REMINDER_DAYS, getEarliestLocalDate } from './rules.js';

export const tasks = {
  detachPaymentMethod: ({ paymentProvider }, { paymentMethodId }) =>
    paymentProvider.detachPaymentMethod(paymentMethodId),

  deletePaymentCustomer: ({ paymentProvider }, { customerId }) =>
    paymentProvider.deleteCustomer(customerId),

  /** Detaches a card that the form attached and that the app never posted. */
  async closeCardSetup(dependencies, { userId, setupId }) {
    const paymentMethodId =
      await dependencies.paymentProvider.closeSetup(setupId);
    if (paymentMethodId) {
      await detachUnlessLinked(dependencies, { userId, paymentMethodId });
    }
  },

  async closeExpiredCardSetups({ pool, clock }) {
    await runInTransaction(pool, async client => {
      const setups = await deleteExpiredSetups(client, clock.now());
      await enqueueJobs(client, 'closeCardSetup', setups);
    });
    await deleteExpiredDetachRequests(pool, clock.now());
  },

  /** Covers every date up to `payload.date`, so one run catches up after downtime. */
  async expireCards({ pool, clock }, payload) {
    const now = clock.now();
    const { date = getEarliestLocalDate(now) } = payload;
    await runInTransaction(pool, async client => {
      const cardIds = await markCardsExpired(client, date);
      await notifyCardsExpired(client, { cardIds, now });
    });
    await runInTransaction(pool, async client => {
      const dayCount = EXPIRY_REMINDER_DAYS;
      const cardIds = await markCardsReminded(client, { date, dayCount });
      await notifyCardsExpiring(client, { cardIds, now });
    });
  },
};

export const schedules = [
  { task: 'closeExpiredCardSetups', match: '*/15 * * * *' },
  {
    // 01:05 in Honolulu, 00:05 in American Samoa.
    task: 'expireCards',
    match: '5 11 * * *',
    options: { backfillPeriod: 24 * 60 * 60 * 1000 },
  },
];
