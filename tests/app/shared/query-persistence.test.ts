import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { initializeApp } from '@/lib/initialize-app';
import { startPersistingQueryCache } from '@/lib/query/persistence';
import { queryClient } from '@/lib/query/query-client';

import { simulateRestart } from '../support/app-state';
import { buildPage } from '../support/builders';
import { FakeApi } from '../support/fake-api';
import { createTestServices } from '../support/test-services';

const startApp = () => initializeApp(createTestServices(new FakeApi()));

function cacheQuery(key, data, persist = true) {
  return queryClient.fetchQuery({ queryKey: [key], queryFn: () => data, meta: persist ? { persist } : {} });
}

/** Stores the cache, restarts the app and returns the stored size in bytes. */
async function restartWithStoredCache() {
  const stopPersisting = startPersistingQueryCache();
  queryClient.setQueryData(['change-that-triggers-a-write'], true);
  stopPersisting();
  await waitFor(async () => expect(await AsyncStorage.getItem('account:query-cache')).not.toBeNull());
  const storedBytes = Buffer.byteLength(await AsyncStorage.getItem('account:query-cache'));
  await simulateRestart();
  await startApp();
  return storedBytes;
}

beforeEach(startApp);

test('after 2,000 posts are scrolled, the first page is stored in under 1 MB and loads', async () => {
  const pages = Array.from({ length: 100 }, (_, pageIndex) =>
    buildPage(
      Array.from({ length: 20 }, (_, index) => ({ id: `${pageIndex}-${index}`, caption: '田'.repeat(2200) })),
    ),
  );
  await cacheQuery('feed', { pages, pageParams: pages.map((_, index) => `cursor-${index}`) });

  const storedBytes = await restartWithStoredCache();

  expect(storedBytes).toBeLessThan(1_000_000);
  expect(queryClient.getQueryData(['feed'])).toEqual({ pages: [pages[0]], pageParams: ['cursor-0'] });
});

test('many large queries stay under 1 MB and do not evict the account', async () => {
  await cacheQuery('account', 'a'.repeat(40_000), 'always');
  for (let index = 0; index < 100; index += 1) await cacheQuery(`thread-${index}`, '田'.repeat(10_000));

  const storedBytes = await restartWithStoredCache();

  expect(storedBytes).toBeLessThan(1_000_000);
  expect(queryClient.getQueryData(['account'])).toHaveLength(40_000);
});

test('a query is stored only when it opts in', async () => {
  await cacheQuery('bank-details', 'secret', false);

  await restartWithStoredCache();

  expect(queryClient.getQueryData(['bank-details'])).toBeUndefined();
});

test('the data of a query whose refetch failed is still stored', async () => {
  await cacheQuery('feed', 'posts');
  await queryClient.prefetchQuery({
    queryKey: ['feed'],
    queryFn: () => Promise.reject(new Error('refetch failed')),
    staleTime: 0,
    meta: { persist: true },
  });

  await restartWithStoredCache();

  expect(queryClient.getQueryState(['feed'])).toMatchObject({ status: 'success', data: 'posts' });
});
