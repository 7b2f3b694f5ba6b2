import { z } from 'zod';
import { PRODUCT_ACTIONS, PRODUCT_STATUS_FILTERS } from '#domain/products.js';
import { adminDecision, versioned } from '#domain/schemas/fields.js';
import { bulkProductAction, productEdit, productSave } from '#domain/schemas/product.js';
import * as products from '../controllers/product.controller.js';
import { BRAND, idempotent, productFilters, route, searching } from './common.js';

const status = z.enum(PRODUCT_STATUS_FILTERS).optional();

const SUMMARIES = {
  submit: 'Submit a product for review',
  withdraw: 'Take a product back to draft',
  'discard-revision': 'Drop a waiting or rejected revision, and keep the live product',
  approve: 'Approve a product or its revision',
  reject: 'Reject a product or its revision',
  'take-down': 'Take down a live product',
};

export const productRoutes = [
  route('GET /products', 'A brand’s own products, a wholesaler’s catalogue, or all for admins', {
    who: ['brand', 'wholesaler', 'admin'],
    query: productFilters.extend({ status }),
    handle: products.list,
  }),
  route('GET /products/counts', 'A brand’s products by status', {
    who: BRAND,
    handle: products.counts,
  }),
  route('GET /products/selection', 'The ids and versions of a list, for one bulk action', {
    who: ['brand', 'admin'],
    query: productFilters.omit({ limit: true }).extend({ status }),
    handle: products.selection,
  }),
  route('GET /products/:id', 'One product', {
    who: ['brand', 'wholesaler', 'salon', 'admin'],
    handle: products.show,
  }),
  route('GET /brands', 'The brands that product lists can be filtered by', {
    who: ['wholesaler', 'salon', 'admin'],
    query: searching.extend({ status }),
    handle: products.brands,
  }),
  route('POST /products', 'Create a draft, or with `submit` a pending product', {
    who: BRAND,
    headers: idempotent.partial(),
    body: productSave,
    status: 201,
    handle: products.create,
  }),
  route('POST /products/bulk', 'One action on many products', {
    who: ['brand', 'admin'],
    body: bulkProductAction,
    handle: products.actOnMany,
  }),
  route('PATCH /products/:id', 'Edit a product; an approved one gains a revision', {
    who: BRAND,
    body: productEdit,
    handle: products.edit,
  }),
  route('DELETE /products/:id', 'Delete a draft that was never approved', {
    who: BRAND,
    status: 204,
    handle: products.remove,
  }),
  ...Object.entries(PRODUCT_ACTIONS).map(([action, { by, needsReason }]) =>
    route(`POST /products/:id/${action}`, SUMMARIES[action], {
      who: [by],
      body: needsReason ? adminDecision : versioned,
      handle: products.act(action),
    }),
  ),
];
