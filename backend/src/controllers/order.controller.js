import { adminDecision } from '#domain/schemas/fields.js';
import { packingSlip } from '../lib/packing-slip.js';
import { checked } from '../middlewares/validation.middleware.js';
import { orderCounts, orderPage } from '../repositories/order.repository.js';
import { linesWithOffers } from '../services/order-lines.service.js';
import { placeOrder } from '../services/order-placing.service.js';
import { actOnOrder, findOrder } from '../services/order.service.js';
import { present, presentPage } from './present.js';

// Written out, because an object of fixed shape is much quicker to build and to serialise.
const presentSummary = order => ({
  id: order._id.toHexString(),
  number: order.number,
  salonId: order.salonId.toHexString(),
  salonName: order.salon.name,
  wholesalerId: order.wholesalerId.toHexString(),
  wholesalerName: order.wholesaler.name,
  lineCount: order.lineCount,
  totalPaise: order.totalPaise,
  mrpTotalPaise: order.mrpTotalPaise,
  status: order.status,
  statusAt: (order.statusAt ?? order.history.at(-1).at).toISOString(),
  editRequest: order.editRequest ?? null,
  editedAt: order.editedAt ?? null,
  problemAt: order.problemAt ?? null,
  version: order.version,
  createdAt: order.createdAt.toISOString(),
  updatedAt: order.updatedAt.toISOString(),
});

const DETAILS = ['salon', 'wholesaler', 'lines', 'note', 'reason', 'problems', 'history'];

const presentOrder = order => Object.assign(present(order, DETAILS), presentSummary(order));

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
  presentPage(
    await orderPage(actor, query),
    query.view === 'summary' ? presentSummary : presentOrder,
  );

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
