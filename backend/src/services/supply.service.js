import { searchMatcher, searchText, sortName } from '#domain/search.js';
import { onSaleFor } from '../repositories/browse.repository.js';
import { listingOf } from '../repositories/market.repository.js';
import { mapPage, pageInMemory } from '../repositories/paging.js';
import { recentPurchases } from '../repositories/supply.repository.js';
import { offersSeenBy } from './shopping.service.js';

/** Browse already knows each best discount, which spares loading every wholesaler's offer. */
async function bestDiscountedOffers(salon, purchases) {
  const onSale = await onSaleFor(salon);
  const wanted = purchases.flatMap(({ _id: productId }) => {
    const listing = listingOf(productId);
    if (!listing || onSale.offerCount(listing) === 0) return [];
    return { productId, discountPct: { $gte: onSale.bestDiscountPct(listing) } };
  });
  if (wanted.length === 0) return [];
  const productId = { $in: wanted.map(one => one.productId) };
  return offersSeenBy(salon, { productId, stock: { $gt: 0 }, $or: wanted });
}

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
  const offers = await bestDiscountedOffers(salon, page.items);
  return mapPage(page, purchase => ({ ...purchase, bestOffer: bestOffer(purchase, offers) }));
}
