import { z } from 'zod';
import { id } from './fields.js';
import { offerFields } from './offer.js';

/** `columns` maps a field to its column's header, or to null to leave it unread. */
export const importChoices = z.object({
  sheet: z.string().max(200).optional(),
  columns: z
    .record(z.string(), z.string().nullable(), 'Send an object of fields and their headers.')
    .optional(),
  categoryId: id.nullish(),
  discountPct: offerFields.shape.discountPct.nullish(),
});

/** A null `productId` forgets an earlier pick. */
export const importEdit = importChoices.extend({
  match: z.object({ line: z.int().min(1), productId: id.nullable() }).optional(),
});

export const importConsent = z.object({
  skipErrors: z.boolean().default(false),
  submit: z.boolean().default(false),
});

const day = z.iso.date('Give a date as 2027-01-31.').optional();

export const exportRange = z
  .object({ from: day, to: day })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    message: 'The last day cannot be before the first.',
  });
