import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { CACHE_KEY, currentAccountId } from '../auth/session';
import { IS_BROWSER } from '../device/page';
import { textStorage } from '../storage/store';
import { keyOf } from './hooks';

const KEPT_MS = 21 * 24 * 60 * 60 * 1000;
const SAVED_QUERIES = 120;
const SAVED_PAGES = 2;
// Raise it when an answer changes shape, so that copies saved by an older app are dropped.
const CACHE_FORMAT = '1';

function createClient() {
  // These two refusals mean that the account itself has changed, which leads to Pending Status.
  const onError = error => {
    if (['suspended', 'not_approved'].includes(error.code)) {
      client.invalidateQueries({ queryKey: keyOf('/me') }, { cancelRefetch: false });
    }
  };
  const client = new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      queries: {
        gcTime: KEPT_MS,
        retry: (failures, error) => failures < 1 && Boolean(error.isRetryable),
      },
      // By default a write made offline would wait and be sent later.
      mutations: { networkMode: 'always' },
    },
  });
  return client;
}

function firstPages({ state, ...query }) {
  if (!state.data.pages) return { ...query, state };
  const [pages, pageParams] = [state.data.pages, state.data.pageParams].map(list =>
    list.slice(0, SAVED_PAGES),
  );
  return { ...query, state: { ...state, data: { pages, pageParams } } };
}

const SETTLED = {
  status: 'success',
  fetchStatus: 'idle',
  error: null,
  fetchFailureReason: null,
  isInvalidated: true,
};

function serialize({ clientState, ...saved }) {
  const queries = [...clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query, index) => index < SAVED_QUERIES || query.queryKey[0] === 'me')
    .map(query => firstPages({ ...query, state: { ...query.state, ...SETTLED } }));
  return JSON.stringify({ ...saved, clientState: { mutations: [], queries } });
}

function persistOptionsFor(client, accountId) {
  const mayStore = () => {
    const role = client.getQueryData([...keyOf('/me'), {}])?.user.role;
    // A save is delayed a little, and so may fall after its account has signed out.
    return accountId && currentAccountId() === accountId && !(IS_BROWSER && role === 'admin');
  };
  const storage = {
    ...textStorage,
    setItem: (key, text) => mayStore() && textStorage.setItem(key, text),
  };
  return {
    persister: createAsyncStoragePersister({ storage, key: CACHE_KEY, serialize }),
    buster: `${CACHE_FORMAT} ${accountId}`,
    maxAge: KEPT_MS,
    dehydrateOptions: {
      // By data and not by status, or one failed refetch would erase a saved list.
      shouldDehydrateQuery: query =>
        query.state.data !== undefined && query.meta?.persist !== false,
      shouldDehydrateMutation: () => false,
    },
  };
}

export function QueryProvider({ children }) {
  const [client] = useState(createClient);
  const [persistOptions] = useState(() => persistOptionsFor(client, currentAccountId()));
  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
