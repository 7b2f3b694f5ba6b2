import { defineModel, ObjectId, onlyWhere } from './define.js';

export const User = defineModel(
  'User',
  'users',
  {
    authId: String,
    email: String,
    role: { type: String, default: null },
    businessId: { type: ObjectId, default: null },
    status: { type: String, default: 'active' },
    suspensionReason: String,
    passwordHash: String,
    deleted: Boolean,
    searchWords: [String],
    lock: Number,
    createdAt: { type: Date, default: Date.now },
  },
  [
    [{ email: 1 }, onlyWhere({ email: { $gt: '' } }, { unique: true })],
    [{ createdAt: -1, _id: -1 }],
    [{ role: 1, createdAt: -1, _id: -1 }],
    [{ status: 1, createdAt: -1, _id: -1 }],
    [{ searchWords: 1 }],
  ],
);
