import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { PERSISTED_QUERY } from '../services/queryClient';
import { accountStorage } from './accountStorage';

// Android cannot read an AsyncStorage value above 2 MB, so a history keeps only its newest pages.
const MAX_STORED_PAGE_COUNT = 10;

const persister = createAsyncStoragePersister({ storage: accountStorage, key: 'queries' });

function isPaginated(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

function limitPageCount(data: unknown): unknown {
  if (!isPaginated(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
}

export async function restoreQueries(queryClient: QueryClient): Promise<void> {
  await persistQueryClientRestore({
    queryClient,
    persister,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: PERSISTED_QUERY } },
  });
}

/** Stores each PERSISTED_QUERY when the cache changes. Returns the function that stops. */
export function persistQueries(queryClient: QueryClient): () => void {
  return persistQueryClientSubscribe({
    queryClient,
    persister,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined,
      // A queued mutation cannot run after a restart, because its function is not stored.
      shouldDehydrateMutation: () => false,
      serializeData: limitPageCount,
    },
  });
}
