import { defineModel, ObjectId } from './define.js';

export const Offer = defineModel(
  'Offer',
  'offers',
  {
    wholesalerId: ObjectId,
    productId: ObjectId,
    discountPct: Number,
    // Free to sell: accepted orders are already taken off.
    stock: Number,
    minQty: Number,
    // The wholesaler's own switch. `isOfferActive` decides, with `run`, whether it is on sale.
    active: Boolean,
    run: Number,
    pricedAt: Date,
    version: Number,
    updatedAt: Date,
  },
  [
    [{ wholesalerId: 1, productId: 1 }, { unique: true }],
    [{ productId: 1, active: 1, run: 1, wholesalerId: 1 }],
  ],
);

export const StockMovement = defineModel(
  'StockMovement',
  'stock_movements',
  {
    offerId: ObjectId,
    // created, edited, adjusted, imported, reserved or returned
    cause: String,
    delta: Number,
    stock: Number,
    orderId: ObjectId,
    orderNumber: String,
    at: Date,
  },
  [[{ offerId: 1, at: -1, _id: -1 }]],
);

/** Under the wholesaler's id. It rises whenever what that wholesaler shows in Browse changes. */
export const PriceList = defineModel('PriceList', 'price_lists', { revision: Number });
