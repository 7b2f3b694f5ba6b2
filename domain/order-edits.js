import { MAX_LINE_QTY } from './orders.js';

/** A kept or reduced line keeps the terms it was placed on. Any other is priced as new. */
export const keepsSnapshot = (placedLine, qty) => Boolean(placedLine) && qty <= placedLine.qty;

export const suggestedQty = (order, line) =>
  order.editRequest?.lines?.find(({ offerId }) => String(offerId) === String(line.offerId))?.qty;

/** A line may shrink to its minimum, or below it where the wholesaler suggested so. */
export const lowestEditQty = (order, line) =>
  Math.min(line.qty, line.minQty, suggestedQty(order, line) || Infinity);

/** The order's lines as the wholesaler suggests them, or null when there is nothing to take. */
export function suggestedLines(order) {
  const lines = order.lines.map(line => ({ ...line, qty: suggestedQty(order, line) ?? line.qty }));
  const differs = lines.some((line, index) => line.qty !== order.lines[index].qty);
  const kept = lines.filter(line => line.qty > 0);
  return differs && kept.length > 0 ? kept : null;
}

/**
 * A line as an edit to `qty` would leave it, with a `fault` where the server would refuse it.
 * `placed` is the order's own line, if any, and `offer` today's terms, if it is still offered.
 */
export function editedLine(order, { placed, offer, qty }) {
  if (keepsSnapshot(placed, qty)) {
    const minQty = lowestEditQty(order, placed);
    return { ...placed, qty, minQty, fault: qty > 0 && qty < minQty ? 'belowMinimum' : null };
  }
  if (!offer) return { ...placed, qty, fault: 'unavailable' };
  const fault = qty > MAX_LINE_QTY ? 'aboveMaximum' : qty < offer.minQty ? 'belowMinimum' : null;
  return { ...offer, offerId: offer.id, qty, fault };
}
