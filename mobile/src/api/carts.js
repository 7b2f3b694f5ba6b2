import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  afterOrdering,
  refill,
  withAttempt,
  withAttemptRefused,
  withTodaysTerms,
} from '#domain/carts.js';
import { useIsOnScreen } from '../hooks/useIsOnScreen';
import { useSocket, useSocketEvent } from '../realtime/RealtimeProvider';
import { changeCart, readCart } from '../storage/carts';
import { api, newIdempotencyKey } from './client';
import { keyOf, useWrite } from './hooks';

const TERMS_PATH = '/browse/offers';

const offerIdsOf = ({ lines }) => lines.map(line => line.offerId);

const todaysOffers = async ids => (await api.get(TERMS_PATH, { ids: ids.join() })).items;

async function recheck(cart, signal) {
  const ids = offerIdsOf(cart);
  if (ids.length === 0) return;
  const offers = await todaysOffers(ids);
  // A newer check has begun, whose answer this one must not overwrite.
  if (signal.aborted) return;
  changeCart(cart.wholesalerId, current => withTodaysTerms(current, ids, offers));
}

/** Keeps these carts at today's terms: on opening, on each `offer:updated`, and on reconnecting. */
export function useLiveTerms(carts) {
  const ids = carts.flatMap(offerIdsOf).join();
  const isOnScreen = useIsOnScreen();
  const socket = useSocket();
  const { refetch } = useQuery({
    queryKey: [...keyOf(TERMS_PATH), ids],
    queryFn: ({ signal }) => Promise.all(carts.map(cart => recheck(cart, signal))),
    // With data from the start, a refetch replaces a running check instead of joining it.
    initialData: [],
    subscribed: isOnScreen,
    gcTime: 0,
    meta: { persist: false },
  });

  useSocketEvent('offer:updated', () => isOnScreen && refetch());
  useEffect(() => {
    if (!socket || !isOnScreen || !ids) return undefined;
    // Checking once the server is watching leaves no moment in which a change is missed.
    const watch = () => socket.emit('cart:watch', ids.split(','), () => refetch());
    if (socket.connected) watch();
    socket.on('connect', watch);
    return () => socket.off('connect', watch);
  }, [socket, isOnScreen, ids, refetch]);
  return refetch;
}

/** `duplicate` means that an earlier version became the order, and sending that one fetches it. */
async function sendUntilMatched(key, [sent, ...earlier], isEarlier = false) {
  try {
    const order = await api.post('/orders', sent, { headers: { 'Idempotency-Key': key } });
    return { order, sent, isEarlier };
  } catch (error) {
    if (error.code !== 'duplicate' || earlier.length === 0) throw error;
    return sendUntilMatched(key, earlier, true);
  }
}

// Any other failure, a 403 or a 429 too, says nothing of what became of an earlier try.
const provesNoOrder = error => [409, 422].includes(error.status) && error.code !== 'duplicate';

/** Gives `{ order, isEarlier }`, the latter when the order was placed before the cart's last edit. */
export const usePlaceOrder = wholesalerId =>
  useWrite(async () => {
    const { attempt } = changeCart(wholesalerId, cart => withAttempt(cart, newIdempotencyKey()));
    try {
      const placed = await sendUntilMatched(attempt.key, attempt.sent);
      changeCart(wholesalerId, cart =>
        cart.attempt?.key === attempt.key ? afterOrdering(cart, placed.sent) : cart,
      );
      return placed;
    } catch (error) {
      if (provesNoOrder(error)) changeCart(wholesalerId, withAttemptRefused);
      throw error;
    }
  });

/** Takes an order, fills its wholesaler's cart, and gives `refill`'s `{ cart, notes }`. */
export const useReorder = () =>
  useWrite(
    async order => {
      const offers = await todaysOffers(offerIdsOf(order));
      const filled = refill(readCart(order.wholesalerId), order.lines, offers);
      changeCart(order.wholesalerId, () => filled.cart);
      return filled;
    },
    { refreshes: false },
  );
