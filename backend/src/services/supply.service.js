import { searchMatcher, searchText, sortName } from '#domain/search.js';
import { mapPage, pageInMemory } from '../repositories/paging.js';
import { recentPurchases } from '../repositories/supply.repository.js';
import { offersSeenBy } from './shopping.service.js';

/** The cheapest offer. On a tie the salon stays with its wholesaler, or else takes the nearest. */
function bestOffer(purchase, offers) {
  const isNew = offer => Number(!offer.wholesalerId.equals(purchase.wholesalerId));
  const productId = String(purchase._id);
  return offers
    .filter(offer => offer.listing.id === productId)
    .sort(
      (a, b) =>
        a.unitPricePaise - b.unitPricePaise || isNew(a) - isNew(b) || a.distanceKm - b.distanceKm,
    )[0];
}

/** What the salon buys, the latest first, each with today's `bestOffer` where there is one. */
export async function supplyPage(salon, query) {
  const matches = searchMatcher(query.q);
  const purchases = (await recentPurchases(salon._id)).filter(
    ({ line }) => !query.q || matches(searchText(line.name, line.brandName, line.unit, line.sku)),
  );
  const page = pageInMemory(
    purchases,
    ({ _id, line, orderedAt }) => [-orderedAt, sortName(line.name, line.unit), String(_id)],
    query,
  );
  const productId = { $in: page.items.map(({ _id }) => _id) };
  const offers = await offersSeenBy(salon, { productId, stock: { $gt: 0 } });
  return mapPage(page, purchase => ({ ...purchase, bestOffer: bestOffer(purchase, offers) }));
}
