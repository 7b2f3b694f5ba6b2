import { REFRESH_TOKEN_MS, refreshSession, signOut } from '../services/session.service.js';
import {
  sendSignInCode,
  setPassword,
  signInWithCode,
  signInWithPassword,
} from '../services/sign-in.service.js';

// Cookies ignore ports, so servers side by side on one host would otherwise share one.
const cookieName = req => `salonsetu_refresh_${req.host?.split(':').at(-1).replace(/\W/g, '')}`;

const cookieOptions = req => ({
  httpOnly: true,
  sameSite: 'strict',
  secure: req.secure,
  path: '/auth',
});

/** A browser asks for `cookie`, so that no script ever holds its refresh token. */
function handOver(tokens, { body, req, res }) {
  if (!body.cookie) return tokens;
  res.cookie(cookieName(req), tokens.refreshToken, {
    ...cookieOptions(req),
    maxAge: REFRESH_TOKEN_MS,
  });
  return { token: tokens.token, userId: tokens.userId };
}

export const requestCode = ({ body }) => sendSignInCode(body.email);

export async function login(request) {
  const { email, code, password } = request.body;
  const tokens = await (code ? signInWithCode(email, code) : signInWithPassword(email, password));
  return handOver(tokens, request);
}

export async function refresh(request) {
  const { body, req } = request;
  const refreshToken = body.cookie ? req.cookies[cookieName(req)] : body.refreshToken;
  return handOver(await refreshSession(String(refreshToken), body.userId), request);
}

export async function logout({ actor, req, res }) {
  await signOut(actor);
  res.clearCookie(cookieName(req), cookieOptions(req));
}

export const choosePassword = ({ actor, body }) => setPassword(actor, body.password);
