import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { apiClient, refused } from './support/client.js';
import { openMarket } from './support/market.js';
import { startTestServer } from './support/server.js';

const server = await startTestServer();
after(() => server.stop());
const { stranger, signIn } = await openMarket(server);
const database = await server.database();

const PASSWORD = 'marigold and henna';
const PAST = new Date(Date.now() - 11 * 60_000);

const askCode = email => stranger.post('/auth/code', { email });
const codeFor = email => server.codeFrom(email, () => askCode(email));
const login = (email, proof) => stranger.post('/auth/login', { email, ...proof });
const refresh = ({ refreshToken }) => stranger.post('/auth/refresh', { refreshToken });
const me = ({ token }) => apiClient(server, token).get('/me');
const turnedAway = request => refused(request, 401, 'unauthenticated');
const times = (count, action) => Promise.all(Array.from({ length: count }, action));
const guess = (email, count) => times(count, () => turnedAway(login(email, { code: '0' })));
const setAll = (collection, values) =>
  database.collection(collection).updateMany({}, { $set: values });

test('a first code makes an account, and any spelling of the address returns to it', async () => {
  const email = 'meera@example.com';
  const first = await me(await login(email, { code: await codeFor(email) }));
  assert.deepEqual(
    [first.user.email, first.user.role, first.business, first.regStatus],
    [email, null, null, null],
  );

  const code = await server.codeFrom(email, () => askCode(' Meera@EXAMPLE.com '));
  assert.match(code, /^\d{6}$/);
  assert.equal((await me(await login('MEERA@example.com', { code }))).user.id, first.user.id);
});

test('a code works once, even when sent several times at the same moment', async () => {
  const email = 'once@example.com';
  const code = await codeFor(email);
  const answers = await times(4, () => stranger.call('POST', '/auth/login', { email, code }));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 401, 401, 401]);
});

test('a code lasts 10 minutes, is for one address, and is voided by a new one', async () => {
  const email = 'slow@example.com';
  const [old, code] = [await codeFor(email), await codeFor(email)];
  await turnedAway(login(email, { code: old }));
  await codeFor('neighbour@example.com');
  await turnedAway(login('neighbour@example.com', { code }));

  const stored = await database
    .collection('sign_in_codes')
    .findOne({}, { sort: { expiresAt: -1 } });
  assert.equal(Math.ceil((stored.expiresAt - Date.now()) / (5 * 60_000)), 2);
  await setAll('sign_in_codes', { expiresAt: PAST });
  await turnedAway(login(email, { code }));
});

test('a code survives 4 wrong tries and dies at the fifth', async () => {
  const email = 'fumbling@example.com';
  const code = await codeFor(email);
  await guess(email, 4);
  await login(email, { code });
  const second = await codeFor(email);
  await guess(email, 5);
  await turnedAway(login(email, { code: second }));
});

test('a sixth code in 15 minutes is refused, and the fifth still works', async () => {
  const email = 'eager@example.com';
  let code;
  for (let count = 0; count < 5; count++) code = await codeFor(email);
  const { status, headers } = await stranger.call('POST', '/auth/code', { email });
  assert.equal(status, 429);
  assert.ok(Number(headers.get('retry-after')) > 0);
  await login(email, { code });
  await setAll('tallies', { expiresAt: PAST });
  await askCode(email);
});

test('after 20 wrong codes, codes have 10 digits and their owner still gets in', async () => {
  const email = 'guessed@example.com';
  await guess(email, 19);
  assert.match(await codeFor(email), /^\d{6}$/);
  await guess(email, 1);
  const code = await codeFor(email);
  assert.match(code, /^\d{10}$/);
  await login(email, { code });
});

test('no answer tells whether an address has an account', async () => {
  const known = await signIn();
  await known.put('/me/password', { password: PASSWORD });
  const answersFor = async email => [
    await askCode(email),
    await turnedAway(login(email, { code: '0' })),
    await turnedAway(login(email, { password: 'not the password' })),
  ];
  assert.deepEqual(await answersFor(known.email), await answersFor('nobody@example.com'));
});

