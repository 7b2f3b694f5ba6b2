import { defineModel, EXPIRES, Mixed, ObjectId } from './define.js';

/**
 * One wholesaler's day, summed from its orders so that a report need not read every line again.
 * It holds ids and figures, never a name, and is rebuilt whenever it is missing or out of date.
 */
export const SalesDay = defineModel(
  'SalesDay',
  'sales_days',
  {
    wholesalerId: ObjectId,
    date: String,
    orderCount: Number,
    cancelledCount: Number,
    // Each is `{ ids, paise, counts }`, three arrays in step: orders by salon, units by product.
    salons: Mixed,
    products: Mixed,
    expiresAt: Date,
  },
  [[{ wholesalerId: 1, date: 1 }, { unique: true }], EXPIRES],
);
