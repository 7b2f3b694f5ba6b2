import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { after, test } from 'node:test';
import { fileForm, refused } from './support/client.js';
import { act, openMarket } from './support/market.js';
import { eventually, startTestServer } from './support/server.js';

const server = await startTestServer();
after(server.stop);
const market = await openMarket(server);
const { admin, member } = market;
const database = await server.database();
const [wholesaler, salon, rival] = await Promise.all(
  ['wholesaler', 'salon', 'brand'].map(type => member(type)),
);
const rivalOffer = await market.offer(wholesaler, await market.product(rival));

const complete = ({ id }) => admin.post(`/deletion-requests/${id}/complete`);

async function isWaitingForAWrite() {
  const { inprog } = await database.admin().command({ currentOp: 1, writeConflicts: { $gt: 0 } });
  return inprog.length > 0;
}

const WAYS_TO_ORDER = {
  placed: (order, offer) => market.order(salon, [[offer, 1]]),
  edited: ({ id, version }, { id: offerId, unitPricePaise }) =>
    salon.patch(`/orders/${id}`, { version, lines: [{ offerId, qty: 1, unitPricePaise }] }),
};

for (const [way, orderFrom] of Object.entries(WAYS_TO_ORDER)) {
  test(`an order ${way} during a brand’s deletion does not keep the brand’s name`, async () => {
    const brand = await member('brand');
    const offer = await market.offer(wholesaler, await market.product(brand));
    const earlier = await market.order(salon, [[rivalOffer, 1]]);
    const request = await brand.post('/deletion-requests');

    const ordering = await server.holdCommitOf(() => orderFrom(earlier, offer));
    let isDone = false;
    const deleting = complete(request).finally(() => (isDone = true));
    await eventually(() => isDone || isWaitingForAWrite());
    const [{ id }] = await Promise.all([ordering.finish(), deleting]);
    assert.equal((await salon.get(`/orders/${id}`)).lines[0].brandName, 'Deleted business');
  });
}

test('a spreadsheet that is still arriving when its owner is deleted is not stored', async () => {
  const brand = await member('brand');
  const request = await brand.post('/deletion-requests');
  const form = new Response(fileForm('Name,MRP\nWax,200'));
  const headers = { ...Object.fromEntries(form.headers), authorization: `Bearer ${brand.token}` };
  const upload = http.request(`${server.url}/imports`, {
    method: 'POST',
    headers: { ...headers, expect: '100-continue' },
  });
  await once(upload, 'continue');
  // Sign-ins are checked in order of arrival, so once this is answered the upload has been let in.
  await brand.get('/me');

  await complete(request);
  const [answer] = await once(upload.end(Buffer.from(await form.arrayBuffer())), 'response');
  assert.equal(answer.resume().statusCode, 404);
  assert.equal(await database.collection('imports').countDocuments(), 0);
});

test('a deleted brand’s product is not published, whether approved just before or after', async () => {
  const brand = await member('brand');
  const submitted = async () => act(brand, '/products', await market.draft(brand), 'submit');
  const [early, late] = [await submitted(), await submitted()];
  const request = await brand.post('/deletion-requests');

  const approving = await server.holdCommitOf(() => act(admin, '/products', early, 'approve'));
  await Promise.all([complete(request), approving.finish()]);
  await refused(act(admin, '/products', late, 'approve'), 404, 'not_found');
  for (const product of [early, late]) {
    await refused(wholesaler.get(`/products/${product.id}`), 404, 'not_found');
    await refused(market.offer(wholesaler, product), 409, 'product_unavailable');
  }
});
