import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync, renameSync, statSync } from 'node:fs';

export const REPLICA_SET = 'salonsetu';

const MAX_LOG_BYTES = 10 * 1024 * 1024;
const SHUTDOWN_MS = 30_000;
const EXIT_PORT_TAKEN = 48;

const logSize = ({ log }) => statSync(log, { throwIfNoEntry: false })?.size ?? 0;

/** One run of mongod on the folder's `paths`. */
export function runMongod(binary, paths, port) {
  if (logSize(paths) > MAX_LOG_BYTES) renameSync(paths.log, `${paths.log}.old`);
  const logStart = logSize(paths);
  const options = [
    ['--dbpath', paths.db],
    ['--bind_ip', '127.0.0.1', '--port', port, '--nounixsocket'],
    ['--replSet', REPLICA_SET, '--keyFile', paths.keyFile, '--oplogSize', 990],
    // Slow-query lines would copy members' details into the log.
    ['--logpath', paths.log, '--logappend', '--quiet', '--slowOpSampleRate', 0],
    ['--setParameter', 'shutdownTimeoutMillisForSignaledShutdown=0'],
    ['--setParameter', 'diagnosticDataCollectionEnabled=false'],
  ];
  // Detached, so that Ctrl-C reaches only the server, which stops the database last.
  const child = spawn(binary, options.flat().map(String), { stdio: 'ignore', detached: true });
  const signal = () => child.kill();
  process.on('exit', signal);
  const exited = once(child, 'exit')
    .catch(() => {})
    .finally(() => process.off('exit', signal));

  return {
    exited,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    foundPortTaken: () => child.exitCode === EXIT_PORT_TAKEN,
    foundFolderHeld: () =>
      existsSync(paths.log) && readFileSync(paths.log).includes('DBPathInUse', logStart),
    async stop() {
      signal();
      // Its journal holds every acknowledged write, so one that hangs is safe to kill.
      const impatience = setTimeout(() => child.kill('SIGKILL'), SHUTDOWN_MS);
      await exited;
      clearTimeout(impatience);
    },
  };
}

/**
 * A server that was killed leaves its mongod running. Call this only just after `foundFolderHeld`,
 * which proves that the id in the lock file is that mongod's and not since reused.
 */
export function stopOrphan(paths) {
  const pid = Number(readFileSync(paths.mongodLock, 'utf8'));
  try {
    if (pid > 1) process.kill(pid);
  } catch (error) {
    if (error.code !== 'ESRCH') throw error;
  }
}
