import {
  completeDeletion,
  listDeletionRequests,
  requestDeletion,
  withdrawDeletion,
} from '../services/deletion.service.js';
import { presentDeletionRequest } from './account.controller.js';
import { presentPage } from './present.js';
import { presentUserToAdmin } from './user.controller.js';

export const request = async ({ actor }) => presentDeletionRequest(await requestDeletion(actor));

export const withdraw = ({ actor, params }) => withdrawDeletion(actor, params.id);

export const list = async ({ query }) =>
  presentPage(await listDeletionRequests(query), item => ({
    ...presentDeletionRequest(item),
    user: presentUserToAdmin(item.user),
  }));

export const complete = async ({ actor, params }) =>
  presentDeletionRequest(await completeDeletion(actor, params.id));
