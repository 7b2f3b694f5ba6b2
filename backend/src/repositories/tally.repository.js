import { digest } from '../lib/signing.js';
import { Tally } from '../models/tally.model.js';

/**
 * Counts one more of `what`, and gives `{ count, expiresAt }`. The period starts at the first
 * count, and again at each one up to `restartUpTo`.
 */
export function addToTally(what, periodMs, restartUpTo = 1) {
  const now = Date.now();
  const count = { $cond: [{ $gt: ['$expiresAt', new Date(now)] }, { $add: ['$count', 1] }, 1] };
  const expiresAt = {
    $cond: [{ $lte: ['$count', restartUpTo] }, new Date(now + periodMs), '$expiresAt'],
  };
  return Tally.findByIdAndUpdate(digest(what), [{ $set: { count } }, { $set: { expiresAt } }], {
    upsert: true,
    updatePipeline: true,
    returnDocument: 'after',
  }).lean();
}

export async function readTally(what) {
  const tally = await Tally.findOne({ _id: digest(what), expiresAt: { $gt: new Date() } }).lean();
  return tally?.count ?? 0;
}

export const clearTally = what => Tally.deleteOne({ _id: digest(what) });
