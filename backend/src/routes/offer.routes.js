import { id } from '#domain/schemas/fields.js';
import { newOffer, newOffers, offerEdit, stockAdjustment } from '#domain/schemas/offer.js';
import * as offers from '../controllers/offer.controller.js';
import { flag, idempotent, paging, productFilters, route, WHOLESALER as who } from './common.js';

export const offerRoutes = [
  route('GET /offers', 'A wholesaler’s inventory', {
    who,
    query: productFilters.extend({
      productId: id.optional(),
      lowStock: flag,
      active: flag,
      repriced: flag,
    }),
    handle: offers.list,
  }),
  route('GET /offers/counts', 'How many offers are low, off, repriced or ready to go back on', {
    who,
    handle: offers.counts,
  }),
  route('GET /offers/:id', 'One offer', { who, handle: offers.show }),
  route('GET /offers/:id/stock', 'An offer’s stock history, newest first', {
    who,
    query: paging,
    handle: offers.history,
  }),
  route('POST /offers', 'Offer a product', {
    who,
    body: newOffer,
    status: 201,
    handle: offers.create,
  }),
  route('POST /offers/bulk', 'Offer many products on the same terms', {
    who,
    body: newOffers,
    handle: offers.createMany,
  }),
  route('POST /offers/turn-back-on', 'Turn on the offers whose products are visible again', {
    who,
    handle: offers.turnBackOn,
  }),
  route('POST /offers/confirm-discounts', 'Keep the discounts of offers whose MRP changed', {
    who,
    handle: offers.confirm,
  }),
  route('PATCH /offers/:id', 'Edit an offer', { who, body: offerEdit, handle: offers.edit }),
  route('POST /offers/:id/stock', 'Add to or take from stock', {
    who,
    headers: idempotent.partial(),
    body: stockAdjustment,
    handle: offers.adjust,
  }),
];
