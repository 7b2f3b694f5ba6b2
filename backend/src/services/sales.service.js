import { lastIndianDates, SALES_PERIODS } from '#domain/sales.js';
import { byId } from '../lib/database.js';
import { Business } from '../models/business.model.js';
import { Listing } from '../models/listing.model.js';
import { claimDate } from '../models/meta.model.js';
import { allWholesalers, refreshMarket } from '../repositories/market.repository.js';
import { salesDays } from '../repositories/sales.repository.js';

const TOP = 10;

const sum = numbers => numbers.reduce((total, number) => total + number, 0);

/** Adds up the days' figures for each id, with the largest sales first. */
function ranked(tallies) {
  const totals = new Map();
  for (const { ids, paise, counts } of tallies) {
    ids.forEach((id, index) => {
      const total = totals.get(id) ?? totals.set(id, { id, totalPaise: 0, count: 0 }).get(id);
      total.totalPaise += paise[index];
      total.count += counts[index];
    });
  }
  return [...totals.values()]
    .filter(total => total.count > 0)
    .sort((a, b) => b.totalPaise - a.totalPaise || (a.id < b.id ? -1 : 1));
}

/** Names are read afresh, so a business that was renamed or deleted never shows its old one. */
async function leaders(totals, Model, fields) {
  const top = totals.slice(0, TOP);
  const records = byId(await Model.find({ _id: { $in: top.map(({ id }) => id) } }, fields).lean());
  return top.map(total => ({ ...total, record: records.get(total.id) }));
}

/** A sale is an order that was accepted and not cancelled. It counts on the day it was placed. */
export async function salesReport(actor, dayCount) {
  const days = await salesDays(actor.business._id, lastIndianDates(dayCount, Date.now()));
  const products = ranked(days.map(day => day.products));
  const salons = ranked(days.map(day => day.salons));
  const [topProducts, topSalons] = await Promise.all([
    leaders(products, Listing, '-description'),
    leaders(salons, Business, 'name'),
  ]);
  return {
    totalPaise: sum(salons.map(salon => salon.totalPaise)),
    orderCount: sum(days.map(day => day.orderCount)),
    unitCount: sum(products.map(product => product.count)),
    salonCount: salons.length,
    days: days.map(({ date, orderCount, salons: { paise } }) => ({
      date,
      totalPaise: sum(paise),
      orderCount,
    })),
    topProducts,
    topSalons,
  };
}

/** Once a day, so that no report has more than a day to add up. A report makes up for a missed run. */
export async function summariseSales(signal) {
  const dates = lastIndianDates(Math.max(...SALES_PERIODS), Date.now());
  if (!(await claimDate('salesSummarisedOn', dates.at(-1)))) return;
  await refreshMarket();
  for (const { _id } of allWholesalers()) {
    if (signal?.aborted) return;
    await salesDays(_id, dates);
  }
}
