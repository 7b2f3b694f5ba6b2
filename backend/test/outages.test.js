import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import mongoose from 'mongoose';
import { readAccess } from '../src/lib/data-folder.js';
import { connectDatabase, disconnectDatabase, pingDatabase } from '../src/lib/database.js';
import { localUri } from '../src/lib/local-database.js';
import { insertOnCommit, inTransaction } from '../src/lib/transaction.js';
import { freezeDatabase, mongodPid, openWorkbench } from './support/processes.js';
import { eventually } from './support/server.js';

const server = await openWorkbench().serve();
await connectDatabase(localUri(await readAccess(server.dataDir)));
after(disconnectDatabase);
const Note = mongoose.model('Note', new mongoose.Schema({ text: String }));
await Note.createCollection();

// The driver reports the same lost connection differently for each of these.
const LAST_STEPS = {
  'a read': () => Note.findOne(),
  'a write': () => Note.create({ text: 'second' }),
  'a bulk write': () => Note.bulkWrite([{ insertOne: { document: { text: 'second' } } }]),
  'the writes kept for the commit': () => insertOnCommit(Note, { text: 'second' }),
  'the commit': () => {},
};

for (const [name, lastStep] of Object.entries(LAST_STEPS)) {
  test(`a database that dies during ${name} gives "unavailable", and stores nothing`, async () => {
    let killed;
    const transaction = inTransaction(async () => {
      assert.equal(killed, undefined, 'The outage was retried as if it were a write conflict');
      await Note.create({ text: 'first' });
      await freezeDatabase(server);
      killed = sleep(200).then(() => process.kill(mongodPid(server.dataDir), 'SIGKILL'));
      await lastStep();
    });
    const failure = await transaction.catch(error => error);
    await killed;
    await eventually(pingDatabase, 90_000);
    assert.equal(failure.code, 'unavailable', failure.message);
    assert.deepEqual(await eventually(() => Note.find(), 90_000), []);
  });
}
