import * as z from 'zod';

import { because } from '../problems';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

/** One bare address, so that it cannot add a recipient or a header to a mail. */
function isEmail(text: string): boolean {
  return text.length <= MAX_EMAIL_LENGTH && z.regexes.html5Email.test(text) && /@.+\./.test(text);
}

export const emailSchema = z
  .string()
  .overwrite((typed) => typed.replace(/\p{Cf}/gu, ''))
  .trim()
  .toLowerCase()
  .refine(isEmail, because('emailMalformed'));

export const newPasswordSchema = z
  .string()
  .refine(
    (password) => password.length >= MIN_PASSWORD_LENGTH,
    because('passwordTooShort', { min: MIN_PASSWORD_LENGTH }),
  )
  .refine(
    (password) => password.length <= MAX_PASSWORD_LENGTH,
    because('textTooLong', { max: MAX_PASSWORD_LENGTH }),
  );

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().refine((password) => password !== '', because('textMissing')),
});
export type Credentials = z.infer<typeof signInSchema>;

export const signUpSchema = signInSchema.extend({ password: newPasswordSchema });
