import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { setTimeout as sleep } from 'node:timers/promises';
import { createApp } from './app.js';
import { settings } from './config/settings.js';
import { serveSockets } from './controllers/socket.controller.js';
import { startJobs } from './jobs/index.js';
import { connectDatabase, disconnectDatabase } from './lib/database.js';
import { StartupError } from './lib/errors.js';
import { startLocalDatabase } from './lib/local-database.js';
import { log } from './lib/log.js';
import { openRealtime } from './lib/realtime.js';
import { setSigningKey } from './lib/signing.js';
import { migrate } from './migrations/index.js';
import { readMeta } from './models/meta.model.js';
import { appointAdmins } from './services/user.service.js';

const GRACE_MS = 20_000;

function createHttpServer(app) {
  if (!settings.tls) return http.createServer(app);
  try {
    const { certFile, keyFile } = settings.tls;
    return https.createServer({ cert: readFileSync(certFile), key: readFileSync(keyFile) }, app);
  } catch (error) {
    throw new StartupError(`TLS_CERT_FILE and TLS_KEY_FILE cannot be used: ${error.message}`);
  }
}

async function listen(httpServer) {
  const { host, port, tls } = settings;
  await once(httpServer.listen(port, host), 'listening').catch(error => {
    throw new StartupError(`HOST ${host} and PORT ${port} cannot be used (${error.code}).`);
  });
  const shownHost = host.includes(':') ? `[${host}]` : host;
  return `${tls ? 'https' : 'http'}://${shownHost}:${httpServer.address().port}`;
}

/** Lets requests in flight finish, and closes each connection as it falls idle. */
async function drain(httpServer, io) {
  const closeIdle = setInterval(() => httpServer.closeIdleConnections(), 50);
  await io.close().finally(() => clearInterval(closeIdle));
}

/** Starts the whole server from `settings`. A failed start leaves nothing running. */
export async function startServer(appOptions) {
  log.level = settings.logLevel;
  const undoSteps = [];
  const stop = async () => {
    while (undoSteps.length > 0) await undoSteps.pop()();
  };
  const withinGrace = step => () => Promise.race([step(), sleep(GRACE_MS, null, { ref: false })]);

  try {
    const httpServer = createHttpServer(createApp(appOptions));
    const local = settings.mongodbUri ? null : await startLocalDatabase(settings);
    if (local) undoSteps.push(local.stop);
    undoSteps.push(disconnectDatabase);
    await connectDatabase(local?.uri ?? settings.mongodbUri);
    await migrate();
    setSigningKey(await readMeta('signingKey'));

    const io = await openRealtime(httpServer, { shared: !local });
    undoSteps.push(withinGrace(() => drain(httpServer, io)));
    serveSockets(io);
    await appointAdmins(settings.adminEmails);
    const url = await listen(httpServer);
    undoSteps.push(withinGrace(startJobs()));
    return { url, httpServer, io, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
