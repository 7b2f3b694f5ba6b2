import { constants } from 'node:os';
import mongoose from 'mongoose';
import { settings } from '../config/settings.js';
import { connectDatabase, disconnectDatabase, isOutage } from '../lib/database.js';
import { StartupError } from '../lib/errors.js';
import { startLocalDatabase } from '../lib/local-database.js';

export const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** Runs `work(db)` at `uri`, or without one on the local database, started for the purpose. */
export async function withDatabase(uri, work) {
  // Leaving through `exit` lets the local database be stopped and a half-written file removed.
  STOP_SIGNALS.forEach(name => process.on(name, () => process.exit(128 + constants.signals[name])));
  const local = uri ? null : await startLocalDatabase(settings);
  try {
    await connectDatabase(uri ?? local.uri);
    return await work(mongoose.connection.db);
  } catch (error) {
    throw isOutage(error) ? new StartupError('The database went away. Run this again.') : error;
  } finally {
    await disconnectDatabase();
    await local?.stop();
  }
}

/** Gives `show(done)`, which prints each new step of 5% on a line of its own, as suits a log. */
export function progress(label, total) {
  let shown = -1;
  return done => {
    const percent = done < total ? 5 * Math.floor((20 * done) / total) : 100;
    if (percent > shown) console.log(`${label}: ${(shown = percent)}%`);
  };
}

export const megabytes = bytes => `${(bytes / 1024 ** 2).toFixed(1)} MB`;
