import { amendRevision, changedFields, withRevision } from '#domain/changes.js';
import {
  awaitsReview,
  BLANK_PRODUCT,
  canDeleteProduct,
  missingForReview,
  PRODUCT_ACTIONS,
  skuKey,
} from '#domain/products.js';
import { newId } from '../lib/database.js';
import { found, invalid, Refusal, requireVersion } from '../lib/errors.js';
import { inTransactionFor } from '../lib/transaction.js';
import { Business } from '../models/business.model.js';
import { Product } from '../models/product.model.js';
import { productIndexFields } from '../repositories/product.repository.js';
import { audit } from './audit.service.js';
import { holdLeafCategories, recountCategories } from './category.service.js';
import { attachFiles } from './file.service.js';
import { onceForKey } from './idempotency.service.js';
import { announceQueuesOnCommit } from './queue.service.js';

export const productsOf = actor => (actor.role === 'admin' ? {} : { brandId: actor.business._id });

export const findProduct = async (actor, id) =>
  found(await Product.findOne({ _id: id, ...productsOf(actor) }).lean(), 'product');

/** Writes the brand, so that its products cannot slip past its renaming, suspension or deletion. */
export async function holdBrand(actor) {
  const filter = { _id: actor.business._id, suspended: false, deleted: false };
  const brand = await Business.findOneAndUpdate(filter, { $inc: { lock: 1 } }).lean();
  if (!brand) throw new Refusal('suspended', 'This account is suspended.');
  return brand;
}

export const blankDraft = brand => ({
  _id: newId(),
  brandId: brand._id,
  brandName: brand.name,
  ...BLANK_PRODUCT,
  status: 'draft',
  version: 0,
  createdAt: new Date(),
});

function requireReadyForReview(product) {
  const missing = missingForReview(product);
  if (missing) throw invalid(missing);
}

export const NOTHING_REJECTED = { rejectionReason: null, rejectedRevision: null };

export function submittedProduct(product) {
  requireReadyForReview(product);
  return { ...product, ...NOTHING_REJECTED, status: 'pending' };
}

/** The product after an edit, or null if nothing changes. An approved one gains a revision. */
export function editedProduct(product, values) {
  const isApproved = product.status === 'approved';
  const changes = changedFields(
    product,
    isApproved ? { pendingRevision: amendRevision(product, values) } : values,
  );
  if (!changes) return null;
  const edited = { ...product, ...changes, rejectedRevision: null };
  if (isApproved) edited.rejectionReason = null;
  if (isApproved || product.status === 'pending') requireReadyForReview(withRevision(edited));
  return edited;
}

/** Stores new or changed products as their next version, inside the caller's transaction. */
export async function saveProducts(products) {
  const now = new Date();
  const saved = products.map(product => {
    const isWaiting = awaitsReview(product);
    if (isWaiting || product.waitingSince) announceQueuesOnCommit();
    return {
      ...product,
      ...productIndexFields(product),
      waitingSince: isWaiting ? (product.waitingSince ?? now) : null,
      version: product.version + 1,
      updatedAt: now,
    };
  });
  await Product.bulkWrite(
    saved.map(({ _id, ...update }) => ({ updateOne: { filter: { _id }, update, upsert: true } })),
  );
  recountCategories(products, saved);
  return saved;
}

async function requireFreeSku({ _id, brandId }, sku) {
  const other =
    sku &&
    (await Product.findOne({ brandId, skuKeys: skuKey(sku), _id: { $ne: _id } }, 'name').lean());
  if (other) {
    const message = `“${other.name}” already has this SKU.`;
    throw new Refusal('duplicate', message, { fields: { sku: message } });
  }
}

async function saveEdit(actor, product, { submit, ...values }, action) {
  const edited = editedProduct(product, values);
  const submits = submit && PRODUCT_ACTIONS.submit.when(product);
  if (!edited && !submits) return product;
  if (edited) {
    await requireFreeSku(product, values.sku);
    if (values.categoryId) await holdLeafCategories([values.categoryId]);
    await attachFiles(actor, values.images, 'image', 'images');
    audit(actor, action, product._id);
  }
  if (submits) audit(actor, 'product.submit', product._id);
  const [saved] = await saveProducts([submits ? submittedProduct(edited ?? product) : edited]);
  return saved;
}

export const createProduct = (actor, values, key) =>
  onceForKey(
    { actor, key, request: ['product', values], businessId: actor.business._id },
    async () => saveEdit(actor, blankDraft(await holdBrand(actor)), values, 'product.create'),
    id => findProduct(actor, id),
  );

export const editProduct = (actor, id, { version, ...values }) =>
  inTransactionFor(actor.business._id, async () => {
    const product = await findProduct(actor, id);
    requireVersion(product, version, 'product');
    const action = product.status === 'approved' ? 'product.revise' : 'product.edit';
    return saveEdit(actor, product, values, action);
  });

export const deleteDraft = (actor, id) =>
  inTransactionFor(actor.business._id, async () => {
    const product = await findProduct(actor, id);
    if (!canDeleteProduct(product)) {
      throw new Refusal(
        'invalid_transition',
        'Only a draft that was never approved can be deleted.',
      );
    }
    await Product.deleteOne({ _id: id });
    recountCategories([product], []);
    audit(actor, 'product.delete', product._id, { name: product.name });
  });
