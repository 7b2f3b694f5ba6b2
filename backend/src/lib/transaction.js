import { AsyncLocalStorage } from 'node:async_hooks';
import { setTimeout as sleep } from 'node:timers/promises';
import mongoose from 'mongoose';
import { isOutage } from './database.js';
import { unavailable } from './errors.js';
import { log } from './log.js';

// The driver would retry a conflict or an outage for two minutes. A phone needs its answer sooner.
const CONFLICT_PATIENCE_MS = 10_000;
const ABANDONED_LIFE_MS = 90_000;
const OPTIONS = {
  readConcern: { level: 'snapshot' },
  writeConcern: { w: 'majority', wtimeoutMS: 5000 },
};

const current = new AsyncLocalStorage();
const lastInLine = new Map();

function writeOnCommit(Model, write) {
  const namespace = `${mongoose.connection.name}.${Model.collection.name}`;
  current.getStore().writes.push({ namespace, ...write });
}

/** Adds a record in the one round trip that ends the transaction. It is stored as given. */
export const insertOnCommit = (Model, document) =>
  writeOnCommit(Model, { name: 'insertOne', document });

/** Updates a record in that round trip, so that a long transaction holds it only at its end. */
export const updateOnCommit = (Model, _id, update) =>
  writeOnCommit(Model, { name: 'updateOne', filter: { _id }, update });

/** Runs once the transaction has committed. Its failure is logged and undoes nothing. */
export function afterCommit(effect) {
  current.getStore().effects.add(effect);
}

async function writeAll(writes, session) {
  try {
    await mongoose.connection.getClient().bulkWrite(writes, { session });
  } catch (error) {
    // The wrapper hides the label by which the driver knows to rerun a write conflict.
    throw (error instanceof mongoose.mongo.MongoClientBulkWriteError && error.cause) || error;
  }
}

/** An abort sent during an outage is lost, and the transaction would hold its records for a minute. */
async function abandon({ serverSession }) {
  // Keeps the driver from lending the session to another request.
  serverSession.isDirty = true;
  const kill = () => mongoose.connection.db.admin().command({ killSessions: [serverSession.id] });
  for (const giveUpAt = Date.now() + ABANDONED_LIFE_MS; Date.now() < giveUpAt;) {
    await sleep(1000, null, { ref: false });
    if (await kill().catch(error => !isOutage(error))) return;
  }
}

async function attempt(work, session) {
  const pending = { writes: [], effects: new Set() };
  let result;
  try {
    result = await current.run(pending, work);
    if (pending.writes.length > 0) await writeAll(pending.writes, session);
  } catch (error) {
    if (!isOutage(error)) throw error;
    abandon(session);
    throw unavailable();
  }
  try {
    await session.commitTransaction();
  } catch (error) {
    if (!isOutage(error)) throw error;
    abandon(session);
    // Returned, because the driver would answer a throw by trying to abort.
    return null;
  }
  return { result, effects: pending.effects };
}

/** Commits all of `work` or none. It reruns after a write conflict, so it must only use the database. */
export async function inTransaction(work) {
  let attempts = 0;
  let giveUpAt = Infinity;
  const committed = await mongoose.connection.transaction(async session => {
    if (++attempts === 2) giveUpAt = Date.now() + CONFLICT_PATIENCE_MS;
    return Date.now() < giveUpAt ? attempt(work, session) : null;
  }, OPTIONS);
  if (!committed) throw unavailable();
  for (const effect of committed.effects) {
    Promise.resolve()
      .then(effect)
      .catch(error => log.error({ error }, 'A follow-up to a commit failed'));
  }
  return committed.result;
}

/** Transactions on one business's records would mostly conflict, so in a process they take turns. */
export function inTransactionFor(businessId, work) {
  const key = String(businessId);
  // An outage is passed down the line, or each in turn would wait to find it for itself.
  const turn = (lastInLine.get(key) ?? Promise.resolve()).then(outage =>
    outage ? Promise.reject(unavailable()) : inTransaction(work),
  );
  const finished = turn
    .then(() => false, isOutage)
    .finally(() => lastInLine.get(key) === finished && lastInLine.delete(key));
  lastInLine.set(key, finished);
  return turn;
}
