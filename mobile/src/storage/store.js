import { useCallback, useSyncExternalStore } from 'react';
import { createMMKV } from 'react-native-mmkv';
import { onOtherTabChange } from '../device/page';

// All that the app keeps on the device. It belongs to one account, its owner.
const disk = createMMKV({ id: 'salonsetu' });
const OWNER_KEY = 'owner';
const parsed = new Map();
const listeners = new Set();

const notify = () => listeners.forEach(listener => listener());

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const storedOwnerId = () => disk.getString(OWNER_KEY);

function reread() {
  parsed.clear();
  notify();
}

// A save can finish after its account has signed out, and must then leave nothing.
function save(key, text) {
  if (storedOwnerId()) disk.set(key, text);
}

onOtherTabChange(() => {
  // A tab sees another's sign-out a moment late, and may have saved something in that moment.
  if (!storedOwnerId()) disk.clearAll();
  reread();
});

export function readStored(key) {
  if (!parsed.has(key)) parsed.set(key, JSON.parse(disk.getString(key) ?? 'null') ?? undefined);
  return parsed.get(key);
}

/** `undefined` removes the key. */
export function writeStored(key, value) {
  if (value === undefined) disk.remove(key);
  else save(key, JSON.stringify(value));
  parsed.set(key, value);
  notify();
}

/** Erases everything, and gives the device to `ownerId` if there is one. */
export function resetStored(ownerId) {
  disk.clearAll();
  if (ownerId) disk.set(OWNER_KEY, ownerId);
  reread();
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
  setItem: save,
  removeItem: key => disk.remove(key),
};
