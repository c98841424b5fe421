import { queryOptions } from '@tanstack/react-query';

import { createMemoryFileStore } from '@/dev/testing/adapters/storage';

import { openCache } from './cache';

const query = queryOptions({ queryKey: ['machines'], queryFn: async () => ['fetched'] });
const QUERY_PATH = 'cache/queries/machines.json';

async function openFilledCache() {
  const files = createMemoryFileStore();
  const cache = await openCache(files, 'cache');
  await cache.queryClient.fetchQuery(query);
  await cache.write(query.queryKey, () => ['cached']);
  return { files, cache };
}

async function fetchAfterRestart(files) {
  return (await openCache(files, 'cache')).queryClient.fetchQuery(query);
}

test('written data is read from disk after a restart, without a fetch', async () => {
  const { files } = await openFilledCache();

  expect(await fetchAfterRestart(files)).toEqual(['cached']);
});

test('an unreadable file is fetched again', async () => {
  const { files } = await openFilledCache();
  await files.writeText(QUERY_PATH, '{"formatVersion":1,"que');

  expect(await fetchAfterRestart(files)).toEqual(['fetched']);
});

test('an invalidated query is still outdated after a restart', async () => {
  const { files, cache } = await openFilledCache();
  await cache.invalidate(query);
  await cache.close();

  expect(await fetchAfterRestart(files)).toEqual(['fetched']);
});

test('a write to a query that was never loaded does not pass as complete', async () => {
  const cache = await openCache(createMemoryFileStore(), 'cache');

  await cache.write(query.queryKey, () => ['one record']);

  expect(await cache.queryClient.fetchQuery(query)).toEqual(['fetched']);
});

test('a read that started before a write does not overwrite it', async () => {
  const { cache } = await openFilledCache();
  let finishRead;
  const slowRead = new Promise<string[]>((resolve) => (finishRead = resolve));
  const fetching = cache.queryClient.prefetchQuery({
    ...query,
    staleTime: 0,
    queryFn: () => slowRead,
  });

  await cache.write(query.queryKey, () => ['written']);
  finishRead(['outdated']);
  await fetching;

  expect(cache.queryClient.getQueryData(query.queryKey)).toEqual(['written']);
});

test('with full storage the outdated file is removed', async () => {
  const { files, cache } = await openFilledCache();
  jest.spyOn(files, 'writeText').mockRejectedValue(new Error('ENOSPC'));

  await cache.write(query.queryKey, () => ['newer']);

  expect(await files.exists(QUERY_PATH)).toBe(false);
});

test('removing a query removes its file', async () => {
  const { files, cache } = await openFilledCache();

  cache.queryClient.removeQueries(query);
  await cache.close();

  expect(await files.exists(QUERY_PATH)).toBe(false);
});
