import { eraseTokens, readTokens, saveTokens } from '../device/keystore';
import { resetAddress } from '../device/page';
import {
  readStored,
  resetStored,
  storedOwnerId,
  textStorage,
  useStored,
  writeStored,
} from '../storage/store';

export const CACHE_KEY = 'cache';
// Ending a sign-in only ever removes keys, so two tabs can do it in either order.
const SIGNED_IN_KEY = 'signed-in';

export const currentAccountId = () => readStored(SIGNED_IN_KEY) ?? null;

export const useAccountId = () => useStored(SIGNED_IN_KEY)[0] ?? null;

let held = {};

export async function currentTokens() {
  const userId = currentAccountId();
  if (held.userId !== userId) {
    const saved = await readTokens();
    if (held.userId !== userId) held = { ...saved, userId };
  }
  return held;
}

export async function keepTokens(tokens) {
  await saveTokens(tokens);
  held = tokens;
}

/** Takes the answer to a sign-in. Another account's things are erased first. */
export async function beginSession(tokens) {
  await keepTokens(tokens);
  if (storedOwnerId() !== tokens.userId) resetStored(tokens.userId);
  writeStored(SIGNED_IN_KEY, tokens.userId);
}

/** The sign-in ran out. Carts and unsent forms wait for the same account to return. */
export function expireSession() {
  held = {};
  writeStored(SIGNED_IN_KEY, undefined);
  textStorage.removeItem(CACHE_KEY);
  return eraseTokens();
}

export function eraseSession() {
  held = {};
  resetAddress();
  resetStored();
  return eraseTokens();
}
