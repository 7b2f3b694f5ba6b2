import { MAX_BULK_ITEMS, skuKey } from '#domain/products.js';
import { searchWords, sortName } from '#domain/search.js';
import { byId } from '../lib/database.js';
import { IS_DATE } from '../models/define.js';
import { Listing } from '../models/listing.model.js';
import { Offer } from '../models/offer.model.js';
import { Product } from '../models/product.model.js';
import { categoryWithChildren } from './listing-search.repository.js';
import { findPage, searchFilter } from './paging.js';

const liveAndWaiting = (product, field) =>
  [product[field], product.pendingRevision?.[field]].filter(Boolean);

/** The fields that exist only so that a product can be found, ordered and kept unique. */
export const productIndexFields = product => ({
  skuKeys: [...new Set(liveAndWaiting(product, 'sku').map(skuKey))],
  categoryIds: [...new Set(liveAndWaiting(product, 'categoryId').map(String))],
  sortName: sortName(product.name, product.unit),
  searchWords: searchWords(
    product.brandName,
    ...['name', 'unit', 'sku'].flatMap(field => liveAndWaiting(product, field)),
  ),
});

const FILTER_OF_STATUS = {
  // An approved product with a waiting revision is both approved and pending.
  pending: { waitingSince: IS_DATE },
  revision_rejected: { status: 'approved', rejectedRevision: { $ne: null } },
};

export const statusFilter = status => FILTER_OF_STATUS[status] ?? { status };

export async function productPage({ q, status, brandId, categoryId, ...paging }) {
  const categoryIds = categoryId && { $in: await categoryWithChildren(categoryId) };
  const filter = { brandId, categoryIds, ...statusFilter(status), ...searchFilter(q) };
  const sort = status === 'pending' ? { waitingSince: 1 } : { sortName: 1 };
  return findPage(Product, filter, { sort, ...paging });
}

/** As many of a list's products as one bulk action takes, with just enough of each to send it. */
export const productSelection = filters =>
  productPage({
    ...filters,
    limit: MAX_BULK_ITEMS,
    select: 'version sortName waitingSince pendingRevision.mrpPaise',
  });

/** For a product that was live once: what buyers last saw of it. */
export const lastApprovedOf = product =>
  product.approvedAt && product.status !== 'approved' ? Listing.findById(product._id).lean() : null;

/** Adds to each product the number of wholesalers who have it on offer. */
export async function withOfferCounts(products) {
  const ids = products.filter(({ status }) => status === 'approved').map(({ _id }) => _id);
  if (ids.length === 0) return products.map(product => ({ ...product, offerCount: 0 }));
  const [listings, groups] = await Promise.all([
    Listing.find({ _id: { $in: ids } }, 'run')
      .lean()
      .then(byId),
    Offer.aggregate([
      { $match: { productId: { $in: ids }, active: true } },
      { $group: { _id: { productId: '$productId', run: '$run' }, count: { $sum: 1 } } },
    ]),
  ]);
  const counts = new Map(groups.map(({ _id, count }) => [`${_id.productId} ${_id.run}`, count]));
  return products.map(product => ({
    ...product,
    offerCount: counts.get(`${product._id} ${listings.get(String(product._id))?.run}`) ?? 0,
  }));
}
