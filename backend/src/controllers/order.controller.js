import { adminDecision } from '#domain/schemas/fields.js';
import { packingSlip } from '../lib/packing-slip.js';
import { checked } from '../middlewares/validation.middleware.js';
import { orderCounts, orderPage } from '../repositories/order.repository.js';
import { linesWithOffers } from '../services/order-lines.service.js';
import { placeOrder } from '../services/order-placing.service.js';
import { actOnOrder, findOrder } from '../services/order.service.js';
import { presentOrder, presentSummary, wholePageJson } from './present-order.js';
import { presentPage } from './present.js';

/** A wholesaler who has yet to decide sees each line's `stock`. */
async function presentTo(actor, order) {
  if (actor.role !== 'wholesaler' || order.status !== 'placed') return presentOrder(order);
  const lines = await linesWithOffers(order);
  return presentOrder({
    ...order,
    lines: lines.map(({ offer, ...line }) => ({ ...line, stock: offer.stock })),
  });
}

export const list = async ({ actor, query }) =>
  query.view === 'summary'
    ? presentPage(await orderPage(actor, query, 'summary'), presentSummary)
    : wholePageJson(await orderPage(actor, query, 'stamp'));

export const counts = ({ actor }) => orderCounts(actor);

export const show = async ({ actor, params }) =>
  presentTo(actor, await findOrder(actor, params.id));

export async function slip({ actor, params, res }) {
  const order = await findOrder(actor, params.id);
  const bytes = await packingSlip(order);
  res.set('Content-Disposition', `inline; filename="packing-slip-${order.number}.pdf"`);
  res.type('pdf').send(bytes);
}

export const place = async ({ actor, body, headers }) =>
  presentOrder(await placeOrder(actor, body, headers['idempotency-key']));

export const act =
  action =>
  async ({ actor, params, body }) => {
    if (action === 'cancel' && actor.role === 'admin') checked(adminDecision, body);
    return presentTo(actor, await actOnOrder(actor, params.id, action, body));
  };
