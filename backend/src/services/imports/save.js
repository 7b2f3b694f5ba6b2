import { pick } from '#domain/changes.js';
import { audit } from '../audit.service.js';
import { holdLeafCategories } from '../category.service.js';
import { saveOffers } from '../offer.service.js';
import { PRODUCT_AFTER } from '../product-review.service.js';
import { saveProducts } from '../product.service.js';

// Every function here runs inside its caller's transaction.

const BATCH_ROWS = 500;

async function inBatches(items, onProgress, save) {
  for (let done = 0; done < items.length; done += BATCH_ROWS) {
    onProgress(done, items.length);
    await save(items.slice(done, done + BATCH_ROWS));
  }
}

function auditActionOf({ action, product }) {
  if (action === 'create') return 'product.create';
  return product.status === 'approved' ? 'product.revise' : 'product.edit';
}

export async function saveProductRows(actor, rows, { importId, submit, onProgress }) {
  const isSubmitted = row => submit && row.canSubmit;
  const changed = rows.filter(row => row.action !== 'unchanged' || isSubmitted(row));
  await inBatches(changed, onProgress, batch =>
    saveProducts(
      batch.map(row => {
        const { product } = row;
        if (row.action !== 'unchanged') audit(actor, auditActionOf(row), product._id, { importId });
        if (!isSubmitted(row)) return product;
        audit(actor, 'product.submit', product._id, { importId });
        return PRODUCT_AFTER.submit(product);
      }),
    ),
  );
  // Last, because other brands' saves into these categories wait until this commits.
  const categoryIds = changed.map(row => row.values.categoryId).filter(Boolean);
  if (categoryIds.length > 0) await holdLeafCategories(categoryIds);
  return { submitted: changed.filter(isSubmitted).length };
}

export async function saveOfferRows(actor, rows, { importId, onProgress }) {
  const changed = rows.filter(row => row.edit);
  await inBatches(changed, onProgress, batch => {
    for (const { action, edit } of batch) {
      // Stock has its own history, and daily counts would bury everything else in the audit log.
      const terms = pick(edit.changes, ['discountPct', 'minQty', 'active']);
      if (Object.keys(terms).length === 0) continue;
      const done = action === 'create' ? 'offer.create' : 'offer.edit';
      audit(actor, done, edit.offer._id, { ...terms, importId });
    }
    return saveOffers(
      batch.map(row => row.edit),
      { cause: 'imported' },
    );
  });
  return {};
}
