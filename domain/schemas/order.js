import { z } from 'zod';
import { MAX_LINE_QTY, MAX_ORDER_LINES } from '../orders.js';
import { hasNoRepeats, id, optionalText, reason, versioned, wholeNumber } from './fields.js';

const linesOf = line =>
  z
    .array(line, 'Add at least one product.')
    .max(MAX_ORDER_LINES, `An order holds at most ${MAX_ORDER_LINES} products.`)
    .refine(
      lines => hasNoRepeats(lines.map(({ offerId }) => offerId)),
      'The same product is listed twice.',
    );

const line = z.object({
  offerId: id,
  qty: wholeNumber(1, MAX_LINE_QTY),
  unitPricePaise: z.int('Send the unit price that you saw.').min(0),
});

export const note = optionalText(1000);

export const wantedLines = linesOf(line.omit({ unitPricePaise: true }));

export const newOrder = z.object({
  wholesalerId: id,
  note: note.nullish(),
  lines: linesOf(line).min(1, 'Add at least one product.'),
});

export const orderEdit = versioned.extend({
  note: note.nullish(),
  lines: linesOf(line.partial({ unitPricePaise: true }))
    .min(1, 'Keep at least one product, or cancel the order.')
    .optional(),
});

export const withReason = versioned.extend({ reason });

/** A suggested quantity of 0 means "leave this one out". */
export const editRequest = withReason.extend({
  lines: linesOf(z.object({ offerId: id, qty: wholeNumber(0, MAX_LINE_QTY) })).default([]),
});

export const cancellation = versioned.extend({ reason: reason.optional() });
