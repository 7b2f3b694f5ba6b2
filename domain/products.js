export const PRODUCT_STATUSES = ['draft', 'pending', 'approved', 'rejected'];

/** What a list can ask for. The last is approved products whose revision was turned down. */
export const PRODUCT_STATUS_FILTERS = [...PRODUCT_STATUSES, 'revision_rejected'];

export const BLANK_PRODUCT = {
  name: '',
  categoryId: null,
  description: '',
  unit: '',
  sku: '',
  mrpPaise: null,
  images: [],
};

export const PRODUCT_FIELDS = Object.keys(BLANK_PRODUCT);

export const MAX_MRP_PAISE = 10_000_000;
export const MAX_BULK_ITEMS = 500;

const hasStatus =
  (...statuses) =>
  product =>
    statuses.includes(product.status);

export const awaitsReview = product =>
  product.status === 'pending' || Boolean(product.pendingRevision);

const hasRevision = product => Boolean(product.pendingRevision || product.rejectedRevision);

export const PRODUCT_ACTIONS = {
  submit: { by: 'brand', when: hasStatus('draft', 'rejected') },
  withdraw: { by: 'brand', when: hasStatus('pending', 'approved') },
  'discard-revision': {
    by: 'brand',
    when: product => product.status === 'approved' && hasRevision(product),
  },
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

/** To a tenth of a percent, with the same rounding for a rise and a cut. */
export const mrpChangePct = (fromPaise, toPaise) =>
  (Math.sign(toPaise - fromPaise) *
    Math.round((Math.abs(toPaise - fromPaise) * 1000) / fromPaise)) /
  10;

const wordsAndGaps = text => text.split(/(\s+)/);

/** `text` as `[same, changed, same]`, by the whole words that it shares with `other` at each end. */
export function changedStretch(text, other) {
  const [own, others] = [text, other].map(wordsAndGaps);
  const shortest = Math.min(own.length, others.length);
  let [head, tail] = [0, 0];
  while (head < shortest && own[head] === others[head]) head++;
  while (head + tail < shortest && own.at(-1 - tail) === others.at(-1 - tail)) tail++;
  const end = own.length - tail;
  return [own.slice(0, head), own.slice(head, end), own.slice(end)].map(part => part.join(''));
}

export const skuKey = sku => sku.trim().toLowerCase();
