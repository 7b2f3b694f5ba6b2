import { accountOf } from '../services/user.service.js';
import { presentBusiness } from './business.controller.js';
import { present } from './present.js';

export const presentUser = user =>
  present(user, [
    'authId',
    'email',
    'role',
    'businessId',
    'status',
    'suspensionReason',
    'createdAt',
  ]);

export const presentDeletionRequest = request =>
  present(request, ['userId', 'status', 'requestedAt', 'completedAt']);

export async function me({ actor }) {
  const { user, business, deletionRequest } = await accountOf(actor);
  return {
    user: { ...presentUser(user), hasPassword: Boolean(user.passwordHash) },
    business: business ? presentBusiness(business) : null,
    regStatus: business?.regStatus ?? null,
    deletionRequest: deletionRequest && presentDeletionRequest(deletionRequest),
  };
}
