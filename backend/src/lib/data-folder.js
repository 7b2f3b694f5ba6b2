import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { chmod, mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import lockfile from 'proper-lockfile';
import { StartupError } from './errors.js';
import { log } from './log.js';

const STALE_LOCK_MS = 3000;

export const dataPaths = dataDir => ({
  db: path.join(dataDir, 'db'),
  access: path.join(dataDir, 'database.json'),
  keyFile: path.join(dataDir, 'replica.key'),
  log: path.join(dataDir, 'mongod.log'),
});

async function writePrivately(file, text) {
  await writeFile(`${file}.new`, text, { mode: 0o600, flush: true });
  await rename(`${file}.new`, file);
}

/** Creates the folder if need be and holds it against other servers. Resolves to the release. */
export async function claimDataFolder(dataDir) {
  const paths = dataPaths(dataDir);
  try {
    await mkdir(paths.db, { recursive: true, mode: 0o700 });
    await chmod(dataDir, 0o700);
  } catch (error) {
    throw new StartupError(`DATA_DIR cannot be used: ${error.message}`);
  }
  const release = await lockfile
    .lock(dataDir, {
      lockfilePath: path.join(dataDir, 'server.lock'),
      stale: STALE_LOCK_MS,
      // Long enough for the lock of a server that was killed to go stale.
      retries: { retries: 18, factor: 1, minTimeout: 250 },
      onCompromised: error => log.error({ error }, 'The lock on DATA_DIR was lost'),
    })
    .catch(() => {
      throw new StartupError(`Another SalonSetu server is already using DATA_DIR (${dataDir}).`);
    });
  if (!existsSync(paths.keyFile)) {
    await writePrivately(paths.keyFile, randomBytes(96).toString('base64'));
  }
  return release;
}

/** The local database's `{ port, password }`, or null before its first start. */
export async function readAccess(dataDir) {
  const file = dataPaths(dataDir).access;
  return existsSync(file) ? JSON.parse(await readFile(file, 'utf8')) : null;
}

export const saveAccess = (dataDir, access) =>
  writePrivately(dataPaths(dataDir).access, JSON.stringify(access));
