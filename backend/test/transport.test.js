import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import https from 'node:https';
import { test } from 'node:test';
import { generate } from 'selfsigned';
import { io } from 'socket.io-client';
import { dataPaths, readAccess } from '../src/lib/data-folder.js';
import { localUri } from '../src/lib/local-database.js';
import { routes } from '../src/routes/index.js';
import { apiClient, fileForm, refused } from './support/client.js';
import { act, businessDetails, PDF } from './support/market.js';
import { openWorkbench } from './support/processes.js';
import { eventually } from './support/server.js';
import { openShop } from './support/trading.js';

const MB = 1024 * 1024;

const bench = openWorkbench();
const server = await bench.serve({ LOG_LEVEL: 'debug' });
const { market, brand, salon, wholesaler, offers } = await openShop(server);
const MONGODB_URI = localUri(await readAccess(server.dataDir));

/** Writes a new self-signed pair over the last one, and gives the certificate. */
async function issueCertificate() {
  const pair = await generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
  });
  writeFileSync(bench.path('key.pem'), pair.private);
  writeFileSync(bench.path('cert.pem'), pair.cert);
  return pair.cert;
}

test('with a certificate, the API and sockets speak only TLS, and a renewal is taken up', async t => {
  const ca = await issueCertificate();
  const secure = await bench.serve({
    MONGODB_URI,
    TLS_CERT_FILE: bench.path('cert.pem'),
    TLS_KEY_FILE: bench.path('key.pem'),
  });
  const health = async trusted => {
    const request = https.get(`${secure.url}/health`, { ca: trusted, agent: false });
    return (await once(request, 'response'))[0].resume();
  };
  const { statusCode, headers } = await health(ca);
  assert.equal(statusCode, 200);
  assert.match(headers['strict-transport-security'], /max-age=31536000/);
  await assert.rejects(fetch(`${secure.url.replace('https', 'http')}/health`));

  const socket = io(secure.url, { ca, auth: { token: salon.token }, transports: ['websocket'] });
  t.after(() => socket.close());
  await eventually(() => socket.connected);

  const renewed = await issueCertificate();
  await eventually(() => health(renewed));
});

test('behind a proxy, links are https, and limits follow each user and client address', async () => {
  const proxied = await bench.serve({
    MONGODB_URI,
    TRUST_PROXY: 1,
    ADMIN_EMAIL: market.admin.email,
    SMTP_URL: server.url.replace('http', 'smtp'),
    REQUESTS_PER_MINUTE: 3,
    SIGN_INS_PER_MINUTE: 2,
  });
  const from = address => ({ 'x-forwarded-for': address, 'x-forwarded-proto': 'https' });
  const user = apiClient(proxied, salon.token);
  const link = await user.call(
    'POST',
    `/files/${salon.business.documents[0]}/link`,
    {},
    from('192.0.2.1'),
  );
  assert.match(link.body.url, /^https:/);
  assert.match(link.headers.get('strict-transport-security'), /max-age=31536000/);

  await Promise.all([user.get('/me'), user.get('/browse')]);
  const limited = await user.call('GET', '/me');
  assert.deepEqual([limited.status, limited.body.error.code], [429, 'rate_limited']);
  assert.ok(Number(limited.headers.get('retry-after')) >= 1);
  await apiClient(proxied, wholesaler.token).get('/me');

  const attempts = { '/auth/login': 2, '/auth/refresh': 3 };
  const body = { email: 'nobody@example.com', code: '000000', refreshToken: 'unknown' };
  for (const [path, allowed] of Object.entries(attempts)) {
    const attempt = address => apiClient(proxied).post(path, body, from(address));
    // Only the last address is the proxy's own word; a client can write the ones before it.
    for (let turn = 0; turn < allowed; turn++) {
      await refused(attempt(`198.51.100.${turn}, 192.0.2.1`), 401, 'unauthenticated');
    }
    await refused(attempt('198.51.100.9, 192.0.2.1'), 429, 'rate_limited');
    await refused(attempt('192.0.2.2'), 401, 'unauthenticated');
  }
});

test('pages may load only from this server, and answers are neither cached nor shared', async () => {
  const { headers } = await salon.call('GET', '/me', undefined, { origin: 'https://example.com' });
  const policy = headers.get('content-security-policy');
  assert.match(policy, /default-src 'self'.*frame-ancestors 'none'/);
  assert.doesNotMatch(policy, /unsafe|\*|https?:/);
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
  assert.equal(headers.get('cache-control'), 'no-store');
  assert.equal(headers.get('access-control-allow-origin'), null);
});

