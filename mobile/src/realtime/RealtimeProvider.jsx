import { createContext, useContext, useEffect, useEffectEvent, useState } from 'react';
import { useMe } from '../api/account';
import { useIsOnline } from '../api/connection';
import { useRefresh } from '../api/hooks';
import { openSocket } from './socket';

// Events are only hints to fetch again.
const OUTDATED_BY = {
  'order:updated': ['/orders', '/offers', '/sales', '/supply'],
  'queue:counts': ['/queues', '/businesses', '/products', '/brands', '/deletion-requests'],
  'account:updated': ['/me'],
};

const SocketContext = createContext(null);

/** The account's socket, or null while there is none. */
export const useSocket = () => useContext(SocketContext);

export function useSocketEvent(event, handler) {
  const socket = useSocket();
  const onEvent = useEffectEvent(handler);
  useEffect(() => {
    const listener = payload => onEvent(payload);
    socket?.on(event, listener);
    return () => socket?.off(event, listener);
  }, [socket, event]);
}

export function RealtimeProvider({ children }) {
  const isActive = useMe().data?.user.status === 'active';
  const shouldConnect = useIsOnline() && isActive;
  const refresh = useRefresh();
  const [current, setCurrent] = useState(null);

  useEffect(() => {
    if (!shouldConnect) return undefined;
    const { socket, close } = openSocket();
    for (const [event, paths] of Object.entries(OUTDATED_BY))
      socket.on(event, () => refresh(...paths));
    // Anything may have happened while there was no socket to say so.
    socket.on('connect', () => refresh(...new Set(Object.values(OUTDATED_BY).flat())));
    // The server ends a socket when its sign-in ends or its user is suspended.
    socket.on('disconnect', reason => reason === 'io server disconnect' && refresh('/me'));
    setCurrent(socket);
    return () => {
      close();
      setCurrent(null);
    };
  }, [shouldConnect, refresh]);

  return <SocketContext value={current}>{children}</SocketContext>;
}
