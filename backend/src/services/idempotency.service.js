import { Refusal } from '../lib/errors.js';
import { digest } from '../lib/signing.js';
import { DAY_MS, fromNow } from '../lib/time.js';
import { insertOnCommit, inTransactionFor } from '../lib/transaction.js';
import { IdempotencyKey } from '../models/idempotency-key.model.js';

const KEPT_MS = 90 * DAY_MS;

/**
 * Runs `work` in a transaction at most once for a key. A repeat gets `reload(id)` of the record
 * that the first run gave. Without a key, it simply runs.
 */
export async function onceForKey({ actor, key, request, businessId }, work, reload) {
  if (!key) return inTransactionFor(businessId, work);
  const claim = { _id: digest(`${actor.id} ${key}`), request: digest(JSON.stringify(request)) };
  try {
    return await inTransactionFor(businessId, async () => {
      const result = await work();
      insertOnCommit(IdempotencyKey, {
        ...claim,
        resultId: result._id,
        expiresAt: fromNow(KEPT_MS),
      });
      return result;
    });
  } catch (error) {
    // Repeats are rare, so the key is looked up only once something, such as its insert, has failed.
    const first = error.code !== 'unavailable' && (await IdempotencyKey.findById(claim._id).lean());
    if (!first) throw error;
    if (first.request !== claim.request) {
      throw new Refusal('duplicate', 'This Idempotency-Key was used for a different request.');
    }
    return reload(first.resultId);
  }
}
