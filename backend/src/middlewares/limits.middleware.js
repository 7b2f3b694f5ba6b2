import { rateLimit } from 'express-rate-limit';
import { settings } from '../config/settings.js';
import { rateLimited } from '../lib/errors.js';
import { MINUTE_MS } from '../lib/time.js';
import { addToTally } from '../repositories/tally.repository.js';

const perMinute = (limit, options) =>
  rateLimit({
    windowMs: MINUTE_MS,
    limit,
    legacyHeaders: false,
    validate: false,
    handler: (req, res, next) =>
      next(rateLimited('Too many requests. Wait a minute and try again.', req.rateLimit.resetTime)),
    ...options,
  });

/** Counted in each process, because a database write on every request would halve its speed. */
export const userLimit = () =>
  perMinute(settings.requestsPerMinute, { keyGenerator: req => String(req.actor.id) });

/** For writes that come without a session token, such as a refresh. */
export const addressLimit = () => perMinute(settings.requestsPerMinute);

/** Counted in the database, so that all processes share it. */
export const signInLimit = () =>
  perMinute(settings.signInsPerMinute, {
    store: {
      async increment(address) {
        const { count, expiresAt } = await addToTally(`sign-ins ${address}`, MINUTE_MS);
        return { totalHits: count, resetTime: expiresAt };
      },
      // The store interface demands these, but only options that are off here would call them.
      decrement() {},
      resetKey() {},
    },
  });
