import { LRUCache } from 'lru-cache';
import { wholeOrders } from '../repositories/order.repository.js';
import { present } from './present.js';

// Written out, because an object of fixed shape is much quicker to build and to serialise.
export const presentSummary = order => ({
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

export const presentOrder = order => Object.assign(present(order, DETAILS), presentSummary(order));

// Reading and writing out 20 whole orders is most of a list's time, and few change between reads.
const jsonByStamp = new LRUCache({ maxSize: 16_000_000, sizeCalculation: json => json.length });

// A failover can undo a version, and the one that replaces it then differs only in its time.
const stampOf = order => `${order._id.toHexString()} ${order.version} ${order.updatedAt.getTime()}`;

/** The JSON of a page of whole orders, from a page of their stamps. */
export async function wholePageJson({ items, nextCursor }) {
  const known = items.map(order => jsonByStamp.get(stampOf(order)));
  const unknownIds = items.filter((_, index) => !known[index]).map(order => order._id);
  const fresh = new Map();
  for (const order of unknownIds.length > 0 ? await wholeOrders(unknownIds) : []) {
    const json = JSON.stringify(presentOrder(order));
    jsonByStamp.set(stampOf(order), json);
    fresh.set(order._id.toHexString(), json);
  }
  const all = items.map((order, index) => known[index] ?? fresh.get(order._id.toHexString()));
  return `{"items":[${all.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
