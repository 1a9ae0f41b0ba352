import { insertRow, runInTransaction, updateRow } from '../../lib/database.js';
import { ConflictError, formatValue } from '../../lib/errors.js';
import { lockMerchant } from '../../lib/locks.js';
import { getMerchant, setHistoryTime } from './repository.js';
import { loadTimeZoneNames, resolveTimeZone } from './time-zones.js';

export async function createMerchant({ pool, clock }, fields) {
  const timeZoneNames = await loadTimeZoneNames(pool);
  const { id } = await insertRow(pool, 'merchants', {
    ...fields,
    timeZone: resolveTimeZone({ fields, timeZoneNames }),
    createdAt: clock.now(),
  }).catch(error => throwWriteError(error, fields));
  return getMerchant(pool, id);
}

export function updateMerchant({ pool, clock }, { merchantId, fields }) {
  return runInTransaction(pool, async client => {
    await lockMerchant(client, merchantId);
    await setHistoryTime(client, clock.now());
    const existing = await getMerchant(client, merchantId);
    const timeZoneNames = await loadTimeZoneNames(client);
    await updateRow(client, 'merchants', merchantId, {
      ...fields,
      timeZone: resolveTimeZone({ fields, existing, timeZoneNames }),
    }).catch(error => throwWriteError(error, fields));
    return getMerchant(client, merchantId);
  });
}

function throwWriteError(error, { externalId }) {
  if (error.constraint === 'merchants_external_id_key') {
    throw new ConflictError(
      'duplicate_external_id',
      `externalId ${formatValue(externalId)} belongs to another merchant`,
    );
  }
  throw error;
}
