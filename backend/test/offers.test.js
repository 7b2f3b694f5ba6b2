import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refused } from './support/client.js';
import { act, openMarket } from './support/market.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(() => server.stop());
const market = await openMarket(server);
const { admin } = market;
const [brand, salon] = await Promise.all([market.member('brand'), market.member('salon')]);
const reason = 'The licence has lapsed';

async function offered(terms, fields) {
  const [wholesaler, product] = await Promise.all([
    market.member('wholesaler'),
    market.product(brand, fields),
  ]);
  const offer = await market.offer(wholesaler, product, terms);
  const path = `/offers/${offer.id}`;
  const edit = async values =>
    wholesaler.patch(path, { version: (await wholesaler.get(path)).version, ...values });
  return { wholesaler, product, offer, path, edit };
}

const takeDown = product => act(admin, '/products', product, 'take-down', { reason });
const restore = async product =>
  act(admin, '/products', await act(brand, '/products', product, 'submit'), 'approve');
const revise = ({ id, version }, values) => brand.patch(`/products/${id}`, { version, ...values });
const onSale = async ({ business }) =>
  (await salon.get(`/browse?wholesalerId=${business.id}`)).items;
const idsIn = async (wholesaler, query) =>
  (await wholesaler.get(`/offers?${query}`)).items.map(offer => offer.id);

test('a product is offered once, active and with a minimum of 1 unless told otherwise', async () => {
  const { wholesaler, product, offer } = await offered({ discountPct: 12.5 });
  assert.deepEqual([offer.unitPricePaise, offer.minQty, offer.active], [43_750, 1, true]);
  await refused(market.offer(wholesaler, product), 409, 'duplicate');
  await refused(market.offer(wholesaler, await market.draft(brand)), 409, 'product_unavailable');
});

test('bad terms are refused by field, and only the owner reaches an offer', async () => {
  const { path, edit, product } = await offered();
  const bad = edit({ discountPct: 12.55, stock: -1, minQty: 0 });
  const { fields } = await refused(bad, 422, 'invalid');
  assert.deepEqual(Object.keys(fields).sort(), ['discountPct', 'minQty', 'stock']);

  const rival = await market.member('wholesaler');
  await refused(rival.get(path), 404, 'not_found');
  await refused(rival.get(`${path}/stock`), 404, 'not_found');
  await refused(rival.post(`${path}/stock`, { delta: 1 }), 404, 'not_found');
  await refused(rival.patch(path, { version: 1, stock: 1 }), 404, 'not_found');
  assert.deepEqual(await idsIn(rival, `productId=${product.id}`), []);
  await refused(salon.get('/offers'), 403, 'forbidden');
});

test('offering many adds what it can and names the rest', async () => {
  const { wholesaler, product } = await offered();
  const [fresh, gone] = await Promise.all([market.product(brand), market.product(brand)]);
  await takeDown(gone);
  const productIds = [product.id, fresh.id, fresh.id, gone.id];
  const outcome = await wholesaler.post('/offers/bulk', { productIds, discountPct: 20, stock: 5 });
  assert.equal(outcome.done, 1);
  assert.deepEqual(
    outcome.failed.map(({ id, code }) => [id, code]),
    [
      [product.id, 'duplicate'],
      [gone.id, 'product_unavailable'],
    ],
  );
  const [added] = (await wholesaler.get(`/offers?productId=${fresh.id}`)).items;
  assert.deepEqual([added.unitPricePaise, added.stock], [40_000, 5]);
});

test('an offer created during a takedown does not stay live', async () => {
  const wholesaler = await market.member('wholesaler');
  for (let round = 0; round < 12; round++) {
    const product = await market.product(brand);
    const terms = { productId: product.id, discountPct: 10, stock: 5 };
    const steps = [() => wholesaler.call('POST', '/offers', terms), () => takeDown(product)];
    const answers = await Promise.all((round % 2 ? steps.reverse() : steps).map(step => step()));
    const [created, takenDown] = round % 2 ? answers.reverse() : answers;
    assert.ok(created.status === 201 || created.body.error.code === 'product_unavailable');
    assert.deepEqual(await onSale(wholesaler), []);
    await restore(takenDown);
  }
  assert.deepEqual(await onSale(wholesaler), []);
  assert.deepEqual(await idsIn(wholesaler, 'active=true'), []);
  assert.notDeepEqual(await idsIn(wholesaler, 'active=false'), []);
});

test('a stale editor cannot overwrite reserved stock', async () => {
  const { wholesaler, offer, path } = await offered({ stock: 10 });
  await act(wholesaler, '/orders', await market.order(salon, [[offer, 8]]), 'accept');
  const stale = { version: offer.version, discountPct: 15, stock: 10 };
  await refused(wholesaler.patch(path, stale), 409, 'version_conflict');
  const { stock, discountPct } = await wholesaler.get(path);
  assert.deepEqual([stock, discountPct], [2, 10]);
});

test('an adjustment counts once for its key, and simultaneous ones never go below zero', async () => {
  const { wholesaler, path } = await offered({ stock: 10 });
  const adjust = (delta, key) =>
    wholesaler.post(`${path}/stock`, { delta }, key && { 'idempotency-key': key });
  await Promise.all([1, 2, 3].map(() => adjust(-10, 'sold-over-the-counter')));
  await refused(adjust(4, 'sold-over-the-counter'), 409, 'duplicate');
  await refused(adjust(-1), 409, 'insufficient_stock');
  await refused(adjust(0), 422, 'invalid');
  assert.equal((await adjust(10)).stock, 10);
  await refused(adjust(10_000_000), 422, 'invalid');

  const outcomes = await Promise.allSettled(Array.from({ length: 8 }, () => adjust(-3)));
  assert.equal(outcomes.filter(({ status }) => status === 'fulfilled').length, 3);
  assert.equal((await wholesaler.get(path)).stock, 1);
});

