import { MAX_LINE_QTY } from '#domain/orders.js';
import { useList, useRecord } from './hooks';

const NEVER_KEPT = { gcTime: 0, meta: { persist: false }, placeholderData: undefined };

export const useBrowse = filters => useList('/browse', filters);

/** `{ wholesalerCount, productCount, categoryIds }` */
export const useBrowseSummary = () => useRecord('/browse/summary');

/** The offers, and the `product` that came with them. */
export function useProductOffers(id) {
  const offers = useList(`/products/${id}/offers`, {}, { placeholderData: undefined });
  return { ...offers, product: offers.data?.pages[0].product };
}

export const useWholesalers = () => useList('/wholesalers');

/** The offers, and their `wholesaler`, which is null when it does not deliver here. */
export function useShelf(wholesalerId, filters) {
  const shelf = useList(`/wholesalers/${wholesalerId}/shelf`, { limit: 50, ...filters });
  return { ...shelf, wholesaler: shelf.data?.pages[0].wholesaler };
}

export function useQuotes({ wholesalerId, lines }) {
  const wanted = lines.map(({ productId, qty }) => `${productId}:${Math.min(qty, MAX_LINE_QTY)}`);
  return useList(
    `/wholesalers/${wholesalerId}/compare`,
    { lines: wanted.join(), limit: 10 },
    { ...NEVER_KEPT, enabled: lines.length > 0 },
  );
}

export const useSupply = filters => useList('/supply', filters);

/** The latest few orders that the salon has yet to receive. */
export const useOrdersOnTheirWay = () =>
  useList('/orders', { status: 'placed,accepted,dispatched,delivered', view: 'summary', limit: 3 });
