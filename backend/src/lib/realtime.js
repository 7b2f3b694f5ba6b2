import { createAdapter } from '@socket.io/mongo-adapter';
import mongoose from 'mongoose';
import { Server } from 'socket.io';
import { afterCommit } from './transaction.js';

export const SOCKET_EVENTS_COLLECTION = 'socket_events';
export const OFFERS_CHANGED = 'offers:changed';

export const rooms = {
  admins: 'admins',
  user: id => `user:${id}`,
  session: id => `session:${id}`,
  business: id => `business:${id}`,
  watching: id => `watching:${id}`,
};

let io;
let hasPeers = false;

/** With `shared`, events cross to the other API processes through the database. */
export async function openRealtime(httpServer, { shared }) {
  io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 100_000,
  });
  hasPeers = shared;
  if (shared) {
    const events = mongoose.connection.db.collection(SOCKET_EVENTS_COLLECTION);
    await events.createIndex({ createdAt: 1 }, { expireAfterSeconds: 300 });
    io.adapter(createAdapter(events, { addCreatedAtField: true }));
  }
  return io;
}

export const emitNow = (to, event, payload) => io.to(to).emit(event, payload);

export const emitOnCommit = (to, event, payload) => afterCommit(() => emitNow(to, event, payload));

export const joinOnCommit = (members, room) => afterCommit(() => io.in(members).socketsJoin(room));

export const disconnectOnCommit = room => afterCommit(() => io.in(room).disconnectSockets());

/** Tells every process that these offers, or the offers on these products, may have changed. */
export const announceOffersOnCommit = ids =>
  afterCommit(() => {
    const changed = ids.map(String);
    io.listeners(OFFERS_CHANGED).forEach(listener => listener(changed));
    if (hasPeers) io.serverSideEmit(OFFERS_CHANGED, changed);
  });
