import { z } from 'zod';
import { id } from '#domain/schemas/fields.js';
import { batched } from '../lib/batched.js';
import { byId } from '../lib/database.js';
import { Refusal } from '../lib/errors.js';
import { log } from '../lib/log.js';
import { OFFERS_CHANGED, rooms } from '../lib/realtime.js';
import { requireAccess, SIGNED_IN } from '../middlewares/access.middleware.js';
import { checked } from '../middlewares/validation.middleware.js';
import { actorOfToken } from '../services/session.service.js';
import { offersSeenBy } from '../services/shopping.service.js';

const watchList = z.array(id).max(1000);

const actorOf = async (socket, who) =>
  requireAccess(await actorOfToken(socket.handshake.auth.token), who);

async function offersFor(socket, offerIds) {
  const { business } = await actorOf(socket, ['salon']);
  return offersSeenBy(business, { _id: { $in: offerIds } });
}

// A watcher sits in a room for the offer and one for its product, so a change to either finds it.
const roomsFor = offer => [offer._id, offer.productId].map(rooms.watching);

/** Of several lists sent in quick succession, the last one stands. */
const watcherFor = socket =>
  batched(async lists => {
    const offers = await offersFor(socket, lists.at(-1));
    socket.watched.flatMap(roomsFor).forEach(room => socket.leave(room));
    socket.watched = offers.map(({ _id, productId }) => ({ _id, productId }));
    socket.join(offers.flatMap(roomsFor));
    return lists.map(() => offers.length);
  });

async function sendOfferUpdates(socket, changedIds) {
  const concerned = socket.watched.filter(offer =>
    [offer._id, offer.productId].some(changed => changedIds.has(String(changed))),
  );
  const offerIds = concerned.map(offer => offer._id);
  const current = byId(await offersFor(socket, offerIds));
  for (const watched of concerned) {
    const offerId = String(watched._id);
    const active = current.has(offerId);
    // An offer that the salon may no longer see is announced once, and gives nothing away.
    if (!active && watched.isGone) continue;
    watched.isGone = !active;
    const { stock = 0, discountPct = 0, unitPricePaise } = current.get(offerId) ?? {};
    socket.emit('offer:updated', { offerId, stock, discountPct, unitPricePaise, active });
  }
}

function tellWatchers(io, ids) {
  const changedIds = new Set(ids);
  const socketIds = ids.flatMap(changed => [
    ...(io.sockets.adapter.rooms.get(rooms.watching(changed)) ?? []),
  ]);
  for (const socketId of new Set(socketIds)) {
    sendOfferUpdates(io.sockets.sockets.get(socketId), changedIds).catch(error => {
      // A refusal means that this sign-in has just ended, and its socket with it.
      if (!(error instanceof Refusal)) log.error({ error }, 'An offer update could not be sent');
    });
  }
}

function welcome(socket) {
  const { id: userId, sessionId, role, business, signedInUntil } = socket.actor;
  socket.join([rooms.user(userId), rooms.session(sessionId)]);
  if (business) socket.join(rooms.business(business._id));
  if (role === 'admin') socket.join(rooms.admins);
  // A suspension or sign-out during the handshake found no socket in these rooms to end.
  actorOf(socket, SIGNED_IN).catch(() => socket.disconnect(true));

  const expiry = setTimeout(() => socket.disconnect(true), signedInUntil - Date.now());
  socket.on('disconnect', () => clearTimeout(expiry));

  socket.watched = [];
  const watch = watcherFor(socket);
  socket.on('cart:watch', async (offerIds, acknowledge) => {
    const answer = await Promise.resolve()
      .then(() => watch(checked(watchList, offerIds)))
      .then(
        watching => ({ ok: true, watching }),
        error => ({ ok: false, code: codeOf(error) }),
      );
    if (typeof acknowledge === 'function') acknowledge(answer);
  });
}

const codeOf = error => (typeof error.code === 'string' ? error.code : 'unavailable');

export function serveSockets(io) {
  io.use(async (socket, next) => {
    try {
      socket.actor = await actorOf(socket, SIGNED_IN);
      next();
    } catch (error) {
      next(new Error(codeOf(error)));
    }
  });
  io.on('connection', welcome);
  io.on(OFFERS_CHANGED, ids => tellWatchers(io, ids));
}
