export const PRODUCT_STATUSES = ['draft', 'pending', 'approved', 'rejected'];

export const PRODUCT_FIELDS = [
  'name',
  'categoryId',
  'description',
  'unit',
  'sku',
  'mrpPaise',
  'images',
];

export const MAX_MRP_PAISE = 10_000_000;
export const MAX_BULK_ITEMS = 500;

const hasStatus =
  (...statuses) =>
  product =>
    statuses.includes(product.status);

const awaitsReview = product => product.status === 'pending' || Boolean(product.pendingRevision);

export const PRODUCT_ACTIONS = {
  submit: { by: 'brand', when: hasStatus('draft', 'rejected') },
  withdraw: { by: 'brand', when: hasStatus('pending', 'approved') },
  approve: { by: 'admin', when: awaitsReview },
  reject: { by: 'admin', when: awaitsReview, needsReason: true },
  'take-down': { by: 'admin', when: hasStatus('approved'), needsReason: true },
};

export const productActionsFor = (product, role) =>
  Object.keys(PRODUCT_ACTIONS).filter(
    action => PRODUCT_ACTIONS[action].by === role && PRODUCT_ACTIONS[action].when(product),
  );

export const canDeleteProduct = product => product.status === 'draft' && !product.approvedAt;

const NEEDED_FOR_REVIEW = {
  categoryId: 'Choose a category.',
  mrpPaise: 'Enter the MRP.',
  sku: 'Enter the SKU.',
};

/** A message for each field that a draft may lack but a reviewed product may not, or null. */
export function missingForReview(product) {
  const missing = Object.entries(NEEDED_FOR_REVIEW).filter(([field]) => !product[field]);
  return missing.length > 0 ? Object.fromEntries(missing) : null;
}

export const skuKey = sku => sku.trim().toLowerCase();
