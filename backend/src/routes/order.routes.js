import { z } from 'zod';
import { ORDER_ACTIONS, ORDER_STATUSES } from '#domain/orders.js';
import { id, versioned } from '#domain/schemas/fields.js';
import {
  cancellation,
  editRequest,
  newOrder,
  orderEdit,
  withReason,
} from '#domain/schemas/order.js';
import * as orders from '../controllers/order.controller.js';
import { commaList, flag, idempotent, route, SALON, searching } from './common.js';

const ORDER_READERS = ['salon', 'wholesaler', 'admin'];

const filters = searching.extend({
  status: commaList(z.enum(ORDER_STATUSES), ORDER_STATUSES.length).optional(),
  salonId: id.optional(),
  wholesalerId: id.optional(),
  attention: flag,
  problem: flag,
  awaitingSalon: flag,
  view: z.enum(['whole', 'summary']).default('whole'),
});

const actionRoute = (action, summary, body = versioned, address = `POST /orders/:id/${action}`) =>
  route(address, summary, {
    who: ORDER_READERS.filter(role => ORDER_ACTIONS[action].from[role]),
    body,
    handle: orders.act(action),
  });

export const orderRoutes = [
  route('GET /orders', 'Orders, newest first; `attention` lists problems, then long waits', {
    who: ORDER_READERS,
    query: filters,
    handle: orders.list,
  }),
  route('POST /orders', 'Place an order', {
    who: SALON,
    headers: idempotent,
    body: newOrder,
    status: 201,
    handle: orders.place,
  }),
  route('GET /orders/counts', 'How many orders each tab holds', {
    who: ORDER_READERS,
    handle: orders.counts,
  }),
  route('GET /orders/:id', 'One order', { who: ORDER_READERS, handle: orders.show }),
  route('GET /orders/:id/slip.pdf', 'An order’s packing slip', {
    who: ['salon', 'wholesaler'],
    download: 'application/pdf',
    handle: orders.slip,
  }),
  actionRoute('edit', 'Edit a placed order', orderEdit, 'PATCH /orders/:id'),
  actionRoute('accept', 'Accept an order and reserve its stock'),
  actionRoute('reject', 'Reject an order', withReason),
  actionRoute('request-edit', 'Ask the salon to edit an order', editRequest),
  actionRoute('dispatch', 'Dispatch an order'),
  actionRoute('deliver', 'Mark an order delivered'),
  actionRoute('receive', 'Confirm that an order was received'),
  actionRoute('report-problem', 'Report a problem with a delivery', withReason),
  actionRoute('cancel', 'Cancel an order; an admin gives a reason', cancellation),
];
