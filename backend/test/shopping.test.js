import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refused } from './support/client.js';
import { act, kmNorthOf, openMarket } from './support/market.js';
import { startTestServer } from './support/server.js';
import { editOffer, newTown } from './support/town.js';

const server = await startTestServer();
after(server.stop);
const market = await openMarket(server);
const brand = await market.member('brand', { name: 'L’Oréal' });

const productsNamed = (...names) => Promise.all(names.map(name => market.product(brand, { name })));
const column = ({ items }, field) => items.map(item => item[field]);

test('a salon that nobody delivers to is told so', async () => {
  const { salon, wholesalers } = await newTown(market, { Far: 15.01 });
  await market.offer(wholesalers.Far, await market.product(brand));
  assert.equal((await salon.get('/browse/summary')).wholesalerCount, 0);
  assert.deepEqual(await salon.get('/browse'), { items: [], nextCursor: null });
  assert.deepEqual(await salon.get(`/wholesalers/${wholesalers.Far.business.id}/shelf`), {
    items: [],
    nextCursor: null,
    wholesaler: null,
  });
});

test('a product’s offers come cheapest first and sold out last, with no coordinates', async () => {
  const { salon, wholesalers } = await newTown(market, { Empty: 1, Near: 2, Cheap: 9, Far: 16 });
  const product = await market.product(brand);
  await market.offer(wholesalers.Empty, product, { discountPct: 50, stock: 0 });
  await market.offer(wholesalers.Near, product, { discountPct: 5 });
  await market.offer(wholesalers.Cheap, product, { discountPct: 12.5 });
  await market.offer(wholesalers.Far, product, { discountPct: 60 });

  const page = await salon.get(`/products/${product.id}/offers`);
  assert.deepEqual(
    page.items.map(o => [o.wholesalerName, o.unitPricePaise, o.distanceKm, o.cheapest, o.nearest]),
    [
      ['Cheap', 43_750, 9, true, false],
      ['Near', 47_500, 2, false, true],
      ['Empty', 25_000, 1, false, false],
    ],
  );
  const nearby = await salon.get('/wholesalers');
  assert.deepEqual(column(nearby, 'name'), ['Empty', 'Near', 'Cheap']);
  assert.doesNotMatch(JSON.stringify([page, nearby]), /"lat"|"lng"/);
});

test('a shelf keeps a sold-out shade in its place, hides one that is off, and sorts', async () => {
  const { salon, wholesalers } = await newTown(market, { Mehta: 3 });
  const [first, second, third] = await productsNamed('Inoa 1', 'Inoa 2', 'Inoa 3');
  await market.offer(wholesalers.Mehta, first, { stock: 0 });
  await market.offer(wholesalers.Mehta, second, { discountPct: 30 });
  await market.offer(wholesalers.Mehta, third, { active: false });
  const shelf = sort =>
    salon.get(`/wholesalers/${wholesalers.Mehta.business.id}/shelf?sort=${sort}`);
  assert.deepEqual(column(await shelf('name'), 'stock'), [0, 100]);
  assert.deepEqual(column(await shelf('price'), 'name'), ['Inoa 2', 'Inoa 1']);
  assert.deepEqual(column(await shelf('discount'), 'name'), ['Inoa 2', 'Inoa 1']);
});

test('a shelf lists shades in their order, and finds one by its code or its brand', async () => {
  const { salon, wholesalers } = await newTown(market, { Mehta: 3 });
  for (const shade of await productsNamed('Majirel 10', 'Majirel 4.25', 'Majirel 4', 'Majirel 5')) {
    await market.offer(wholesalers.Mehta, shade);
  }
  const shelf = query => salon.get(`/wholesalers/${wholesalers.Mehta.business.id}/shelf?${query}`);
  const first = await shelf('limit=3');
  assert.deepEqual(first.wholesaler, { name: 'Mehta', distanceKm: 3 });
  assert.deepEqual(column(first, 'name'), ['Majirel 4', 'Majirel 4.25', 'Majirel 5']);
  assert.deepEqual(column(await shelf(`cursor=${first.nextCursor}`), 'name'), ['Majirel 10']);
  assert.deepEqual(column(await shelf('q=4.25+loreal'), 'name'), ['Majirel 4.25']);
  assert.deepEqual(column(await shelf('q=.*'), 'name'), []);
});

