import { AsyncResource } from 'node:async_hooks';

/**
 * Lets waiting callers share one run of `loadAll(inputs)`, which answers in the inputs' order.
 * A caller only ever gets a run that began after it asked, so nothing it reads is stale.
 */
export function batched(loadAll) {
  let waiting = [];
  let running = false;

  // Bound here, so that a run never joins the transaction of whoever happened to start it.
  const drain = AsyncResource.bind(async () => {
    const batch = waiting;
    waiting = [];
    try {
      const results = await loadAll(batch.map(caller => caller.input));
      batch.forEach((caller, index) => caller.resolve(results?.[index]));
    } catch (error) {
      batch.forEach(caller => caller.reject(error));
    }
    running = waiting.length > 0;
    // After this turn of the event loop, so that every request it has read can join.
    if (running) setImmediate(drain);
  });

  return input =>
    new Promise((resolve, reject) => {
      waiting.push({ input, resolve, reject });
      if (!running) setImmediate(drain);
      running = true;
    });
}
