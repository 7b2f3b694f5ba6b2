import { z } from 'zod';
import { id } from '#domain/schemas/fields.js';

export { ANYONE, EVEN_SUSPENDED, SIGNED_IN } from '../middlewares/access.middleware.js';

export const ADMIN = ['admin'];
export const BRAND = ['brand'];
export const WHOLESALER = ['wholesaler'];
export const SALON = ['salon'];

/**
 * One endpoint, such as `route('POST /orders', 'Place an order', { … })`. The options are `who`
 * and `handle`, which gives the answer or its JSON; the Zod schemas `params`, `query`, `headers`
 * and `body`; `status`, if not 200; `upload`, for a multipart `file`; `download`, its media type,
 * if it answers with a file; `compress`, if its answer is large enough to be worth compressing;
 * and `signIn`, if it counts toward the limit on sign-ins.
 */
export function route(address, summary, options) {
  const [method, path] = address.split(' ');
  return { method, path, summary, status: 200, ...options };
}

const LIMIT_MESSAGE = 'Ask for 1 to 100 items.';

export const paging = z.object({
  cursor: z.string().max(4000).optional(),
  limit: z.coerce
    .number(LIMIT_MESSAGE)
    .int(LIMIT_MESSAGE)
    .min(1, LIMIT_MESSAGE)
    .max(100, LIMIT_MESSAGE)
    .default(20),
});

export const searching = paging.extend({
  q: z.string().max(200, 'Search for at most 200 characters.').optional(),
});

export const productFilters = searching.extend({
  categoryId: id.optional(),
  brandId: id.optional(),
});

export const flag = z.stringbool().optional();

export const commaList = (item, max) =>
  z
    .string()
    .transform(text => text.split(','))
    .pipe(z.array(item).max(max));

const KEY_MESSAGE = 'Send an Idempotency-Key header of 8 to 100 characters.';

export const idempotent = z.object({
  'idempotency-key': z.string(KEY_MESSAGE).min(8, KEY_MESSAGE).max(100, KEY_MESSAGE),
});
