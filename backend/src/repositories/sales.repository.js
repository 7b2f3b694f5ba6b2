import { SOLD_ORDER_STATUSES } from '#domain/orders.js';
import { indianDayBounds, SALES_PERIODS } from '#domain/sales.js';
import { byId } from '../lib/database.js';
import { DAY_MS, fromNow } from '../lib/time.js';
import { Order } from '../models/order.model.js';
import { SalesDay } from '../models/sales-day.model.js';

const KEPT_MS = Math.max(...SALES_PERIODS) * DAY_MS;
const NOTHING = { ids: [], paise: [], counts: [] };

const IS_SOLD = { $in: ['$status', SOLD_ORDER_STATUSES] };
const sumIf = (condition, value) => ({ $sum: { $cond: [condition, value, 0] } });
const ORDER_COUNTS = {
  orderCount: sumIf(IS_SOLD, 1),
  cancelledCount: sumIf({ $eq: ['$status', 'cancelled'] }, 1),
};

/** The stage that groups each `{ _id: { day, id }, paise, count }` into one row of arrays a day. */
const intoArrays = totals => ({
  $group: {
    _id: '$_id.day',
    ids: { $push: { $toString: '$_id.id' } },
    paise: { $push: '$paise' },
    counts: { $push: '$count' },
    ...totals,
  },
});

/** Runs a pipeline that groups by `DAY`, and gives a lookup by date. */
async function byDate(pipeline, options) {
  const rows = await Order.aggregate(pipeline, options);
  const days = new Map(rows.map(({ _id, ...row }) => [Number(_id), row]));
  return date => days.get(Number(indianDayBounds(date).start));
}

const DAY = { $dateTrunc: { date: '$createdAt', unit: 'day', timezone: '+05:30' } };

const placedDuring = dates => ({
  $gte: indianDayBounds(dates[0]).start,
  $lt: indianDayBounds(dates.at(-1)).end,
});

/** The wanted dates in runs of neighbours, so that one late acceptance re-reads only its own day. */
function runsOf(dates, isWanted) {
  const runs = [[]];
  for (const date of dates) {
    if (isWanted(date)) runs.at(-1).push(date);
    else runs.push([]);
  }
  return runs.filter(run => run.length > 0);
}

async function summarise(wholesalerId, dates) {
  const placed = { wholesalerId, createdAt: placedDuring(dates) };
  // By this index, an order that changes status meanwhile is still met exactly once.
  const options = { hint: { wholesalerId: 1, createdAt: -1, _id: -1 } };
  // The counts come first, so the lines are never older than the counts that vouch for them.
  const salonsOn = await byDate(
    [
      { $match: placed },
      {
        $group: {
          _id: { day: DAY, id: '$salonId' },
          paise: sumIf(IS_SOLD, '$totalPaise'),
          count: ORDER_COUNTS.orderCount,
          cancelledCount: ORDER_COUNTS.cancelledCount,
        },
      },
      intoArrays({ orderCount: { $sum: '$count' }, cancelledCount: { $sum: '$cancelledCount' } }),
    ],
    options,
  );
  const productsOn = await byDate(
    [
      { $match: { ...placed, status: { $in: SOLD_ORDER_STATUSES } } },
      { $project: { day: DAY, 'lines.productId': 1, 'lines.qty': 1, 'lines.unitPricePaise': 1 } },
      { $unwind: '$lines' },
      {
        $group: {
          _id: { day: '$day', id: '$lines.productId' },
          paise: { $sum: { $multiply: ['$lines.qty', '$lines.unitPricePaise'] } },
          count: { $sum: '$lines.qty' },
        },
      },
      intoArrays(),
    ],
    options,
  );
  return dates.map(date => {
    const { orderCount, cancelledCount, ...salons } = salonsOn(date);
    return { date, orderCount, cancelledCount, salons, products: productsOn(date) ?? NOTHING };
  });
}

// A summary can always be made again, so its write need not wait for the journal.
const store = (wholesalerId, days) =>
  SalesDay.collection.bulkWrite(
    days.map(day => ({
      updateOne: {
        filter: { wholesalerId, date: day.date },
        update: { $set: { ...day, expiresAt: fromNow(KEPT_MS) } },
        upsert: true,
      },
    })),
    { writeConcern: { w: 1 } },
  );

/**
 * The summary of each of these consecutive dates. Lines are fixed once an order is accepted, and
 * only cancelling undoes a sale, so a stored day is right while its two counts still are. Those
 * come from an index alone.
 */
export async function salesDays(wholesalerId, dates) {
  const status = { $in: [...SOLD_ORDER_STATUSES, 'cancelled'] };
  const [countsOn, stored] = await Promise.all([
    byDate(
      [
        { $match: { wholesalerId, status, createdAt: placedDuring(dates) } },
        { $group: { _id: DAY, ...ORDER_COUNTS } },
      ],
      { hint: { wholesalerId: 1, status: 1, createdAt: -1, _id: -1 } },
    ),
    SalesDay.find({ wholesalerId, date: { $gte: dates[0] } }).lean(),
  ]);
  const days = byId(stored, 'date');
  const isOutdated = date =>
    Object.entries(countsOn(date)).some(([name, count]) => days.get(date)?.[name] !== count);
  const runs = runsOf(dates.filter(countsOn), isOutdated);
  const rebuilt = (await Promise.all(runs.map(run => summarise(wholesalerId, run)))).flat();
  if (rebuilt.length > 0) await store(wholesalerId, rebuilt);
  rebuilt.forEach(day => days.set(day.date, day));
  return dates.map(
    date => days.get(date) ?? { date, orderCount: 0, salons: NOTHING, products: NOTHING },
  );
}
