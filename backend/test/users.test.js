import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refused } from './support/client.js';
import { act, openMarket } from './support/market.js';
import { eventually, startTestServer } from './support/server.js';

const server = await startTestServer();
after(server.stop);
const market = await openMarket(server);
const { admin, member } = market;

const reason = 'Sold expired stock';
const suspend = ({ user }) => admin.post(`/users/${user.id}/suspend`, { reason });
const reinstate = ({ user }) => admin.post(`/users/${user.id}/reinstate`);

async function openChain() {
  const types = ['brand', 'wholesaler', 'salon'];
  const [brand, wholesaler, salon] = await Promise.all(types.map(type => member(type)));
  const product = await market.product(brand);
  const offer = await market.offer(wholesaler, product);
  const isOnSale = async () =>
    (await salon.get(`/browse?brandId=${brand.business.id}`)).items.length > 0;
  return { brand, wholesaler, salon, product, offer, isOnSale };
}

test('a user is found by email, business name, phone or tax ID, however typed', async () => {
  const { user } = await member('salon', {
    email: 'meera.k@glow.example',
    name: 'Méera’s Glow Studio',
    phone: '9123456780',
    taxId: '29ZZGLO1234K1Z5',
  });
  const queries = [
    ...['Meera.K@glow.example', 'meeras glow', 'stud', '29zzglo'],
    ...['9123456780', '+919123456780', '+91 91234 56780', '09123456780', '091234 56780'],
  ];
  for (const q of queries) {
    const { items } = await admin.get(`/users?q=${encodeURIComponent(q)}`);
    assert.deepEqual(
      items.map(item => item.id),
      [user.id],
      q,
    );
  }
  assert.deepEqual((await admin.get('/users?q=glow&role=brand')).items, []);
  const shown = await admin.get(`/users/${user.id}`);
  assert.equal(shown.business.phone, '+919123456780');
  assert.equal('passwordHash' in shown, false);
});

test('a suspension applies to the next request and to an open socket', async () => {
  const salon = await member('salon');
  const socket = await salon.connect();
  assert.equal((await suspend(salon)).status, 'suspended');
  await refused(salon.get('/browse'), 403, 'suspended');
  await eventually(() => socket.disconnected);
  assert.deepEqual(socket.events.at(-1), { name: 'account:updated', status: 'suspended' });
  await assert.rejects(salon.connect(), /suspended/);

  const again = await market.signIn(salon.email);
  const { user, business } = await again.get('/me');
  assert.deepEqual([user.status, user.suspensionReason], ['suspended', reason]);
  assert.equal(business.version, salon.business.version);
  assert.equal((await again.post('/deletion-requests')).status, 'open');
  const { items } = await admin.get('/users?status=suspended');
  assert.ok(items.some(item => item.id === user.id));

  await reinstate(salon);
  await salon.get('/browse');
  assert.equal((await salon.get('/me')).user.suspensionReason, null);
});

test('a suspended wholesaler leaves Browse and open carts, and is back once reinstated', async () => {
  const { wholesaler, salon, offer, isOnSale } = await openChain();
  const order = await market.order(salon, [[offer, 2]]);
  const socket = await salon.connect();
  after(() => socket.close());
  await socket.emitWithAck('cart:watch', [offer.id]);
  assert.equal(await isOnSale(), true);

  assert.equal((await suspend(wholesaler)).openOrderCount, 1);
  assert.equal(await isOnSale(), false);
  await eventually(() => socket.events.some(event => event.offerId === offer.id && !event.active));
  await refused(market.order(salon, [[offer, 1]]), 409, 'party_suspended');
  assert.equal((await act(salon, '/orders', order, 'cancel')).status, 'cancelled');

  await reinstate(wholesaler);
  assert.equal(await isOnSale(), true);
});

test('a suspended brand’s offers turn off, and stay off until turned back on', async () => {
  const { brand, wholesaler, product, offer, isOnSale } = await openChain();
  const [before, during] = [await market.product(brand), await market.product(brand)];
  const waiting = await act(brand, '/products', await market.draft(brand), 'submit');
  const catalogue = async () =>
    (await wholesaler.get(`/products?brandId=${brand.business.id}`)).items
      .map(({ id }) => id)
      .sort();

  await act(admin, '/products', before, 'take-down', { reason });
  await suspend(brand);
  await act(admin, '/products', during, 'take-down', { reason });
  await act(admin, '/products', waiting, 'approve');
  assert.deepEqual(await catalogue(), []);
  assert.equal((await wholesaler.get(`/offers/${offer.id}`)).active, false);

  await reinstate(brand);
  assert.deepEqual(await catalogue(), [product.id, waiting.id].sort());
  assert.equal(await isOnSale(), false);
  await wholesaler.post('/offers/turn-back-on');
  assert.equal(await isOnSale(), true);
});

test('approving a suspended applicant does not let them trade', async () => {
  const applicant = await market.applicant('salon');
  await suspend(applicant);
  await act(admin, '/businesses', applicant.business, 'approve');
  await refused(applicant.get('/browse'), 403, 'suspended');
});

test('a suspension needs a reason, an admin, and an active user who is no admin', async () => {
  const [salon, newcomer] = [await member('salon'), await market.signIn()];
  const path = `/users/${newcomer.user.id}`;
  await refused(admin.post(`${path}/suspend`, { reason: 'Spam' }), 422, 'invalid');
  await refused(salon.post(`${path}/suspend`, { reason }), 403, 'forbidden');
  for (const list of [path, '/users', '/audit-entries', '/deletion-requests']) {
    await refused(salon.get(list), 403, 'forbidden');
  }
  await refused(suspend(admin), 403, 'forbidden');
  await refused(suspend({ user: { id: '0'.repeat(24) } }), 404, 'not_found');
  await refused(admin.get('/users/nobody'), 404, 'not_found');
  await refused(reinstate(newcomer), 409, 'invalid_transition');
  await suspend(newcomer);
  await refused(suspend(newcomer), 409, 'invalid_transition');
});
