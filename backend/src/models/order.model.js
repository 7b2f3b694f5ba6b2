import { defineModel, IS_DATE, Mixed, ObjectId, onlyWhere } from './define.js';

const party = {
  name: String,
  contactName: String,
  phone: String,
  address: String,
  pincode: String,
  lat: Number,
  lng: Number,
  taxId: String,
};

export const PARTY_FIELDS = Object.keys(party);

const line = {
  _id: false,
  productId: ObjectId,
  offerId: ObjectId,
  name: String,
  brandName: String,
  unit: String,
  sku: String,
  image: String,
  qty: Number,
  minQty: Number,
  mrpPaise: Number,
  discountPct: Number,
  unitPricePaise: Number,
};

const NEWEST = { createdAt: -1, _id: -1 };

export const Order = defineModel(
  'Order',
  'orders',
  {
    number: String,
    salonId: ObjectId,
    wholesalerId: ObjectId,
    salon: party,
    wholesaler: party,
    lines: [line],
    lineCount: Number,
    totalPaise: Number,
    mrpTotalPaise: Number,
    status: String,
    note: String,
    reason: String,
    // `{ reason, lines: [{ offerId, qty }], at }`, until the salon edits or the order moves on.
    editRequest: Mixed,
    editedAt: Date,
    problems: [{ _id: false, reason: String, at: Date }],
    problemAt: Date,
    // `by` is a user's id, or "system".
    history: [{ _id: false, status: String, at: Date, by: String, role: String }],
    deliveredAt: Date,
    // When admins should look at it. Null once nothing more is expected.
    attentionAt: Date,
    searchWords: [String],
    version: Number,
    createdAt: Date,
    updatedAt: Date,
  },
  [
    [{ number: 1 }, { unique: true }],
    [{ salonId: 1, ...NEWEST }],
    [{ salonId: 1, status: 1, ...NEWEST }],
    [{ wholesalerId: 1, ...NEWEST }],
    [{ wholesalerId: 1, status: 1, ...NEWEST }],
    [{ status: 1, ...NEWEST }],
    [NEWEST],
    [{ attentionAt: 1, _id: 1 }, onlyWhere({ attentionAt: IS_DATE })],
    [{ problemAt: -1, _id: -1 }, onlyWhere({ problemAt: IS_DATE })],
    [{ deliveredAt: 1 }, onlyWhere({ status: 'delivered' })],
    [{ searchWords: 1 }],
  ],
);
