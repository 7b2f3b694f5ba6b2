import * as Keychain from 'react-native-keychain';

const SERVICE = { service: 'com.salonsetu.app.session' };

/** What a sign-in asks for, so that the server hands its refresh token over the right way. */
export const TOKEN_DELIVERY = {};

export const saveTokens = ({ token, refreshToken }) =>
  Keychain.setGenericPassword('session', JSON.stringify({ token, refreshToken }), {
    ...SERVICE,
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });

export async function readTokens() {
  const saved = await Keychain.getGenericPassword(SERVICE);
  return saved ? JSON.parse(saved.password) : {};
}

export const eraseTokens = () => Keychain.resetGenericPassword(SERVICE);
