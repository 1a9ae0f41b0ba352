import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { createPersistOptions } from '../../src/api/persistedCache';
import { createQueryClient } from '../../src/api/queryClient';
import { queryKeys } from '../../src/api/queryKeys';

/** Saves `entries`, `[queryKey, data]` from oldest to newest, and returns the data of each after a restore. */
const saveAndRestore = async entries => {
  const options = createPersistOptions({
    userId: '1',
    signal: new AbortController().signal,
  });
  const savedClient = createQueryClient();
  entries.forEach(([queryKey, data], index) =>
    savedClient.setQueryData(queryKey, data, { updatedAt: Date.now() + index }),
  );
  await persistQueryClientSave({ ...options, queryClient: savedClient });

  const restoredClient = createQueryClient();
  await persistQueryClientRestore({ ...options, queryClient: restoredClient });
  return entries.map(([queryKey]) => restoredClient.getQueryData(queryKey));
};

test('persists only the listed keys, without searches', async () => {
  const restoredData = await saveAndRestore([
    [queryKeys.profile, 'profile'],
    [queryKeys.deviceLocation, 'coordinates'],
    [queryKeys.merchants.list({ query: 'bakery' }), 'search results'],
  ]);

  expect(restoredData).toEqual(['profile', undefined, undefined]);
});

test('persists the first four pages of a list', async () => {
  const pages = [1, 2, 3, 4, 5];

  const [list] = await saveAndRestore([
    [queryKeys.donations.list({}), { pages, pageParams: pages }],
  ]);

  expect(list).toEqual({ pages: [1, 2, 3, 4], pageParams: [1, 2, 3, 4] });
});

test('drops the older of two queries that exceed the size limit together', async () => {
  const restoredData = await saveAndRestore([
    [queryKeys.profile, 'x'],
    [queryKeys.merchants.map({ radiusKm: 25 }), 'x'.repeat(600_000)],
    [queryKeys.merchants.map({ radiusKm: 50 }), 'x'.repeat(600_000)],
  ]);

  expect(restoredData.map(data => data?.length)).toEqual([
    1,
    undefined,
    600_000,
  ]);
});
