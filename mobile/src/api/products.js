import { useState } from 'react';
import { api, newIdempotencyKey } from './client';
import { useList, useRecord, useWrite } from './hooks';

const ONE_PRODUCT = { collection: '/products' };
const BULK = { timeoutMs: 60_000 };

/** A brand's own products, or everyone's for an admin. */
export const useProducts = filters => useList('/products', filters);

export const useProduct = id => useRecord(`/products/${id}`, {}, { enabled: Boolean(id) });

export const useProductCounts = () => useRecord('/products/counts');

/** A page of `{ id, version, waitingSince, pendingRevision }`, as long as a bulk action can be. */
export const fetchSelection = filters => api.get('/products/selection', filters);

export const useSelectAll = () => useWrite(fetchSelection, { refreshes: false });

/** Takes the fields to save and `submit`, with the `id` and `version` of an existing product. */
export function useSaveProduct() {
  // The same values again are a retry, which must not make a second product.
  const [keyOfValues] = useState(() => new Map());
  function create(values) {
    const sent = JSON.stringify(values);
    if (!keyOfValues.has(sent)) keyOfValues.set(sent, newIdempotencyKey());
    return api.post('/products', values, { headers: { 'Idempotency-Key': keyOfValues.get(sent) } });
  }
  return useWrite(
    ({ id, ...values }) => (id ? api.patch(`/products/${id}`, values) : create(values)),
    ONE_PRODUCT,
  );
}

/** Takes `{ product, action, reason }`. */
export const useProductAction = () =>
  useWrite(
    ({ product: { id, version }, action, reason }) =>
      api.post(`/products/${id}/${action}`, { version, reason }),
    ONE_PRODUCT,
  );

export const useDeleteProduct = () => useWrite(({ id }) => api.delete(`/products/${id}`));

/** Takes `{ products, action, reason }`, and gives `{ done, failed }`. */
export const useBulkProductAction = () =>
  useWrite(({ products, action, reason }) => {
    const items = products.map(({ id, version }) => ({ id, version }));
    return api.post('/products/bulk', { action, items, reason }, BULK);
  });
