import { randomBytes } from 'node:crypto';
import { PDF_KEY_PREFIX } from '#domain/files.js';
import { found, invalid, Refusal } from '../lib/errors.js';
import { prepareUpload } from '../lib/file-contents.js';
import { removeBytes, storeBytes } from '../lib/file-store.js';
import { DAY_MS, fromNow } from '../lib/time.js';
import { inTransaction } from '../lib/transaction.js';
import { Upload } from '../models/upload.model.js';
import { User } from '../models/user.model.js';
import { holdUser } from '../repositories/user.repository.js';

const STORAGE_MB = { document: 100, image: 2000 };
const SWEPT = 'swept';

async function requireRoom(ownerId, purpose, bytes) {
  const [{ used = 0 } = {}] = await Upload.aggregate([
    { $match: { ownerId, purpose } },
    { $group: { _id: null, used: { $sum: '$bytes' } } },
  ]);
  if (used + bytes > STORAGE_MB[purpose] * 1024 * 1024) {
    throw new Refusal(
      'too_large',
      `This account has used its ${STORAGE_MB[purpose]} MB for ${purpose}s. ` +
        'Uploads that were never attached are cleared after a day.',
    );
  }
}

export async function uploadFile(actor, purpose, given) {
  const { contentType, full, thumb } = await prepareUpload(given, purpose);
  const key = (thumb ? '' : PDF_KEY_PREFIX) + randomBytes(20).toString('hex');
  const bytes = full.length + (thumb?.length ?? 0);
  // The record comes first, so that bytes left by a crash are found and swept.
  await inTransaction(async () => {
    // This also keeps parallel uploads from passing the limit together.
    await holdUser(actor.id);
    await requireRoom(actor.id, purpose, bytes);
    await Upload.create({ _id: key, ownerId: actor.id, purpose, contentType, bytes });
  });
  await Promise.all([storeBytes(key, 'full', full), thumb && storeBytes(key, 'thumb', thumb)]);
  // A deletion that ran while the bytes were being stored has missed them.
  const isOwnerGone = await User.exists({ _id: actor.id, deleted: true });
  if (isOwnerGone) await removeBytes(key);
  return found(!isOwnerGone && key, 'account');
}

/** Marks the actor's own uploads as in use, or refuses them as the value of `field`. */
export async function attachFiles(actor, keys, purpose, field) {
  if (!keys?.length) return;
  const theirs = { _id: { $in: keys }, ownerId: actor.id, purpose };
  const { matchedCount } = await Upload.updateMany(theirs, { attached: true });
  if (matchedCount !== keys.length) {
    throw invalid({ [field]: `One of the ${purpose}s is no longer stored. Upload it again.` });
  }
}

/** Leaves to the sweep each document that neither the business nor its review still names. */
export function releaseOldDocuments(business) {
  const { ownerId, pendingRevision, rejectedRevision, rejectedValues } = business;
  const named = [business, pendingRevision, rejectedRevision, rejectedValues].flatMap(
    values => values?.documents ?? [],
  );
  return Upload.updateMany(
    { ownerId, purpose: 'document', attached: true, _id: { $nin: named } },
    { attached: false },
  );
}

export const findUpload = async key =>
  found(await Upload.findOne({ _id: key, purpose: { $ne: SWEPT } }).lean(), 'file');

export const requireOwnerOrAdmin = (actor, upload) =>
  found(actor.role === 'admin' || upload.ownerId.equals(actor.id), 'file');

export async function sweepUnattachedUploads() {
  const stale = { attached: false, createdAt: { $lt: fromNow(-DAY_MS) } };
  for (const key of await Upload.distinct('_id', stale)) {
    // Disowned first, so that it cannot be attached while its bytes are going.
    const { matchedCount } = await Upload.updateOne({ _id: key, ...stale }, { purpose: SWEPT });
    if (!matchedCount) continue;
    await removeBytes(key);
    await Upload.deleteOne({ _id: key });
  }
}
