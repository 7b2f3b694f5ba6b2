import { Refusal } from '../lib/errors.js';
import { actorOfLink, actorOfToken } from '../services/session.service.js';

/** Who may call a route, besides a list of roles. A business's role counts once it is approved. */
export const ANYONE = 'anyone';
export const SIGNED_IN = 'signed in';
export const EVEN_SUSPENDED = 'signed in, even if suspended';

export function requireAccess(actor, who) {
  if (who === EVEN_SUSPENDED) return actor;
  if (actor.status === 'suspended') throw new Refusal('suspended', 'This account is suspended.');
  if (who === SIGNED_IN) return actor;

  const mayYetQualify = actor.role ? who.includes(actor.role) : who.some(role => role !== 'admin');
  if (!mayYetQualify) throw new Refusal('forbidden', 'Your role cannot do this.');
  if (actor.role !== 'admin' && actor.business?.regStatus !== 'approved') {
    throw new Refusal('not_approved', 'Your business has not been approved yet.');
  }
  return actor;
}

/** Only a download may be opened by a signed link in place of the header. */
export async function signedInActor(req, who, { download } = {}) {
  const { link } = download ? req.query : {};
  const actor = await (typeof link === 'string'
    ? actorOfLink(link, req.path)
    : actorOfToken(req.get('authorization')?.replace(/^Bearer /i, '')));
  return requireAccess(actor, who);
}

export const guard = route => async (req, res, next) => {
  req.actor = await signedInActor(req, route.who, route);
  next();
};
