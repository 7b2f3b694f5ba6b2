import assert from 'node:assert/strict';
import { once } from 'node:events';
import { chmodSync, mkdirSync, renameSync, statSync, writeFileSync } from 'node:fs';
import net from 'node:net';
import { test } from 'node:test';
import mongoose from 'mongoose';
import { readSettings } from '../src/config/settings.js';
import { dataPaths, readAccess } from '../src/lib/data-folder.js';
import { localUri, startLocalDatabase } from '../src/lib/local-database.js';
import { VERSION } from '../src/lib/version.js';
import { refused } from './support/client.js';
import { ADMIN_EMAIL, openMarket } from './support/market.js';
import { assertOneSentence, openWorkbench } from './support/processes.js';
import { CLI } from './support/server.js';

const bench = openWorkbench();
let DATA_DIR = bench.path('data');
const server = {
  ...(await bench.serve({ DATA_DIR, ADMIN_EMAIL: `${ADMIN_EMAIL}, Chair@Example.com` })),
};
const market = await openMarket(server);
const salon = await market.member('salon');

async function restart(env) {
  await server.stop();
  Object.assign(server, await bench.serve({ DATA_DIR, ...env }));
}

async function occupy(t, port) {
  const occupant = net.createServer(socket => socket.destroy()).listen(port, '127.0.0.1');
  t.after(() => occupant.close());
  await once(occupant, 'listening');
  return occupant.address().port;
}

test('the command explains itself, and refuses what it does not know', async () => {
  const asked = [['--help'], ['--version'], ['bakup', 'file'], ['backup']];
  const [help, version, ...wrong] = await Promise.all(asked.map(args => bench.run(args)));
  assert.deepEqual([help.code, version.stdout], [0, `${VERSION}\n`]);
  assert.match(help.stdout, /salonsetu restore FILE/);
  wrong.forEach(({ code, stderr }) => assert.deepEqual([code, stderr], [1, help.stdout]));
});

test('with no settings the server is a local trial', () => {
  const { host, port, adminEmails, autoReceiveHours, tls } = readSettings({ PORT: ' ' });
  assert.deepEqual(
    [host, port, adminEmails, autoReceiveHours, tls],
    ['127.0.0.1', 4000, [ADMIN_EMAIL], 72, undefined],
  );
});

test('each bad setting is named', () => {
  const bad = {
    PORT: ['http', '70000', '80.5'],
    MONGODB_URI: ['postgres://localhost'],
    MONGOD_PATH: [bench.path('absent')],
    ADMIN_EMAIL: ['chair', 'a@example.com;b@example.com', ','],
    SMTP_URL: ['mail.example.com', 'https://example.com'],
    MAIL_FROM: ['SalonSetu'],
    TLS_CERT_FILE: [bench.path('absent'), CLI],
    TRUST_PROXY: ['true', '-1'],
    AUTO_RECEIVE_HOURS: ['0', '3 days'],
    JOB_INTERVAL_SECONDS: ['0'],
    REQUESTS_PER_MINUTE: ['0'],
    SIGN_INS_PER_MINUTE: ['many'],
    LOG_LEVEL: ['loud'],
  };
  for (const [name, values] of Object.entries(bad)) {
    for (const value of values) {
      assert.throws(() => readSettings({ [name]: value }), { message: new RegExp(`^${name} `) });
    }
  }
});

test('a server that others can reach will not start without admins, mail and TLS', () => {
  const safe = { ADMIN_EMAIL: 'chair@example.com', SMTP_URL: 'smtp://localhost' };
  const unsafe = [
    [{ HOST: '0.0.0.0' }, /needs ADMIN_EMAIL; SMTP_URL; either TLS_CERT_FILE/],
    [{ ...safe, HOST: '::' }, /needs either TLS_CERT_FILE/],
    [{ ...safe, HOST: '127.0.0.1.example.com' }, /needs either TLS_CERT_FILE/],
    [{ TRUST_PROXY: '1' }, /needs ADMIN_EMAIL; SMTP_URL\.$/],
    [{ ...safe, SMTP_URL: '', TRUST_PROXY: '1' }, /needs SMTP_URL\.$/],
    [{ SMTP_URL: safe.SMTP_URL }, /needs ADMIN_EMAIL\.$/],
  ];
  unsafe.forEach(([env, message]) => assert.throws(() => readSettings(env), { message }));
  assert.equal(readSettings({ ...safe, HOST: '0.0.0.0', TRUST_PROXY: '1' }).trustProxy, 1);
});

