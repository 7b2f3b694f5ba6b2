import { pick } from './changes.js';
import { MAX_LINE_QTY, MAX_ORDER_LINES } from './orders.js';

// A cart is `{ wholesalerId, wholesalerName, note, lines, attempt }`. A line holds its offer's
// latest terms, and in `seen` those that the salon last saw.

const WATCHED = ['unitPricePaise', 'stock', 'minQty'];
const TERMS = [
  ...['productId', 'name', 'brandName', 'unit', 'image', 'mrpPaise', 'discountPct'],
  ...WATCHED,
];

export const newCart = wholesalerId => ({ wholesalerId, note: '', lines: [] });

export const qtyIn = (cart, offerId) => cart.lines.find(line => line.offerId === offerId)?.qty ?? 0;

export const hasRoomFor = (cart, offerId) =>
  cart.lines.length < MAX_ORDER_LINES || qtyIn(cart, offerId) > 0;

/** What to buy of an offer when `qty` is wanted. */
export const qtyToBuy = (offer, qty) => Math.max(qty, offer.minQty);

const mapLines = (cart, change) => ({ ...cart, lines: cart.lines.flatMap(change) });

/** Zero takes the line out. */
export const withQty = (cart, offerId, qty) =>
  mapLines(cart, line => (line.offerId !== offerId ? line : qty > 0 ? { ...line, qty } : []));

/** Holds `qty` of an offer whose terms the salon is looking at. A full cart stays as it is. */
export function withOffer(cart, offer, qty) {
  if (qty === 0) return withQty(cart, offer.id, 0);
  if (!hasRoomFor(cart, offer.id)) return cart;
  const added = { offerId: offer.id, ...pick(offer, TERMS), qty, seen: pick(offer, WATCHED) };
  const lines = qtyIn(cart, offer.id)
    ? cart.lines.map(line => (line.offerId === offer.id ? added : line))
    : [...cart.lines, added];
  return { ...cart, wholesalerName: offer.wholesalerName, lines };
}

/** Takes the server's `offers` for `askedIds`. One that it left out is no longer available. */
export const withTodaysTerms = (cart, askedIds, offers) =>
  mapLines(cart, line => {
    if (!askedIds.includes(line.offerId)) return line;
    const offer = offers.find(({ id }) => id === line.offerId);
    return { ...line, ...(offer && pick(offer, TERMS)), unavailable: !offer };
  });

/** `{ field, from, to }` for each term that has moved since the salon saw it. */
export const unseenChanges = line =>
  WATCHED.filter(field => !line.unavailable && line[field] !== line.seen[field]).map(field => ({
    field,
    from: line.seen[field],
    to: line[field],
  }));

export const changedLines = cart => cart.lines.filter(line => unseenChanges(line).length > 0);

export const withChangesSeen = cart =>
  mapLines(cart, line => (line.unavailable ? line : { ...line, seen: pick(line, WATCHED) }));

/** Why this line stops the order, if it does. Short stock does not. */
export function faultOf({ unavailable, qty, minQty }) {
  if (unavailable) return 'unavailable';
  if (qty < minQty) return 'belowMinimum';
  return qty > MAX_LINE_QTY ? 'overLimit' : null;
}

export const availableLines = cart => cart.lines.filter(line => !line.unavailable);

export const canPlace = cart =>
  cart.lines.length > 0 && !cart.lines.some(faultOf) && changedLines(cart).length === 0;

export const orderFrom = ({ wholesalerId, note, lines }) => ({
  wholesalerId,
  note: note.trim(),
  lines: lines.map(line => pick(line, ['offerId', 'qty', 'unitPricePaise'])),
});

/**
 * Records that the cart is about to be sent. It keeps its first key through every edit, so the
 * server makes at most one order of all the versions in `sent`, newest first.
 */
export function withAttempt(cart, newKey) {
  const order = orderFrom(cart);
  const { key = newKey, sent = [] } = cart.attempt ?? {};
  const earlier = sent.filter(other => JSON.stringify(other) !== JSON.stringify(order));
  return { ...cart, attempt: { key, sent: [order, ...earlier], unanswered: true } };
}

export const withAttemptRefused = cart =>
  cart.attempt ? { ...cart, attempt: { ...cart.attempt, unanswered: false } } : cart;

/** It was sent, and may or may not have become an order. */
export const isUnconfirmed = cart => Boolean(cart.attempt?.unanswered);

export const isWorthKeeping = cart => cart.lines.length > 0 || isUnconfirmed(cart);

/** What is left once `sent` has become an order: only what was added since. */
export const afterOrdering = (cart, sent) =>
  sent.lines.reduce(
    (rest, { offerId, qty }) => withQty(rest, offerId, qtyIn(rest, offerId) - qty),
    { ...cart, attempt: undefined },
  );

/**
 * Puts an order's lines in its wholesaler's cart at today's terms. Gives the `cart`, and `notes`
 * of `{ line, reason }` for each line that was left out or raised to a new minimum.
 */
export function refill(startingCart, orderLines, offers) {
  let cart = startingCart;
  const notes = [];
  for (const line of orderLines) {
    const offer = offers.find(({ id }) => id === line.offerId);
    if (!offer) notes.push({ line, reason: 'notOffered' });
    else if (offer.stock === 0) notes.push({ line, reason: 'soldOut' });
    else if (!hasRoomFor(cart, offer.id)) notes.push({ line, reason: 'cartFull' });
    else {
      if (line.qty < offer.minQty) notes.push({ line, reason: 'raised', minQty: offer.minQty });
      // Not a sum, so that reordering twice does not double the cart.
      cart = withOffer(cart, offer, qtyToBuy(offer, Math.max(line.qty, qtyIn(cart, offer.id))));
    }
  }
  return { cart, notes };
}

/** Moves the lines that a `quote` supplies. Those that it lacks, or that do not fit, stay. */
export function moveLines(source, target, quote) {
  let [from, to] = [source, { ...target, note: target.note || source.note }];
  for (const terms of quote.lines) {
    const line = from.lines.find(({ productId }) => productId === terms.productId);
    if (!line || !hasRoomFor(to, terms.id)) continue;
    const offer = { ...line, ...terms, wholesalerName: quote.name };
    to = withOffer(to, offer, qtyIn(to, offer.id) + terms.qty);
    from = withQty(from, line.offerId, 0);
  }
  return { from, to };
}
