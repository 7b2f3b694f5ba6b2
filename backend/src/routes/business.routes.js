import { z } from 'zod';
import { BUSINESS_TYPES, REG_STATUSES } from '#domain/businesses.js';
import { businessEdit, newBusiness } from '#domain/schemas/business.js';
import { adminDecision, versioned } from '#domain/schemas/fields.js';
import * as businesses from '../controllers/business.controller.js';
import { ADMIN, route, searching, SIGNED_IN } from './common.js';

const filters = searching.extend({
  regStatus: z.enum(REG_STATUSES).optional(),
  type: z.enum(BUSINESS_TYPES).optional(),
});

export const businessRoutes = [
  route('GET /geo/pincode/:pin', 'The centre of a pincode', {
    who: SIGNED_IN,
    handle: businesses.locatePincode,
  }),
  route('POST /businesses', 'Register a business', {
    who: SIGNED_IN,
    body: newBusiness,
    status: 201,
    handle: businesses.register,
  }),
  route('GET /businesses', 'List businesses; pending ones come oldest first', {
    who: ADMIN,
    query: filters,
    handle: businesses.list,
  }),
  route('GET /businesses/:id', 'One business, for its owner or an admin', {
    who: SIGNED_IN,
    handle: businesses.show,
  }),
  route('PATCH /businesses/:id', 'Edit a business; an admin may only correct its location', {
    who: SIGNED_IN,
    body: businessEdit,
    handle: businesses.edit,
  }),
  route('POST /businesses/:id/submit', 'Submit a rejected application again', {
    who: SIGNED_IN,
    body: versioned,
    handle: businesses.submit,
  }),
  route('POST /businesses/:id/approve', 'Approve an application or revision', {
    who: ADMIN,
    body: versioned,
    handle: businesses.approve,
  }),
  route('POST /businesses/:id/reject', 'Reject an application or revision', {
    who: ADMIN,
    body: adminDecision,
    handle: businesses.reject,
  }),
];
