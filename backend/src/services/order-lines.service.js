import { pick } from '#domain/changes.js';
import { deliversTo } from '#domain/distance.js';
import { formatRupees, unitPricePaise } from '#domain/money.js';
import { isOfferActive } from '#domain/offers.js';
import { keepsSnapshot, lowestEditQty } from '#domain/order-edits.js';
import { byId } from '../lib/database.js';
import { Refusal } from '../lib/errors.js';
import { Offer } from '../models/offer.model.js';
import { offersWithListings } from '../repositories/offer.repository.js';
import { saveOffers } from './offer.service.js';

// Every function here runs inside its caller's transaction.

function refuseLines(code, faults, sentenceOf) {
  if (faults.length === 0) return;
  const details = faults.map(fault => ({ ...fault, message: sentenceOf(fault) }));
  const message = [...new Set(details.map(detail => detail.message))].join(' ');
  throw new Refusal(code, message, { details });
}

export const refuseUnavailable = lines =>
  refuseLines(
    'offer_unavailable',
    lines.map(({ offerId }) => ({ offerId })),
    () => 'This wholesaler no longer offers some of these products to you.',
  );

const refuseBelowMinimum = lines =>
  refuseLines(
    'below_minimum',
    lines
      .filter(line => line.qty < line.minQty)
      .map(line => pick(line, ['offerId', 'name', 'minQty'])),
    ({ name, minQty }) => `The minimum quantity for ${name} is ${minQty}.`,
  );

const snapshot = ({ listing, ...offer }, qty) => ({
  productId: offer.productId,
  offerId: offer._id,
  ...pick(listing, ['name', 'brandName', 'unit', 'sku', 'mrpPaise']),
  image: listing.images[0] ?? null,
  qty,
  minQty: offer.minQty,
  discountPct: offer.discountPct,
  unitPricePaise: unitPricePaise(listing.mrpPaise, offer.discountPct),
});

/** Order lines at today's prices, refused unless those are the prices that the salon saw. */
export async function priceLines(wanted, salon, wholesaler) {
  if (!deliversTo(wholesaler, salon)) refuseUnavailable(wanted);
  const stored = await offersWithListings(wanted.map(line => line.offerId));
  const offers = byId(
    stored.filter(
      offer => offer.wholesalerId.equals(wholesaler._id) && isOfferActive(offer, offer.listing),
    ),
  );
  refuseUnavailable(wanted.filter(line => !offers.has(line.offerId)));

  const lines = wanted.map(line => snapshot(offers.get(line.offerId), line.qty));
  refuseBelowMinimum(lines);
  refuseLines(
    'price_changed',
    lines
      .filter((line, index) => line.unitPricePaise !== wanted[index].unitPricePaise)
      .map(line => pick(line, ['offerId', 'name', 'unitPricePaise', 'discountPct'])),
    line => `${line.name} now costs ${formatRupees(line.unitPricePaise)}.`,
  );
  return lines;
}

/** Kept and reduced lines keep their snapshot. Added and increased ones are priced as new. */
export async function editLines(order, wanted, salon, wholesaler) {
  const placed = byId(order.lines, 'offerId');
  const isKept = line => keepsSnapshot(placed.get(line.offerId), line.qty);
  const kept = wanted.filter(isKept).map(({ offerId, qty }) => ({ ...placed.get(offerId), qty }));
  refuseBelowMinimum(
    kept.map(line => ({ ...line, minQty: lowestEditQty(order, placed.get(String(line.offerId))) })),
  );
  const fresh = await priceLines(
    wanted.filter(line => !isKept(line)),
    salon,
    wholesaler,
  );
  const lines = byId([...kept, ...fresh], 'offerId');
  return wanted.map(line => lines.get(line.offerId));
}

/** The order's lines, each with its `offer` as it is now. */
export async function linesWithOffers(order) {
  const ids = { $in: order.lines.map(line => line.offerId) };
  const offers = byId(await Offer.find({ _id: ids }).lean());
  return order.lines.map(line => ({ ...line, offer: offers.get(String(line.offerId)) }));
}

const moveStock = (order, lines, sign, cause) =>
  saveOffers(
    lines.map(({ offer, qty }) => ({ offer, changes: { stock: offer.stock + sign * qty } })),
    { cause, orderId: order._id, orderNumber: order.number },
  );

export async function reserveStock(order) {
  const lines = await linesWithOffers(order);
  refuseLines(
    'insufficient_stock',
    lines
      .filter(({ offer, qty }) => offer.stock < qty)
      .map(({ offerId, name, qty, offer }) => ({ offerId, name, qty, stock: offer.stock })),
    ({ name, qty, stock }) => `${name}: ${qty} ordered, ${stock} in stock.`,
  );
  await moveStock(order, lines, -1, 'reserved');
}

export const returnStock = async order =>
  moveStock(order, await linesWithOffers(order), 1, 'returned');
