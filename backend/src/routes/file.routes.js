import { z } from 'zod';
import * as files from '../controllers/file.controller.js';
import { ANYONE, route, SIGNED_IN } from './common.js';

const purpose = z.object({ purpose: z.enum(['document', 'image'], 'Say “document” or “image”.') });
const size = z.object({ size: z.enum(['full', 'thumb']).default('full') });
const address = z.object({
  path: z
    .string()
    .max(500)
    .regex(/^\/\w[\w./?&=-]*$/, 'Give a path on this server.'),
});

export const fileRoutes = [
  route('POST /files', 'Upload a document, or a brand’s image', {
    who: SIGNED_IN,
    upload: true,
    body: purpose,
    status: 201,
    handle: files.upload,
  }),
  route('GET /files/:key', 'An image, or a document for its owner or an admin', {
    who: ANYONE,
    download: '*/*',
    query: size,
    handle: files.download,
  }),
  route('POST /files/:key/link', 'A five-minute link to a file', {
    who: SIGNED_IN,
    handle: files.linkToFile,
  }),
  route('POST /links', 'A five-minute link to a packing slip or an export', {
    who: SIGNED_IN,
    body: address,
    handle: files.linkToDownload,
  }),
];
