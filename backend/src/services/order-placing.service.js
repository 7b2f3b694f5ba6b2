import { pick } from '#domain/changes.js';
import { newId } from '../lib/database.js';
import { newOrderMail } from '../lib/mail-texts.js';
import { insertOnCommit } from '../lib/transaction.js';
import { Business } from '../models/business.model.js';
import { Order, PARTY_FIELDS } from '../models/order.model.js';
import { onceForKey } from './idempotency.service.js';
import { queueMail } from './mail.service.js';
import { priceLines, refuseUnavailable } from './order-lines.service.js';
import {
  attentionAt,
  findOrder,
  historyEntry,
  orderSearchWords,
  recordOrderAction,
  requireTrading,
  withLines,
} from './order.service.js';

// Both parties are written, so that an order cannot slip past a suspension or a deletion.
const holdParty = (filter, counter) =>
  Business.findOneAndUpdate(
    filter,
    { $inc: { [counter]: 1 } },
    {
      returnDocument: 'after',
      lean: true,
      projection: [
        ...PARTY_FIELDS,
        ...['ownerId', 'regStatus', 'suspended', 'deleted'],
        ...['deliveryRadiusKm', 'orderPrefix', 'orderCount'],
      ],
    },
  );

async function createOrder(actor, { wholesalerId, note, lines }) {
  const seller = { _id: wholesalerId, type: 'wholesaler', regStatus: 'approved' };
  const wholesaler = (await holdParty(seller, 'orderCount')) ?? refuseUnavailable(lines);
  const salon = await holdParty({ _id: actor.business._id }, 'lock');
  requireTrading(salon, wholesaler);

  const now = new Date();
  const order = {
    _id: newId(),
    number: `${wholesaler.orderPrefix}-${String(wholesaler.orderCount).padStart(4, '0')}`,
    salonId: salon._id,
    wholesalerId: wholesaler._id,
    salon: pick(salon, PARTY_FIELDS),
    wholesaler: pick(wholesaler, PARTY_FIELDS),
    ...withLines(await priceLines(lines, salon, wholesaler)),
    status: 'placed',
    note: note || null,
    problems: [],
    history: [historyEntry(actor, 'placed', now)],
    attentionAt: attentionAt({ status: 'placed' }),
    version: 1,
    createdAt: now,
    updatedAt: now,
  };
  insertOnCommit(Order, { ...order, searchWords: orderSearchWords(order) });
  recordOrderAction(actor, 'place', order);
  queueMail(wholesaler.ownerId, newOrderMail(order), [salon._id]);
  return order;
}

export const placeOrder = (actor, body, key) =>
  onceForKey(
    { actor, key, request: ['order', body], businessId: body.wholesalerId },
    () => createOrder(actor, body),
    id => findOrder(actor, id),
  );
