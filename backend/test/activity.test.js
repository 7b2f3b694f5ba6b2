import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refused } from './support/client.js';
import { act, BANDRA, kmNorthOf, openMarket } from './support/market.js';
import { eventually, startTestServer } from './support/server.js';

const server = await startTestServer({ env: { AUTO_RECEIVE_HOURS: 1 } });
after(server.stop);
const market = await openMarket(server);
const { admin } = market;
const entries = (await server.database()).collection('audit_entries');
const brand = await market.member('brand', { name: 'Kesh Veda' });
const wholesaler = await market.member('wholesaler');
const salon = await market.member('salon');

const reason = 'Not as described';
const SYSTEM = { user: { id: 'system' } };
const log = async (query = '') => (await admin.get(`/audit-entries?${query}`)).items;

/** Runs `change`, and asserts that it wrote one entry: this action, by this actor, on its record. */
async function logged(actor, action, change) {
  const before = await entries.countDocuments();
  const record = await change();
  const [{ actorId, targetType, targetId, ...entry }] = await log();
  assert.equal(await entries.countDocuments(), before + 1, action);
  assert.deepEqual(
    [entry.action, actorId, targetType, targetId],
    [action, actor.user.id, action.split('.')[0], record.id],
  );
  return record;
}

/** Takes a record through `[actor, action]` steps, each of which must be logged. */
async function walk(type, collection, first, steps) {
  let record = first;
  for (const [actor, action] of steps) {
    const change = () => act(actor, collection, record, action, { reason });
    record = await logged(actor, `${type}.${action}`, change);
  }
  return record;
}

test('every decision on a business or its user is logged once', async () => {
  const applicant = await market.applicant('salon');
  assert.equal((await log())[0].action, 'business.register');
  const { id, version } = await walk('business', '/businesses', applicant.business, [
    [admin, 'reject'],
    [applicant, 'submit'],
    [admin, 'approve'],
  ]);
  await logged(admin, 'business.correct-location', () =>
    admin.patch(`/businesses/${id}`, { version, ...kmNorthOf(BANDRA, 1) }),
  );
  await walk('user', '/users', applicant.user, [
    [admin, 'suspend'],
    [admin, 'reinstate'],
  ]);
  const ask = () => applicant.post('/deletion-requests');
  const first = await logged(applicant, 'deletion.request', ask);
  await logged(applicant, 'deletion.withdraw', () =>
    applicant.post(`/deletion-requests/${first.id}/withdraw`).then(() => first),
  );
  await walk('deletion', '/deletion-requests', await ask(), [[admin, 'complete']]);
});

test('every change of a product’s status is logged once, in bulk too', async () => {
  const { id, version } = await walk('product', '/products', await market.draft(brand), [
    ...[
      [brand, 'submit'],
      [admin, 'reject'],
      [brand, 'submit'],
      [admin, 'approve'],
    ],
    ...[
      [admin, 'take-down'],
      [brand, 'submit'],
      [brand, 'withdraw'],
      [brand, 'submit'],
    ],
  ]);
  await logged(admin, 'product.approve', () =>
    admin
      .post('/products/bulk', { action: 'approve', items: [{ id, version }] })
      .then(() => ({ id })),
  );
  const revised = await logged(brand, 'product.revise', () =>
    brand.patch(`/products/${id}`, { version: version + 1, mrpPaise: 55_000 }),
  );
  await walk('product', '/products', revised, [[admin, 'reject']]);
  assert.deepEqual((await log())[0].detail, { revision: true, reason });
});

test('every change of an order’s status is logged once, the automatic one too', async () => {
  const offer = await market.offer(wholesaler, await market.product(brand));
  const shipped = [
    [wholesaler, 'accept'],
    [wholesaler, 'dispatch'],
  ];
  let order;
  for (const steps of [
    [[wholesaler, 'reject']],
    [[salon, 'cancel']],
    [
      [wholesaler, 'accept'],
      [admin, 'cancel'],
    ],
    [...shipped, [wholesaler, 'deliver'], [salon, 'receive']],
    [...shipped, [admin, 'deliver']],
  ]) {
    const placed = await logged(salon, 'order.place', () => market.order(salon, [[offer, 1]]));
    order = await walk('order', '/orders', placed, steps);
  }
  await logged(SYSTEM, 'order.receive', async () => {
    const orders = (await server.database()).collection('orders');
    await orders.updateOne({ number: order.number }, { $set: { deliveredAt: new Date(0) } });
    await server.runJobs();
    return eventually(
      async () => (await salon.get(`/orders/${order.id}`)).status === 'received' && order,
    );
  });
  assert.equal((await log('actorId=system'))[0].targetName, order.number);
});

test('every change to the categories is logged once, and a refused one is not', async () => {
  const other = await market.category('Skin care');
  const { id } = await logged(admin, 'category.create', () => market.category('Facials'));
  const path = `/categories/${id}`;
  await logged(admin, 'category.rename', () => admin.patch(path, { name: 'Face' }));
  await logged(admin, 'category.reorder', () => admin.patch(path, { sortOrder: other.sortOrder }));
  await market.draft(brand, { categoryId: id });
  await logged(admin, 'category.move-products', async () => {
    await refused(admin.post(`${path}/archive`), 409, 'category_in_use');
    return admin.post(`${path}/move-products`, { toCategoryId: other.id });
  });
  const [{ targetName, destinationName }] = await log();
  assert.deepEqual([targetName, destinationName], ['Face', 'Skin care']);
  await logged(admin, 'category.archive', () => admin.post(`${path}/archive`));
});

test('the log names who did what, and pages through one user’s one action', async () => {
  const seller = await market.member('wholesaler', { name: 'Shah Traders' });
  for (const name of ['First', 'Second', 'Third']) {
    await market.offer(seller, await market.product(brand, { name }));
  }
  const query = `/audit-entries?actorId=${seller.user.id}&action=offer.create&limit=2`;
  const first = await admin.get(query);
  const last = await admin.get(`${query}&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...last.items].map(entry => `${entry.actorName}: ${entry.targetName}`),
    ['Shah Traders: Third', 'Shah Traders: Second', 'Shah Traders: First'],
  );
  assert.equal(last.nextCursor, null);
  const [approval] = await log(`targetId=${seller.business.id}`);
  assert.deepEqual([approval.actorName, approval.targetName], [admin.email, 'Shah Traders']);
});
