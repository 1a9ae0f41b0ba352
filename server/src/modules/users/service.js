import { runInTransaction } from '../../lib/database.js';
import { setActiveCharity } from '../charities/service.js';
import { findPostalCode, getPostalCode } from '../postal/lookup.js';
import {
  DeletedUserError,
  findUser,
  lockUser,
  updateUser,
} from './repository.js';

const CURRENCY_BY_COUNTRY = { US: 'USD' };

export async function getProfile(db, userId) {
  const user = await findUser(db, userId);
  if (!user) {
    throw new DeletedUserError();
  }
  return {
    ...user,
    city: findPostalCode(user.postalCode)?.city ?? null,
    currency: CURRENCY_BY_COUNTRY[user.countryCode],
  };
}

/** Applies all of `changes` or none, and returns the profile. */
export async function updateProfile({ pool, clock }, { userId, changes }) {
  const { displayName, postalCode, activeCharityId } = changes;
  const homeFields = postalCode === undefined ? {} : getHomeFields(postalCode);
  return runInTransaction(pool, async client => {
    const user = await lockUser(client, userId);
    await updateUser(client, userId, {
      ...homeFields,
      displayName: displayName?.trim() ?? user.displayName,
    });
    if (activeCharityId) {
      const params = { userId, charityId: activeCharityId, clock };
      await setActiveCharity(client, params);
    }
    return getProfile(client, userId);
  });
}

function getHomeFields(code) {
  if (code === null) {
    return { postalCode: null, homeLat: null, homeLng: null };
  }
  const { postalCode, lat, lng } = getPostalCode(code);
  return { postalCode, homeLat: lat, homeLng: lng };
}
