import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { accountStorage } from '@/lib/storage/account-storage';

import { keepFirstPage } from './pagination';
import { CACHE_MAX_AGE_MS, queryClient } from './query-client';

type StoredQuery = DehydratedState['queries'][number];

// Android cannot read an AsyncStorage value over about 2 MB.
const MAX_CACHE_BYTES = 900_000;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** Keeps a list's first page only, and drops the error of a failed refetch so that the data shows. */
function trimQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isInfiniteData(data) ? keepFirstPage(data) : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function compareByPriority(left: StoredQuery, right: StoredQuery): number {
  const rank = Number(right.meta?.persist === 'always') - Number(left.meta?.persist === 'always');
  return rank || right.state.dataUpdatedAt - left.state.dataUpdatedAt;
}

function serializeWithinLimit(client: PersistedClient): string {
  const queries: StoredQuery[] = [];
  let totalBytes = 0;
  for (const query of client.clientState.queries.map(trimQuery).sort(compareByPriority)) {
    const queryBytes = new TextEncoder().encode(JSON.stringify(query)).length;
    if (totalBytes + queryBytes > MAX_CACHE_BYTES) continue;
    totalBytes += queryBytes;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

const persistOptions = {
  queryClient,
  persister: createAsyncStoragePersister({
    storage: accountStorage,
    key: 'query-cache',
    serialize: serializeWithinLimit,
  }),
  // A new app version can expect different response shapes.
  buster: Constants.expoConfig?.version,
};

export function restoreQueryCache(): Promise<void> {
  return persistQueryClientRestore({ ...persistOptions, maxAge: CACHE_MAX_AGE_MS });
}

/** Stores every query that has `meta.persist` whenever the cache changes. Returns the function that stops it. */
export function startPersistingQueryCache(): () => void {
  return persistQueryClientSubscribe({
    ...persistOptions,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.persist !== undefined && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  });
}