test('a .env file is read as Notepad saves it, and the environment outranks it', async () => {
  const folder = bench.path('configured');
  mkdirSync(folder);
  writeFileSync(`${folder}/.env`, '\uFEFFPORT=http\r\n# Mail\r\nSMTP_URL="mail.example.com"\r\n');
  assertOneSentence(await bench.run([], {}, folder), /^PORT must be a whole number/);
  assertOneSentence(await bench.run([], { PORT: 0 }, folder), /^SMTP_URL must start with/);
});

test('a bad certificate, mongod, folder, database or PORT gives one sentence', async t => {
  const taken = await occupy(t, 0);
  const { port } = await readAccess(DATA_DIR);
  const causes = [
    [{ TLS_CERT_FILE: CLI, TLS_KEY_FILE: CLI }, /^TLS_CERT_FILE and TLS_KEY_FILE must be a cert/],
    [{ MONGOD_PATH: process.execPath }, /^MONGOD_PATH must name the mongod of MongoDB 8.0/],
    [{ DATA_DIR: CLI }, /^DATA_DIR cannot be used/],
    [{ MONGODB_URI: localUri({ port, password: 'guess' }) }, /^MONGODB_URI cannot be used/],
    [{ PORT: taken }, new RegExp(`^PORT ${taken} is taken`)],
  ];
  for (const [env, sentence] of causes) {
    assertOneSentence(
      await bench.run([], { PORT: 0, DATA_DIR: bench.path('spare'), ...env }),
      sentence,
    );
  }
});

test('the local database needs its password, which only the server’s user can read', async t => {
  const client = new mongoose.mongo.MongoClient(
    localUri({ port: (await readAccess(DATA_DIR)).port }),
  );
  t.after(() => client.close());
  const UNAUTHORIZED = { code: 13 };
  await assert.rejects(client.db().collection('users').findOne(), UNAUTHORIZED);
  const newUser = { createUser: 'guest', pwd: 'guest', roles: ['root'] };
  await assert.rejects(client.db('admin').command(newUser), UNAUTHORIZED);
  assert.equal(statSync(DATA_DIR).mode & 0o777, 0o700);
  assert.equal(statSync(dataPaths(DATA_DIR).access).mode & 0o777, 0o600);
});

test('an admin who is no longer listed loses the role, password and sign-ins', async () => {
  const chair = await market.signIn('chair@example.com');
  const password = 'a long enough password';
  assert.equal(chair.user.role, 'admin');
  await chair.put('/me/password', { password });

  await restart({ ADMIN_EMAIL });
  const { stranger } = market;
  for (const request of [
    () => chair.get('/queues'),
    () => stranger.post('/auth/refresh', { refreshToken: chair.refreshToken }),
    () => stranger.post('/auth/login', { email: chair.email, password }),
  ]) {
    await refused(request(), 401, 'unauthenticated');
  }
  const returned = await (await openMarket(server)).signIn(chair.email);
  await refused(returned.get('/queues'), 403, 'forbidden');
  assert.equal((await market.admin.get('/me')).user.role, 'admin');
});

test('data survives a moved DATA_DIR, loosened permissions and a taken database port', async t => {
  await server.stop();
  const { port } = await readAccess(DATA_DIR);
  await occupy(t, port);
  renameSync(DATA_DIR, (DATA_DIR = bench.path('moved data')));
  chmodSync(dataPaths(DATA_DIR).keyFile, 0o644);
  await restart();
  assert.notEqual((await readAccess(DATA_DIR)).port, port);
  assert.equal((await salon.get('/me')).business.name, salon.business.name);
});

test('listing a business’s owner as an admin stops the start', async () => {
  await server.stop();
  const start = await bench.run([], { DATA_DIR, PORT: 0, ADMIN_EMAIL: salon.email });
  assertOneSentence(start, /^ADMIN_EMAIL lists .* owns a business/);
});

test('a database from a newer release is refused untouched', async t => {
  const local = await startLocalDatabase({
    dataDir: DATA_DIR,
    mongodPath: process.env.MONGOD_PATH,
  });
  const client = new mongoose.mongo.MongoClient(local.uri);
  t.after(() => client.close().then(local.stop));
  const db = client.db();
  await db.collection('meta').updateOne({ _id: 'schemaVersion' }, { $set: { value: 999 } });
  await db.collection('tallies').drop();
  const fingerprint = async () => (await db.command({ dbHash: 1 })).collections;
  const before = await fingerprint();
  const env = { MONGODB_URI: local.uri, PORT: 0, ADMIN_EMAIL: 'new@example.com' };
  assertOneSentence(await bench.run([], env), /written by a newer release/);
  assert.deepEqual(await fingerprint(), before);
});
