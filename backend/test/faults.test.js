import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { readAccess } from '../src/lib/data-folder.js';
import { refused } from './support/client.js';
import {
  assertOneSentence,
  freezeDatabase,
  mongodPid,
  openWorkbench,
} from './support/processes.js';
import { eventually } from './support/server.js';
import { allPages, assertBooksBalance, openShop, tradeThrough } from './support/trading.js';

const bench = openWorkbench();
const DATA_DIR = bench.path('data');
const server = { ...(await bench.serve({ DATA_DIR })) };
const shop = await openShop(server);
const { market, salon, offers } = shop;

const restart = async () => Object.assign(server, await bench.serve({ DATA_DIR }));

async function kill() {
  server.child.kill('SIGKILL');
  await server.exited;
}

function isListening(port) {
  const socket = net.connect(port, '127.0.0.1');
  return once(socket, 'connect').then(
    () => Boolean(socket.destroy()),
    () => false,
  );
}

test('killing the API amid orders loses nothing, and the next start replaces its mongod', () =>
  tradeThrough(shop, async () => {
    const orphan = mongodPid(DATA_DIR);
    await kill();
    await restart();
    assert.notEqual(mongodPid(DATA_DIR), orphan);
  }));

test('killing the database amid orders loses nothing, and the API comes back by itself', () =>
  tradeThrough(shop, () => process.kill(mongodPid(DATA_DIR), 'SIGKILL')));

test('a power cut amid orders loses nothing', () =>
  tradeThrough(shop, async () => {
    process.kill(mongodPid(DATA_DIR), 'SIGKILL');
    await kill();
    await restart();
  }));

test('while the database is frozen requests get 503, and afterwards nothing stays locked', async () => {
  await tradeThrough(shop, async () => {
    await freezeDatabase(server);
    try {
      const [health] = await Promise.all([
        market.stranger.call('GET', '/health'),
        ...[
          salon.get('/browse'),
          market.order(salon, [[offers[0], 1]]),
          market.stranger.post('/auth/code', { email: salon.email }),
          market.stranger.post('/auth/refresh', { refreshToken: salon.refreshToken }),
        ].map(request => refused(request, 503, 'unavailable')),
      ]);
      assert.deepEqual([health.status, health.headers.get('retry-after')], [503, '5']);
    } finally {
      process.kill(mongodPid(DATA_DIR), 'SIGCONT');
    }
  });
  const admin = (await server.database()).admin();
  const { metrics } = await admin.command({ serverStatus: 1 });
  assert.equal(metrics.abortExpiredTransactions.successfulKills, 0);
});

test('a second server on the same DATA_DIR is refused, and the first carries on', async () => {
  const second = await bench.run([], { DATA_DIR, PORT: 0 });
  assertOneSentence(second, /^Another SalonSetu server is already using DATA_DIR/);
  assert.deepEqual(await market.stranger.get('/health'), { status: 'ok' });
});

test('a stop signal finishes a request in flight, leaves no process, and keeps the data', async () => {
  const orders = await allPages(salon, '/orders');
  const { port } = new URL(server.url);
  const request = http.request(`${server.url}/categories`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${market.admin.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(request, 'continue');
  const socket = await salon.connect();
  const pid = mongodPid(DATA_DIR);

  server.child.kill('SIGTERM');
  await eventually(async () => !(await isListening(port)));
  const [response] = await once(request.end(JSON.stringify({ name: 'Nail care' })), 'response');
  const category = await json(response);
  assert.equal(response.statusCode, 201);
  assert.deepEqual(await server.exited, [0, null]);
  assert.throws(() => process.kill(pid, 0), { code: 'ESRCH' });
  assert.equal(await isListening((await readAccess(DATA_DIR)).port), false);
  await eventually(() => socket.disconnected);

  await restart();
  assert.ok((await salon.get('/categories')).items.some(({ id }) => id === category.id));
  assert.deepEqual(await allPages(salon, '/orders'), orders);
  await assertBooksBalance(shop);
});
