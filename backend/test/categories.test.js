import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refused } from './support/client.js';
import { act, openMarket } from './support/market.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(server.stop);
const market = await openMarket(server);
const { admin, category } = market;
const [brand, wholesaler] = await Promise.all(
  ['brand', 'wholesaler'].map(type => market.member(type)),
);

const all = async () => (await admin.get('/categories?counts=true')).items;
const listed = async ({ id }) => (await all()).find(item => item.id === id);
const archive = ({ id }) => admin.post(`/categories/${id}/archive`);
const move = (from, to) =>
  admin.post(`/categories/${from.id}/move-products`, { toCategoryId: to.id });
const reload = ({ id }, user = brand) => user.get(`/products/${id}`);
const revise = ({ id, version }, changes) =>
  brand.patch(`/products/${id}`, { version, ...changes });

test('a category that holds a product is archived only once the product has moved', async () => {
  const [old, fresh] = [await category(), await category()];
  const product = await market.product(brand, { categoryId: old.id });
  const { message } = await refused(archive(old), 409, 'category_in_use');
  assert.match(message, /holds 1 product\./);

  assert.equal((await move(old, fresh)).moved, 1);
  assert.equal((await archive(old)).archived, true);
  assert.equal(await listed(old), undefined);
  assert.equal((await listed(fresh)).productCount, 1);
  const { items } = await wholesaler.get(`/products?categoryId=${fresh.id}`);
  assert.deepEqual(
    items.map(item => item.id),
    [product.id],
  );
  await refused(revise(product, { name: 'From a stale form' }), 409, 'version_conflict');
  await refused(market.draft(brand, { categoryId: old.id }), 422, 'invalid');
});

test('a waiting revision holds the category it asks for, and moves with it', async () => {
  const [live, wanted, third] = [await category(), await category(), await category()];
  const product = await market.product(brand, { categoryId: live.id });
  await revise(product, { categoryId: wanted.id });
  await refused(archive(wanted), 409, 'category_in_use');

  await move(wanted, third);
  await archive(wanted);
  assert.equal((await reload(product, wholesaler)).categoryId, live.id);
  await act(admin, '/products', await reload(product), 'approve');
  assert.equal((await reload(product, wholesaler)).categoryId, third.id);
});

test('a move that grants what a revision asked for leaves only the rest to review', async () => {
  const [live, wanted] = [await category(), await category()];
  const make = () => market.product(brand, { categoryId: live.id });
  const settled = await revise(await make(), { categoryId: wanted.id });
  const repriced = await revise(await make(), { categoryId: wanted.id, mrpPaise: 60_000 });
  const waiting = (await admin.get('/queues')).products;

  await move(live, wanted);
  assert.equal((await reload(settled)).pendingRevision, null);
  assert.deepEqual((await reload(repriced)).pendingRevision, { mrpPaise: 60_000 });
  assert.equal((await admin.get('/queues')).products, waiting - 1);
});

test('a first subcategory takes over its parent’s products, and holds the parent', async () => {
  const parent = await category();
  const product = await market.product(brand, { categoryId: parent.id });
  const first = await category('Shampoo', parent.id);
  const second = await category('Colour', parent.id);
  assert.equal((await reload(product, wholesaler)).categoryId, first.id);
  assert.equal((await listed(second)).productCount, 0);
  assert.equal((await wholesaler.get(`/products?categoryId=${parent.id}`)).items.length, 1);
  await refused(market.draft(brand, { categoryId: parent.id }), 422, 'invalid');
  await refused(move(first, parent), 422, 'invalid');
  await refused(move(first, first), 422, 'invalid');
  await refused(category('Third level', first.id), 422, 'invalid');
  await refused(archive(parent), 409, 'category_in_use');

  await move(parent, await category());
  await archive(parent);
  assert.deepEqual([await listed(first), await listed(second)], [undefined, undefined]);
});

test('siblings cannot share a name, but an archived name is free again', async () => {
  const nails = await category('Nail art');
  const { fields } = await refused(category('  NAIL  art '), 409, 'duplicate');
  assert.ok(fields.name);
  const other = await category();
  await refused(admin.patch(`/categories/${other.id}`, { name: 'nail art' }), 409, 'duplicate');
  await category('Nail art', other.id);
  assert.equal(
    (await admin.patch(`/categories/${nails.id}`, { name: 'Nail Art' })).name,
    'Nail Art',
  );
  await archive(nails);
  await category('Nail art');
});

test('a category takes the place it is given, and its siblings shift along', async () => {
  const parent = await category();
  const children = [];
  for (const name of 'ABCD') children.push(await category(name, parent.id));
  const place = ({ id }, sortOrder) => admin.patch(`/categories/${id}`, { sortOrder });
  const order = async () =>
    (await all())
      .filter(item => item.parentId === parent.id)
      .map(item => item.name + item.sortOrder)
      .join(' ');

  await place(children[3], 1);
  assert.equal(await order(), 'A0 D1 B2 C3');
  await place(children[0], 1);
  assert.equal(await order(), 'D0 A1 B2 C3');
  await place(children[1], 50);
  assert.equal(await order(), 'D0 A1 C3 B50');
});

test('categories added together each get a place of their own', async () => {
  const added = await Promise.all([1, 2, 3, 4].map(() => category()));
  assert.equal(new Set(added.map(item => item.sortOrder)).size, 4);
});

test('of an archive and a new product at the same moment, exactly one goes through', async () => {
  for (let round = 0; round < 12; round++) {
    const parent = await category();
    const leaf = round % 2 ? await category('Leaf', parent.id) : parent;
    const attempts = [() => market.draft(brand, { categoryId: leaf.id }), () => archive(parent)];
    if (round % 4 > 1) attempts.reverse();
    const outcomes = await Promise.allSettled(attempts.map(attempt => attempt()));
    const refusals = outcomes.flatMap(({ reason }) => reason?.refusal.code ?? []);
    const isArchived = !(await listed(leaf));
    assert.deepEqual(refusals, [isArchived ? 'invalid' : 'category_in_use']);
  }
});

test('a product never ends up in a category that gained a child at the same moment', async () => {
  for (let round = 0; round < 6; round++) {
    const parent = await category();
    const [draft, child] = await Promise.allSettled([
      market.draft(brand, { categoryId: parent.id }),
      category('Child', parent.id),
    ]);
    assert.equal((await listed(parent)).productCount, 0);
    assert.equal((await listed(child.value)).productCount, draft.value ? 1 : 0);
  }
});

test('only admins change the tree or see its counts', async () => {
  const leaf = await category();
  await refused(brand.post('/categories', { name: 'Mine' }), 403, 'forbidden');
  await refused(brand.post(`/categories/${leaf.id}/archive`), 403, 'forbidden');
  const { items } = await brand.get('/categories?counts=true');
  assert.equal(items[0].productCount, undefined);
});
