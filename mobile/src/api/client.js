import { MAX_FILE_BYTES } from '#domain/files.js';
import {
  currentAccountId,
  currentTokens,
  eraseSession,
  expireSession,
  keepTokens,
} from '../auth/session';
import { TOKEN_DELIVERY } from '../device/keystore';
import { SERVER_URL } from '../device/server-address';
import { ApiError, deviceError } from './errors';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 180_000;

export function addressOf(path, query = {}) {
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

// XMLHttpRequest, because on a phone fetch has neither a timeout nor upload progress.
const send = (method, path, { query, body, headers, token, onProgress, timeoutMs = TIMEOUT_MS }) =>
  new Promise((resolve, reject) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const xhr = new XMLHttpRequest();
    xhr.open(method, SERVER_URL + addressOf(path, query));
    xhr.responseType = 'json';
    xhr.timeout = timeoutMs;
    Object.entries({
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...headers,
    }).forEach(([name, value]) => xhr.setRequestHeader(name, value));
    if (onProgress) xhr.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    xhr.onerror = () => reject(deviceError('network'));
    xhr.ontimeout = () => reject(deviceError('timeout'));
    xhr.onload = () => {
      // A captive portal answers 200 with a page of its own.
      if (xhr.status === 204 || (xhr.status < 400 && xhr.response)) return resolve(xhr.response);
      if (xhr.status < 400) return reject(deviceError('network'));
      reject(new ApiError(xhr.status, xhr.response?.error ?? { code: 'server' }));
    };
    xhr.send(isJson ? JSON.stringify(body) : body);
  });

const signedOut = () =>
  new ApiError(401, { code: 'unauthenticated', message: 'Sign in to continue.' });

async function exchangeRefreshToken({ refreshToken, userId }) {
  const answer = await send('POST', '/auth/refresh', {
    body: { refreshToken, userId, ...TOKEN_DELIVERY },
  }).catch(error => (error.isRetryable ? Promise.reject(error) : { refusal: error }));
  if (currentAccountId() !== userId) throw signedOut();
  if (answer.userId === userId) return keepTokens(answer).then(() => answer.token);
  const isDeleted = answer.refusal?.details?.some(account => account.deleted);
  await (isDeleted ? eraseSession() : expireSession());
  throw signedOut();
}

let refreshing;

/** A token other than the `refused` one. However many callers wait, there is one refresh. */
export async function usableToken(refused) {
  const tokens = await currentTokens();
  if (!tokens.userId) throw signedOut();
  if (tokens.token && tokens.token !== refused) return tokens.token;
  refreshing ??= exchangeRefreshToken(tokens).finally(() => (refreshing = undefined));
  return refreshing;
}

async function request(method, path, options = {}) {
  if (options.anonymous) return send(method, path, options);
  const accountId = currentAccountId();
  const token = await usableToken();
  try {
    return await send(method, path, { ...options, token });
  } catch (error) {
    if (error.status !== 401 || currentAccountId() !== accountId) throw error;
    return send(method, path, { ...options, token: await usableToken(token) });
  }
}

const withBody = method => (path, body, options) => request(method, path, { body, ...options });

/** Sends a picker's `file`, once its size has been checked. `onProgress` gets 0 to 1. */
async function upload(path, file, { fields = {}, onProgress } = {}) {
  if (file.size === 0) throw new ApiError(422, { code: 'emptyFile' });
  if (file.size > MAX_FILE_BYTES) throw new ApiError(413, { code: 'largeFile' });
  const body = new FormData();
  Object.entries(fields).forEach(
    ([name, value]) => value !== undefined && body.append(name, value),
  );
  body.append('file', file.part);
  return request('POST', path, { body, onProgress, timeoutMs: UPLOAD_TIMEOUT_MS });
}

/** Options are `headers`, `timeoutMs` and, for signing in, `anonymous`. */
export const api = {
  get: (path, query) => request('GET', path, { query }),
  post: withBody('POST'),
  patch: withBody('PATCH'),
  put: withBody('PUT'),
  delete: withBody('DELETE'),
  upload,
};

/** Keys are scoped to the user, so they need to be unique but not secret. */
export const newIdempotencyKey = () =>
  `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
