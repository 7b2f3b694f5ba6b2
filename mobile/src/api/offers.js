import { readStored, useStored, writeStored } from '../storage/store';
import { api, newIdempotencyKey } from './client';
import { useList, useRecord, useWrite } from './hooks';

const OFFERS = { collection: '/offers' };

export const useOffers = filters => useList('/offers', filters);

/** `{ all, lowStock, inactive, repriced, canTurnBackOn }` */
export const useOfferCounts = options => useRecord('/offers/counts', {}, options);

export const useOffer = id => useRecord(`/offers/${id}`);

const firstOrNull = ({ items }) => items[0] ?? null;

/** Its data is null where the wholesaler does not offer this product. */
export const useOfferOfProduct = productId =>
  useRecord('/offers', { productId }, { select: firstOrNull });

export const useStockHistory = id => useList(`/offers/${id}/stock`);

/** Takes an edit with its `id` and `version`, or a new offer with its `productId`. */
export const useSaveOffer = () =>
  useWrite(
    ({ id, ...body }) => (id ? api.patch(`/offers/${id}`, body) : api.post('/offers', body)),
    OFFERS,
  );

export const useOfferMany = () => useWrite(body => api.post('/offers/bulk', body));

export const useTurnOffersBackOn = () => useWrite(() => api.post('/offers/turn-back-on', {}));

export const useConfirmDiscounts = () => useWrite(() => api.post('/offers/confirm-discounts', {}));

const adjustmentKey = id => `stock-adjustment/${id}`;

/** `[{ delta }, forget]` for an adjustment that was sent and never answered. */
export function useUnansweredAdjustment(id) {
  const [unanswered, setUnanswered] = useStored(adjustmentKey(id));
  return [unanswered, () => setUnanswered(undefined)];
}

// Any other failure leaves open whether an earlier try got through.
const DEFINITE_REFUSALS = [404, 409, 422];

async function adjustStock(id, delta) {
  const slot = adjustmentKey(id);
  // Saved before sending, so that a retry counts once, even after the app was closed.
  if (readStored(slot)?.delta !== delta) writeStored(slot, { delta, key: newIdempotencyKey() });
  const headers = { 'Idempotency-Key': readStored(slot).key };
  try {
    const offer = await api.post(`/offers/${id}/stock`, { delta }, { headers });
    writeStored(slot, undefined);
    return offer;
  } catch (error) {
    if (DEFINITE_REFUSALS.includes(error.status)) writeStored(slot, undefined);
    throw error;
  }
}

/** Takes the difference, which is negative to remove stock. */
export const useAdjustStock = id => useWrite(delta => adjustStock(id, delta), OFFERS);
