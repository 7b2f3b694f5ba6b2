import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { readBackupFile, writeBackupFile } from '../src/lib/backup-file.js';
import { applySection, copyOut, dataCollections } from '../src/lib/database-copy.js';
import { fileForm } from './support/client.js';
import { PDF } from './support/market.js';
import { assertOneSentence, openWorkbench } from './support/processes.js';
import { allPages, assertBooksBalance, openShop, startTrading } from './support/trading.js';

const bench = openWorkbench();
const DATA_DIR = bench.path('original');
const original = await bench.serve({ DATA_DIR });
const server = { ...original };
const shop = await openShop(server);
const BACKUP = bench.path('under-load.backup');

async function contentsOf(db) {
  const contents = {};
  for (const collection of await dataCollections(db)) {
    const indexes = (await collection.indexes()).sort((a, b) => a.name.localeCompare(b.name));
    const records = await collection.find({}, { sort: { _id: 1 }, promoteValues: false }).toArray();
    if (records.length > 0) contents[collection.collectionName] = { indexes, records };
  }
  return contents;
}

async function restoreAndServe(t, file, name) {
  const env = { DATA_DIR: bench.path(name) };
  const { code, stdout, stderr } = await bench.run(['restore', file], env);
  assert.equal(code, 0, stderr);
  assert.match(stdout, /Checking: 100%[^]*Restoring: 100%\nRestored the backup of 2/);
  const copy = await bench.serve(env);
  Object.assign(server, copy);
  t.after(() => copy.stop());
  return copy;
}

test('a backup taken under load restores the same orders, stock and documents', async t => {
  const licence = Buffer.concat([PDF, randomBytes(4_500_000), PDF]);
  const { key } = await shop.salon.post('/files', fileForm(licence, { purpose: 'document' }));
  const trading = startTrading(shop);
  await trading.someMore();
  const acceptedBefore = [...trading.seen.accepted];
  const { code, stdout, stderr } = await bench.run(['backup', BACKUP], { DATA_DIR });
  await trading.stop();
  assert.equal(code, 0, stderr);
  assert.match(stdout, /Backing up: 0%[^]*Backing up: 100%\nWrote /);
  assert.equal(statSync(BACKUP).mode & 0o777, 0o600);
  const live = await allPages(shop.wholesaler, '/orders');

  await restoreAndServe(t, BACKUP, 'restored');
  const restored = await assertBooksBalance(shop);
  const early = orders => orders.filter(order => acceptedBefore.includes(order.id));
  assert.deepEqual(early(restored), early(live));
  assert.ok(licence.equals(await shop.salon.get(`/files/${key}`)));
  const next = await shop.market.order(shop.salon, [[shop.offers[0], 1]]);
  assert.ok(restored.every(order => order.number !== next.number));
});

test('records that change after they have been read are copied as they last stood', async () => {
  const { client } = await original.database();
  const [source, target] = [client.db('source'), client.db('target')];
  const people = source.collection('people');
  await people.createIndex({ email: 1 }, { unique: true });
  await people.insertMany([1, 2, 3].map(_id => ({ _id, email: `${_id}@example.com` })));

  const sections = copyOut(source);
  await applySection(target, (await sections.next()).value);
  await people.deleteOne({ _id: 1 });
  await people.updateOne({ _id: 2 }, { $set: { email: '1@example.com' } });
  await people.insertOne({ _id: 4, email: '2@example.com' });
  await source.collection('later').insertOne({ _id: 'a' });
  for await (const section of sections) await applySection(target, section);
  assert.deepEqual(await contentsOf(target), await contentsOf(source));
});

test('a damaged file is refused before anything is written', async () => {
  const whole = readFileSync(BACKUP);
  const flipped = Buffer.from(whole);
  flipped[whole.length >> 1] ^= 1;
  const damaged = [flipped, whole.subarray(0, -1), '', PDF, gzipSync('name,sku\n')];
  const env = { DATA_DIR: bench.path('untouched') };
  await Promise.all(
    damaged.map(async (bytes, index) => {
      writeFileSync(bench.path(`damaged-${index}`), bytes);
      assertOneSentence(await bench.run(['restore', `damaged-${index}`], env), /is damaged/);
    }),
  );
  assertOneSentence(await bench.run(['restore', 'absent'], env), /absent cannot be read/);
  await writeBackupFile(bench.path('newer'), { schemaVersion: 999 }, []);
  assertOneSentence(await bench.run(['restore', 'newer'], env), /newer release/);
  assert.equal(existsSync(env.DATA_DIR), false);
});

test('a backup is refused if it would be empty, overwrite another file or have no folder', async () => {
  writeFileSync(bench.path('ledger.pdf'), PDF);
  const [empty, overwriting, homeless] = await Promise.all([
    bench.run(['backup', 'empty'], { DATA_DIR: bench.path('mistyped') }),
    bench.run(['backup', 'ledger.pdf'], { DATA_DIR }),
    bench.run(['backup', 'absent/file'], { DATA_DIR }),
  ]);
  assertOneSentence(empty, /nothing to back up in DATA_DIR/);
  assertOneSentence(overwriting, /is not a SalonSetu backup/);
  assertOneSentence(homeless, /cannot be written/);
  assert.deepEqual(readFileSync(bench.path('ledger.pdf')), PDF);
  assert.equal(existsSync(bench.path('mistyped')), false);
});

test('a database with data refuses a restore, and a stopped server is backed up exactly', async t => {
  const contents = await contentsOf(await original.database());
  await original.stop();
  assertOneSentence(await bench.run(['restore', BACKUP], { DATA_DIR }), /already holds data/);
  assert.equal((await bench.run(['backup', BACKUP], { DATA_DIR })).code, 0);
  assert.ok(readdirSync(bench.path('.')).every(name => !name.endsWith('.partial')));

  const restored = await contentsOf(await (await restoreAndServe(t, BACKUP, 'exact')).database());
  // Starting touches the admin's record, and a minute's tallies expire.
  const [expected, actual] = [contents, restored].map(({ users, tallies, ...rest }) => ({
    ...rest,
    users: users.records.map(({ lock, ...user }) => user),
  }));
  assert.deepEqual(actual, expected);
});

test('a restore that stops halfway keeps the server from starting, and can be run again', async () => {
  const sections = [];
  for await (const section of readBackupFile(BACKUP, () => {})) sections.push(section);
  const [about, ...rest] = sections.slice(0, -1);
  const repeated = rest.find(section => section.collection === 'orders');
  await writeBackupFile(bench.path('failing'), about, [repeated, repeated]);

  const env = { DATA_DIR: bench.path('halfway'), PORT: 0 };
  assert.equal((await bench.run(['restore', 'failing'], env)).code, 1);
  assertOneSentence(await bench.run([], env), /restore into this database did not finish/);
  assert.equal((await bench.run(['restore', BACKUP], env)).code, 0);
});