test('stock that a cancellation lifted past the limit can still be reduced', async () => {
  const { wholesaler, offer, path, edit } = await offered();
  const order = await act(wholesaler, '/orders', await market.order(salon, [[offer, 8]]), 'accept');
  await edit({ stock: 10_000_000 });
  await act(admin, '/orders', order, 'cancel', { reason });
  assert.equal((await wholesaler.post(`${path}/stock`, { delta: -1 })).stock, 10_000_007);
});

test('the history gives every change of stock with its cause, newest first', async () => {
  const { wholesaler, offer, path, edit } = await offered({ stock: 10 });
  const order = await act(wholesaler, '/orders', await market.order(salon, [[offer, 8]]), 'accept');
  await wholesaler.post(`${path}/stock`, { delta: 5 });
  await edit({ discountPct: 11 });
  await edit({ stock: 20 });
  await act(admin, '/orders', order, 'cancel', { reason });
  const { items } = await wholesaler.get(`${path}/stock`);
  assert.deepEqual(
    items.map(({ cause, delta, stock, orderNumber }) => [cause, delta, stock, orderNumber]),
    [
      ['returned', 8, 28, order.number],
      ['edited', 13, 20, null],
      ['adjusted', 5, 7, null],
      ['reserved', -8, 2, order.number],
      ['created', 10, 10, null],
    ],
  );
});

test('inventory is searched, paged, and filtered by stock at or below the minimum', async () => {
  const { wholesaler, offer: low } = await offered({ stock: 6, minQty: 6 }, { name: 'Crème 4.25' });
  const other = await market.product(brand, { name: 'Crème 4.2' });
  const fine = await market.offer(wholesaler, other, { stock: 7, minQty: 6 });
  assert.deepEqual([low.lowStock, fine.lowStock], [true, false]);
  assert.deepEqual(await idsIn(wholesaler, 'lowStock=true'), [low.id]);
  assert.deepEqual(await idsIn(wholesaler, 'q=4.25 creme'), [low.id]);
  const { items, nextCursor } = await wholesaler.get('/offers?limit=1');
  const rest = await idsIn(wholesaler, `cursor=${nextCursor}`);
  assert.deepEqual([items[0].id, ...rest], [fine.id, low.id]);
});

test('offers that a takedown turned off go back on together, but not one switched off', async () => {
  const { wholesaler, product, path, edit } = await offered();
  const paused = await market.product(brand);
  const pausedOffer = await market.offer(wholesaler, paused, { active: false });
  const hidden = await Promise.all([product, paused].map(takeDown));
  const off = await wholesaler.get(path);
  assert.deepEqual([off.active, off.inactiveReason], [false, 'taken_down']);
  await refused(edit({ active: true }), 409, 'product_unavailable');
  assert.deepEqual(await wholesaler.post('/offers/turn-back-on', {}), { done: 0 });
  await edit({ stock: 50 });

  await Promise.all(hidden.map(restore));
  assert.deepEqual(await onSale(wholesaler), []);
  assert.equal((await wholesaler.get('/offers/counts')).canTurnBackOn, 1);
  assert.deepEqual(await wholesaler.post('/offers/turn-back-on', {}), { done: 1 });
  assert.equal((await wholesaler.get(path)).inactiveReason, null);
  assert.equal((await onSale(wholesaler))[0].id, product.id);
  assert.deepEqual(await idsIn(wholesaler, 'active=false'), [pausedOffer.id]);
});

test('an MRP change shows once approved, keeps the discount, and clears when confirmed', async () => {
  const { wholesaler, product, offer, path, edit } = await offered({ discountPct: 10 });
  const revised = await revise(product, { mrpPaise: 60_000, name: 'Unreviewed' });
  assert.deepEqual(await wholesaler.get(path), offer);

  await act(admin, '/products', revised, 'approve');
  const { unitPricePaise, mrpChange } = await wholesaler.post(`${path}/stock`, { delta: 1 });
  assert.deepEqual([unitPricePaise, mrpChange.fromPaise], [54_000, 50_000]);
  assert.deepEqual(await idsIn(wholesaler, 'repriced=true'), [offer.id]);

  const confirmed = await edit({ discountPct: 10 });
  assert.equal(confirmed.mrpChange, null);
  assert.equal((await wholesaler.get('/offers/counts')).repriced, 0);
  assert.equal((await edit({ discountPct: 10 })).version, confirmed.version);
});

test('all repriced offers are confirmed in one step, at their own discounts', async () => {
  const { wholesaler, product, path } = await offered({ discountPct: 12.5 });
  const untouched = await market.offer(wholesaler, await market.product(brand));
  await act(admin, '/products', await revise(product, { mrpPaise: 40_000 }), 'approve');
  assert.deepEqual(await wholesaler.post('/offers/confirm-discounts', {}), { done: 1 });
  const { mrpChange, unitPricePaise } = await wholesaler.get(path);
  assert.deepEqual([mrpChange, unitPricePaise], [null, 35_000]);
  assert.deepEqual(await wholesaler.get(`/offers/${untouched.id}`), untouched);
});
