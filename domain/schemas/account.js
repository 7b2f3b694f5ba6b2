import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 10;

const EMAIL_MESSAGE = 'Enter an email address, such as name@example.com.';

export const email = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

export const code = z
  .string('Enter the code from the email.')
  .overwrite(text => text.replace(/[\s-]/g, ''))
  .min(1, 'Enter the code from the email.')
  .max(20, 'Enter only the code from the email.');

export const password = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(200, 'Use at most 200 characters.');

export const codeRequest = z.object({ email });

export const login = z
  .object({ email, code: code.optional(), password: password.optional() })
  .refine(body => body.code || body.password, {
    path: ['code'],
    message: 'Enter the code from the email, or your password.',
  });

export const newPassword = z.object({
  password: password.min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
});
