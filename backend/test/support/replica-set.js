import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';
import getPort from 'get-port';
import mongoose from 'mongoose';
import { findMongod } from '../../src/lib/mongod-binary.js';
import { eventually, scratchFolder } from './server.js';

async function startMember(binary, folder) {
  const port = await getPort({ host: '127.0.0.1' });
  const options = [
    ['--dbpath', mkdtempSync(path.join(folder, 'member-')), '--replSet', 'test'],
    ['--bind_ip', '127.0.0.1', '--port', port, '--nounixsocket', '--oplogSize', 100],
  ];
  const child = spawn(binary, options.flat().map(String), { stdio: 'ignore' });
  const exited = once(child, 'exit');
  const kill = () => (child.kill('SIGKILL'), exited);
  process.on('exit', kill);
  const host = `127.0.0.1:${port}`;
  const client = new mongoose.mongo.MongoClient(`mongodb://${host}/?directConnection=true`, {
    heartbeatFrequencyMS: 500,
  });
  const command = request => client.db('admin').command(request);
  return { host, command, kill: () => client.close().then(kill) };
}

/** Three members, as an operator with several machines would run, but quicker to hold elections. */
export async function startReplicaSet() {
  const folder = scratchFolder();
  const binary = await findMongod(process.env.MONGOD_PATH);
  const members = await Promise.all([1, 2, 3].map(() => startMember(binary, folder)));
  const hosts = members.map(member => member.host);
  await Promise.all(members.map(member => member.command({ ping: 1 })));
  await members[0].command({
    replSetInitiate: {
      _id: 'test',
      members: hosts.map((host, _id) => ({ _id, host })),
      settings: { electionTimeoutMillis: 4000, heartbeatIntervalMillis: 500 },
    },
  });
  const primary = () =>
    eventually(async () => {
      const states = await Promise.all(members.map(member => member.command({ hello: 1 })));
      const isReady = states.every(state => state.isWritablePrimary || state.secondary);
      return isReady && members[states.findIndex(state => state.isWritablePrimary)];
    }, 90_000);
  await primary();

  return {
    uri: database => `mongodb://${hosts}/${database}?replicaSet=test`,
    killPrimary: async () => members.splice(members.indexOf(await primary()), 1)[0].kill(),
    async stop() {
      await Promise.all(members.map(member => member.kill()));
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
