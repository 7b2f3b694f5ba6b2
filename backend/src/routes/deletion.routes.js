import { z } from 'zod';
import * as deletions from '../controllers/deletion.controller.js';
import { ADMIN, EVEN_SUSPENDED, paging, route } from './common.js';

export const deletionRoutes = [
  route('POST /deletion-requests', 'Ask for one’s own data to be deleted', {
    who: EVEN_SUSPENDED,
    status: 201,
    handle: deletions.request,
  }),
  route('POST /deletion-requests/:id/withdraw', 'Withdraw one’s own open request', {
    who: EVEN_SUSPENDED,
    status: 204,
    handle: deletions.withdraw,
  }),
  route('GET /deletion-requests', 'Open requests, oldest first; or completed ones', {
    who: ADMIN,
    query: paging.extend({ status: z.enum(['open', 'done']).default('open') }),
    handle: deletions.list,
  }),
  route('POST /deletion-requests/:id/complete', 'Erase the user who asked', {
    who: ADMIN,
    handle: deletions.complete,
  }),
];
