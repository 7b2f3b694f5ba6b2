import { z } from 'zod';
import { MAX_DISCOUNT_PCT, MAX_STOCK } from '../offers.js';
import { MAX_LINE_QTY } from '../orders.js';
import { MAX_BULK_ITEMS } from '../products.js';
import { id, version, wholeNumber } from './fields.js';

const DISCOUNT_MESSAGE = `Enter a discount from 0 to ${MAX_DISCOUNT_PCT}, with at most one decimal.`;

export const offerFields = z.object({
  discountPct: z
    .number(DISCOUNT_MESSAGE)
    .min(0, DISCOUNT_MESSAGE)
    .max(MAX_DISCOUNT_PCT, DISCOUNT_MESSAGE)
    .refine(pct => Math.round(pct * 10) / 10 === pct, DISCOUNT_MESSAGE),
  stock: wholeNumber(0, MAX_STOCK),
  minQty: wholeNumber(1, MAX_LINE_QTY).optional(),
  active: z.boolean().optional(),
});

export const newOffer = offerFields.extend({ productId: id });

export const newOffers = offerFields.extend({
  productIds: z
    .array(id)
    .min(1, 'Choose at least one product.')
    .max(MAX_BULK_ITEMS, `Choose at most ${MAX_BULK_ITEMS} products at a time.`),
});

export const offerEdit = offerFields.partial().extend({ version });

export const stockAdjustment = z.object({
  delta: wholeNumber(-MAX_STOCK, MAX_STOCK).refine(Boolean, 'Enter how many to add or remove.'),
});
