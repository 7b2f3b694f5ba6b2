import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { OPEN_ORDER_STATUSES } from '#domain/orders.js';
import { useMe } from './account';
import { api } from './client';
import { useIsOnline } from './connection';
import { keyOf, useList, useRecord, useWrite } from './hooks';

const SAVED_AHEAD = 20;
// Order events reach only the two parties, so an admin's screens look again by themselves.
const ADMIN_POLL_MS = 60_000;

const detailKey = id => [...keyOf(`/orders/${id}`), {}];

export const useOrderRole = () => useMe().data?.user.role;

const usePolling = () => ({ refetchInterval: useOrderRole() === 'admin' && ADMIN_POLL_MS });

export const useOrderCounts = options =>
  useRecord('/orders/counts', {}, { ...usePolling(), ...options });

/** The count on the Orders tab: new orders for a wholesaler, and stuck ones for an admin. */
export function useOrdersBadge() {
  const enabled = useOrderRole() !== 'salon';
  const counts = useOrderCounts({ enabled }).data;
  return enabled ? (counts?.new ?? counts?.attention) : 0;
}

export const useOrders = (filter, options) =>
  useList('/orders', { ...filter, view: 'summary' }, { ...usePolling(), ...options });

/** Fetches a list's open orders whole, one by one, so that their lines can be read offline. */
export function useSaveOpenOrders(summaries) {
  const client = useQueryClient();
  const isWanted = [useIsOnline(), useOrderRole() !== 'admin'].every(Boolean);
  useEffect(() => {
    let isStopped = !isWanted;
    const open = summaries.filter(({ status }) => OPEN_ORDER_STATUSES.includes(status));
    (async () => {
      for (const { id, version } of open.slice(0, SAVED_AHEAD)) {
        if (isStopped || client.getQueryData(detailKey(id))?.version >= version) continue;
        await client.prefetchQuery({
          queryKey: detailKey(id),
          queryFn: () => api.get(`/orders/${id}`),
        });
      }
    })();
    return () => (isStopped = true);
  }, [client, summaries, isWanted]);
}

export const useOrder = id => useRecord(`/orders/${id}`);

/** The newest copy of an order that any saved list holds. It may lack lines and history. */
export function useListedOrder(id) {
  return useQueryClient()
    .getQueriesData({ queryKey: keyOf('/orders') })
    .flatMap(([, list]) => list?.pages?.flatMap(page => page.items) ?? [])
    .filter(order => order.id === id)
    .sort((a, b) => b.version - a.version)[0];
}

/** Takes `{ action, version }`, with a key of ORDER_ACTIONS, and whatever that action sends. */
export const useOrderAction = id =>
  useWrite(
    ({ action, ...body }) =>
      action === 'edit'
        ? api.patch(`/orders/${id}`, body)
        : api.post(`/orders/${id}/${action}`, body),
    { collection: '/orders' },
  );

/** Lines as an edit sends them. */
export const sentLines = lines =>
  lines.map(({ offerId, qty, unitPricePaise }) => ({ offerId, qty, unitPricePaise }));
