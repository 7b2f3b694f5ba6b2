import { z } from 'zod';
import { BUSINESS_TYPES } from '#domain/businesses.js';
import { id } from '#domain/schemas/fields.js';
import { suspension } from '#domain/schemas/user.js';
import * as users from '../controllers/user.controller.js';
import { ADMIN, paging, route, searching } from './common.js';

const userFilters = searching.extend({
  role: z.enum([...BUSINESS_TYPES, 'admin']).optional(),
  status: z.enum(['active', 'suspended']).optional(),
});

const auditFilters = paging.extend({
  actorId: id.or(z.literal('system')).optional(),
  action: z.string().max(60).optional(),
  targetId: id.optional(),
});

export const userRoutes = [
  route('GET /users', 'Find users by email, business name, phone or tax ID', {
    who: ADMIN,
    query: userFilters,
    handle: users.list,
  }),
  route('GET /users/:id', 'One user, with their business and count of open orders', {
    who: ADMIN,
    handle: users.show,
  }),
  route('POST /users/:id/suspend', 'Suspend a user', {
    who: ADMIN,
    body: suspension,
    handle: users.suspend,
  }),
  route('POST /users/:id/reinstate', 'Reinstate a suspended user', {
    who: ADMIN,
    handle: users.reinstate,
  }),
  route('GET /audit-entries', 'The activity log, newest first', {
    who: ADMIN,
    query: auditFilters,
    handle: users.listActivity,
  }),
];
