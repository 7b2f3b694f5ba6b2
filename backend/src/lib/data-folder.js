import { randomBytes } from 'node:crypto';
import { chmod, mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import lockfile from 'proper-lockfile';
import { StartupError } from './errors.js';
import { log } from './log.js';

const STALE_LOCK_MS = 3000;

export const dataPaths = dataDir => ({
  db: path.join(dataDir, 'db'),
  mongodLock: path.join(dataDir, 'db', 'mongod.lock'),
  access: path.join(dataDir, 'database.json'),
  keyFile: path.join(dataDir, 'replica.key'),
  log: path.join(dataDir, 'mongod.log'),
});

const unusable = error => new StartupError(`DATA_DIR cannot be used (${error.message}).`);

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
    throw unusable(error);
  }
  const release = await lockfile
    .lock(dataDir, {
      lockfilePath: path.join(dataDir, 'server.lock'),
      stale: STALE_LOCK_MS,
      // Long enough for the lock of a server that was killed to go stale.
      retries: { retries: 18, factor: 1, minTimeout: 250 },
      onCompromised: error => log.error({ error }, 'The lock on DATA_DIR was lost'),
    })
    .catch(error => {
      if (error.code !== 'ELOCKED') throw unusable(error);
      throw new StartupError(`Another SalonSetu server is already using DATA_DIR (${dataDir}).`);
    });
  // Written anew each time, since mongod refuses a key that copying has left readable to others.
  await writePrivately(paths.keyFile, randomBytes(96).toString('base64'));
  return release;
}

/** The local database's `{ port, password }`, or null before its first start. */
export async function readAccess(dataDir) {
  try {
    return JSON.parse(await readFile(dataPaths(dataDir).access, 'utf8'));
  } catch (error) {
    if (error.code === 'ENOENT') return null;
    // The parser's own message would quote the password.
    throw unusable(error.code ? error : new Error('its database.json is damaged'));
  }
}

export const saveAccess = (dataDir, access) =>
  writePrivately(dataPaths(dataDir).access, JSON.stringify(access));
