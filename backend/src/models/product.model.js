import { defineModel, IS_DATE, Mixed, ObjectId, onlyWhere } from './define.js';

export const productFields = {
  brandId: ObjectId,
  brandName: String,
  name: String,
  categoryId: ObjectId,
  description: String,
  unit: String,
  sku: String,
  mrpPaise: Number,
  images: [String],
};

const WAITING = onlyWhere({ waitingSince: IS_DATE });

/** The brand's working copy, which only it and admins read. Buyers read the Listing. */
export const Product = defineModel(
  'Product',
  'products',
  {
    ...productFields,
    status: String,
    rejectionReason: String,
    pendingRevision: Mixed,
    rejectedRevision: Mixed,
    waitingSince: Date,
    approvedAt: Date,
    // These two cover the waiting revision as well, so that it too holds its SKU and its category.
    skuKeys: [String],
    categoryIds: [ObjectId],
    sortName: String,
    searchWords: [String],
    version: Number,
    createdAt: Date,
    updatedAt: Date,
  },
  [
    [{ brandId: 1, skuKeys: 1 }, onlyWhere({ skuKeys: { $gt: '' } }, { unique: true })],
    [{ brandId: 1, sortName: 1, _id: 1 }],
    [{ brandId: 1, status: 1, sortName: 1, _id: 1 }],
    [{ status: 1, sortName: 1, _id: 1 }],
    [{ sortName: 1, _id: 1 }],
    [{ waitingSince: 1, _id: 1 }, WAITING],
    [{ brandId: 1, waitingSince: 1, _id: 1 }, WAITING],
    [{ categoryIds: 1, sortName: 1, _id: 1 }],
    [{ searchWords: 1 }],
  ],
);
