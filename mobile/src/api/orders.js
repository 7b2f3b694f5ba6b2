import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { OPEN_ORDER_STATUSES } from '#domain/orders.js';
import { useMe } from './account';
import { api } from './client';
import { useIsOnline } from './connection';
import { keyOf, useList, useRecord, useWrite } from './hooks';

const SAVED_AHEAD = 20;
const MAX_OFFER_IDS = 100;
// Order events reach only the two parties, so an admin's screens look again by themselves.
const ADMIN_POLL_MS = 60_000;

const detailKey = id => [...keyOf(`/orders/${id}`), {}];

export const useOrderRole = () => useMe().data?.user.role;

const usePolling = () => ({ refetchInterval: useOrderRole() === 'admin' && ADMIN_POLL_MS });

export const useOrderCounts = () => useRecord('/orders/counts', {}, usePolling());

/** The count on the Orders tab: those that wait for this reader. */
export function useOrdersBadge() {
  const counts = useOrderCounts().data;
  return counts?.new ?? counts?.awaitingSalon ?? counts?.attention;
}

/** One tab's rows never stand in for another's while that loads. */
export const useOrders = filter =>
  useList(
    '/orders',
    { ...filter, view: 'summary' },
    { ...usePolling(), ...(!filter.q && { placeholderData: undefined }) },
  );

/** Fetches a list's open orders whole, one by one, so that their lines can be read offline. */
export function useSaveOpenOrders(summaries) {
  const client = useQueryClient();
  const role = useOrderRole();
  const isWanted = useIsOnline() && role !== 'admin';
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

export const useOrder = id => useRecord(`/orders/${id}`, {}, usePolling());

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

/** Today's terms of the offers in an edit. Those that are no longer offered are left out. */
export const useTodaysOffers = ids =>
  useRecord(
    '/browse/offers',
    { ids: ids.slice(0, MAX_OFFER_IDS) },
    { placeholderData: keepPreviousData, gcTime: 0, meta: { persist: false } },
  );

/** Lines as an edit sends them. */
export const sentLines = lines =>
  lines.map(({ offerId, qty, unitPricePaise }) => ({ offerId, qty, unitPricePaise }));
