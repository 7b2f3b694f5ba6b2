import { log } from '../lib/log.js';

/** Logs the route's pattern and never the address, which can hold a search or a signed link. */
export function logRequest(req, res, next) {
  const began = performance.now();
  res.on('finish', () => {
    const ms = Math.round(performance.now() - began);
    log.debug(
      { method: req.method, route: req.route?.path, status: res.statusCode, ms },
      'Request',
    );
  });
  next();
}
