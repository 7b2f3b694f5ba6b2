import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import mongoose from 'mongoose';
import { claimDataFolder, dataPaths, readAccess, saveAccess } from './data-folder.js';
import { StartupError } from './errors.js';
import { log } from './log.js';
import { findMongod } from './mongod-binary.js';

const NAME = 'salonsetu';
const AUTHENTICATION_FAILED = 18;
const NOT_YET_INITIALIZED = 94;
const ALREADY_INITIALIZED = 23;

export const localUri = ({ port, password }) =>
  `mongodb://${password ? `${NAME}:${password}@` : ''}127.0.0.1:${port}/${NAME}` +
  '?directConnection=true&authSource=admin';

async function asAdmin(access, work) {
  const client = new mongoose.mongo.MongoClient(localUri(access), {
    serverSelectionTimeoutMS: 250,
  });
  try {
    return await work(client.db('admin'));
  } finally {
    await client.close();
  }
}

const answers = ({ port }) =>
  asAdmin({ port }, admin => admin.command({ hello: 1 })).catch(() => null);

/** A server that was killed leaves its mongod running, still holding the folder. */
async function stopOrphan(access, paths) {
  const orphan = await asAdmin(access, async admin => {
    const { parsed } = await admin.command({ getCmdLineOpts: 1 });
    return parsed.storage.dbPath === paths.db ? admin.command({ serverStatus: 1 }) : null;
  }).catch(() => null);
  if (!orphan) return;
  process.kill(Number(orphan.pid));
  // A clean shutdown empties the lock file last.
  for (let tries = 0; tries < 600 && statSync(`${paths.db}/mongod.lock`).size > 0; tries++) {
    await sleep(100);
  }
}

function spawnMongod(binary, paths, port) {
  const options = [
    ['--dbpath', paths.db],
    ['--bind_ip', '127.0.0.1', '--port', port, '--nounixsocket'],
    ['--replSet', NAME, '--keyFile', paths.keyFile, '--oplogSize', 990],
    // Slow-query lines would copy members' details into the log.
    ['--logpath', paths.log, '--logappend', '--quiet', '--slowOpSampleRate', 0],
    ['--setParameter', 'shutdownTimeoutMillisForSignaledShutdown=0'],
    ['--setParameter', 'diagnosticDataCollectionEnabled=false'],
  ];
  // Detached, so that Ctrl-C reaches only the server, which stops the database last.
  return spawn(binary, options.flat().map(String), { stdio: 'ignore', detached: true });
}

const hasExited = child => child.exitCode !== null || child.signalCode !== null;

async function becomePrimary(access, waitFor) {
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
        .command({ replSetInitiate: { _id: NAME, members } })
        .catch(failure => failure.code === ALREADY_INITIALIZED || Promise.reject(failure));
      await waitFor(isPrimary);
      await admin.command({ createUser: NAME, pwd: access.password, roles: ['root'] });
    });
  }
  await waitFor(isPrimary);
}

/** Runs a private one-member replica set in `dataDir`, and restarts it if it dies. */
export async function startLocalDatabase({ dataDir, mongodPath }) {
  const binary = await findMongod(mongodPath);
  const paths = dataPaths(dataDir);
  const releaseFolder = await claimDataFolder(dataDir);
  const remembered = await readAccess(dataDir);
  if (remembered) await stopOrphan(remembered, paths);
  const access = {
    password: remembered?.password ?? randomBytes(24).toString('hex'),
    port: await getPort({ host: '127.0.0.1', port: remembered?.port }),
  };
  await saveAccess(dataDir, access);

  let child = spawnMongod(binary, paths, access.port);
  let stopping = false;

  async function waitFor(condition) {
    while (!hasExited(child)) {
      const result = await condition();
      if (result) return result;
      await sleep(50);
    }
    throw new StartupError(`The database stopped while starting. Its log is ${paths.log}.`);
  }

  async function supervise() {
    while (!stopping) {
      await once(child, 'exit');
      if (stopping) return;
      log.error('The database stopped, and is being started again');
      await sleep(1000);
      if (!stopping) child = spawnMongod(binary, paths, access.port);
    }
  }

  async function stop() {
    stopping = true;
    if (!hasExited(child) && child.kill()) await once(child, 'exit');
    await releaseFolder();
  }

  await becomePrimary(access, waitFor).catch(async error => {
    await stop();
    throw error;
  });
  supervise();
  return { uri: localUri(access), stop };
}
