import { AsyncLocalStorage } from 'node:async_hooks';
import mongoose from 'mongoose';
import { isOutage } from './database.js';
import { unavailable } from './errors.js';
import { log } from './log.js';

const current = new AsyncLocalStorage();
const lastInLine = new Map();

/** Adds a record in the one round trip that ends the transaction. It is stored as given. */
export function insertOnCommit(Model, document) {
  const namespace = `${mongoose.connection.name}.${Model.collection.name}`;
  current.getStore().inserts.push({ namespace, name: 'insertOne', document });
}

/** Runs once the transaction has committed. Its failure is logged and undoes nothing. */
export function afterCommit(effect) {
  current.getStore().effects.add(effect);
}

async function attempt(work, session) {
  const pending = { inserts: [], effects: new Set() };
  try {
    const result = await current.run(pending, work);
    if (pending.inserts.length > 0) {
      await mongoose.connection.getClient().bulkWrite(pending.inserts, { session });
    }
    return { result, effects: pending.effects };
  } catch (error) {
    // The driver would retry an outage for two minutes. A phone needs its answer sooner.
    throw isOutage(error) ? unavailable() : error;
  }
}

/** Commits all of `work` or none. It reruns after a write conflict, so it must only use the database. */
export async function inTransaction(work) {
  const { result, effects } = await mongoose.connection.transaction(
    session => attempt(work, session),
    { readConcern: { level: 'snapshot' }, writeConcern: { w: 'majority' } },
  );
  for (const effect of effects) {
    Promise.resolve()
      .then(effect)
      .catch(error => log.error({ error }, 'A follow-up to a commit failed'));
  }
  return result;
}

/** Transactions on one business's records would mostly conflict, so in a process they take turns. */
export function inTransactionFor(businessId, work) {
  const key = String(businessId);
  const turn = (lastInLine.get(key) ?? Promise.resolve()).then(() => inTransaction(work));
  const finished = turn
    .catch(() => {})
    .then(() => lastInLine.get(key) === finished && lastInLine.delete(key));
  lastInLine.set(key, finished);
  return turn;
}
