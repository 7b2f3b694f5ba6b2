import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { apiClient } from './support/client.js';
import { act, openMarket } from './support/market.js';
import { eventually, startTestServer } from './support/server.js';
import { editOffer, newTown, setRadius } from './support/town.js';

const server = await startTestServer();
after(server.stop);
const market = await openMarket(server);
const brand = await market.member('brand');

const opened = [];
afterEach(() => opened.splice(0).forEach(socket => socket.close()));

async function connect(user) {
  const socket = await user.connect();
  opened.push(socket);
  return socket;
}

const heard = (socket, wanted) =>
  socket.events.filter(({ name }) => name === wanted).map(({ name, ...payload }) => payload);

const watch = (socket, offers) =>
  socket.emitWithAck(
    'cart:watch',
    offers.map(({ id }) => id),
  );

/** Makes a change, and gives the `offer:updated` events up to the first that follows it. */
async function updatesAfter(socket, change) {
  await change();
  await eventually(() => heard(socket, 'offer:updated').length > 0);
  const updates = heard(socket, 'offer:updated');
  socket.events.length = 0;
  return updates;
}

/** A socket keeps its events in order, so all that were sent before this one have then arrived. */
async function flush(...sockets) {
  await server.emit('flush', {});
  await eventually(() => sockets.every(socket => heard(socket, 'flush').length > 0));
}

const offerOf = async (wholesaler, terms) =>
  market.offer(wholesaler, await market.product(brand), terms);

test('a socket needs a valid session token', async () => {
  for (const token of [undefined, 'not-a-token', { $ne: null }, brand.refreshToken]) {
    await assert.rejects(apiClient(server, token).connect(), { message: 'unauthenticated' });
  }
});

test('an order is announced to its two parties alone, and queue counts to admins alone', async () => {
  const { salon, wholesalers, centre } = await newTown(market, { Mine: 1, Rival: 2 });
  const offer = await offerOf(wholesalers.Mine);
  const others = [wholesalers.Rival, brand, await market.member('salon', centre)];
  const [admin, buyer, seller, ...bystanders] = await Promise.all(
    [market.admin, salon, wholesalers.Mine, ...others].map(connect),
  );

  const order = await market.order(salon, [[offer, 1]]);
  await act(wholesalers.Mine, '/orders', order, 'accept');
  await market.applicant('salon');
  await eventually(() => heard(admin, 'queue:counts').some(counts => counts.registrations === 1));
  await flush(buyer, seller, ...bystanders);

  const updates = ['placed', 'accepted'].map(status => ({
    name: 'order:updated',
    orderId: order.id,
    status,
  }));
  for (const { events } of [buyer, seller])
    assert.deepEqual(events, [...updates, { name: 'flush' }]);
  for (const { events } of bystanders) assert.deepEqual(events, [{ name: 'flush' }]);
});

test('a watched offer announces its discount, its stock and its product’s new MRP', async () => {
  const { salon, wholesalers } = await newTown(market, { Mehta: 1 });
  const product = await market.product(brand);
  const offer = await market.offer(wholesalers.Mehta, product);
  const socket = await connect(salon);
  await watch(socket, [offer]);
  const terms = { offerId: offer.id, active: true, discountPct: 20, unitPricePaise: 40_000 };

  const discount = () => editOffer(wholesalers.Mehta, offer, { discountPct: 20 });
  assert.deepEqual(await updatesAfter(socket, discount), [{ ...terms, stock: 100 }]);

  const order = await market.order(salon, [[{ ...offer, unitPricePaise: 40_000 }, 8]]);
  const accept = () => act(wholesalers.Mehta, '/orders', order, 'accept');
  assert.deepEqual(await updatesAfter(socket, accept), [{ ...terms, stock: 92 }]);

  const { id, version } = product;
  const revised = await brand.patch(`/products/${id}`, { version, mrpPaise: 60_000 });
  const approve = () => act(market.admin, '/products', revised, 'approve');
  assert.deepEqual(await updatesAfter(socket, approve), [
    { ...terms, stock: 92, unitPricePaise: 48_000 },
  ]);
});

test('a salon watches only its latest list, and only offers that it may see', async () => {
  const { salon, wholesalers } = await newTown(market, { Near: 1, Far: 16 });
  const { Near, Far } = wholesalers;
  const [earlier, visible, off, far] = await Promise.all([
    offerOf(Near),
    offerOf(Near),
    offerOf(Near, { active: false }),
    offerOf(Far),
  ]);
  const socket = await connect(salon);
  await watch(socket, [earlier]);
  assert.deepEqual(await watch(socket, [visible, off, far]), { ok: true, watching: 1 });

  const updates = await updatesAfter(socket, async () => {
    await editOffer(Far, far, { stock: 1 });
    for (const offer of [earlier, off, visible]) await editOffer(Near, offer, { stock: 1 });
  });
  assert.deepEqual(
    updates.map(update => update.offerId),
    [visible.id],
  );
});

test('an offer that leaves a salon’s sight says so once, and reveals no more', async () => {
  const { salon, wholesalers } = await newTown(market, { Leaving: 10, Staying: 1 });
  const { Leaving, Staying } = wholesalers;
  const [leaving, staying] = await Promise.all([Leaving, Staying].map(one => offerOf(one)));
  const socket = await connect(salon);
  await watch(socket, [leaving, staying]);

  await setRadius(Leaving, 5);
  assert.deepEqual(await updatesAfter(socket, () => editOffer(Leaving, leaving, { stock: 7 })), [
    { offerId: leaving.id, active: false, stock: 0, discountPct: 0 },
  ]);
  const [next] = await updatesAfter(socket, async () => {
    await editOffer(Leaving, leaving, { stock: 8 });
    await editOffer(Staying, staying, { stock: 9 });
  });
  assert.equal(next.offerId, staying.id);
});

test('only an approved salon may watch, and a bad list is refused without harm', async () => {
  const { salon, wholesalers, centre } = await newTown(market, { Mehta: 1, Rival: 2 });
  const offer = await offerOf(wholesalers.Mehta);
  const pending = await market.applicant('salon', centre);
  assert.equal((await watch(await connect(wholesalers.Rival), [offer])).code, 'forbidden');
  assert.equal((await watch(await connect(pending), [offer])).code, 'not_approved');

  const socket = await connect(salon);
  socket.emit('cart:watch');
  for (const list of [null, offer.id, [{ $ne: null }], Array(1001).fill(offer.id)]) {
    assert.deepEqual(await socket.emitWithAck('cart:watch', list), { ok: false, code: 'invalid' });
  }
  assert.deepEqual(await watch(socket, [offer]), { ok: true, watching: 1 });
});

test('suspension and signing out each end an open socket', async () => {
  const [suspended, leaving] = await Promise.all([market.member('salon'), market.member('salon')]);
  const sockets = await Promise.all([suspended, leaving].map(connect));
  await market.admin.post(`/users/${suspended.user.id}/suspend`, { reason: 'Licence has lapsed' });
  await leaving.post('/auth/logout', {});
  await eventually(() => sockets.every(socket => socket.disconnected));
  assert.equal(heard(sockets[0], 'account:updated').length, 1);
  await assert.rejects(suspended.connect(), { message: 'suspended' });
  await assert.rejects(leaving.connect(), { message: 'unauthenticated' });
});
