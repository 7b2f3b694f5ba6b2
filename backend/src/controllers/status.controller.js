import { pingDatabase } from '../lib/database.js';
import { unavailable } from '../lib/errors.js';

export { queueCounts as queues } from '../services/queue.service.js';

export async function health() {
  await pingDatabase().catch(() => Promise.reject(unavailable('The database is not answering.')));
  return { status: 'ok' };
}
