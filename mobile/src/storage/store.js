import { useCallback, useSyncExternalStore } from 'react';
import { createMMKV } from 'react-native-mmkv';
import { onOtherTabChange } from '../device/page';

// All that the app keeps on the device. It belongs to one account: see auth/session.js.
const disk = createMMKV({ id: 'salonsetu' });
const parsed = new Map();
const listeners = new Set();

const notify = () => listeners.forEach(listener => listener());

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

onOtherTabChange(() => {
  parsed.clear();
  notify();
});

export function readStored(key) {
  if (!parsed.has(key)) parsed.set(key, JSON.parse(disk.getString(key) ?? 'null') ?? undefined);
  return parsed.get(key);
}

/** `undefined` removes the key. */
export function writeStored(key, value) {
  if (value === undefined) disk.remove(key);
  else disk.set(key, JSON.stringify(value));
  parsed.set(key, value);
  notify();
}

export function eraseStored() {
  disk.clearAll();
  parsed.clear();
  notify();
}

/** Like `useState`, but shared between screens and kept across restarts. It starts undefined. */
export function useStored(key) {
  const value = useSyncExternalStore(subscribe, () => readStored(key));
  const set = useCallback(
    next => writeStored(key, typeof next === 'function' ? next(readStored(key)) : next),
    [key],
  );
  return [value, set];
}

export const textStorage = {
  getItem: key => disk.getString(key),
  setItem: (key, text) => disk.set(key, text),
  removeItem: key => disk.remove(key),
};
