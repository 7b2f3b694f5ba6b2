import { defineModel, ObjectId, onlyWhere } from './define.js';

/** Who may use a stored file. `_id` is its key; the bytes are in GridFS. */
export const Upload = defineModel(
  'Upload',
  'uploads',
  {
    _id: String,
    ownerId: ObjectId,
    purpose: String,
    contentType: String,
    bytes: Number,
    attached: { type: Boolean, default: false },
    createdAt: { type: Date, default: Date.now },
  },
  [[{ ownerId: 1, purpose: 1, bytes: 1 }], [{ createdAt: 1 }, onlyWhere({ attached: false })]],
);
