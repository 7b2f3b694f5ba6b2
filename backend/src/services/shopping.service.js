import { shownDistanceKm } from '#domain/distance.js';
import { unitPricePaise } from '#domain/money.js';
import { isOfferActive } from '#domain/offers.js';
import { byId } from '../lib/database.js';
import { derivedFrom } from '../lib/derived.js';
import { onSaleFor } from '../repositories/browse.repository.js';
import { listingFilter } from '../repositories/listing-search.repository.js';
import {
  listingOf,
  catchUpWithMarket,
  wholesalersReaching,
} from '../repositories/market.repository.js';
import { offersFrom, offersOfProduct } from '../repositories/offer.repository.js';
import { mapPage, pageInMemory } from '../repositories/paging.js';
import { findVisibleListing } from './catalogue.service.js';

const wholesalersById = derivedFrom(wholesalers => byId(wholesalers, 'id'));

const categoryIdsOf = derivedFrom(listings => [
  ...new Set(listings.map(({ categoryId }) => categoryId)),
]);

/** Of the offers that `find(wholesalers)` gives, those that are active and in this salon's range. */
async function keepSeen(salon, find) {
  await catchUpWithMarket();
  const reaching = wholesalersReaching(salon);
  const inRange = wholesalersById(reaching);
  const seen = [];
  for (const offer of await find(reaching)) {
    const wholesaler = inRange.get(String(offer.wholesalerId));
    const listing = listingOf(offer.productId);
    if (!wholesaler || !listing || !isOfferActive(offer, listing)) continue;
    seen.push({
      _id: offer._id,
      productId: offer.productId,
      wholesalerId: offer.wholesalerId,
      wholesalerName: wholesaler.name,
      distanceKm: shownDistanceKm(wholesaler, salon),
      listing,
      discountPct: offer.discountPct,
      unitPricePaise: unitPricePaise(listing.mrpPaise, offer.discountPct),
      stock: offer.stock,
      minQty: offer.minQty,
    });
  }
  return seen;
}

/** The offers matching `filter` that this salon may see. */
export const offersSeenBy = (salon, filter) =>
  keepSeen(salon, wholesalers => offersFrom(wholesalers, filter));

/** The `product`, and its offers: cheapest first, with the sold-out ones last. */
export async function productOffersPage(salon, productId, paging) {
  const [product, offers] = await Promise.all([
    findVisibleListing(productId),
    keepSeen(salon, wholesalers => offersOfProduct({ productId, wholesalers })),
  ]);
  const inStock = offers.filter(offer => offer.stock > 0);
  const lowest = field => Math.min(...inStock.map(offer => offer[field]));
  const [cheapest, nearest] = [lowest('unitPricePaise'), lowest('distanceKm')];
  const page = pageInMemory(
    offers,
    offer => [offer.stock > 0 ? 0 : 1, offer.unitPricePaise, offer.distanceKm, String(offer._id)],
    paging,
  );
  return mapPage({ ...page, product }, offer => ({
    ...offer,
    cheapest: offer.stock > 0 && offer.unitPricePaise === cheapest,
    nearest: offer.stock > 0 && offer.distanceKm === nearest,
  }));
}

const SHELF_RANK = {
  name: () => 0,
  price: offer => offer.unitPricePaise,
  discount: offer => -offer.discountPct,
};

/** All of one wholesaler's offers. A sold-out shade keeps its place, where a salon looks for it. */
export async function shelfPage(salon, { wholesalerId, ...query }) {
  const isWanted = await listingFilter(query);
  const offers = await offersSeenBy(salon, { wholesalerId });
  return pageInMemory(
    offers.filter(offer => isWanted(offer.listing)),
    offer => [SHELF_RANK[query.sort](offer), offer.listing.sortKey],
    query,
  );
}

/** Who delivers to this salon, nearest first. */
export async function wholesalerPage(salon, paging) {
  await catchUpWithMarket();
  const wholesalers = wholesalersReaching(salon).map(wholesaler => ({
    id: wholesaler.id,
    name: wholesaler.name,
    distanceKm: shownDistanceKm(wholesaler, salon),
  }));
  return pageInMemory(wholesalers, ({ distanceKm, id }) => [distanceKm, id], paging);
}

/** What Browse needs before any product: whether anyone delivers here, and in which categories. */
export async function browseSummary(salon) {
  const { wholesalers, listings } = await onSaleFor(salon);
  return {
    wholesalerCount: wholesalers.length,
    productCount: listings.length,
    categoryIds: categoryIdsOf(listings),
  };
}
