import { PRODUCT_STATUSES } from '#domain/products.js';
import { searchMatcher, searchText, sortName } from '#domain/search.js';
import { byId } from '../lib/database.js';
import { found } from '../lib/errors.js';
import { Listing } from '../models/listing.model.js';
import { Offer } from '../models/offer.model.js';
import { Product } from '../models/product.model.js';
import { onSaleFor } from '../repositories/browse.repository.js';
import {
  brandsAmong,
  listingFilter,
  listingsByName,
  refreshMarket,
} from '../repositories/market.repository.js';
import { mapPage, pageInMemory } from '../repositories/paging.js';
import { statusFilter } from '../repositories/product.repository.js';

export const findVisibleListing = async id =>
  found(await Listing.findOne({ _id: id, visible: true }).lean(), 'product');

async function visibleListings() {
  await refreshMarket();
  return listingsByName().filter(listing => listing.visible);
}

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
  const candidates = !query.status || query.status === 'approved' ? await visibleListings() : [];
  const page = pageInMemory(candidates.filter(isWanted), listing => [listing.sortKey], query);
  // The copy in memory leaves out descriptions.
  const stored = await Listing.find({ _id: { $in: page.items.map(({ id }) => id) } }).lean();
  const listings = byId(await withOwnOffers(wholesalerId, stored));
  return mapPage(page, ({ id }) => listings.get(id));
}

export async function productCounts(brandId) {
  const counts = PRODUCT_STATUSES.map(async status => [
    status,
    await Product.countDocuments({ brandId, ...statusFilter(status) }),
  ]);
  return Object.fromEntries(await Promise.all(counts));
}

async function brandsSeenBy(actor, status) {
  if (actor.role === 'salon') return brandsAmong((await onSaleFor(actor.business)).listings);
  if (actor.role !== 'admin' || status !== 'pending') return brandsAmong(await visibleListings());
  return Product.aggregate([
    { $match: statusFilter('pending') },
    { $group: { _id: '$brandId', name: { $first: '$brandName' }, productCount: { $sum: 1 } } },
    { $project: { _id: 0, id: { $toString: '$_id' }, name: 1, productCount: 1 } },
  ]);
}

/** The brands that a product list can be filtered by. */
export async function brandPage(actor, query) {
  const matches = searchMatcher(query.q);
  const brands = await brandsSeenBy(actor, query.status);
  const wanted = brands.filter(brand => matches(searchText(brand.name)));
  return pageInMemory(wanted, brand => [sortName(brand.name), brand.id], query);
}
