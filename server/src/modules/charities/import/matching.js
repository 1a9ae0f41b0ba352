import groupBy from 'lodash-es/groupBy.js';
import partition from 'lodash-es/partition.js';
import { formatValue } from '../../../lib/errors.js';

/** 01-2345678 and 012345678 are the same tax id. */
export function normalizeTaxId(taxId) {
  return taxId.replaceAll('-', '');
}

/**
 * Pairs import `records` with `storedCharities`, each at most once: by
 * externalId, else by taxId. Returns the fields to insert, the fields to update
 * with their `id`, and an error for each record that matches several charities.
 */
export function matchCharities(records, storedCharities) {
  const findCandidates = createCandidateLookup(records, storedCharities);
  const matchedIds = new Set();
  const result = { inserts: [], updates: [], errors: [] };

  // A row without an externalId can match only by taxId, so it is matched first.
  const orderedRecords = partition(
    records,
    ({ fields }) => !fields.externalId,
  ).flat();
  for (const { rowNumber, fields } of orderedRecords) {
    const ids = findCandidates(fields)
      .map(charity => charity.id)
      .filter(id => !matchedIds.has(id));
    if (ids.length === 0) {
      result.inserts.push(fields);
    } else if (ids.length === 1) {
      matchedIds.add(ids[0]);
      result.updates.push({ ...fields, id: ids[0] });
    } else {
      const message = `taxId ${formatValue(fields.taxId)} matches charities ${ids.join(', ')}; give the right one and this row the same externalId`;
      result.errors.push({ rowNumber, field: 'taxId', message });
    }
  }
  return result;
}

function createCandidateLookup(records, storedCharities) {
  const externalIds = new Set(records.map(({ fields }) => fields.externalId));
  const [namedCharities, otherCharities] = partition(storedCharities, charity =>
    externalIds.has(charity.externalId),
  );
  const charitiesByExternalId = new Map(
    namedCharities.map(charity => [charity.externalId, [charity]]),
  );
  const charitiesByTaxId = new Map(
    Object.entries(
      groupBy(otherCharities, charity => normalizeTaxId(charity.taxId)),
    ),
  );

  // Two different externalIds with one taxId are two charities, such as two chapters.
  return ({ externalId, taxId }) =>
    charitiesByExternalId.get(externalId) ??
    (charitiesByTaxId.get(normalizeTaxId(taxId)) ?? []).filter(
      charity => !(externalId && charity.externalId),
    );
}
