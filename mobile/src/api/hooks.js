import {
  hashKey,
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useIsOnScreen } from '../hooks/useIsOnScreen';
import { api } from './client';
import { isOnline, useIsOnline } from './connection';
import { deviceError } from './errors';

const FLEETING = { gcTime: 60_000, meta: { persist: false } };
// A list is refreshed page by page, so a long one should have few pages. This is the API's most.
const LATER_PAGE_SIZE = 100;

/** A query's key is its path, then its parameters, so `keyOf('/orders')` covers all of orders. */
export const keyOf = path => path.split('/').slice(1);

// A screen that is behind another stops fetching, and catches up when it is shown again.
const useCommonOptions = (path, query) => ({
  queryKey: [...keyOf(path), query],
  subscribed: useIsOnScreen(),
  ...(query.q && FLEETING),
});

/** One answer of the API, saved for offline reading. `options` are React Query's. */
export function useRecord(path, query = {}, options = {}) {
  return useQuery({
    ...useCommonOptions(path, query),
    queryFn: () => api.get(path, query),
    ...options,
  });
}

/** A paged list, with all that has loaded in `items`, and an `id` that changes with its filters. */
export function useList(path, query = {}, options = {}) {
  const common = useCommonOptions(path, query);
  const list = useInfiniteQuery({
    ...common,
    queryFn: ({ pageParam: cursor }) =>
      api.get(path, { ...(cursor && { limit: LATER_PAGE_SIZE }), ...query, cursor }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    // Typing in a search keeps the old rows until the new ones come, which offline they never would.
    placeholderData: useIsOnline() ? keepPreviousData : undefined,
    ...options,
  });
  const items = useMemo(() => list.data?.pages.flatMap(page => page.items) ?? [], [list.data]);
  return { ...list, items, id: hashKey(common.queryKey) };
}

/** Gives `refresh(...paths)`, which with no paths refreshes everything. */
export function useRefresh() {
  const client = useQueryClient();
  return useCallback(
    (...paths) => {
      const filters = paths.length > 0 ? paths.map(path => ({ queryKey: keyOf(path) })) : [{}];
      return Promise.all(filters.map(filter => client.invalidateQueries(filter)));
    },
    [client],
  );
}

function showAtOnce(client, collection, record) {
  const swap = item => (item.id === record.id ? record : item);
  client.setQueryData([...keyOf(`${collection}/${record.id}`), {}], record);
  client.setQueriesData(
    { queryKey: keyOf(collection), predicate: ({ queryKey }) => queryKey.length === 2 },
    list =>
      list?.pages
        ? { ...list, pages: list.pages.map(page => ({ ...page, items: page.items.map(swap) })) }
        : undefined,
  );
}

/**
 * A change on the server: a React Query mutation that is refused offline, never queued. After it,
 * or after a conflict, all on screen is fetched again. With `collection`, such as '/orders', the
 * record that it answers with is shown without waiting for that.
 */
export function useWrite(send, { collection, refreshes = true } = {}) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: variables =>
      isOnline() ? send(variables) : Promise.reject(deviceError('offline')),
    onSuccess(record) {
      if (collection) showAtOnce(client, collection, record);
      if (refreshes) client.invalidateQueries();
    },
    async onError(error) {
      if (error.status === 409) await client.invalidateQueries();
    },
  });
}
