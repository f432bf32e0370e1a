import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type InfiniteData, MutationCache, notifyManager, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  type PersistQueryClientOptions,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { showToast } from '@/stores/toast';
import type { KeyValueStorage } from './accountStorage';
import { describeFailure, failedWith } from './api/failure';

declare module '@tanstack/react-query' {
  interface Register {
    /** `keep` stores the query on the device: all of it, or this many pages of a list. */
    queryMeta: { keep?: true | number };
    /** `quiet` is for a mutation whose screen shows the failure itself. Any other gets a toast. */
    mutationMeta: { quiet?: boolean };
  }
}

const DAY = 24 * 60 * 60 * 1000;
const SAVED_AFTER = 150;
// Android reads rows of about 2 MB at most, and a character takes up to 3 bytes.
const MAX_STORED_CHARACTERS = 600_000;

// The default is a timer, which puts a tap's result a frame later.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

function createQueryClient(): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({
      onError(error, _input, _rollback, mutation) {
        if (!mutation.meta?.quiet && !failedWith(error, 'unauthenticated'))
          showToast(describeFailure(error), 'problem');
      },
    }),
    defaultOptions: {
      // `always` makes an offline call fail at once, where the default would hold it back unseen.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        gcTime: DAY,
        retry: (failures, error) => failures < 1 && failedWith(error, 'internal', 'unavailable'),
      },
      mutations: { networkMode: 'always' },
    },
  });
}

type StoredQuery = PersistedClient['clientState']['queries'][number];

function trim(query: StoredQuery): StoredQuery {
  const keep = query.meta?.keep;
  const list = query.state.data as InfiniteData<unknown>;
  const data =
    typeof keep === 'number' ? { pages: list.pages.slice(0, keep), pageParams: list.pageParams.slice(0, keep) } : list;
  return { ...query, state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null } };
}

/** Keeps the most recently fetched queries that fit. */
async function serialize(client: PersistedClient): Promise<string> {
  // The change may be a tap's, whose result must be drawn first.
  await new Promise((resolve) => setTimeout(resolve, SAVED_AFTER));
  let room = MAX_STORED_CHARACTERS;
  const queries = client.clientState.queries
    .map(trim)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function persistenceIn(storage: KeyValueStorage): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({ storage, key: 'queries', serialize }),
    maxAge: 90 * DAY,
    // Raise this when an answer's shape changes. The cache holds nothing that the server does not.
    buster: '1',
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        Boolean(meta?.keep) &&
        state.data !== undefined &&
        state.status !== 'pending' &&
        !failedWith(state.error, 'not_found'),
    },
  };
}

export interface AccountCache {
  client: QueryClient;
  /** Stores each change, until the returned function is called. */
  keepSaved(): () => void;
}

export async function openAccountCache(storage: KeyValueStorage): Promise<AccountCache> {
  const options = { queryClient: createQueryClient(), ...persistenceIn(storage) };
  // An unreadable cache is discarded, and must not keep the member out.
  await persistQueryClientRestore(options).catch(() => {});
  return { client: options.queryClient, keepSaved: () => persistQueryClientSubscribe(options) };
}
