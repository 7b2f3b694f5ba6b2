import { useState } from 'react';
import { editedLine, suggestedQty } from '#domain/order-edits.js';
import { useTodaysOffers } from '../../api/orders';

/**
 * The salon's unsaved quantities, laid over the order as it is now, and starting from what the
 * wholesaler suggested. `lines` keeps the order's own even at zero, so that they can be put back.
 * `lineFor(offer)` is what a row of the shelf would be.
 */
export function useOrderDraft(order) {
  const [quantities, setQuantities] = useState({});
  // A suggestion that comes in the middle of an edit is shown, and moves no quantity.
  const [opened] = useState(order);
  const [added, setAdded] = useState({});
  const placed = Object.fromEntries(order.lines.map(line => [line.offerId, line]));
  const qtyOf = id =>
    quantities[id] ?? suggestedQty(opened, { offerId: id }) ?? placed[id]?.qty ?? 0;
  const addedIds = Object.keys(added).filter(id => !placed[id] && qtyOf(id) > 0);
  const ids = [...Object.keys(placed), ...addedIds];

  const today = useTodaysOffers(ids);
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
    isTouched: Object.keys(quantities).length > 0,
    setQty,
  };
}
