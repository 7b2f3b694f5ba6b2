import { isPdfKey } from '#domain/files.js';
import { readBytes } from '../lib/file-store.js';
import { requireAccess, SIGNED_IN, signedInActor } from '../middlewares/access.middleware.js';
import { findUpload, requireOwnerOrAdmin, uploadFile } from '../services/file.service.js';
import { linkToken } from '../services/session.service.js';

export async function upload({ actor, body, req }) {
  if (body.purpose === 'image') requireAccess(actor, ['brand']);
  return { key: await uploadFile(actor, body.purpose, req.file.buffer) };
}

export async function download({ params, query, req, res }) {
  const file = await findUpload(params.key);
  if (file.purpose !== 'image') {
    requireOwnerOrAdmin(await signedInActor(req, SIGNED_IN, { download: true }), file);
  }
  const size = isPdfKey(file._id) ? 'full' : query.size;
  const bytes = await readBytes(file._id, size);
  if (file.purpose === 'image') res.set('Cache-Control', 'public, max-age=31536000, immutable');
  res.type(size === 'thumb' ? 'image/webp' : file.contentType).send(bytes);
}

function signedUrl({ actor, req }, address) {
  const url = new URL(address, `${req.protocol}://${req.host}`);
  url.searchParams.set('link', linkToken(actor, url.pathname));
  return { url };
}

export async function linkToFile(request) {
  const file = await findUpload(request.params.key);
  requireOwnerOrAdmin(request.actor, file);
  return signedUrl(request, `/files/${file._id}`);
}

/** The download itself checks access, as the user who asked for the link. */
export const linkToDownload = request => signedUrl(request, request.body.path);
