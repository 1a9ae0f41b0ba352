import { insertRow, runInTransaction, updateRow } from '../../lib/database.js';
import { InvalidRequestError } from '../../lib/errors.js';
import { DuplicateExternalIdError } from '../../lib/external-ids.js';
import { lockMerchant } from '../../lib/locks.js';
import { getMerchant, setHistoryTime } from './repository.js';
import {
  findTimeZoneError,
  loadTimeZoneNames,
  resolveTimeZone,
} from './time-zones.js';

export async function createMerchant({ pool, clock }, fields) {
  const { id } = await insertRow(pool, 'merchants', {
    ...fields,
    timeZone: await resolveValidTimeZone(pool, fields),
    createdAt: clock.now(),
  }).catch(error => throwConstraintRefusal(error, fields));
  return getMerchant(pool, id);
}

export function updateMerchant({ pool, clock }, { merchantId, fields }) {
  return runInTransaction(pool, async client => {
    await lockMerchant(client, merchantId);
    await setHistoryTime(client, clock.now());
    const existing = await getMerchant(client, merchantId);
    await updateRow(client, 'merchants', merchantId, {
      ...fields,
      timeZone: await resolveValidTimeZone(client, fields, existing),
    }).catch(error => throwConstraintRefusal(error, fields));
    return getMerchant(client, merchantId);
  });
}

async function resolveValidTimeZone(db, fields, existing) {
  const timeZone = resolveTimeZone(fields, existing);
  const error = findTimeZoneError(timeZone, await loadTimeZoneNames(db));
  if (error) {
    throw new InvalidRequestError(error.message);
  }
  return timeZone;
}

function throwConstraintRefusal(error, { externalId }) {
  if (error.constraint === 'merchants_external_id_key') {
    throw new DuplicateExternalIdError('merchant', externalId);
  }
  throw error;
}
