import { PRODUCT_STATUS_FILTERS } from '#domain/products.js';
import { searchMatcher } from '#domain/search.js';
import { batched } from '../lib/batched.js';
import { byId } from '../lib/database.js';
import { found } from '../lib/errors.js';
import { Listing } from '../models/listing.model.js';
import { Offer } from '../models/offer.model.js';
import { Product } from '../models/product.model.js';
import { onSaleFor } from '../repositories/browse.repository.js';
import {
  brandsAmong,
  listingFilter,
  searchableBrand,
  searchCandidates,
} from '../repositories/listing-search.repository.js';
import { listingsByName, catchUpWithMarket } from '../repositories/market.repository.js';
import { mapPage, pageInMemory, pageInOrder } from '../repositories/paging.js';
import { statusFilter } from '../repositories/product.repository.js';

const visibleListing = batched(async ids => {
  const listings = byId(await Listing.find({ _id: { $in: ids }, visible: true }).lean());
  return ids.map(id => listings.get(id));
});

export const findVisibleListing = async id => found(await visibleListing(id), 'product');

/** Adds `offerId`, which is null where this wholesaler does not offer the product. */
export async function withOwnOffers(wholesalerId, listings) {
  const productId = { $in: listings.map(({ _id }) => _id) };
  const offers = byId(
    await Offer.find({ wholesalerId, productId }, 'productId').lean(),
    'productId',
  );
  return listings.map(listing => ({
    ...listing,
    offerId: offers.get(String(listing._id))?._id ?? null,
  }));
}

export async function cataloguePage(wholesalerId, query) {
  const isWanted = await listingFilter(query);
  await catchUpWithMarket();
  const page = pageInOrder(
    !query.status || query.status === 'approved' ? searchCandidates(query.q) : [],
    listing => listing.visible && isWanted(listing),
    listing => [listing.sortKey],
    query,
  );
  // The copy in memory leaves out descriptions.
  const stored = await Listing.find({ _id: { $in: page.items.map(({ id }) => id) } }).lean();
  const listings = byId(await withOwnOffers(wholesalerId, stored));
  return mapPage(page, ({ id }) => listings.get(id));
}

export async function productCounts(brandId) {
  const counts = PRODUCT_STATUS_FILTERS.map(async status => [
    status,
    await Product.countDocuments({ brandId, ...statusFilter(status) }),
  ]);
  return Object.fromEntries(await Promise.all(counts));
}

async function brandsSeenBy(actor, status) {
  if (actor.role === 'salon') return brandsAmong((await onSaleFor(actor.business)).listings);
  if (actor.role !== 'admin' || status !== 'pending') {
    await catchUpWithMarket();
    return brandsAmong(listingsByName());
  }
  const waiting = await Product.aggregate([
    { $match: statusFilter('pending') },
    { $group: { _id: '$brandId', name: { $first: '$brandName' }, productCount: { $sum: 1 } } },
    { $project: { _id: 0, id: { $toString: '$_id' }, name: 1, productCount: 1 } },
  ]);
  return waiting.map(searchableBrand);
}

/** The brands that a product list can be filtered by. */
export async function brandPage(actor, query) {
  const matches = searchMatcher(query.q);
  const brands = await brandsSeenBy(actor, query.status);
  const wanted = brands.filter(({ searchText }) => matches(searchText));
  return mapPage(
    pageInMemory(wanted, ({ position }) => position, query),
    ({ brand }) => brand,
  );
}
