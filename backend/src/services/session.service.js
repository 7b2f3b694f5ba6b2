import { randomBytes } from 'node:crypto';
import { Refusal } from '../lib/errors.js';
import { disconnectOnCommit, rooms } from '../lib/realtime.js';
import { digest, readToken, signToken } from '../lib/signing.js';
import { DAY_MS, fromNow } from '../lib/time.js';
import { insertOnCommit, inTransaction } from '../lib/transaction.js';
import { RefreshToken, Session } from '../models/session.model.js';
import { User } from '../models/user.model.js';
import { actorOfSession } from '../repositories/actor.repository.js';

const TOKEN_SECONDS = 15 * 60;
const LINK_SECONDS = 5 * 60;
export const REFRESH_TOKEN_MS = 30 * DAY_MS;

const signedOut = details => new Refusal('unauthenticated', 'Sign in to continue.', { details });

function issueTokens({ _id: sessionId, userId }, generation) {
  const refreshToken = randomBytes(32).toString('base64url');
  const expiresAt = fromNow(REFRESH_TOKEN_MS);
  insertOnCommit(RefreshToken, { _id: digest(refreshToken), sessionId, generation, expiresAt });
  return { token: signToken({ sid: sessionId }, 'api', TOKEN_SECONDS), refreshToken, userId };
}

export async function startSession(userId, { byCode }) {
  const byCodeAt = byCode ? new Date() : null;
  const session = await Session.create({ userId, byCodeAt, expiresAt: fromNow(REFRESH_TOKEN_MS) });
  return issueTokens(session, 0);
}

/** Ends the matching sign-ins with their tokens, links and sockets. Call it in a transaction. */
export async function endSessions(filter) {
  const ids = await Session.distinct('_id', filter);
  if (ids.length === 0) return;
  await Session.deleteMany({ _id: { $in: ids } });
  await RefreshToken.deleteMany({ sessionId: { $in: ids } });
  disconnectOnCommit(ids.map(rooms.session));
}

export const signOut = actor => inTransaction(() => endSessions({ _id: actor.sessionId }));

export async function refreshSession(refreshToken, userId) {
  const tokens = await inTransaction(async () => {
    const used = await RefreshToken.findById(digest(refreshToken)).lean();
    if (!used || used.expiresAt < new Date()) return null;
    const { sessionId, generation } = used;
    // Replies get lost, so a token works until a later one has been used. After that it was stolen.
    const session = await Session.findOneAndUpdate(
      { _id: sessionId, generation: { $lte: generation } },
      { generation, expiresAt: fromNow(REFRESH_TOKEN_MS) },
    );
    return session ? issueTokens(session, generation + 1) : endSessions({ _id: sessionId });
  });
  if (tokens) return tokens;
  // A deleted account's sign-ins are gone, so its device says whose it is, to learn to erase itself.
  const isDeleted = userId && (await User.exists({ _id: userId, deleted: true }));
  throw signedOut(isDeleted ? [{ id: userId, deleted: true }] : undefined);
}

async function actorOf(claims) {
  const actor = claims && (await actorOfSession(claims.sid));
  if (!actor) throw signedOut();
  return { ...actor, signedInUntil: claims.exp * 1000 };
}

export const actorOfToken = token => actorOf(readToken(token, 'api'));

export const actorOfLink = (token, path) => actorOf(readToken(token, `link ${path}`));

/** Stands in for the sign-in on one path, where a header cannot be sent. */
export const linkToken = (actor, path) =>
  signToken({ sid: actor.sessionId }, `link ${path}`, LINK_SECONDS);