test('comparing a cart counts stock and minimums, and names what each wholesaler lacks', async () => {
  const kms = { Mine: 1, Bulk: 2, Cheap: 3, Short: 4, Partial: 5, Empty: 6, Far: 20 };
  const { salon, wholesalers } = await newTown(market, kms);
  const [oil, wax] = await productsNamed('Oil', 'Wax');
  const TERMS = {
    Mine: [{}, {}],
    Bulk: [{ discountPct: 20, minQty: 6 }, { discountPct: 20 }],
    Cheap: [{ discountPct: 12 }, { discountPct: 12, stock: 2 }],
    Short: [{ discountPct: 50, minQty: 6, stock: 5 }, { discountPct: 50 }],
    Partial: [{ discountPct: 11 }, { active: false }],
    Empty: [{ stock: 0 }, { stock: 0 }],
    Far: [{ discountPct: 90 }, { discountPct: 90 }],
  };
  for (const [name, [forOil, forWax]] of Object.entries(TERMS)) {
    await market.offer(wholesalers[name], oil, forOil);
    await market.offer(wholesalers[name], wax, forWax);
  }

  const path = `/wholesalers/${wholesalers.Mine.business.id}/compare`;
  const { items } = await salon.get(`${path}?lines=${oil.id}:4,${wax.id}:2`);
  assert.deepEqual(
    items.map(q => [q.name, q.totalPaise, q.savingPaise, q.lines.map(line => line.qty), q.lacks]),
    [
      ['Cheap', 264_000, 6000, [4, 2], []],
      ['Bulk', 320_000, -50_000, [6, 2], []],
      ['Short', 50_000, 40_000, [2], [{ productId: oil.id, stock: 5 }]],
      ['Partial', 178_000, 2000, [4], [{ productId: wax.id, stock: null }]],
    ],
  );
  const [best] = items;
  const lines = best.lines.map(line => [{ ...line, wholesalerId: best.id }, line.qty]);
  assert.equal((await market.order(salon, lines)).totalPaise, best.totalPaise);

  for (const bad of ['', oil.id, `${oil.id}:0`, `${oil.id}:10000`, `${oil.id}:1,${oil.id}:2`]) {
    await refused(salon.get(`${path}?lines=${bad}`), 422, 'invalid');
  }
  await refused(wholesalers.Mine.get(`${path}?lines=${oil.id}:1`), 403, 'forbidden');
});

test('Supply shows the last quantity and price beside today’s best, cancelled orders aside', async () => {
  const { salon, wholesalers, centre } = await newTown(market, { Usual: 5, Near: 1 });
  const { Usual, Near } = wholesalers;
  const products = await productsNamed('Bleach', 'Serum', 'Toner', 'Wax');
  const [bleach, serum, toner, wax] = await Promise.all(products.map(p => market.offer(Usual, p)));
  await market.offer(Near, products[0]);
  await market.offer(Near, products[1], { discountPct: 30 });
  await market.offer(Near, products[2], { discountPct: 60, stock: 0 });

  let delivered = await market.order(salon, [
    [bleach, 2],
    [serum, 3],
    [toner, 1],
  ]);
  for (const action of ['accept', 'dispatch', 'deliver']) {
    delivered = await act(Usual, '/orders', delivered, action);
  }
  await market.order(salon, [[await editOffer(Usual, serum, { discountPct: 20 }), 7]]);
  const unwanted = await market.order(salon, [
    [bleach, 50],
    [wax, 1],
  ]);
  await act(salon, '/orders', unwanted, 'cancel');
  await editOffer(Usual, toner, { active: false });

  const first = await salon.get('/supply?limit=2');
  const rest = await salon.get(`/supply?cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...rest.items].map(({ bestOffer, ...item }) => [
      ...[item.name, item.lastQty, item.lastPricePaise, item.orderCount, item.onItsWayQty],
      bestOffer && [bestOffer.wholesalerName, bestOffer.unitPricePaise],
    ]),
    [
      ['Serum', 7, 40_000, 2, 7, ['Near', 35_000]],
      ['Bleach', 2, 45_000, 1, 0, ['Usual', 45_000]],
      ['Toner', 1, 45_000, 1, 0, null],
    ],
  );
  assert.deepEqual(column(await salon.get('/supply?q=ble'), 'name'), ['Bleach']);

  const neighbour = await market.member('salon', kmNorthOf(centre, 1));
  assert.deepEqual(await neighbour.get('/supply'), { items: [], nextCursor: null });
});
