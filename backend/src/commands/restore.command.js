import { stat } from 'node:fs/promises';
import { settings } from '../config/settings.js';
import { readBackupFile } from '../lib/backup-file.js';
import { applySection, dataCollections } from '../lib/database-copy.js';
import { StartupError } from '../lib/errors.js';
import { RESTORING, SCHEMA_VERSION } from '../migrations/index.js';
import { Meta, readMeta } from '../models/meta.model.js';
import { progress, withDatabase } from './maintenance.js';

async function* sectionsOf(file, label) {
  const { size } = await stat(file).catch(({ code }) => {
    throw new StartupError(`${file} cannot be read (${code}).`);
  });
  const show = progress(label, size);
  yield* readBackupFile(file, bytes => show(Math.min(bytes, size - 1)));
  show(size);
}

/** Reads the whole file, so that damage is found before anything is written. */
async function check(file) {
  let about;
  for await (const section of sectionsOf(file, 'Checking')) about ??= section;
  if (about.schemaVersion > SCHEMA_VERSION) {
    throw new StartupError(`${file} was written by a newer release, so restore it with that one.`);
  }
  return about;
}

async function requireEmpty(collections) {
  for (const collection of collections) {
    if (await collection.findOne()) {
      throw new StartupError(
        'This database already holds data, so restore into a new DATA_DIR or an empty database.',
      );
    }
  }
}

async function fill(db, file) {
  const collections = await dataCollections(db);
  // What an interrupted restore left behind is nobody's data.
  if (!(await readMeta(RESTORING))) await requireEmpty(collections);
  await Meta.updateOne({ _id: RESTORING }, { value: true }, { upsert: true });
  await Meta.deleteMany({ _id: { $ne: RESTORING } });
  for (const collection of collections) {
    if (collection.collectionName !== Meta.collection.name) await collection.drop();
  }
  for await (const section of sectionsOf(file, 'Restoring')) await applySection(db, section);
  await Meta.deleteOne({ _id: RESTORING });
}

export async function restore(file) {
  const { takenAt } = await check(file);
  await withDatabase(settings.mongodbUri, db => fill(db, file));
  console.log(`Restored the backup of ${takenAt.toISOString()}. The server can now be started.`);
}
