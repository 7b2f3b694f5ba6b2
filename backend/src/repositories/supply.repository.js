import { OPEN_ORDER_STATUSES, SOLD_ORDER_STATUSES } from '#domain/orders.js';
import { Order } from '../models/order.model.js';

// Years of weekly orders, and a bound on the work however many a salon places.
const RECENT_ORDERS = 200;

/** Each product in the salon's recent orders, with its latest `line` and that line's order. */
export const recentPurchases = salonId =>
  Order.aggregate([
    { $match: { salonId, status: { $in: ['placed', ...SOLD_ORDER_STATUSES] } } },
    { $sort: { createdAt: -1, _id: -1 } },
    { $limit: RECENT_ORDERS },
    { $unwind: '$lines' },
    {
      $group: {
        _id: '$lines.productId',
        line: { $first: '$lines' },
        orderedAt: { $first: '$createdAt' },
        wholesalerId: { $first: '$wholesalerId' },
        wholesalerName: { $first: '$wholesaler.name' },
        orderCount: { $sum: 1 },
        onItsWayQty: {
          $sum: { $cond: [{ $in: ['$status', OPEN_ORDER_STATUSES] }, '$lines.qty', 0] },
        },
      },
    },
  ]);
