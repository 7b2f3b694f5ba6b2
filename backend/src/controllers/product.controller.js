import { PRODUCT_FIELDS } from '#domain/products.js';
import {
  lastApprovedOf,
  productPage,
  productSelection,
  withOfferCounts,
} from '../repositories/product.repository.js';
import {
  brandPage,
  cataloguePage,
  findVisibleListing,
  productCounts,
  withOwnOffers,
} from '../services/catalogue.service.js';
import { actOnProduct, actOnProducts } from '../services/product-review.service.js';
import {
  createProduct,
  deleteDraft,
  editProduct,
  findProduct,
  productsOf,
} from '../services/product.service.js';
import { present, presentOutcome, presentPage } from './present.js';

const FOR_BUYERS = ['brandId', 'brandName', ...PRODUCT_FIELDS, 'version', 'updatedAt'];
const FOR_BRAND_AND_ADMIN = [
  ...FOR_BUYERS,
  ...['status', 'rejectionReason', 'pendingRevision', 'rejectedRevision'],
  ...['waitingSince', 'approvedAt', 'offerCount'],
];

const presentListing = listing => ({
  ...present(listing, FOR_BUYERS),
  status: 'approved',
  offerId: listing.offerId,
});

const presentProducts = async products =>
  (await withOfferCounts(products)).map(product => present(product, FOR_BRAND_AND_ADMIN));

const presentProduct = async product => (await presentProducts([product]))[0];

export async function list({ actor, query }) {
  if (actor.role === 'wholesaler') {
    return presentPage(await cataloguePage(actor.business._id, query), presentListing);
  }
  const page = await productPage({ ...query, ...productsOf(actor) });
  return { ...page, items: await presentProducts(page.items) };
}

export const selection = async ({ actor, query }) =>
  presentPage(await productSelection({ ...query, ...productsOf(actor) }), product =>
    present(product, ['version', 'waitingSince', 'pendingRevision']),
  );

export async function show({ actor, params }) {
  if (['brand', 'admin'].includes(actor.role)) {
    const product = await findProduct(actor, params.id);
    const earlier = await lastApprovedOf(product);
    return {
      ...(await presentProduct(product)),
      lastApproved: earlier && present(earlier, PRODUCT_FIELDS),
    };
  }
  const listing = await findVisibleListing(params.id);
  if (actor.role === 'salon') return presentListing(listing);
  return presentListing((await withOwnOffers(actor.business._id, [listing]))[0]);
}

export const counts = ({ actor }) => productCounts(actor.business._id);

export const brands = ({ actor, query }) => brandPage(actor, query);

export const create = async ({ actor, body, headers }) =>
  presentProduct(await createProduct(actor, body, headers['idempotency-key']));

export const edit = async ({ actor, params, body }) =>
  presentProduct(await editProduct(actor, params.id, body));

export const remove = ({ actor, params }) => deleteDraft(actor, params.id);

export const act =
  action =>
  async ({ actor, params, body }) =>
    presentProduct(await actOnProduct(actor, params.id, action, body));

export const actOnMany = async ({ actor, body }) =>
  presentOutcome(await actOnProducts(actor, body));
