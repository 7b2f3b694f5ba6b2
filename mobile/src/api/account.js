import { beginSession, currentAccountId, eraseSession } from '../auth/session';
import { TOKEN_DELIVERY } from '../device/keystore';
import { api } from './client';
import { useRecord, useWrite } from './hooks';

const ANONYMOUS = { anonymous: true };

/** `{ user, business, regStatus, deletionRequest }` */
export const useMe = options =>
  useRecord('/me', {}, { enabled: Boolean(currentAccountId()), staleTime: 10_000, ...options });

export const useRequestCode = () =>
  useWrite(({ email }) => api.post('/auth/code', { email }, ANONYMOUS), { refreshes: false });

/** Takes `{ email, code }` or `{ email, password }`. */
export const useSignIn = () =>
  useWrite(
    async proof =>
      beginSession(await api.post('/auth/login', { ...proof, ...TOKEN_DELIVERY }, ANONYMOUS)),
    { refreshes: false },
  );

/** Refused as `forbidden` unless this sign-in was by a recent code. */
export const useSetPassword = () => useWrite(body => api.put('/me/password', body));

/** The device is erased even when the server cannot be told. */
export async function signOut() {
  await api.post('/auth/logout', {}, { timeoutMs: 4000 }).catch(() => {});
  await eraseSession();
}
