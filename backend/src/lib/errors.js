export const STATUS_OF_CODE = {
  malformed: 400,
  unauthenticated: 401,
  suspended: 403,
  not_approved: 403,
  forbidden: 403,
  not_found: 404,
  version_conflict: 409,
  invalid_transition: 409,
  duplicate: 409,
  price_changed: 409,
  insufficient_stock: 409,
  offer_unavailable: 409,
  product_unavailable: 409,
  party_suspended: 409,
  category_in_use: 409,
  open_orders: 409,
  too_large: 413,
  invalid: 422,
  below_minimum: 422,
  unsupported_file: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
};

/** A request that the server declines, with a sentence that the user can act on. */
export class Refusal extends Error {
  constructor(code, message, { fields, details, retryAfterSeconds } = {}) {
    super(message);
    Object.assign(this, { code, fields, details, retryAfterSeconds });
  }
}

/** Stops a command with one sentence for the operator, and no stack trace. */
export class StartupError extends Error {}

export const invalid = (fields, details) =>
  new Refusal('invalid', [...new Set(Object.values(fields))].join(' '), { fields, details });

export const unavailable = (message = 'The server is busy or restarting. Try again shortly.') =>
  new Refusal('unavailable', message, { retryAfterSeconds: 5 });

export const rateLimited = (message, until) =>
  new Refusal('rate_limited', message, {
    retryAfterSeconds: Math.max(1, Math.ceil((until - Date.now()) / 1000)),
  });

export function found(record, noun) {
  if (!record) throw new Refusal('not_found', `This ${noun} was not found.`);
  return record;
}

export function requireVersion(record, version, noun) {
  if (record.version !== version) {
    throw new Refusal('version_conflict', `This ${noun} changed after you opened it.`);
  }
}
