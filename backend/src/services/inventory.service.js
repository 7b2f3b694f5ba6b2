import { canTurnBackOn, isLowStock, isOfferActive } from '#domain/offers.js';
import { byId } from '../lib/database.js';
import { Offer, StockMovement } from '../models/offer.model.js';
import { listingFilter, listingOf, refreshMarket } from '../repositories/market.repository.js';
import { findPage, mapPage, pageInMemory } from '../repositories/paging.js';
import { findOffer } from './offer.service.js';

/** Just enough of each of a wholesaler's offers to filter and order them by their product. */
async function outlinesOf(wholesalerId) {
  const offers = await Offer.find(
    { wholesalerId },
    '-_id productId stock minQty active run',
  ).lean();
  await refreshMarket();
  return offers.map(offer => Object.assign(offer, { listing: listingOf(offer.productId) }));
}

export async function inventoryPage(actor, query) {
  const wholesalerId = actor.business._id;
  const isWanted = await listingFilter(query);
  const wanted = (await outlinesOf(wholesalerId)).filter(
    offer =>
      isWanted(offer.listing) &&
      (!query.lowStock || isLowStock(offer)) &&
      (query.active === undefined || query.active === isOfferActive(offer, offer.listing)),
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
    inactive: offers.filter(offer => !isOfferActive(offer, offer.listing)).length,
    canTurnBackOn: offers.filter(offer => canTurnBackOn(offer, offer.listing)).length,
  };
}

export async function stockHistory(actor, id, paging) {
  const offer = await findOffer(actor, id);
  return findPage(StockMovement, { offerId: offer._id }, { sort: { at: -1 }, ...paging });
}
