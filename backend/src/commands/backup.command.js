import { rmSync } from 'node:fs';
import { rename, stat } from 'node:fs/promises';
import { settings } from '../config/settings.js';
import { readBackupFile, writeBackupFile } from '../lib/backup-file.js';
import { readAccess } from '../lib/data-folder.js';
import { copyOut } from '../lib/database-copy.js';
import { StartupError } from '../lib/errors.js';
import { runningDatabaseUri } from '../lib/local-database.js';
import { RESTORING } from '../migrations/index.js';
import { readMeta } from '../models/meta.model.js';
import { megabytes, progress, withDatabase } from './maintenance.js';

const nothingAt = place => new StartupError(`There is nothing to back up in ${place}.`);

async function localUriIfRunning() {
  const access = await readAccess(settings.dataDir);
  if (!access) throw nothingAt(`DATA_DIR (${settings.dataDir})`);
  return runningDatabaseUri(settings.dataDir, access);
}

/** A nightly backup may replace the last one, but a slip of the keyboard must not cost a file. */
async function requireReplaceable(file) {
  const existing = await stat(file).catch(() => null);
  if (!existing || (existing.isFile() && existing.size === 0)) return;
  const sections = readBackupFile(file, () => {});
  await sections.next().catch(() => {
    throw new StartupError(`${file} exists and is not a SalonSetu backup, so choose another name.`);
  });
  await sections.return();
}

async function* showingProgress(sections, totalBytes) {
  const show = progress('Backing up', totalBytes);
  let bytes = 0;
  show(0);
  for await (const section of sections) {
    yield section;
    section.records?.forEach(record => (bytes += record.length));
    show(Math.min(bytes, totalBytes - 1));
  }
  show(totalBytes);
}

async function write(db, file) {
  const schemaVersion = await readMeta('schemaVersion');
  if (!schemaVersion || (await readMeta(RESTORING))) throw nothingAt('this database');
  // Renamed once whole, so that a failure never leaves half a backup or spoils the last one.
  const partial = `${file}.${process.pid}.partial`;
  process.on('exit', () => rmSync(partial, { force: true }));
  const sections = showingProgress(copyOut(db), (await db.stats()).dataSize);
  try {
    await writeBackupFile(partial, { schemaVersion, takenAt: new Date() }, sections);
    await rename(partial, file);
  } catch (error) {
    throw error.syscall ? new StartupError(`${file} cannot be written (${error.code}).`) : error;
  }
}

export async function backup(file) {
  await requireReplaceable(file);
  await withDatabase(settings.mongodbUri ?? (await localUriIfRunning()), db => write(db, file));
  console.log(`Wrote ${file} (${megabytes((await stat(file)).size)}).`);
}
