import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, statfsSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { readAccess } from '../../src/lib/data-folder.js';

const STAND_IN = fileURLToPath(new URL('./stand-in-process.js', import.meta.url));
export const CLI = fileURLToPath(new URL('../../src/cli.js', import.meta.url));

const TMPFS = '/dev/shm';
const ROOM_FOR_A_DATABASE = 2 * 1024 ** 3;
const hasRoom = folder =>
  statfsSync(folder).bavail * statfsSync(folder).bsize > ROOM_FOR_A_DATABASE;

/** A new folder, in memory where the machine has room there. */
export const scratchFolder = () =>
  mkdtempSync(path.join(existsSync(TMPFS) && hasRoom(TMPFS) ? TMPFS : os.tmpdir(), 'salonsetu-'));

/** Resolves to the first truthy result of `check`, which may throw until then. */
export async function eventually(check, timeoutMs = 20_000) {
  for (const deadline = Date.now() + timeoutMs; ; await sleep(20)) {
    try {
      const result = await check();
      if (result) return result;
      throw new Error(`Never came true: ${check}`);
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
}

/**
 * Runs the real server in its own process, on a throw-away database unless `env` names one.
 * Pass `entry: CLI` for the shipped command, which has none of the controls.
 */
export async function startTestServer({ env = {}, entry = STAND_IN, args = [] } = {}) {
  const folder = scratchFolder();
  const dataDir = env.DATA_DIR ?? path.join(folder, 'data');
  const { PATH, HOME, XDG_CACHE_HOME, MONGOD_PATH, WEB_BUILD } = process.env;
  const child = fork(entry, args, {
    cwd: folder,
    execArgv: [],
    silent: true,
    env: {
      ...{ PATH, HOME, XDG_CACHE_HOME, MONGOD_PATH, WEB_BUILD },
      ...{ PORT: 0, DATA_DIR: dataDir, SIGN_INS_PER_MINUTE: 1e6, REQUESTS_PER_MINUTE: 1e9 },
      ...env,
    },
  });
  let output = '';
  [child.stdout, child.stderr].forEach(stream => stream.on('data', chunk => (output += chunk)));
  const exited = once(child, 'exit');
  let hasClosed = false;
  child.on('close', () => (hasClosed = true));

  const address = () => /running at (\S+)\/app\//.exec(output)?.[1];
  await eventually(() => address() || hasClosed, 180_000);
  if (!address()) {
    rmSync(folder, { recursive: true });
    throw new Error(`The server did not start: ${output}`);
  }

  let lastControl = 0;
  const control = (name, argument) =>
    new Promise(resolve => {
      const id = ++lastControl;
      const onAnswer = answer => answer.id === id && resolve(child.off('message', onAnswer) && id);
      child.on('message', onAnswer).send({ id, control: name, argument });
    });
  const codesFor = email => output.split(`Sign-in code for ${email}: `).slice(1);
  let client;

  return {
    url: address(),
    dataDir,
    child,
    exited,
    output: () => output,

    /** The sign-in code that is printed for `email` once `ask` has run. */
    async codeFrom(email, ask) {
      const earlier = codesFor(email).length;
      await ask();
      return eventually(() => /^\d+(?=\n)/.exec(codesFor(email)[earlier])?.[0]);
    },

    /** The server's database, to check what is stored or to move a date back. */
    async database() {
      const { localUri } = await import('../../src/lib/local-database.js');
      const { default: mongoose } = await import('mongoose');
      const uri = env.MONGODB_URI ?? localUri(await readAccess(dataDir));
      client ??= new mongoose.mongo.MongoClient(uri);
      return client.db();
    },

    // A `route` is a pattern such as 'POST /orders/.*/accept'.
    fail: (route, { status = 503, times = 1 } = {}) => control('fault', { route, status, times }),
    delay: (route, delayMs, { times = 1 } = {}) => control('fault', { route, delayMs, times }),
    /** The request takes effect, but its answer never arrives. */
    loseReply: route => control('fault', { route, loseReply: true, times: 1 }),
    heal: () => control('heal'),
    /** The fake emitter: sends any event to every open socket. */
    emit: (event, payload) => control('emit', { event, payload }),
    dropSockets: () => control('dropSockets'),
    runJobs: () => control('runJobs'),

    /** Stops the transaction of `request` just short of its commit, until `finish` is called. */
    async holdCommitOf(request) {
      await control('holdNextCommit');
      const answer = request();
      await Promise.race([control('commitHeld'), answer]);
      return { finish: () => control('releaseCommit').then(() => answer) };
    },

    async stop() {
      await client?.close();
      child.kill();
      await exited;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
