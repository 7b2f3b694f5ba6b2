import { OPEN_ORDER_STATUSES } from '#domain/orders.js';
import { byId } from '../lib/database.js';
import { found } from '../lib/errors.js';
import { Business } from '../models/business.model.js';
import { DeletionRequest } from '../models/deletion-request.model.js';
import { Order } from '../models/order.model.js';
import { User } from '../models/user.model.js';
import { findPage, searchFilter } from './paging.js';

export const NOT_DELETED = { deleted: { $ne: true } };

/** Writes the user, as erasing does, so that the caller's transaction cannot slip past a deletion. */
export const holdUser = async id =>
  found(
    await User.findOneAndUpdate({ _id: id, ...NOT_DELETED }, { $inc: { lock: 1 } }).lean(),
    'account',
  );

export const openDeletionRequestOf = userId =>
  DeletionRequest.findOne({ userId, status: 'open' }).lean();

/** Adds each one's `business`, where there is one. */
async function withBusinesses(users) {
  const ids = users.map(user => user.businessId).filter(Boolean);
  const businesses = byId(await Business.find({ _id: { $in: ids } }).lean());
  return users.map(user => ({ ...user, business: businesses.get(String(user.businessId)) }));
}

/** These users with their businesses, by id. */
export const usersById = async ids =>
  byId(await withBusinesses(await User.find({ _id: { $in: ids } }).lean()));

export async function userPage({ q, role, status, ...paging }) {
  const filter = { role, status, ...NOT_DELETED, ...searchFilter(q) };
  const page = await findPage(User, filter, { sort: { createdAt: -1 }, ...paging });
  return { ...page, items: await withBusinesses(page.items) };
}

/** The filter for the orders that this user is a party to, or null for one who has none. */
export const ordersOfUser = ({ role, businessId }) =>
  ['salon', 'wholesaler'].includes(role) ? { [`${role}Id`]: businessId } : null;

export async function openOrdersOfUser(user) {
  const theirs = ordersOfUser(user);
  if (!theirs) return [];
  return Order.find({ ...theirs, status: { $in: OPEN_ORDER_STATUSES } }, 'number status').lean();
}
