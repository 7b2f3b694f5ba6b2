import { z } from 'zod';
import { MAX_IMAGES } from '../files.js';
import { formatRupees } from '../money.js';
import { MAX_BULK_ITEMS, MAX_MRP_PAISE, PRODUCT_ACTIONS } from '../products.js';
import { adminReason, fileKeys, id, optionalText, requiredText, version } from './fields.js';

const MRP_MESSAGE = `Enter an MRP above zero and up to ${formatRupees(MAX_MRP_PAISE)}.`;

export const newProduct = z.object({
  name: requiredText(200, 'Enter the product’s name.'),
  categoryId: id.nullish(),
  description: optionalText(10_000).optional(),
  unit: optionalText(80).optional(),
  sku: optionalText(64).optional(),
  mrpPaise: z.int(MRP_MESSAGE).min(1, MRP_MESSAGE).max(MAX_MRP_PAISE, MRP_MESSAGE).nullish(),
  images: fileKeys(MAX_IMAGES, 'images').optional(),
});

/** With `submit`, a draft or a rejected product goes for review in the same step. */
export const productSave = newProduct.extend({ submit: z.boolean().optional() });

export const productEdit = productSave.partial().extend({ version });

export const bulkProductAction = z
  .object({
    action: z.enum(Object.keys(PRODUCT_ACTIONS)),
    items: z
      .array(z.object({ id, version }))
      .min(1, 'Choose at least one product.')
      .max(MAX_BULK_ITEMS, `Choose at most ${MAX_BULK_ITEMS} products at a time.`),
    reason: adminReason.optional(),
  })
  .refine(body => body.reason || !PRODUCT_ACTIONS[body.action]?.needsReason, {
    path: ['reason'],
    message: 'Give a reason.',
  });
