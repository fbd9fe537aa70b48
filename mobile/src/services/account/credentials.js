import { z } from 'zod';

/** NIST SP 800-63B's minimum. Firebase's own is 6. */
export const MIN_PASSWORD_LENGTH = 8;
/** Firebase Authentication's maximum. */
const MAX_PASSWORD_LENGTH = 4096;
/** RFC 5321's maximum. */
const MAX_EMAIL_LENGTH = 254;
// zod's default pattern refuses internationalized addresses.
const EMAIL_PATTERN = /^[^\s@,]+@[^\s@,.]+(\.[^\s@,.]+)+$/;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email({ pattern: EMAIL_PATTERN }));

const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH);

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema.min(1) });
export const signUpSchema = z.object({ email: emailSchema, password: passwordSchema.min(MIN_PASSWORD_LENGTH) });
export const resetPasswordSchema = z.object({ email: emailSchema });
