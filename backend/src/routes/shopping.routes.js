import { z } from 'zod';
import { BROWSE_SORTS } from '#domain/offers.js';
import { id } from '#domain/schemas/fields.js';
import * as shopping from '../controllers/shopping.controller.js';
import { commaList, paging, productFilters, route, SALON as who } from './common.js';

const sorted = productFilters.extend({ sort: z.enum(BROWSE_SORTS).default('name') });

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
  route('GET /wholesalers/:id/shelf', 'All that one wholesaler has in stock', {
    who,
    query: sorted,
    handle: shopping.shelf,
  }),
];
