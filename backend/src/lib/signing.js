import { createHmac, createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';

let key;

// A token's signature is checked once, and its expiry every time.
const verified = new LRUCache({
  max: 20_000,
  memoMethod: token => jwt.verify(token, key, { algorithms: ['HS256'] }),
});

export function setSigningKey(hex) {
  key = createSecretKey(Buffer.from(hex, 'hex'));
}

/** A keyed hash, for storing what must be recognised again but never read back. */
export const digest = text => createHmac('sha256', key).update(text).digest('base64url');

/** `audience` keeps a token made for one purpose from serving another. */
export const signToken = (claims, audience, seconds) =>
  jwt.sign(claims, key, { audience, expiresIn: seconds });

export function readToken(token, audience) {
  try {
    const claims = verified.memo(token);
    return claims.aud === audience && claims.exp * 1000 > Date.now() ? claims : null;
  } catch {
    return null;
  }
}
