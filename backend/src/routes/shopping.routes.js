import { z } from 'zod';
import { BROWSE_SORTS } from '#domain/offers.js';
import { MAX_LINE_QTY, MAX_ORDER_LINES } from '#domain/orders.js';
import { hasNoRepeats, id, wholeNumber } from '#domain/schemas/fields.js';
import * as compare from '../controllers/compare.controller.js';
import * as shopping from '../controllers/shopping.controller.js';
import * as supply from '../controllers/supply.controller.js';
import { commaList, paging, productFilters, route, SALON as who, searching } from './common.js';

const sorted = productFilters.extend({ sort: z.enum(BROWSE_SORTS).default('name') });

const wantedLine = z
  .string()
  .regex(/^\w+:\d+$/, 'Write each line as productId:qty.')
  .transform(text => ({ productId: text.split(':')[0], qty: Number(text.split(':')[1]) }))
  .pipe(z.object({ productId: id, qty: wholeNumber(1, MAX_LINE_QTY) }));

const wantedLines = commaList(wantedLine, MAX_ORDER_LINES).refine(
  lines => hasNoRepeats(lines.map(line => line.productId)),
  'The same product is listed twice.',
);

export const shoppingRoutes = [
  route('GET /browse', 'Products on offer within range', {
    who,
    query: sorted.extend({ wholesalerId: id.optional() }),
    handle: shopping.browse,
  }),
  route('GET /products/:id/offers', 'A product’s offers, cheapest first', {
    who,
    query: paging,
    handle: shopping.productOffers,
  }),
  route('GET /browse/summary', 'How many wholesalers deliver here, and in which categories', {
    who,
    handle: shopping.summary,
  }),
  route('GET /browse/offers', 'Today’s terms of these offers; unavailable ones are left out', {
    who,
    query: z.object({ ids: commaList(id, 100) }),
    handle: shopping.currentOffers,
  }),
  route('GET /wholesalers', 'Wholesalers who deliver here, nearest first', {
    who,
    query: paging,
    handle: shopping.wholesalers,
  }),
  route('GET /wholesalers/:id/shelf', 'All that one wholesaler offers', {
    who,
    query: sorted,
    handle: shopping.shelf,
  }),
  route('GET /wholesalers/:id/compare', 'What `productId:qty` lines would cost from the others', {
    who,
    query: paging.extend({ lines: wantedLines }),
    handle: compare.quotes,
  }),
  route('GET /supply', 'What the salon buys, with its last and today’s best price', {
    who,
    query: searching,
    handle: supply.list,
  }),
];
