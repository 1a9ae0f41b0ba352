import { insertRow, runInTransaction } from '../../lib/database.js';
import { getLocalDate } from '../../lib/dates.js';
import { ConflictError, NotFoundError } from '../../lib/errors.js';
import { lockUser } from '../users/repository.js';
import { lockCharityForShare } from './repository.js';
import {
  deleteSupportedCharity,
  findSupportedCharities,
  getSupportStatus,
  startActivePeriod,
} from './supported-repository.js';

const MAX_SUPPORTED_CHARITIES = 10;
// The default year changes only when it has ended in every state.
const DEFAULT_YEAR_TIME_ZONE = 'Pacific/Honolulu';

export function listSupportedCharities({ pool, clock }, { userId, year }) {
  return findSupportedCharities(pool, {
    userId,
    year: year ?? getLocalDate(clock.now(), DEFAULT_YEAR_TIME_ZONE).slice(0, 4),
  });
}

/** Returns false when the user already supports `charityId`. */
export function addSupportedCharity({ pool, clock }, { userId, charityId }) {
  return runInTransaction(pool, async client => {
    const status = await lockSupportStatus(client, { userId, charityId });
    if (status.isSupported) {
      return false;
    }
    await assertCharityOpen(client, charityId);
    if (status.supportedCount >= MAX_SUPPORTED_CHARITIES) {
      throw new ConflictError(
        'charity_limit_reached',
        `You can support up to ${MAX_SUPPORTED_CHARITIES} charities. Remove one to add another.`,
      );
    }
    const now = clock.now();
    await insertRow(client, 'supported_charities', {
      userId,
      charityId,
      addedAt: now,
    });
    if (!status.hasActiveCharity) {
      await startActivePeriod(client, { userId, charityId, now });
    }
    return true;
  });
}

export function removeSupportedCharity({ pool }, { userId, charityId }) {
  return runInTransaction(pool, async client => {
    const status = await lockSupportStatus(client, { userId, charityId });
    if (!status.isSupported) {
      throw new NotFoundError('Charity', charityId);
    }
    if (status.isActive) {
      throw new ConflictError(
        'charity_is_active',
        status.supportedCount === 1
          ? 'This is your only charity. Add another before removing it.'
          : 'Make another charity active before removing this one.',
      );
    }
    await deleteSupportedCharity(client, { userId, charityId });
  });
}

/** Reads `clock` after taking the locks, so that concurrent switches stay in order. */
export async function setActiveCharity(client, { userId, charityId, clock }) {
  const status = await lockSupportStatus(client, { userId, charityId });
  if (status.isActive) {
    return;
  }
  await assertCharityOpen(client, charityId);
  if (!status.isSupported) {
    throw new ConflictError(
      'charity_not_supported',
      'Add this charity to your list before making it active.',
    );
  }
  await startActivePeriod(client, { userId, charityId, now: clock.now() });
}

async function lockSupportStatus(client, { userId, charityId }) {
  await lockUser(client, userId);
  return getSupportStatus(client, { userId, charityId });
}

async function assertCharityOpen(client, charityId) {
  const charity = await lockCharityForShare(client, charityId);
  if (!charity.active) {
    throw new ConflictError(
      'charity_closed',
      `${charity.name} is no longer accepting donations. Choose another charity.`,
    );
  }
}
