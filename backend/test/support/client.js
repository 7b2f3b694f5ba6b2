import assert from 'node:assert/strict';
import { io } from 'socket.io-client';

/**
 * Calls the API as one user. `get`, `post`, `patch`, `put` and `delete` give the body and throw on
 * a refusal; `call` gives `{ status, headers, body }` whatever the answer.
 */
export function apiClient(server, token) {
  async function call(method, path, body, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(server.url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answeredJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: answeredJson ? JSON.parse(bytes) : bytes,
    };
  }

  const succeeding = method => async (path, body, headers) => {
    const answer = await call(method, path, body, headers);
    if (answer.status < 400) return answer.body;
    const failure = new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    throw Object.assign(failure, { status: answer.status, refusal: answer.body.error });
  };

  /** An open socket, with every event that it has had in `events`. */
  async function connect() {
    const socket = io(server.url, {
      auth: { token },
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    socket.events = [];
    socket.onAny((name, payload) => socket.events.push({ name, ...payload }));
    await new Promise((resolve, reject) =>
      socket.on('connect', resolve).on('connect_error', reject),
    );
    return socket;
  }

  const methods = ['get', 'post', 'patch', 'put', 'delete'];
  return {
    token,
    call,
    connect,
    ...Object.fromEntries(methods.map(method => [method, succeeding(method.toUpperCase())])),
  };
}

/** Asserts that a request is refused with this status and code, and gives the error's body. */
export async function refused(request, status, code) {
  const failure = await request.then(
    body => assert.fail(`Expected ${code}, but got ${JSON.stringify(body)}`),
    error => error,
  );
  assert.deepEqual([failure.status, failure.refusal?.code], [status, code], failure.message);
  return failure.refusal;
}

export function fileForm(bytes, fields = {}, name = 'file') {
  const form = new FormData();
  Object.entries(fields).forEach(([field, value]) => form.append(field, value));
  form.append('file', new Blob([bytes]), name);
  return form;
}
