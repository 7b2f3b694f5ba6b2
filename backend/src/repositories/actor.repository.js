import { batched } from '../lib/batched.js';
import { byId, toId } from '../lib/database.js';
import { Business } from '../models/business.model.js';
import { Meta } from '../models/meta.model.js';
import { Session } from '../models/session.model.js';
import { User } from '../models/user.model.js';
import { joinOne } from './join.js';
import { noteMarketRevision } from './market.repository.js';

const AS_ACTORS = [
  ...joinOne(User, 'userId', 'user'),
  ...joinOne(Business, 'user.businessId', 'business'),
  {
    $project: {
      _id: 0,
      sessionId: '$_id',
      id: '$userId',
      role: '$user.role',
      status: '$user.status',
      business: { _id: 1, regStatus: 1, lat: 1, lng: 1 },
    },
  },
];

const THEN_MARKET_REVISION = {
  $unionWith: { coll: Meta.collection.name, pipeline: [{ $match: { _id: 'marketRevision' } }] },
};

/**
 * Who is behind a sign-in, read afresh for every request so that a sign-out, suspension or
 * approval applies at once. Requests that arrive together share the query, and the market's
 * revision rides along to save a round trip.
 */
export const actorOfSession = batched(async sessionIds => {
  const rows = await Session.aggregate([
    { $match: { _id: { $in: sessionIds.map(toId) } } },
    ...AS_ACTORS,
    THEN_MARKET_REVISION,
  ]);
  noteMarketRevision(rows.find(row => !row.sessionId).value);
  const actors = byId(rows, 'sessionId');
  return sessionIds.map(id => actors.get(id));
});
