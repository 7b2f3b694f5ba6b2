import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { act, openMarket } from './support/market.js';
import { startTestServer } from './support/server.js';
import { importFile } from './support/spreadsheets.js';

const server = await startTestServer();
after(server.stop);
const market = await openMarket(server);
const { admin } = market;
const stored = (await server.database()).collection('products');
const leaves = await Promise.all(['Hair', 'Skin', 'Nails'].map(name => market.category(name)));
const brand = await market.member('brand');

const decision = (user, action) => product =>
  act(user, '/products', product, action, { reason: 'Label is unreadable' });

const CHANGES = {
  draft: (_, leaf) => market.draft(brand, { categoryId: leaf.id }),
  publish: (_, leaf) => market.product(brand, { categoryId: leaf.id }),
  refile: ({ id, version }, leaf) =>
    brand.patch(`/products/${id}`, { version, categoryId: leaf.id }),
  import: ({ sku }, leaf) =>
    importFile(brand, ['Name,SKU,Category', `Oil,${sku},${leaf.name}`, `Gel,${sku}b,Hair`]),
  delete: ({ id }) => brand.delete(`/products/${id}`),
  move: ({ categoryId }, leaf) =>
    admin.post(`/categories/${categoryId}/move-products`, { toCategoryId: leaf.id }),
  withdraw: decision(brand, 'withdraw'),
  discard: decision(brand, 'discard-revision'),
  approve: decision(admin, 'approve'),
  reject: decision(admin, 'reject'),
  takeDown: decision(admin, 'take-down'),
};

async function assertCounted() {
  const products = await stored.find().toArray();
  const isIn = id => product =>
    [String(product.categoryId), product.pendingRevision?.categoryId].includes(id);
  const { items } = await admin.get('/categories?counts=true');
  assert.deepEqual(
    items.map(item => item.productCount),
    items.map(({ id }) => products.filter(isIn(id)).length),
  );
}

test('category counts follow every change to products', async () => {
  const step = fc.noBias(fc.tuple(fc.nat(), fc.nat(), fc.constantFrom(...leaves)));
  await market.product(brand, { categoryId: leaves[0].id });
  const worked = new Set();
  for (const [whichChange, whichProduct, leaf] of fc.sample(step, { seed: 11, numRuns: 100 })) {
    const { items } = await brand.get('/products?limit=100');
    const revised = items.filter(product => product.pendingRevision);
    const live = items.filter(product => product.status === 'approved');
    // Two stay live, or there would seldom be a revision to decide.
    const spare = live.slice(2);
    const suited = {
      ...{ draft: items, publish: items, move: items },
      ...{ refile: live, import: live, withdraw: spare, takeDown: spare },
      ...{ discard: revised, approve: revised, reject: revised },
      delete: items.filter(product => !product.approvedAt),
    };
    const possible = Object.entries(suited).filter(([, among]) => among.length > 0);
    const [name, among] = possible[whichChange % possible.length];
    await CHANGES[name](among[whichProduct % among.length], leaf).then(
      () => worked.add(name),
      error => assert.ok(error.status < 500, error.message),
    );
    await assertCounted();
  }
  assert.deepEqual([...worked].sort(), Object.keys(CHANGES).sort());
});

test('category counts follow a first subcategory, and the deletion of a brand', async () => {
  const leaver = await market.member('brand');
  await market.product(leaver, { categoryId: leaves[0].id });
  await market.category('Shampoo', leaves[0].id);
  await assertCounted();
  const request = await leaver.post('/deletion-requests');
  await admin.post(`/deletion-requests/${request.id}/complete`);
  await assertCounted();
});
