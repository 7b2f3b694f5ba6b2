import { isDuplicateKey, isOutage } from '../lib/database.js';
import { Refusal, STATUS_OF_CODE, unavailable } from '../lib/errors.js';
import { log } from '../lib/log.js';

function refusalFor(error) {
  if (error instanceof Refusal) return error;
  if (isOutage(error)) return unavailable();
  if (isDuplicateKey(error)) return new Refusal('duplicate', 'This already exists.');
  // Express and its body parser mark what is the client's fault with a status.
  if (error.status === 413) return new Refusal('too_large', 'This request is too large.');
  if (error.status === 404) return new Refusal('not_found', 'There is nothing at this address.');
  if (error.status >= 400 && error.status < 500) {
    return new Refusal('malformed', 'This request could not be read.');
  }
  return new Refusal('internal', 'Something went wrong on the server. Try again.');
}

export function unknownAddress() {
  throw new Refusal('not_found', 'There is nothing at this address.');
}

export function answerError(error, req, res, next) {
  const { code, message, fields, details, retryAfterSeconds } = refusalFor(error);
  const status = STATUS_OF_CODE[code];
  if (status >= 500) log.error({ error, route: req.route?.path, status }, 'A request failed');
  if (res.headersSent) return next(error);
  if (retryAfterSeconds) res.set('Retry-After', String(retryAfterSeconds));
  res.removeHeader('Content-Disposition');
  res.status(status).type('json').json({ error: { code, message, fields, details } });
}
