import { setTimeout as sleep } from 'node:timers/promises';
import { createApp } from './app.js';
import { settings } from './config/settings.js';
import { serveSockets } from './controllers/socket.controller.js';
import { startJobs } from './jobs/index.js';
import { connectDatabase, disconnectDatabase } from './lib/database.js';
import { createHttpServer, drain, listen } from './lib/http-server.js';
import { startLocalDatabase } from './lib/local-database.js';
import { log } from './lib/log.js';
import { openRealtime } from './lib/realtime.js';
import { setSigningKey } from './lib/signing.js';
import { migrate } from './migrations/index.js';
import { readMeta } from './models/meta.model.js';
import { appointAdmins } from './services/user.service.js';

const GRACE_MS = 20_000;

/** Starts the whole server from `settings`. A failed start leaves nothing running. */
export async function startServer(appOptions) {
  log.level = settings.logLevel;
  const undoSteps = [];
  const stop = async () => {
    while (undoSteps.length > 0) await undoSteps.pop()();
  };
  const withinGrace = step => () => Promise.race([step(), sleep(GRACE_MS, null, { ref: false })]);

  try {
    const httpServer = createHttpServer(createApp(appOptions), settings.tls);
    const local = settings.mongodbUri ? null : await startLocalDatabase(settings);
    if (local) undoSteps.push(local.stop);
    undoSteps.push(disconnectDatabase);
    await connectDatabase(local?.uri ?? settings.mongodbUri);
    await migrate();
    setSigningKey(await readMeta('signingKey'));

    const io = await openRealtime(httpServer, { shared: !local });
    undoSteps.push(withinGrace(() => drain(httpServer, () => io.close())));
    serveSockets(io);
    await appointAdmins(settings.adminEmails);
    const url = await listen(httpServer, settings);
    undoSteps.push(withinGrace(startJobs()));
    return { url, httpServer, io, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
