import { defineModel, ObjectId, onlyWhere } from './define.js';

export const DeletionRequest = defineModel(
  'DeletionRequest',
  'deletion_requests',
  {
    userId: ObjectId,
    status: { type: String, default: 'open' },
    requestedAt: { type: Date, default: Date.now },
    completedAt: Date,
  },
  [
    [{ userId: 1 }, onlyWhere({ status: 'open' }, { unique: true })],
    [{ status: 1, requestedAt: 1, _id: 1 }],
  ],
);
