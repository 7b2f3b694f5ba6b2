import { readdirSync } from 'node:fs';
import mongoose from 'mongoose';
import { StartupError } from '../lib/errors.js';
import { inTransaction } from '../lib/transaction.js';
import { Meta, readMeta } from '../models/meta.model.js';
import { firstRelease } from './001-first-release.js';

/** In order. A database's schema version is the number of these that it has had. */
const MIGRATIONS = [firstRelease];

export const SCHEMA_VERSION = MIGRATIONS.length;

const storedVersion = async () => (await readMeta('schemaVersion')) ?? 0;

async function createIndexes() {
  const folder = new URL('../models/', import.meta.url);
  await Promise.all(readdirSync(folder).map(file => import(new URL(file, folder))));
  await Promise.all(
    Object.values(mongoose.models).map(async Model => {
      await Model.createCollection();
      await Model.createIndexes();
    }),
  );
}

/** In `meta` from the start of a restore until its end. */
export const RESTORING = 'restoring';

export async function migrate() {
  if (await readMeta(RESTORING)) {
    throw new StartupError('A restore into this database did not finish. Run the restore again.');
  }
  const version = await storedVersion();
  if (version > SCHEMA_VERSION) {
    throw new StartupError(
      `This database was written by a newer release of SalonSetu (data version ${version}; ` +
        `this release knows ${SCHEMA_VERSION}). It was left untouched. Run the newer release.`,
    );
  }
  await Meta.createCollection();
  for (let next = version; next < SCHEMA_VERSION; next++) {
    // Writing the version first makes processes that start together take turns.
    await inTransaction(async () => {
      if ((await storedVersion()) !== next) return;
      await Meta.updateOne({ _id: 'schemaVersion' }, { value: next + 1 }, { upsert: true });
      await MIGRATIONS[next]();
    });
  }
  await createIndexes();
}
