import * as z from 'zod';

import { MINUTE_MS } from '../days';
import { toAsciiNumerals } from '../numerals';
import { because } from '../problems';
import { emailSchema, newPasswordSchema } from './credentials';

export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_MINUTES = 10;
export const RESET_CODE_LIFETIME_MS = RESET_CODE_MINUTES * MINUTE_MS;
export const MAX_RESET_ATTEMPTS = 5;
export const RESEND_INTERVAL_MS = MINUTE_MS;
export const MAX_RESET_CODES_PER_DAY = 10;

/** Strips non-digits, because a pasted code may include whitespace or surrounding text. */
const resetCodeSchema = z
  .string()
  .overwrite((input) => toAsciiNumerals(input).replace(/\D/g, ''))
  .refine(
    (code) => code.length === RESET_CODE_LENGTH,
    because('resetCodeMalformed', { length: RESET_CODE_LENGTH }),
  );

export const resetRequestSchema = z.strictObject({ email: emailSchema });

export const resetSchema = resetRequestSchema.extend({
  code: resetCodeSchema,
  newPassword: newPasswordSchema,
});
export type ResetInput = z.infer<typeof resetSchema>;
