import { iterateChunks } from '../../../lib/chunks.js';
import { upsertCsv } from '../../../lib/csv-upsert.js';
import { setHistoryTime } from '../repository.js';
import { CreateMerchantBody } from '../schemas.js';
import {
  findTimeZoneError,
  loadTimeZoneNames,
  resolveTimeZone,
} from '../time-zones.js';
import { lockMerchantsByExternalId, upsertMerchants } from './repository.js';
import { MERCHANT_FILE_FORMAT, parseMerchantRow } from './rows.js';

const MERCHANT_IMPORTER = {
  table: 'merchants',
  format: MERCHANT_FILE_FORMAT,
  parseRow: parseMerchantRow,
  fieldsSchema: CreateMerchantBody,
  getKey: ({ externalId }) => ({ field: 'externalId', value: externalId }),
  saveRecords: saveMerchants,
};

export function importMerchants(dependencies, { csvText, isDryRun }) {
  return upsertCsv(dependencies, MERCHANT_IMPORTER, { csvText, isDryRun });
}

async function saveMerchants(client, { records, clock }) {
  const timeZoneNames = await loadTimeZoneNames(client);
  const result = { createdCount: 0, updatedCount: 0, errors: [] };

  for await (const chunk of iterateChunks(records)) {
    const existingById = await lockExistingMerchants(client, chunk);
    const merchants = [];
    for (const { rowNumber, fields } of chunk) {
      const existing = existingById.get(fields.externalId);
      const merchant = mergeFields(fields, existing);
      const error = findTimeZoneError(merchant.timeZone, timeZoneNames);
      if (error) {
        result.errors.push({ rowNumber, ...error });
      } else {
        merchants.push(merchant);
        result[existing ? 'updatedCount' : 'createdCount'] += 1;
      }
    }
    const now = clock.now();
    await setHistoryTime(client, now);
    await upsertMerchants(client, { merchants, now });
  }
  return result;
}

async function lockExistingMerchants(client, records) {
  const externalIds = records.map(({ fields }) => fields.externalId);
  const merchants = await lockMerchantsByExternalId(client, externalIds);
  return new Map(merchants.map(merchant => [merchant.externalId, merchant]));
}

/** An empty optional cell keeps the stored value, so a paused merchant stays paused. */
function mergeFields(fields, existing) {
  return {
    ...fields,
    status: fields.status ?? existing?.status ?? 'active',
    contactEmail: fields.contactEmail ?? existing?.contactEmail,
    timeZone: resolveTimeZone(fields, existing),
  };
}
