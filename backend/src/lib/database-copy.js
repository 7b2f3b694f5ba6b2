// MongoDB keeps a snapshot for five minutes, and a large database takes longer to read. So all is
// first read without one, and then only what changed meanwhile is read again, from one snapshot.
import { readRecord } from './backup-file.js';
import { newId } from './database.js';
import { SOCKET_EVENTS_COLLECTION } from './realtime.js';

const MARKS = 'backup_marks';
const SECTION_BYTES = 4 * 1024 * 1024;
const IDS_PER_SECTION = 1000;

const holdsData = name => ![MARKS, SOCKET_EVENTS_COLLECTION].includes(name);

export async function dataCollections(db) {
  const all = await db.listCollections({ type: 'collection' }, { nameOnly: true }).toArray();
  return all
    .filter(({ name }) => holdsData(name) && !name.startsWith('system.'))
    .map(({ name }) => db.collection(name));
}

/** Leaves a write for the change stream to show. Once it is done, all before it is durable too. */
async function mark(db) {
  const _id = newId();
  await db.collection(MARKS).insertOne({ _id });
  await db.collection(MARKS).deleteOne({ _id });
  return _id;
}

const watchIds = (db, options) => db.watch([{ $project: { ns: 1, documentKey: 1 } }], options);

/** A place in the change stream. Reads that follow see every change before it. */
async function bookmark(db) {
  const stream = watchIds(db, { maxAwaitTimeMS: 1 });
  await stream.tryNext();
  const { resumeToken } = stream;
  await stream.close();
  await mark(db);
  return resumeToken;
}

async function* inSections(collection, filter, options) {
  let records = [];
  let bytes = 0;
  for await (const record of collection.find(filter, { ...options, raw: true })) {
    records.push(record);
    bytes += record.length;
    if (bytes < SECTION_BYTES) continue;
    yield { collection: collection.collectionName, records };
    [records, bytes] = [[], 0];
  }
  if (records.length > 0) yield { collection: collection.collectionName, records };
}

/** For each collection, the ids of the records written between a bookmark and a mark. */
async function changedIds(db, from, to) {
  const changed = new Map();
  for await (const { ns, documentKey } of watchIds(db, { startAfter: from })) {
    if (ns?.coll === MARKS && to.equals(documentKey?._id)) return changed;
    if (!documentKey || !holdsData(ns.coll)) continue;
    if (!changed.has(ns.coll)) changed.set(ns.coll, new Map());
    changed.get(ns.coll).set(JSON.stringify(documentKey._id), documentKey._id);
  }
  throw new Error('The database was dropped during the backup.');
}

async function* corrections(db, from) {
  const session = db.client.startSession({ snapshot: true });
  try {
    // The first read fixes the snapshot's time, and the mark after it bounds what can have changed.
    await db.collection(MARKS).findOne({}, { session });
    for (const [name, byKey] of await changedIds(db, from, await mark(db))) {
      for (const all = [...byKey.values()]; all.length > 0;) {
        const ids = all.splice(-IDS_PER_SECTION);
        yield { collection: name, remove: ids };
        yield* inSections(db.collection(name), { _id: { $in: ids } }, { session });
      }
    }
  } finally {
    await session.endSession();
  }
}

/** The sections which, applied in order, give the database as it was at one instant. */
export async function* copyOut(db) {
  const from = await bookmark(db);
  // In the order of `_id`, so that no record is met twice.
  const options = { hint: { _id: 1 }, readConcern: { level: 'majority' } };
  for (const collection of await dataCollections(db)) yield* inSections(collection, {}, options);
  yield* corrections(db, from);
  // Last, since values that must be unique can clash until the corrections are in.
  for (const collection of await dataCollections(db)) {
    const indexes = (await collection.indexes()).filter(index => index.name !== '_id_');
    if (indexes.length > 0) yield { collection: collection.collectionName, indexes };
  }
}

export async function applySection(db, { collection: name, records = [], remove, indexes }) {
  if (remove) await db.collection(name).deleteMany({ _id: { $in: remove } });
  if (records.length > 0) await db.collection(name).insertMany(records.map(readRecord));
  if (indexes) await db.command({ createIndexes: name, indexes });
}
