import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { SERVER_URL } from '../device/server-address';

// Online means that our own server answers. NetInfo would otherwise ask Google.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/health`,
  reachabilityTest: async () => true,
  useNativeReachability: false,
});

onlineManager.setEventListener(setOnline =>
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    setOnline(isConnected !== false && isInternetReachable !== false),
  ),
);

focusManager.setEventListener(setFocused => {
  const subscription = AppState.addEventListener('change', state => setFocused(state === 'active'));
  return () => subscription?.remove();
});

const subscribe = listener => onlineManager.subscribe(listener);

export const isOnline = () => onlineManager.isOnline();

export const useIsOnline = () => useSyncExternalStore(subscribe, isOnline);
