import { MAX_TAB_COUNT, ORDER_TABS } from '#domain/orders.js';
import { IS_DATE } from '../models/define.js';
import { Order } from '../models/order.model.js';
import { findPage, searchFilter } from './paging.js';

const SUMMARY = {
  ...Object.fromEntries(
    (
      'number salonId wholesalerId salon.name wholesaler.name lineCount totalPaise mrpTotalPaise ' +
      'status editRequest.at editedAt problemAt attentionAt version createdAt updatedAt'
    )
      .split(' ')
      .map(field => [field, 1]),
  ),
  statusAt: { $last: '$history.at' },
};

const FIELDS_OF_VIEW = { summary: SUMMARY, stamp: { version: 1, updatedAt: 1 } };

/** The filter for the orders that this actor may see. */
export const ordersOf = ({ role, business }) =>
  role === 'admin' ? {} : { [`${role}Id`]: business._id };

const needingAttention = () => ({ attentionAt: { ...IS_DATE, $lte: new Date() } });

const AWAITING_SALON = {
  $or: [{ status: 'delivered' }, { status: 'placed', editRequest: { $ne: null } }],
};

function selection({ attention, problem, awaitingSalon }) {
  if (attention) return { filter: needingAttention(), sort: { attentionAt: 1 } };
  if (problem) return { filter: { problemAt: IS_DATE }, sort: { problemAt: -1 } };
  return { filter: awaitingSalon && AWAITING_SALON, sort: { createdAt: -1 } };
}

/** `view` is `summary`, or `stamp` for just enough to tell whether an order has changed. */
export function orderPage(actor, query, view) {
  const { status, q, salonId, wholesalerId, cursor, limit } = query;
  const { filter, sort } = selection(query);
  // A common word matches orders nationwide, so a party's own are the shorter way through.
  const hint =
    q && actor.role !== 'admin' ? { [`${actor.role}Id`]: 1, createdAt: -1, _id: -1 } : undefined;
  const select = { ...FIELDS_OF_VIEW[view], [Object.keys(sort)[0]]: 1 };
  return findPage(
    Order,
    {
      salonId,
      wholesalerId,
      status: status && { $in: status },
      ...filter,
      ...searchFilter(q),
      ...ordersOf(actor),
    },
    { sort, select, cursor, limit, hint },
  );
}

export const wholeOrders = ids => Order.find({ _id: { $in: ids } }, '-searchWords').lean();

const countOf = filter => Order.countDocuments(filter).limit(MAX_TAB_COUNT);

/** A wholesaler's orders by tab. For a salon or an admin, those that wait for them. */
export async function orderCounts(actor) {
  if (actor.role === 'admin') return { attention: await countOf(needingAttention()) };
  if (actor.role === 'salon')
    return { awaitingSalon: await countOf({ ...ordersOf(actor), ...AWAITING_SALON }) };
  const counts = Object.entries(ORDER_TABS).map(async ([tab, statuses]) => [
    tab,
    await countOf({ ...ordersOf(actor), status: { $in: statuses } }),
  ]);
  return Object.fromEntries(await Promise.all(counts));
}
