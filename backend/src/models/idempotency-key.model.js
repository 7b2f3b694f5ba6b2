import { defineModel, EXPIRES, ObjectId } from './define.js';

/** `_id` is a digest of the user and the key, and `request` one of what was asked. */
export const IdempotencyKey = defineModel(
  'IdempotencyKey',
  'idempotency_keys',
  { _id: String, request: String, resultId: ObjectId, expiresAt: Date },
  [EXPIRES],
);
