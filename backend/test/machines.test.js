import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { apiClient, refused } from './support/client.js';
import { act, kmNorthOf, BANDRA } from './support/market.js';
import { startReplicaSet } from './support/replica-set.js';
import { eventually, startTestServer } from './support/server.js';
import { openShop, tradeThrough } from './support/trading.js';

const replicaSet = await startReplicaSet();
const servers = [];
after(async () => {
  await Promise.all(servers.map(server => server.stop()));
  await replicaSet.stop();
});

async function startTwo(database, settings) {
  const env = { MONGODB_URI: replicaSet.uri(database), ...settings };
  const pair = await Promise.all([startTestServer({ env }), startTestServer({ env })]);
  servers.push(...pair);
  return pair;
}

const [first, second] = await startTwo('market');
const shop = await openShop(first);
const { market } = shop;
const atSecond = user => apiClient(second, user.token);

async function newOffer(salonDetails) {
  const wholesaler = await market.member('wholesaler');
  const salon = await market.member('salon', salonDetails);
  const offer = await market.offer(wholesaler, await market.product(shop.brand));
  const lowestPrice = async () =>
    (await atSecond(salon).get(`/browse?wholesalerId=${offer.wholesalerId}`)).items[0]
      ?.lowestPricePaise;
  return { wholesaler, salon, offer, lowestPrice };
}

test('processes that start together on an empty database share one admin and one key', async () => {
  const db = await first.database();
  assert.equal(await db.collection('users').countDocuments({ role: 'admin' }), 1);
  assert.equal((await atSecond(market.admin).get('/me')).user.id, market.admin.user.id);
});

test('a price changed through one process applies on the other’s next request', async () => {
  const { wholesaler, offer, lowestPrice } = await newOffer();
  assert.equal(await lowestPrice(), 45_000);
  await wholesaler.patch(`/offers/${offer.id}`, { version: offer.version, discountPct: 12.5 });
  assert.equal(await lowestPrice(), 43_750);
});

test('a radius changed through one process applies on the other’s next request', async () => {
  const { wholesaler, lowestPrice } = await newOffer(kmNorthOf(BANDRA, 14));
  assert.equal(await lowestPrice(), 45_000);
  const { id, version } = wholesaler.business;
  await wholesaler.patch(`/businesses/${id}`, { version, deliveryRadiusKm: 10 });
  assert.equal(await lowestPrice(), undefined);
});

test('a suspension through one process applies to the other’s requests and sockets', async t => {
  const { wholesaler, lowestPrice } = await newOffer();
  const socket = await atSecond(wholesaler).connect();
  t.after(() => socket.close());
  assert.equal(await lowestPrice(), 45_000);
  await market.admin.post(`/users/${wholesaler.user.id}/suspend`, { reason: 'Licence expired' });
  await refused(atSecond(wholesaler).get('/offers'), 403, 'suspended');
  assert.equal(await lowestPrice(), undefined);
  await eventually(() => socket.disconnected);
});

test('order and offer events cross from one process to the other', async t => {
  const { wholesaler, salon, offer } = await newOffer();
  const socket = await atSecond(salon).connect();
  t.after(() => socket.close());
  await socket.emitWithAck('cart:watch', [offer.id]);
  await act(wholesaler, '/orders', await market.order(salon, [[offer, 8]]), 'accept');
  await eventually(() => socket.events.some(({ status }) => status === 'accepted'));
  await eventually(() => socket.events.some(({ stock }) => stock === 92));
});

test('one order sent to both processes at once is placed once', async () => {
  const { salon, offer } = await newOffer();
  const { id: offerId, unitPricePaise, wholesalerId } = offer;
  const body = { wholesalerId, lines: [{ offerId, qty: 1, unitPricePaise }] };
  const place = client => client.post('/orders', body, { 'idempotency-key': 'double-tap' });
  const [one, other] = await Promise.all([salon, atSecond(salon)].map(place));
  assert.equal(one.id, other.id);
  assert.equal((await salon.get('/orders')).items.length, 1);
});

test('an overdue order is received once, though both processes run the job', async () => {
  const { wholesaler, salon, offer } = await newOffer();
  let order = await market.order(salon, [[offer, 1]]);
  for (const action of ['accept', 'dispatch', 'deliver']) {
    order = await act(wholesaler, '/orders', order, action);
  }
  const orders = (await first.database()).collection('orders');
  await orders.updateOne({ number: order.number }, { $set: { deliveredAt: new Date(0) } });
  await Promise.all([first.runJobs(), second.runJobs()]);
  const { history } = await salon.get(`/orders/${order.id}`);
  assert.equal(history.filter(entry => entry.by === 'system').length, 1);
  const log = await market.admin.get(`/audit-entries?targetId=${order.id}&action=order.receive`);
  assert.equal(log.items.length, 1);
});

test('the limits on sign-ins are counted across processes', async () => {
  const pair = await startTwo('limits', { SIGN_INS_PER_MINUTE: 7 });
  const ask = (turn, email) => apiClient(pair[turn % 2]).post('/auth/code', { email });
  for (let turn = 0; turn < 5; turn++) await ask(turn, 'eager@example.com');
  await refused(ask(5, 'eager@example.com'), 429, 'rate_limited');
  await ask(6, 'second@example.com');
  await refused(ask(7, 'third@example.com'), 429, 'rate_limited');
  await Promise.all(pair.map(server => server.stop()));
});

test('with three members, killing the primary under load loses nothing', async () => {
  const wholesaler = atSecond(shop.wholesaler);
  // The books are checked for one wholesaler, and the earlier tests' orders were with others.
  await (await first.database()).collection('audit_entries').deleteMany({ action: /^order/ });
  await tradeThrough({ ...shop, wholesaler }, replicaSet.killPrimary);
});
