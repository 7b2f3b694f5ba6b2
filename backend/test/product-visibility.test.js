import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import * as XLSX from '@e965/xlsx';
import { refused } from './support/client.js';
import { act, openMarket } from './support/market.js';
import { uploadImage } from './support/pictures.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(() => server.stop());
const market = await openMarket(server);
const { admin } = market;
const [brand, wholesaler, salon] = [
  await market.member('brand'),
  await market.member('wholesaler'),
  await market.member('salon'),
];

const edit = ({ id, version }, values) => brand.patch(`/products/${id}`, { version, ...values });
const byBrand = (product, action) => act(brand, '/products', product, action);
const decide = (product, action) =>
  act(admin, '/products', product, action, { reason: 'Label is unreadable' });

const asText = body =>
  Buffer.isBuffer(body) ? JSON.stringify(XLSX.read(body).Sheets) : JSON.stringify(body);

/** A live product that has been offered and ordered, and a new value for each of its fields. */
async function tradedProduct(word, newRupees) {
  const product = await market.product(brand);
  const offer = await market.offer(wholesaler, product);
  const order = await market.order(salon, [[offer, 2]]);
  const categoryId = (await market.category()).id;
  const image = await uploadImage(brand);
  const texts = { name: word, description: word, unit: word, sku: word };
  const values = { ...texts, categoryId, mrpPaise: newRupees * 100, images: [image] };
  // The last two are the new MRP and the price that it would give, in paise or in rupees.
  const traces = new RegExp(
    `${word}|${categoryId}|${image}|:${newRupees}|:${(newRupees * 9) / 10}`,
  );
  const lists = [`q=${word}`, `categoryId=${categoryId}`];
  const reads = [
    [wholesaler, ['/products', `/products/${product.id}`, '/offers', `/offers/${offer.id}`]],
    [
      wholesaler,
      ['/orders', `/orders/${order.id}`, '/exports/offers.xlsx', '/exports/orders.xlsx'],
    ],
    [salon, ['/browse', '/browse/summary', `/browse/offers?ids=${offer.id}`, '/supply']],
    [salon, [`/products/${product.id}`, `/products/${product.id}/offers`, `/orders/${order.id}`]],
    [salon, [`/wholesalers/${offer.wholesalerId}/shelf`]],
  ];
  const searches = [
    [wholesaler, [`/offers?q=${word}`, ...lists.map(filter => `/products?${filter}`)]],
    [salon, lists.map(filter => `/browse?${filter}`)],
  ];

  /** The addresses at which a buyer can see a new value, or find the product by one. */
  async function showing() {
    const matching = (requests, shows) =>
      requests.flatMap(([user, paths]) =>
        paths.map(async path => {
          const { status, body } = await user.call('GET', path);
          assert.ok(status === 200 || path.startsWith(`/products/${product.id}`), path);
          return shows(body) && path;
        }),
      );
    const found = await Promise.all([
      ...matching(reads, body => traces.test(asText(body))),
      ...matching(searches, body => body.items.length > 0),
    ]);
    return found.filter(Boolean);
  }
  return { product, offer, values, traces, showing };
}

test('a draft, pending or rejected product is hidden from wholesalers and salons', async () => {
  let product = await market.draft(brand, { name: 'Unlaunched' });
  for (const advance of [
    () => byBrand(product, 'submit'),
    () => decide(product, 'reject'),
    () => byBrand(product, 'submit'),
  ]) {
    for (const status of ['', 'draft', 'pending', 'rejected']) {
      assert.deepEqual((await wholesaler.get(`/products?q=unlaunched&status=${status}`)).items, []);
    }
    await refused(wholesaler.get(`/products/${product.id}`), 404, 'not_found');
    await refused(salon.get(`/products/${product.id}`), 404, 'not_found');
    await refused(market.offer(wholesaler, product), 409, 'product_unavailable');
    product = await advance();
  }
  await decide(product, 'approve');
  assert.equal((await wholesaler.get('/products?q=unlaunched')).items[0].id, product.id);
});

