import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { editedLine } from '#domain/order-edits.js';
import { useRecord } from '../../api/hooks';

/**
 * The salon's unsaved quantities, laid over the order as it is now. `lines` keeps those set to
 * zero, so that they can be put back. `lineFor(offer)` is what a row of the shelf would be.
 */
export function useOrderDraft(order) {
  const [quantities, setQuantities] = useState({});
  const [added, setAdded] = useState({});
  const placed = Object.fromEntries(order.lines.map(line => [line.offerId, line]));
  const qtyOf = id => quantities[id] ?? placed[id]?.qty ?? 0;
  const addedIds = Object.keys(added).filter(id => !placed[id]);
  const ids = [...Object.keys(placed), ...addedIds];

  const today = useRecord(
    '/browse/offers',
    { ids: ids.slice(0, 100) },
    { placeholderData: keepPreviousData, gcTime: 0, meta: { persist: false } },
  );
  const isKnown = today.data && !today.isPlaceholderData;

  function lineOf(id, shelved) {
    const seen = shelved ?? added[id];
    const current = shelved ?? today.data?.items.find(offer => offer.id === id);
    const own = placed[id];
    // Until today's terms arrive, the last ones seen stand in. The server checks them anyway.
    const offer = current ?? (isKnown ? undefined : (seen ?? { ...own, id }));
    const line = editedLine(order, { placed: own, offer, qty: qtyOf(id) });
    return { ...seen, ...line, offerId: id, placed: own, offer };
  }

  function setQty({ offerId, placed: own, offer }, qty) {
    setQuantities(before => ({ ...before, [offerId]: qty }));
    if (!own && offer) setAdded(before => ({ ...before, [offerId]: offer }));
  }

  return {
    lines: ids.map(id => lineOf(id)),
    lineFor: offer => lineOf(offer.id, offer),
    isChanged: ids.some(id => qtyOf(id) !== (placed[id]?.qty ?? 0)),
    setQty,
  };
}
