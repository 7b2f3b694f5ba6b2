import { canTurnBackOn, isLowStock, isOfferActive, isRepriced } from '#domain/offers.js';
import { byId } from '../lib/database.js';
import { Offer, StockMovement } from '../models/offer.model.js';
import { Order } from '../models/order.model.js';
import { listingFilter } from '../repositories/listing-search.repository.js';
import { listingOf, refreshMarket } from '../repositories/market.repository.js';
import { findPage, mapPage, pageInMemory, withoutUnset } from '../repositories/paging.js';
import { findOffer } from './offer.service.js';

const STATES = {
  lowStock: isLowStock,
  active: offer => isOfferActive(offer, offer.listing),
  repriced: offer => isRepriced(offer, offer.listing),
};

/** Just enough of each of a wholesaler's offers to filter and order them by their product. */
async function outlinesOf(wholesalerId, productId) {
  const offers = await Offer.find(
    withoutUnset({ wholesalerId, productId }),
    '-_id productId stock minQty active run pricedAt',
  ).lean();
  await refreshMarket();
  return offers.map(offer => Object.assign(offer, { listing: listingOf(offer.productId) }));
}

export async function inventoryPage(actor, query) {
  const wholesalerId = actor.business._id;
  const isWanted = await listingFilter(query);
  const asked = Object.keys(STATES).filter(state => query[state] !== undefined);
  const wanted = (await outlinesOf(wholesalerId, query.productId)).filter(
    offer => isWanted(offer.listing) && asked.every(state => STATES[state](offer) === query[state]),
  );
  const page = pageInMemory(wanted, offer => [offer.listing.sortKey], query);
  const productId = { $in: page.items.map(offer => offer.productId) };
  const offers = byId(await Offer.find({ wholesalerId, productId }).lean(), 'productId');
  return mapPage(page, ({ listing }) => ({ ...offers.get(listing.id), listing }));
}

export async function inventoryCounts(actor) {
  const offers = await outlinesOf(actor.business._id);
  return {
    all: offers.length,
    lowStock: offers.filter(isLowStock).length,
    inactive: offers.filter(offer => !STATES.active(offer)).length,
    repriced: offers.filter(STATES.repriced).length,
    canTurnBackOn: offers.filter(offer => canTurnBackOn(offer, offer.listing)).length,
  };
}

export async function stockHistory(actor, id, paging) {
  const offer = await findOffer(actor, id);
  return findPage(StockMovement, { offerId: offer._id }, { sort: { at: -1 }, ...paging });
}

/** By offer id, what is accepted but not yet dispatched: still on the shelf, but not for sale. */
export async function reservedStock(wholesalerId) {
  const totals = await Order.aggregate([
    { $match: { wholesalerId, status: 'accepted' } },
    { $unwind: '$lines' },
    { $group: { _id: '$lines.offerId', qty: { $sum: '$lines.qty' } } },
  ]);
  const reserved = byId(totals);
  return offer => reserved.get(String(offer._id))?.qty ?? 0;
}