test('setting a password ends the other sign-ins, and then either way works', async () => {
  const other = await signIn();
  const user = await signIn(other.email);
  await refused(user.put('/me/password', { password: '123456789' }), 422, 'invalid');
  await user.put('/me/password', { password: PASSWORD });

  await turnedAway(me(other));
  await turnedAway(refresh(other));
  assert.equal((await me(user)).user.hasPassword, true);
  await me(await login(user.email, { password: PASSWORD }));
  await signIn(user.email);
});

test('every character of a long password counts', async () => {
  const user = await signIn();
  const start = 'मेहंदी'.repeat(10);
  await user.put('/me/password', { password: `${start}a` });
  await turnedAway(login(user.email, { password: `${start}b` }));
  await login(user.email, { password: `${start}a` });
});

test('setting a password needs a sign-in by code within 10 minutes', async () => {
  const user = await signIn();
  await user.put('/me/password', { password: PASSWORD });
  const byPassword = apiClient(server, (await login(user.email, { password: PASSWORD })).token);
  await refused(byPassword.put('/me/password', { password: 'another password' }), 403, 'forbidden');
  await setAll('sessions', { byCodeAt: PAST });
  await refused(user.put('/me/password', { password: 'another password' }), 403, 'forbidden');
});

test('ten wrong passwords lock password sign-in for a while, but not codes', async () => {
  const { email, put } = await signIn();
  await put('/me/password', { password: PASSWORD });
  await times(10, () => turnedAway(login(email, { password: 'wrong' })));
  await refused(login(email, { password: PASSWORD }), 429, 'rate_limited');
  await signIn(email);
  await setAll('tallies', { expiresAt: PAST });
  await login(email, { password: PASSWORD });
});

test('a session token lasts 15 minutes, and no secret is stored as given', async () => {
  const user = await signIn();
  await user.put('/me/password', { password: PASSWORD });
  const code = await codeFor(user.email);
  const { iat, exp } = JSON.parse(Buffer.from(user.token.split('.')[1], 'base64url'));
  assert.equal(exp - iat, 15 * 60);
  for (const name of ['users', 'sessions', 'refresh_tokens', 'sign_in_codes']) {
    const stored = JSON.stringify(await database.collection(name).find().toArray());
    assert.notEqual(stored, '[]');
    for (const secret of [PASSWORD, user.refreshToken, `"${code}"`])
      assert.ok(!stored.includes(secret), name);
  }
});

test('a used refresh token works until a successor is used, and then ends the sign-in', async () => {
  const user = await signIn();
  const elsewhere = await signIn(user.email);
  const pairs = await times(3, () => refresh(user));
  assert.equal(new Set([user, ...pairs].map(pair => pair.refreshToken)).size, 4);
  const latest = await refresh(pairs[1]);
  await me(latest);

  await turnedAway(refresh(user));
  await turnedAway(me(latest));
  await turnedAway(refresh(latest));
  await me(elsewhere);
});

test('signing out ends both tokens at once, on that device only', async () => {
  const user = await signIn();
  const elsewhere = await signIn(user.email);
  assert.equal((await user.call('POST', '/auth/logout')).status, 204);
  await turnedAway(me(user));
  await turnedAway(refresh(user));
  await me(elsewhere);
});

test('a browser gets its refresh token only as a cookie that scripts cannot read', async () => {
  const email = 'browser@example.com';
  const { body, headers } = await stranger.call('POST', '/auth/login', {
    email,
    code: await codeFor(email),
    cookie: true,
  });
  assert.equal(body.refreshToken, undefined);
  assert.match(headers.get('set-cookie'), /HttpOnly.*SameSite=Strict/);
  const [cookie] = headers.get('set-cookie').split(';');
  await me(await stranger.post('/auth/refresh', { cookie: true }, { cookie }));
  await turnedAway(stranger.post('/auth/refresh', { cookie: true }));
});

test('an expired refresh token is refused', async () => {
  const user = await signIn();
  await setAll('refresh_tokens', { expiresAt: PAST });
  await turnedAway(refresh(user));
});
