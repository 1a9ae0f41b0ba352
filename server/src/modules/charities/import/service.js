import { Type } from '@sinclair/typebox';
import { iterateChunks } from '../../../lib/chunks.js';
import { upsertCsv } from '../../../lib/csv-upsert.js';
import { notifyCharitiesClosed } from '../../notifications/service.js';
import { charityInputProperties } from '../schemas.js';
import { matchCharities, normalizeTaxId } from './matching.js';
import {
  listCharitiesByKeys,
  insertCharities,
  updateCharities,
} from './repository.js';
import { CHARITY_FILE_FORMAT, parseCharityRow } from './rows.js';

const CHARITY_IMPORTER = {
  table: 'charities',
  format: CHARITY_FILE_FORMAT,
  parseRow: parseCharityRow,
  fieldsSchema: Type.Object(charityInputProperties),
  getKey: ({ externalId, taxId }) =>
    externalId
      ? { field: 'externalId', value: externalId }
      : { field: 'taxId', value: normalizeTaxId(taxId) },
  saveRecords: saveCharities,
};

export function importCharities(dependencies, { csvText, isDryRun }) {
  return upsertCsv(dependencies, CHARITY_IMPORTER, { csvText, isDryRun });
}

async function saveCharities(client, { records, clock }) {
  const now = clock.now();
  const { inserts, updates, errors } = matchCharities(
    records,
    await listStoredCharities(client, records),
  );
  for await (const charities of iterateChunks(inserts)) {
    await insertCharities(client, { charities, now });
  }
  const closedIds = [];
  for await (const charities of iterateChunks(updates)) {
    closedIds.push(...(await updateCharities(client, charities)));
  }
  await notifyCharitiesClosed(client, { charityIds: closedIds, now });
  return { createdCount: inserts.length, updatedCount: updates.length, errors };
}

async function listStoredCharities(client, records) {
  const charitiesById = new Map();
  for await (const chunk of iterateChunks(records)) {
    const charities = await listCharitiesByKeys(client, {
      externalIds: chunk.flatMap(({ fields }) => fields.externalId ?? []),
      taxIds: chunk.map(({ fields }) => normalizeTaxId(fields.taxId)),
    });
    charities.forEach(charity => charitiesById.set(charity.id, charity));
  }
  return [...charitiesById.values()];
}
