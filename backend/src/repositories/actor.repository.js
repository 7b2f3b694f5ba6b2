import { batched } from '../lib/batched.js';
import { byId, toId } from '../lib/database.js';
import { Business } from '../models/business.model.js';
import { Session } from '../models/session.model.js';
import { User } from '../models/user.model.js';

const joinOne = (Model, localField, as) => [
  { $lookup: { from: Model.collection.name, localField, foreignField: '_id', as } },
  { $unwind: { path: `$${as}`, preserveNullAndEmptyArrays: true } },
];

/**
 * Who is behind a sign-in, read afresh for every request so that a sign-out, suspension or
 * approval applies at once. Requests that arrive together share the query.
 */
export const actorOfSession = batched(async sessionIds => {
  const sessions = await Session.aggregate([
    { $match: { _id: { $in: sessionIds.map(toId) } } },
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
  ]);
  const actors = byId(sessions, 'sessionId');
  return sessionIds.map(id => actors.get(id));
});
