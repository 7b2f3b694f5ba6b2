import { insertOnCommit } from '../lib/transaction.js';
import { AuditEntry } from '../models/audit-entry.model.js';

/** The actor of whatever the server does by itself. */
export const SYSTEM = { id: 'system', role: 'system' };

/** `action` reads `order.accept`, and its first part is the target's type. */
export function audit(actor, action, targetId, detail = {}) {
  insertOnCommit(AuditEntry, {
    actorId: String(actor.id),
    action,
    targetType: action.split('.')[0],
    targetId,
    at: new Date(),
    detail: Object.fromEntries(Object.entries(detail).filter(([, value]) => value !== undefined)),
  });
}
