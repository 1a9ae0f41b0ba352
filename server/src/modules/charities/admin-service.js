import { insertRow, runInTransaction, updateRow } from '../../lib/database.js';
import {
  ConflictError,
  formatValue,
  InvalidRequestError,
} from '../../lib/errors.js';
import { DuplicateExternalIdError } from '../../lib/external-ids.js';
import { notifyCharitiesClosed } from '../notifications/service.js';
import { findPostalCode } from '../postal/lookup.js';
import { getAdminCharity, lockCharityForUpdate } from './repository.js';

export async function createCharity({ pool, clock }, fields) {
  const { id } = await insertRow(pool, 'charities', {
    ...fields,
    ...getLocationFields(fields.postalCode),
    createdAt: clock.now(),
  }).catch(error => throwConstraintRefusal(error, fields));
  return getAdminCharity(pool, id);
}

export function updateCharity({ pool, clock }, { charityId, fields }) {
  return runInTransaction(pool, async client => {
    const charity = await lockCharityForUpdate(client, charityId);
    await updateRow(client, 'charities', charityId, {
      ...fields,
      ...getLocationFields(fields.postalCode),
    }).catch(error => throwConstraintRefusal(error, fields));
    if (charity.active && fields.active === false) {
      await notifyCharitiesClosed(client, {
        charityIds: [charity.id],
        now: clock.now(),
      });
    }
    return getAdminCharity(client, charityId);
  });
}

/** An undefined `postalCode` keeps the coordinates, and null clears them. */
function getLocationFields(postalCode) {
  if (!postalCode) {
    return { lat: postalCode, lng: postalCode };
  }
  const location = findPostalCode(postalCode);
  if (!location) {
    throw new InvalidRequestError(
      `postalCode must be a US postal code, received ${formatValue(postalCode)}`,
    );
  }
  const { lat, lng } = location;
  return { postalCode: location.postalCode, lat, lng };
}

function throwConstraintRefusal(error, { externalId, successorCharityId }) {
  switch (error.constraint) {
    case 'charities_external_id_key':
      throw new DuplicateExternalIdError('charity', externalId);
    case 'charities_successor_charity_id_fkey':
      throw new InvalidRequestError(
        `successorCharityId must be the id of a charity, received ${formatValue(successorCharityId)}`,
      );
    case 'charities_successor_cycle':
      throw new ConflictError(
        'successor_cycle',
        `successorCharityId ${formatValue(successorCharityId)} would make this charity its own successor`,
      );
    default:
      throw error;
  }
}
