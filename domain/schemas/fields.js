import { z } from 'zod';

export const MIN_ADMIN_REASON = 10;

export const id = z.string('Choose one.').regex(/^[0-9a-f]{24}$/, 'This is not a known id.');

export const version = z.int('Send the version that you last saw.').min(0);

export const optionalText = max =>
  z.string('Enter text.').trim().max(max, `Use at most ${max} characters.`);

export const requiredText = (max, message) =>
  z.string(message).trim().min(1, message).max(max, `Use at most ${max} characters.`);

export const wholeNumber = (min, max) => {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
};

export const reason = requiredText(1000, 'Give a reason.');

export const adminReason = reason.min(
  MIN_ADMIN_REASON,
  `Give a reason of at least ${MIN_ADMIN_REASON} characters.`,
);

export const hasNoRepeats = values => new Set(values).size === values.length;

export const fileKeys = (max, noun) =>
  z
    .array(z.string().max(100), `Attach ${noun}.`)
    .max(max, `Attach at most ${max} ${noun}.`)
    .refine(hasNoRepeats, 'The same file is attached twice.');

export const versioned = z.object({ version });
export const adminDecision = versioned.extend({ reason: adminReason });

/** The first message for each field, keyed by its dotted path. */
export const fieldMessages = zodError =>
  Object.fromEntries(
    [...zodError.issues].reverse().map(issue => [issue.path.join('.') || 'body', issue.message]),
  );