test('a request is refused past 256 kB of JSON, 16 kB of address or a 5 MB file', async () => {
  const padded = bytes => ({ email: 'padded@example.com', padding: 'x'.repeat(bytes) });
  await market.stranger.post('/auth/code', padded(255 * 1024));
  await refused(market.stranger.post('/auth/code', padded(256 * 1024)), 413, 'too_large');
  await refused(salon.get(`/browse?q=${'x'.repeat(17_000)}`), 413, 'too_large');

  const pdfOf = bytes => Buffer.concat([PDF, Buffer.alloc(bytes - 2 * PDF.length, ' '), PDF]);
  const upload = bytes => salon.post('/files', fileForm(pdfOf(bytes), { purpose: 'document' }));
  await upload(5 * MB);
  await refused(upload(5 * MB + 1), 413, 'too_large');
});

test('a long import preview is sent compressed', async () => {
  const rows = Array.from({ length: 50 }, (_, n) => `Hair oil ${n},OIL-${n},250`);
  const sheet = fileForm(['Name,SKU,MRP', ...rows].join('\n'));
  const { headers, body } = await brand.call('POST', '/imports', sheet, {
    'accept-encoding': 'gzip',
  });
  assert.deepEqual([headers.get('content-encoding'), body.rows.length], ['gzip', 50]);
});

test('an account stores 100 MB of documents, however many uploads arrive at once', async () => {
  const user = await market.signIn();
  const upload = () => user.call('POST', '/files', fileForm(PDF, { purpose: 'document' }));
  const { key } = (await upload()).body;
  const uploads = (await server.database()).collection('uploads');
  await uploads.updateOne({ _id: key }, { $set: { bytes: 100 * MB - PDF.length } });
  const answers = await Promise.all([upload(), upload(), upload()]);
  assert.deepEqual(answers.map(answer => answer.status).sort(), [201, 413, 413]);
});

test('/openapi.json describes every route, with the limits of its own schemas', async () => {
  const { openapi, paths } = await market.stranger.get('/openapi.json');
  assert.equal(openapi, '3.1.0');
  const operations = Object.values(paths).flatMap(Object.values);
  assert.equal(new Set(operations.map(({ operationId }) => operationId)).size, routes.length);

  const place = paths['/orders'].post;
  const { lines } = place.requestBody.content['application/json'].schema.properties;
  assert.deepEqual([lines.maxItems, lines.items.properties.qty.maximum], [50, 9999]);
  assert.deepEqual(Object.keys(place.responses), ['201', '4XX', '5XX']);
  const summarise = ({ parameters }) => parameters.map(one => [one.in, one.name, one.required]);
  assert.deepEqual(summarise(place), [['header', 'idempotency-key', true]]);
  assert.deepEqual(summarise(paths['/orders/{id}'].get), [['path', 'id', true]]);
  assert.deepEqual([paths['/health'].get.security, place.security], [[], [{ token: [] }]]);
  const form = paths['/files'].post.requestBody.content['multipart/form-data'].schema;
  assert.deepEqual(form.required, ['file', 'purpose']);
});

test('the fullest logs hold no tokens or personal details, even of failures', async () => {
  const email = 'meera.kulkarni@example.com';
  const details = businessDetails('salon', { name: 'Gulmohar Salon', contactName: 'Meera K' });
  const user = await market.member('salon', { email, ...details });
  const password = 'monsoon-tamarind-41';
  await user.put('/me/password', { password });
  await user.get('/browse?q=Gulmohar');
  const order = await market.order(user, [[offers[0], 1]], { note: 'Ask for Meera K' });
  await act(wholesaler, '/orders', order, 'accept');
  const { url } = await user.post(`/files/${user.business.documents[0]}/link`);
  assert.equal((await fetch(url)).status, 200);

  // The database's refusal quotes the value that it refused.
  const db = await server.database();
  await db.command({ collMod: 'orders', validator: { note: 'nothing else' } });
  await refused(market.order(user, [[offers[0], 1]], { note: 'Meera K' }), 500, 'internal');
  await eventually(() => server.output().includes('A request failed'));

  // A local trial's sign-in codes are printed for its user, and are no part of the log.
  const printed = server.output().replace(/^Sign-in code for .*\n/gm, '');
  const logs = printed + readFileSync(dataPaths(server.dataDir).log, 'utf8');
  assert.match(printed, /"route":"\/orders\/:id\/accept"/);
  const { name, contactName, phone, taxId, address } = details;
  const secrets = [
    ...[email, 'Gulmohar', name, contactName, phone, taxId, address, password],
    ...[user.token, user.refreshToken, new URL(url).searchParams.get('link')],
    (await readAccess(server.dataDir)).password,
  ];
  assert.deepEqual(
    secrets.filter(secret => logs.includes(secret)),
    [],
  );
});
