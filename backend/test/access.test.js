import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { routes } from '../src/routes/index.js';
import { gatherCast } from './support/cast.js';
import { apiClient, refused } from './support/client.js';
import { addressOf, send } from './support/requests.js';
import { ROUTE_TABLE } from './support/route-table.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(() => server.stop());
const cast = await gatherCast(server);

/** What `name`, who is not among `who`, may be told. */
function refusalsFor(name, who) {
  if (name === 'stranger') return ['401 unauthenticated'];
  if (who.hiddenFrom?.includes(name)) return ['404 not_found'];
  if (name.startsWith('suspended')) return ['403 suspended'];
  if (name !== 'newcomer' && !name.startsWith('pending')) return ['403 forbidden'];
  const awaitsOnlyApproval = (who.hiddenFrom ?? who).includes(name.replace('pending ', ''));
  return awaitsOnlyApproval ? ['403 not_approved'] : ['403 not_approved', '403 forbidden'];
}

const outcome = ({ status, body }) => (status < 400 ? 'done' : `${status} ${body.error.code}`);

test('every route has an entry in the route table', () => {
  assert.deepEqual(Object.keys(ROUTE_TABLE).sort(), routes.map(addressOf).sort());
});

test('a token that is altered, unsigned or made for something else lets nobody in', async () => {
  const { salon, admin } = cast;
  const [head, , signature] = salon.token.split('.');
  const adminClaims = admin.token.split('.')[1];
  const { url } = await salon.post(`/files/${salon.business.documents[0]}/link`);
  const link = new URL(url).searchParams.get('link');
  const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${adminClaims}.`;
  for (const token of [`${head}.${adminClaims}.${signature}`, unsigned, link, salon.refreshToken]) {
    await refused(apiClient(server, token).get('/me'), 401, 'unauthenticated');
  }
  const another = `/files/${await cast.document(salon)}`;
  for (const path of ['/me', another]) {
    await refused(cast.stranger.get(`${path}?link=${link}`), 401, 'unauthenticated');
  }
});

test('naming someone else’s record in a body reaches it no more than naming it in the address', async () => {
  const rival = cast['other brand'];
  const { id, version } = await cast.draft();
  const bulk = await rival.post('/products/bulk', { action: 'submit', items: [{ id, version }] });
  assert.deepEqual([bulk.done, (await cast.brand.get(`/products/${id}`)).status], [0, 'draft']);

  const key = await cast.document(cast.salon);
  const business = await cast.business(rival);
  const edit = { version: business.version, documents: [key] };
  await refused(rival.patch(`/businesses/${business.id}`, edit), 422, 'invalid');
  const { url } = await rival.post('/links', { path: `/files/${key}` });
  assert.equal((await fetch(url)).status, 404);
});

for (const [address, [who, example = () => ({})]] of Object.entries(ROUTE_TABLE)) {
  test(`${address} lets in only those it should`, async () => {
    const request = await example(cast);
    const attempt = async name =>
      outcome(
        await send(cast.users[name], address, request.afresh ? await example(cast) : request),
      );

    const outsiders = Object.keys(cast.users).filter(name => !who.includes(name));
    for (const name of outsiders) {
      const answer = await attempt(name);
      assert.ok(refusalsFor(name, who).includes(answer), `${name} got ${answer}`);
    }
    // The first shows that the request was sound. The rest may find the record already changed.
    assert.equal(await attempt(who[0]), 'done');
    for (const name of who.slice(1)) assert.match(await attempt(name), /^(done|409|422)/, name);
  });
}
