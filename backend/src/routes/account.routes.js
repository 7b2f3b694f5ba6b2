import { z } from 'zod';
import { codeRequest, login, newPassword } from '#domain/schemas/account.js';
import { id } from '#domain/schemas/fields.js';
import { me } from '../controllers/account.controller.js';
import * as auth from '../controllers/auth.controller.js';
import { ANYONE, EVEN_SUSPENDED, route, SIGNED_IN } from './common.js';

const cookie = z.boolean().optional();

const refreshRequest = z
  .object({ refreshToken: z.string().max(200).optional(), userId: id.optional(), cookie })
  .refine(body => body.refreshToken || body.cookie, {
    path: ['refreshToken'],
    message: 'Send the refresh token.',
  });

export const accountRoutes = [
  route('POST /auth/code', 'Send a sign-in code', {
    who: ANYONE,
    signIn: true,
    body: codeRequest,
    status: 202,
    handle: auth.requestCode,
  }),
  route('POST /auth/login', 'Sign in with a code or a password', {
    who: ANYONE,
    signIn: true,
    body: login.safeExtend({ cookie }),
    handle: auth.login,
  }),
  route('POST /auth/refresh', 'Exchange a refresh token for a new pair', {
    who: ANYONE,
    body: refreshRequest,
    handle: auth.refresh,
  }),
  route('POST /auth/logout', 'End this sign-in', {
    who: EVEN_SUSPENDED,
    status: 204,
    handle: auth.logout,
  }),
  route('GET /me', 'The signed-in user and their business', { who: EVEN_SUSPENDED, handle: me }),
  route('PUT /me/password', 'Set a password', {
    who: SIGNED_IN,
    body: newPassword,
    status: 204,
    handle: auth.choosePassword,
  }),
];
