import { eraseTokens, readTokens, saveTokens } from '../device/keystore';
import { resetAddress } from '../device/page';
import { eraseStored, readStored, textStorage, useStored, writeStored } from '../storage/store';

export const CACHE_KEY = 'cache';
const SESSION_KEY = 'session';

// `{ ownerId, signedIn }` is stored: whose things the device holds, and whether they may be shown.
const accountIdOf = session => (session?.signedIn ? session.ownerId : null);

export const currentAccountId = () => accountIdOf(readStored(SESSION_KEY));

export const useAccountId = () => accountIdOf(useStored(SESSION_KEY)[0]);

let held = {};

export async function currentTokens() {
  const userId = currentAccountId();
  if (held.userId !== userId) {
    const saved = await readTokens();
    if (held.userId !== userId) held = { ...saved, userId };
  }
  return held;
}

/** Takes the answer to a sign-in or a refresh. Another account's things are erased first. */
export async function keepTokens(tokens) {
  await saveTokens(tokens);
  held = tokens;
  if (readStored(SESSION_KEY)?.ownerId !== tokens.userId) eraseStored();
  if (!currentAccountId()) writeStored(SESSION_KEY, { ownerId: tokens.userId, signedIn: true });
}

/** The sign-in ran out. Carts and unsent forms wait for the same account to return. */
export function expireSession() {
  held = {};
  writeStored(SESSION_KEY, { ...readStored(SESSION_KEY), signedIn: false });
  textStorage.removeItem(CACHE_KEY);
  return eraseTokens();
}

export function eraseSession() {
  held = {};
  resetAddress();
  eraseStored();
  return eraseTokens();
}