test('no field of a revision reaches a buyer until it is approved', async () => {
  const { product, offer, values, traces, showing } = await tradedProduct('revisedword', 77_770);
  const revised = await edit(product, values);
  assert.deepEqual(await showing(), []);
  assert.doesNotMatch(asText(await market.order(salon, [[offer, 1]])), traces);

  const rejected = await decide(revised, 'reject');
  assert.deepEqual(await showing(), []);
  assert.doesNotMatch(asText(await wholesaler.get(`/products/${product.id}`)), /unreadable/);
  assert.equal((await wholesaler.get(`/offers/${offer.id}`)).active, true);

  await decide(await edit(rejected, values), 'approve');
  const shown = await showing();
  for (const path of [
    '/products',
    '/offers',
    '/browse',
    '/browse?q=revisedword',
    '/exports/offers.xlsx',
  ]) {
    assert.ok(shown.includes(path), `${path} shows the approved values`);
  }
});

test('withdrawing, editing and resubmitting shows buyers nothing unreviewed', async () => {
  const { product, offer, values, showing } = await tradedProduct('withdrawnword', 88_880);
  const { name, ...others } = values;
  const draft = await edit(await byBrand(await edit(product, { name }), 'withdraw'), others);
  assert.deepEqual([draft.status, draft.name], ['draft', name]);
  assert.deepEqual(await showing(), []);
  await refused(market.order(salon, [[offer, 1]]), 409, 'offer_unavailable');

  await byBrand(draft, 'submit');
  assert.deepEqual(await showing(), []);
  const inStock = await wholesaler.get(`/offers/${offer.id}`);
  assert.deepEqual([inStock.name, inStock.inactiveReason], [product.name, 'withdrawn']);
  const { lastApproved } = await admin.get(`/products/${product.id}`);
  assert.deepEqual([lastApproved.name, lastApproved.mrpPaise], [product.name, 50_000]);
});

test('a takedown rejects the product with its revision, and turns its offers off', async () => {
  const { product, offer, values, showing } = await tradedProduct('takenword', 66_660);
  assert.equal((await brand.get(`/products/${product.id}`)).offerCount, 1);
  const revised = await edit(product, values);
  await refused(
    act(admin, '/products', revised, 'take-down', { reason: 'Recalled' }),
    422,
    'invalid',
  );
  const down = await decide(revised, 'take-down');
  assert.deepEqual(
    [down.status, down.pendingRevision, down.waitingSince],
    ['rejected', null, null],
  );
  const corrected = await edit(down, values);
  assert.deepEqual(await showing(), []);

  const back = await decide(await byBrand(corrected, 'submit'), 'approve');
  const { active, inactiveReason } = await wholesaler.get(`/offers/${offer.id}`);
  assert.deepEqual([active, inactiveReason, back.offerCount], [false, 'taken_down', 0]);
  await wholesaler.post('/offers/turn-back-on');
  assert.equal((await brand.get(`/products/${product.id}`)).offerCount, 1);
});

test('an approved MRP change reprices offers at their discount, and leaves placed orders', async () => {
  const product = await market.product(brand, { mrpPaise: 19_900 });
  const offer = await market.offer(wholesaler, product, { discountPct: 42.5 });
  const placed = await market.order(salon, [[offer, 2]]);
  await decide(await edit(product, { mrpPaise: 49_900 }), 'approve');

  const { discountPct, unitPricePaise, active, mrpChange } = await wholesaler.get(
    `/offers/${offer.id}`,
  );
  assert.deepEqual(
    [discountPct, unitPricePaise, active, mrpChange.fromPaise],
    [42.5, 28_693, true, 19_900],
  );
  assert.equal((await salon.get(`/products/${product.id}/offers`)).items[0].unitPricePaise, 28_693);
  await refused(market.order(salon, [[offer, 2]]), 409, 'price_changed');
  assert.deepEqual((await salon.get(`/orders/${placed.id}`)).lines, placed.lines);
});

test('a product approved while its brand is suspended waits for the reinstatement', async () => {
  const owner = await market.member('brand');
  const pending = await act(owner, '/products', await market.draft(owner), 'submit');
  await admin.post(`/users/${owner.user.id}/suspend`, { reason: 'Licence has lapsed' });
  await decide(await admin.get(`/products/${pending.id}`), 'approve');
  await refused(wholesaler.get(`/products/${pending.id}`), 404, 'not_found');
  await admin.post(`/users/${owner.user.id}/reinstate`);
  assert.equal((await wholesaler.get(`/products/${pending.id}`)).name, pending.name);
});
