import { settings } from '../config/settings.js';
import { log } from '../lib/log.js';
import { preloadPriceLists } from '../repositories/price-list.repository.js';
import { sweepUnattachedUploads } from '../services/file.service.js';
import { sendQueuedMail } from '../services/mail.service.js';
import { receiveOverdueOrders } from '../services/order.service.js';
import { summariseSales } from '../services/sales.service.js';

/** Every process runs every job. Each claims its work in the database, so nothing is done twice. */
export const JOBS = {
  receiveOverdueOrders,
  sendQueuedMail,
  sweepUnattachedUploads,
  summariseSales,
};

function repeat(name, job, signal) {
  let running;
  const tick = () => {
    running ??= job(signal)
      .catch(error => log.error({ error, job: name }, 'A job failed, and will run again'))
      .finally(() => (running = undefined));
  };
  const timer = setInterval(tick, settings.jobIntervalSeconds * 1000);
  tick();
  return () => {
    clearInterval(timer);
    return running;
  };
}

/** Gives the function that stops them, which resolves once runs under way have ended. */
export function startJobs() {
  const stopping = new AbortController();
  const stoppers = Object.entries({ ...JOBS, preloadPriceLists }).map(([name, job]) =>
    repeat(name, job, stopping.signal),
  );
  return () => {
    stopping.abort();
    return Promise.all(stoppers.map(stop => stop()));
  };
}
