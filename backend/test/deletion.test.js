import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refused } from './support/client.js';
import { act, openMarket } from './support/market.js';
import { eventually, startTestServer } from './support/server.js';

const server = await startTestServer();
after(server.stop);
const market = await openMarket(server);
const { admin, stranger, member } = market;
const wholesaler = await member('wholesaler');
const offer = await market.offer(wholesaler, await market.product(await member('brand')), {
  stock: 1000,
});

const ask = user => user.post('/deletion-requests');
const complete = ({ id }) => admin.post(`/deletion-requests/${id}/complete`);
const withdraw = (user, { id }) => user.post(`/deletion-requests/${id}/withdraw`);
const queue = async (query = '') =>
  (await admin.get(`/deletion-requests?limit=100${query}`)).items.map(({ id }) => id);

test('a request is made once, waits in the queue, and only its owner withdraws it', async () => {
  const applicant = await market.applicant('salon');
  const socket = await admin.connect();
  after(() => socket.close());
  const request = await ask(applicant);
  await refused(ask(applicant), 409, 'duplicate');
  assert.equal((await applicant.get('/me')).deletionRequest.id, request.id);
  assert.deepEqual(await queue(), [request.id]);
  await eventually(() => socket.events.some(event => event.deletions === 1));

  await refused(withdraw(wholesaler, request), 404, 'not_found');
  await refused(applicant.post(`/deletion-requests/${request.id}/complete`), 403, 'forbidden');
  await withdraw(applicant, request);
  assert.deepEqual(await queue(), []);
  await refused(complete(request), 404, 'not_found');
  await refused(ask(admin), 403, 'forbidden');
});

test('deletion waits until no order is placed, accepted or dispatched', async () => {
  const salon = await member('salon');
  let order = await market.order(salon, [[offer, 3]]);
  const request = await ask(salon);
  for (const action of ['accept', 'dispatch', 'deliver']) {
    const { details } = await refused(complete(request), 409, 'open_orders');
    assert.deepEqual(details, [{ id: order.id, number: order.number, status: order.status }]);
    order = await act(wholesaler, '/orders', order, action);
  }
  assert.equal((await complete(request)).status, 'done');
  await refused(complete(request), 409, 'invalid_transition');
  assert.ok((await queue('&status=done')).includes(request.id));

  const kept = await wholesaler.get(`/orders/${order.id}`);
  assert.deepEqual(
    [kept.salonName, kept.wholesalerName, kept.totalPaise, kept.lines[0].qty],
    ['Deleted business', wholesaler.business.name, 135_000, 3],
  );
  const slip = await wholesaler.call('GET', `/orders/${order.id}/slip.pdf`);
  const workbook = await wholesaler.call('GET', '/exports/orders.xlsx');
  assert.deepEqual([slip.status, workbook.status], [200, 200]);
});

test('a deleted user is signed out, their device is told why, and they can start afresh', async () => {
  const applicant = await market.applicant('brand');
  const { email, refreshToken, user, business } = applicant;
  const socket = await applicant.connect();
  const waiting = (await admin.get('/queues')).registrations;
  await complete(await ask(applicant));

  await eventually(() => socket.disconnected);
  await refused(applicant.get('/me'), 401, 'unauthenticated');
  const refresh = userId =>
    refused(stranger.post('/auth/refresh', { refreshToken, userId }), 401, 'unauthenticated');
  assert.deepEqual((await refresh(user.id)).details, [{ id: user.id, deleted: true }]);
  assert.equal((await refresh(wholesaler.user.id)).details, undefined);
  assert.equal((await admin.get('/queues')).registrations, waiting - 1);
  assert.equal((await admin.get(`/businesses/${business.id}`)).name, 'Deleted business');
  await refused(admin.get(`/files/${business.documents[0]}`), 404, 'not_found');
  await refused(admin.post(`/users/${user.id}/reinstate`), 404, 'not_found');

  const afresh = await member('salon', { email });
  assert.notEqual(afresh.user.id, user.id);
});

test('someone who never registered a business can be deleted', async () => {
  const newcomer = await market.signIn();
  await complete(await ask(newcomer));
  assert.deepEqual((await admin.get(`/users?q=${newcomer.email}`)).items, []);
});

test('of an order and either party’s deletion at one moment, exactly one goes through', async () => {
  const product = { id: offer.productId };
  for (let round = 0; round < 6; round++) {
    const [salon, seller] = await Promise.all([member('salon'), member('wholesaler')]);
    const theirOffer = await market.offer(seller, product);
    const request = await ask(round % 2 ? salon : seller);
    const attempts = [() => market.order(salon, [[theirOffer, 1]]), () => complete(request)];
    if (round > 2) attempts.reverse();
    const outcomes = await Promise.allSettled(attempts.map(attempt => attempt()));
    const refusals = outcomes.flatMap(({ reason }) => reason?.status ?? []);
    assert.equal(refusals.length, 1);
    assert.ok([401, 409].includes(refusals[0]), String(refusals));
  }
});

test('a deletion that was cut short stays in the queue, and completing it again ends it', async () => {
  const salon = await member('salon');
  const order = await act(salon, '/orders', await market.order(salon, [[offer, 1]]), 'cancel');
  const request = await ask(salon);
  const database = await server.database();
  const refusingErasure = { 'salon.name': { $ne: 'Deleted business' } };
  await database.command({ collMod: 'orders', validator: refusingErasure });
  await refused(complete(request), 500, 'internal');
  await database.command({ collMod: 'orders', validator: {} });
  assert.ok((await queue()).includes(request.id));

  await complete(request);
  assert.equal((await wholesaler.get(`/orders/${order.id}`)).salonName, 'Deleted business');
});
