import { randomBytes } from 'node:crypto';
import { realpath } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import mongoose from 'mongoose';
import { claimDataFolder, dataPaths, readAccess, saveAccess } from './data-folder.js';
import { StartupError } from './errors.js';
import { log } from './log.js';
import { findMongod } from './mongod-binary.js';
import { REPLICA_SET, runMongod, stopOrphan } from './mongod-process.js';

const NAME = 'salonsetu';
const AUTHENTICATION_FAILED = 18;
const NOT_YET_INITIALIZED = 94;
const ALREADY_INITIALIZED = 23;
const ORPHAN_PATIENCE_MS = 60_000;

export const localUri = ({ port, password }) =>
  `mongodb://${password ? `${NAME}:${password}@` : ''}127.0.0.1:${port}/${NAME}` +
  '?directConnection=true&authSource=admin';

async function asAdmin(access, work, serverSelectionTimeoutMS = 5000) {
  const client = new mongoose.mongo.MongoClient(localUri(access), {
    serverSelectionTimeoutMS,
  });
  try {
    return await work(client.db('admin'));
  } finally {
    await client.close();
  }
}

const answers = ({ port }) =>
  asAdmin({ port }, admin => admin.command({ hello: 1 }), 100).catch(() => null);

/** The address of the database in `dataDir` if a server has it running, else null. */
export async function runningDatabaseUri(dataDir, access) {
  const options = admin => admin.command({ getCmdLineOpts: 1 });
  const running = await asAdmin(access, options, 2000).catch(() => null);
  // A copy of the folder has the original's port and password.
  const isThisFolder = running?.parsed.storage.dbPath === dataPaths(await realpath(dataDir)).db;
  return isThisFolder ? localUri(access) : null;
}

async function becomePrimary(mongod, access) {
  async function waitFor(condition) {
    while (mongod.isRunning()) {
      const result = await condition();
      if (result) return result;
      await sleep(50);
    }
    throw new Error('it stopped');
  }
  const members = [{ _id: 0, host: `127.0.0.1:${access.port}` }];
  const isPrimary = async () => (await answers(access))?.isWritablePrimary;
  await waitFor(() => answers(access));
  try {
    await asAdmin(access, async admin => {
      const read = () => admin.command({ replSetGetConfig: 1 });
      const { config } = await waitFor(() =>
        read().catch(error => (error.code === NOT_YET_INITIALIZED ? null : Promise.reject(error))),
      );
      if (config.members[0].host === members[0].host) return;
      await admin.command({ replSetReconfig: { ...config, members }, force: true });
    });
  } catch (error) {
    if (error.code !== AUTHENTICATION_FAILED) throw error;
    // A new database lets a local client in until its first user exists.
    await asAdmin({ port: access.port }, async admin => {
      await admin
        .command({ replSetInitiate: { _id: REPLICA_SET, members } })
        .catch(failure => failure.code === ALREADY_INITIALIZED || Promise.reject(failure));
      await waitFor(isPrimary);
      await admin.command({ createUser: NAME, pwd: access.password, roles: ['root'] });
    });
  }
  await waitFor(isPrimary);
}

async function launch(binary, dataDir, paths) {
  const remembered = await readAccess(dataDir);
  const password = remembered?.password ?? randomBytes(24).toString('hex');
  for (const giveUpAt = Date.now() + ORPHAN_PATIENCE_MS; ; await sleep(250)) {
    const access = { password, port: await getPort({ host: '127.0.0.1', port: remembered?.port }) };
    await saveAccess(dataDir, access);
    const mongod = runMongod(binary, paths, access.port);
    try {
      await becomePrimary(mongod, access);
      return { mongod, access };
    } catch (error) {
      await mongod.stop();
      const isHeld = mongod.foundFolderHeld();
      if (Date.now() > giveUpAt || !(isHeld || mongod.foundPortTaken())) {
        throw new StartupError(
          `The database in DATA_DIR could not start (${error.message}); its log is ${paths.log}.`,
        );
      }
      if (isHeld) stopOrphan(paths);
    }
  }
}

/** Runs a private one-member replica set in `dataDir`, and restarts it if it dies. */
export async function startLocalDatabase({ dataDir, mongodPath }) {
  const binary = await findMongod(mongodPath);
  const releaseFolder = await claimDataFolder(dataDir);
  const paths = dataPaths(await realpath(dataDir));
  const { access, mongod: first } = await launch(binary, dataDir, paths);
  let mongod = first;
  let stopping = false;

  async function supervise() {
    while (!stopping) {
      await mongod.exited;
      if (stopping) return;
      log.error('The database stopped, and is being started again');
      await sleep(1000);
      if (!stopping) mongod = runMongod(binary, paths, access.port);
    }
  }

  async function stop() {
    stopping = true;
    await mongod.stop();
    await releaseFolder();
  }

  supervise();
  return { uri: localUri(access), stop };
}
