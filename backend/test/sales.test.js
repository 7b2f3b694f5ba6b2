import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { after, beforeEach, test } from 'node:test';
import { indianDateOf, indianDayBounds } from '#domain/sales.js';
import { refused } from './support/client.js';
import { act, openMarket } from './support/market.js';
import { startTestServer } from './support/server.js';

// Its jobs run only when a test says so.
const server = await startTestServer({ env: { JOB_INTERVAL_SECONDS: 3600 } });
after(() => server.stop());
const market = await openMarket(server);
const database = await server.database();
const brand = await market.member('brand');
const salon = await market.member('salon', { name: 'Glow Studio' });
const shampoo = await market.product(brand, { name: 'Shampoo', mrpPaise: 10_000 });
const colour = await market.product(brand, { name: 'Colour', mrpPaise: 50_000 });

const DAY_MS = 86_400_000;
const today = () => indianDayBounds(indianDateOf(Date.now()));

// A test that ran across midnight in India would see its days shift.
beforeEach(async () => {
  const untilMidnight = today().end - Date.now();
  if (untilMidnight < 30_000) await sleep(untilMidnight + 1);
});

async function shop() {
  const wholesaler = await market.member('wholesaler');
  const offers = await Promise.all(
    [shampoo, colour].map(product => market.offer(wholesaler, product, { discountPct: 0 })),
  );
  const accept = order => act(wholesaler, '/orders', order, 'accept');
  const sell = async (lines, buyer = salon) => accept(await market.order(buyer, lines));
  return { wholesaler, offers, accept, sell, sales: days => wholesaler.get(`/sales?days=${days}`) };
}

const placeAt = ({ number }, time) =>
  database.collection('orders').updateOne({ number }, { $set: { createdAt: new Date(time) } });

test('only accepted orders count, ranked by product and by salon', async () => {
  const { wholesaler, offers, sell, sales } = await shop();
  const [cheap, dear] = offers;
  const other = await market.member('salon', { name: 'Kut Above' });
  await sell([[cheap, 4]]);
  await act(wholesaler, '/orders', await sell([[cheap, 1]]), 'dispatch');
  await sell(
    offers.map(offer => [offer, 2]),
    other,
  );
  await market.order(salon, [[dear, 9]]);
  await act(salon, '/orders', await market.order(salon, [[dear, 9]]), 'cancel');

  const { days, topProducts, topSalons, ...totals } = await sales(7);
  assert.deepEqual(totals, { totalPaise: 170_000, orderCount: 3, unitCount: 9, salonCount: 2 });
  assert.deepEqual(
    days.map(day => day.totalPaise),
    [0, 0, 0, 0, 0, 0, 170_000],
  );
  assert.deepEqual(
    topProducts.map(({ name, qty, totalPaise }) => `${name} ${qty} ${totalPaise}`),
    ['Colour 2 100000', 'Shampoo 7 70000'],
  );
  assert.deepEqual(
    topSalons.map(({ name, orderCount, totalPaise }) => `${name} ${orderCount} ${totalPaise}`),
    ['Kut Above 1 120000', 'Glow Studio 2 50000'],
  );
  assert.equal((await (await shop()).sales(90)).totalPaise, 0);
});

test('days and periods begin at midnight in India', async () => {
  const { offers, sell, sales } = await shop();
  const midnight = Number(today().start);
  const times = [0, 6, 29, 89].flatMap(daysAgo =>
    [0, -1].map(ms => midnight - daysAgo * DAY_MS + ms),
  );
  for (const time of times) await placeAt(await sell([[offers[0], 1]]), time);

  const soldDaysAgo = async count => {
    const { days } = await sales(count);
    assert.deepEqual([days.length, days.at(-1).date], [count, indianDateOf(midnight)]);
    return days.reverse().flatMap((day, ago) => Array(day.orderCount).fill(ago));
  };
  assert.deepEqual(await soldDaysAgo(7), [0, 1, 6]);
  assert.deepEqual(await soldDaysAgo(90), [0, 1, 6, 7, 29, 30, 89]);
  assert.deepEqual(await soldDaysAgo(30), [0, 1, 6, 7, 29]);
});

test('a day already reported follows a late acceptance and a cancellation', async () => {
  const { offers, accept, sell, sales } = await shop();
  const [first, late] = [await sell([[offers[0], 1]]), await market.order(salon, [[offers[1], 1]])];
  for (const order of [first, late]) await placeAt(order, Date.now() - 3 * DAY_MS);
  const cancel = order =>
    act(market.admin, '/orders', order, 'cancel', { reason: 'The salon has closed' });
  assert.equal((await sales(7)).totalPaise, 10_000);

  // One in and one out, so the day still has one order.
  const accepted = await accept(late);
  await cancel(first);
  for (const report of await Promise.all([7, 30, 90].map(sales))) {
    const names = report.topProducts.map(product => product.name);
    assert.deepEqual([report.totalPaise, names], [50_000, ['Colour']]);
  }
  await cancel(accepted);
  const { totalPaise, topProducts, topSalons } = await sales(7);
  assert.deepEqual([totalPaise, topProducts, topSalons], [0, [], []]);
});

test('days are summed once a night, before anyone asks for them', async () => {
  const { offers, sell, sales } = await shop();
  const sellDaysAgo = async days => {
    const order = await sell([[offers[1], 1]]);
    await placeAt(order, Date.now() - days * DAY_MS);
    const { wholesalerId } = await database.collection('orders').findOne({ number: order.number });
    return wholesalerId;
  };
  const wholesalerId = await sellDaysAgo(1);
  const summedDates = async () => {
    await server.runJobs();
    return database.collection('sales_days').distinct('date', { wholesalerId });
  };
  const yesterday = indianDateOf(Date.now() - DAY_MS);
  await database
    .collection('meta')
    .updateOne({ _id: 'salesSummarisedOn' }, { $set: { value: yesterday } });
  assert.deepEqual(await summedDates(), [yesterday]);

  await sellDaysAgo(2);
  assert.deepEqual(await summedDates(), [yesterday]);
  assert.equal((await sales(7)).totalPaise, 100_000);
});

test('a deleted salon keeps its figures but loses its name, which no summary held', async () => {
  const { wholesaler, offers, sell, sales } = await shop();
  const leaver = await market.member('salon', { name: 'Farewell Parlour' });
  const dispatched = await act(
    wholesaler,
    '/orders',
    await sell([[offers[0], 1]], leaver),
    'dispatch',
  );
  await act(wholesaler, '/orders', dispatched, 'deliver');
  assert.equal((await sales(7)).topSalons[0].name, 'Farewell Parlour');
  const stored = JSON.stringify(await database.collection('sales_days').find().toArray());
  assert.ok(stored.includes(leaver.business.id) && !stored.includes('Farewell'));

  const request = await leaver.post('/deletion-requests', {});
  await market.admin.post(`/deletion-requests/${request.id}/complete`, {});
  const [{ name, totalPaise }] = (await sales(7)).topSalons;
  assert.deepEqual([name, totalPaise], ['Deleted business', 10_000]);
});

test('sales are for wholesalers, over 7, 30 or 90 days', async () => {
  const { wholesaler, sales } = await shop();
  assert.equal((await wholesaler.get('/sales')).days.length, 30);
  await refused(sales(365), 422, 'invalid');
  await refused(salon.get('/sales'), 403, 'forbidden');
});
