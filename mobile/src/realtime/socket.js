import { io } from 'socket.io-client';
import { usableToken } from '../api/client';
import { SERVER_URL } from '../device/server-address';

const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 30_000;

/** A signed-in socket that keeps coming back. Gives `{ socket, close }`. */
export function openSocket() {
  let token;
  let refusedToken;
  let retryMs = FIRST_RETRY_MS;
  let retryTimer;

  const socket = io(SERVER_URL, {
    transports: ['websocket'],
    reconnectionDelayMax: LAST_RETRY_MS,
    async auth(send) {
      token = await usableToken(refusedToken).catch(() => undefined);
      send({ token });
    },
  });

  // Socket.IO retries a lost connection itself, but not one that the server ended or refused.
  function retryIfTurnedAway() {
    if (socket.active) return;
    retryTimer = setTimeout(() => socket.connect(), retryMs * (1 + Math.random()));
    retryMs = Math.min(retryMs * 2, LAST_RETRY_MS);
  }

  socket.on('connect', () => (retryMs = FIRST_RETRY_MS));
  socket.on('disconnect', retryIfTurnedAway);
  socket.on('connect_error', error => {
    if (error.message === 'unauthenticated') refusedToken = token;
    retryIfTurnedAway();
  });

  function close() {
    socket.off().disconnect();
    clearTimeout(retryTimer);
  }
  return { socket, close };
}
