import { defineModel, ObjectId, onlyWhere } from './define.js';

export const Category = defineModel(
  'Category',
  'categories',
  {
    name: String,
    nameKey: String,
    parentId: { type: ObjectId, default: null },
    sortOrder: Number,
    archived: { type: Boolean, default: false },
    // A waiting revision counts in the category that it asks for, too.
    productCount: { type: Number, default: 0 },
    lock: Number,
  },
  [[{ parentId: 1, nameKey: 1 }, onlyWhere({ archived: false }, { unique: true })]],
);
