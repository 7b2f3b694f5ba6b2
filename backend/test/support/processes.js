import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { after } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { dataPaths } from '../../src/lib/data-folder.js';
import { CLI, eventually, scratchFolder, startTestServer } from './server.js';

const { PATH, HOME, XDG_CACHE_HOME, MONGOD_PATH } = process.env;

export const mongodPid = dataDir => Number(readFileSync(dataPaths(dataDir).mongodLock, 'utf8'));

/** Resolves once the server's database has stopped answering, which is a little after the signal. */
export async function freezeDatabase(server) {
  const database = await server.database();
  const ping = () => database.command({ ping: 1 });
  await eventually(ping);
  process.kill(mongodPid(server.dataDir), 'SIGSTOP');
  await eventually(() => Promise.race([ping().then(() => false), sleep(500, true)]));
}

/** Asserts that a command failed with one line that matches, and no stack trace. */
export function assertOneSentence({ code, stderr }, pattern) {
  assert.match(stderr, pattern);
  assert.match(stderr, /^[^\n]+\.\n$/);
  assert.equal(code, 1);
}

/** Runs the shipped command in a scratch folder. All of it is cleared after the file's tests. */
export function openWorkbench() {
  const folder = scratchFolder();
  const servers = [];
  after(async () => {
    await Promise.all(servers.map(server => server.stop()));
    rmSync(folder, { recursive: true, force: true });
  });

  return {
    path: name => path.join(folder, name),

    async serve(env) {
      const server = await startTestServer({ entry: CLI, env });
      servers.push(server);
      return server;
    },

    /** Resolves to `{ code, stdout, stderr }` once the command has ended. */
    run: (args, env, cwd = folder) =>
      new Promise(resolve => {
        const options = {
          cwd,
          timeout: 120_000,
          env: { PATH, HOME, XDG_CACHE_HOME, MONGOD_PATH, ...env },
        };
        execFile(process.execPath, [CLI, ...args], options, (error, stdout, stderr) =>
          resolve({ code: error?.code ?? 0, stdout, stderr }),
        );
      }),
  };
}
