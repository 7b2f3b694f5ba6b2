import { defineModel, Mixed, ObjectId } from './define.js';

const NEWEST = { at: -1, _id: -1 };

export const AuditEntry = defineModel(
  'AuditEntry',
  'audit_entries',
  {
    // A user's id, or "system".
    actorId: String,
    action: String,
    targetType: String,
    targetId: ObjectId,
    at: Date,
    detail: Mixed,
  },
  [
    [NEWEST],
    [{ actorId: 1, ...NEWEST }],
    [{ action: 1, ...NEWEST }],
    [{ actorId: 1, action: 1, ...NEWEST }],
    [{ targetId: 1, ...NEWEST }],
  ],
);
