import { auditPage } from '../repositories/audit.repository.js';
import { userPage } from '../repositories/user.repository.js';
import { reinstateUser, suspendUser } from '../services/suspension.service.js';
import { findUser } from '../services/user.service.js';
import { presentDeletionRequest, presentUser } from './account.controller.js';
import { present, presentPage } from './present.js';

const BUSINESS_FIELDS = [
  ...['type', 'name', 'contactName', 'phone', 'taxId', 'address', 'pincode'],
  ...['deliveryRadiusKm', 'regStatus'],
];
const AUDIT_FIELDS = [
  ...['actorId', 'action', 'targetType', 'targetId', 'at', 'detail'],
  ...['actorName', 'targetName', 'destinationName'],
];

export const presentUserToAdmin = user => ({
  ...presentUser(user),
  deleted: Boolean(user.deleted),
  business: user.business ? present(user.business, BUSINESS_FIELDS) : null,
});

export const list = async ({ query }) => presentPage(await userPage(query), presentUserToAdmin);

export async function show({ params }) {
  const { openOrderCount, deletionRequest, ...user } = await findUser(params.id);
  return {
    ...presentUserToAdmin(user),
    openOrderCount,
    deletionRequest: deletionRequest && presentDeletionRequest(deletionRequest),
  };
}

const showingAfter = act => async request => {
  await act(request.actor, request.params.id, request.body);
  return show(request);
};

export const suspend = showingAfter(suspendUser);
export const reinstate = showingAfter(reinstateUser);

export const listActivity = async ({ query }) =>
  presentPage(await auditPage(query), entry => present(entry, AUDIT_FIELDS));
