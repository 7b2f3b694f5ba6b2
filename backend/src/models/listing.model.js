import { defineModel } from './define.js';
import { productFields } from './product.model.js';

/**
 * A product's last approved values, under the product's id. Wholesalers and salons are served
 * from here alone, so no unreviewed field can reach them.
 */
export const Listing = defineModel(
  'Listing',
  'listings',
  {
    ...productFields,
    visible: Boolean,
    // taken_down, withdrawn, brand_suspended or brand_deleted. Kept once it is visible again.
    hiddenBecause: String,
    run: Number,
    previousMrpPaise: Number,
    mrpChangedAt: Date,
    version: Number,
    updatedAt: Date,
    marketRevision: Number,
  },
  [[{ marketRevision: 1 }], [{ brandId: 1 }], [{ categoryId: 1 }]],
);
