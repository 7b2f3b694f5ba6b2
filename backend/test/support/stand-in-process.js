// The real server, with controls for tests around it. None of this is in the shipped package.
import { setTimeout as sleep } from 'node:timers/promises';
import mongoose from 'mongoose';
import { start } from '../../src/commands/start.command.js';
import { loadSettings } from '../../src/config/settings.js';
import { JOBS } from '../../src/jobs/index.js';

loadSettings();
const { httpServer, io, stop } = await start({ webBuild: process.env.WEB_BUILD });

let faults = [];

function takeFault(req) {
  const address = `${req.method} ${req.url.split('?')[0]}`;
  const fault = faults.find(
    ({ route, times }) => times > 0 && new RegExp(`^${route}$`).test(address),
  );
  if (fault) fault.times--;
  return fault;
}

const listeners = httpServer.listeners('request');
httpServer.removeAllListeners('request');
httpServer.on('request', async (req, res) => {
  const fault = takeFault(req);
  if (fault?.delayMs) await sleep(fault.delayMs);
  if (fault?.status) {
    const code = { 401: 'unauthenticated', 503: 'unavailable' }[fault.status] ?? 'internal';
    res.writeHead(fault.status, { 'content-type': 'application/json' });
    return res.end(JSON.stringify({ error: { code, message: 'The server was told to fail.' } }));
  }
  // A gateway's timeout, since a browser quietly repeats a request whose connection was cut.
  if (fault?.loseReply) {
    const end = res.end.bind(res);
    res.end = () => res.writeHead(504, { 'content-length': 0 }) && end();
  }
  listeners.forEach(listener => listener.call(httpServer, req, res));
});

const sessions = mongoose.mongo.ClientSession.prototype;
const { commitTransaction } = sessions;
let releaseCommit;

/** Resolves once the next transaction has done its work, and keeps it from committing. */
const holdNextCommit = () =>
  new Promise(onHeld => {
    sessions.commitTransaction = async function (...options) {
      sessions.commitTransaction = commitTransaction;
      await new Promise(resolve => onHeld((releaseCommit = resolve)));
      return commitTransaction.apply(this, options);
    };
  });
let commitHeld;

const CONTROLS = {
  fault: fault => faults.push(fault),
  heal: () => (faults = []),
  emit: ({ event, payload }) => io.emit(event, payload),
  dropSockets: () => io.sockets.sockets.forEach(socket => socket.conn.close()),
  holdNextCommit: () => void (commitHeld = holdNextCommit()),
  commitHeld: () => commitHeld,
  releaseCommit: () => releaseCommit(),
  runJobs: () => Promise.all(Object.values(JOBS).map(job => job())),
};

process.on('message', async ({ id, control, argument }) => {
  await CONTROLS[control](argument);
  process.send({ id });
});
// The test has gone, perhaps by crashing, so leave no database behind.
process.on('disconnect', () => stop().then(() => process.exit()));
