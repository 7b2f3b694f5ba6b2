import { shownDistanceKm } from '#domain/distance.js';
import { PRODUCT_FIELDS } from '#domain/products.js';
import { browsePage } from '../repositories/browse.repository.js';
import { wholesalersReaching } from '../repositories/market.repository.js';
import {
  browseSummary,
  offersSeenBy,
  productOffersPage,
  shelfPage,
  wholesalerPage,
} from '../services/shopping.service.js';
import { listingSummary } from './offer.controller.js';
import { present, presentPage } from './present.js';

const FOR_SALONS = [
  ...['productId', 'wholesalerId', 'wholesalerName', 'distanceKm'],
  ...['unitPricePaise', 'discountPct', 'stock', 'minQty'],
];

/** An offer with its product, as a cart holds it. */
export const presentShopOffer = offer => ({
  ...present(offer, FOR_SALONS),
  ...listingSummary(offer.listing),
});

export const browse = ({ actor, query }) => browsePage(actor.business, query);

export const summary = ({ actor }) => browseSummary(actor.business);

export const wholesalers = ({ actor, query }) => wholesalerPage(actor.business, query);

export async function productOffers({ actor, params, query }) {
  const page = await productOffersPage(actor.business, params.id, query);
  return {
    ...presentPage(page, offer => present(offer, [...FOR_SALONS, 'cheapest', 'nearest'])),
    product: present(page.product, ['brandName', ...PRODUCT_FIELDS]),
  };
}

export async function shelf({ actor, params, query }) {
  const page = await shelfPage(actor.business, { ...query, wholesalerId: params.id });
  const wholesaler = wholesalersReaching(actor.business).find(({ id }) => id === params.id);
  return {
    ...presentPage(page, presentShopOffer),
    wholesaler: wholesaler
      ? { name: wholesaler.name, distanceKm: shownDistanceKm(wholesaler, actor.business) }
      : null,
  };
}

export async function currentOffers({ actor, query }) {
  const items = await offersSeenBy(actor.business, { _id: { $in: query.ids } });
  return presentPage({ items, nextCursor: null }, presentShopOffer);
}
