import * as z from 'zod';

import { idSchema } from '../ids';
import { because } from '../problems';
import { fieldsSchema } from './fields';
import { paymentSchema } from './payout';

const COMMENT_LENGTH = { max: 1000 };

export const optionalCommentSchema = z
  .string()
  .trim()
  .refine((text) => [...text].length <= COMMENT_LENGTH.max, because('textTooLong', COMMENT_LENGTH));

export const commentSchema = optionalCommentSchema.refine(
  (text) => text !== '',
  because('commentMissing'),
);

const about = z.strictObject({ requestId: idSchema });
const seen = about.extend({ stageIndex: z.int().nonnegative(), revision: z.int().nonnegative() });

export const requestCommands = {
  submit: about.extend({ fields: fieldsSchema }),
  resubmit: seen.extend({ fields: fieldsSchema }),
  approve: seen.extend({ comment: optionalCommentSchema.optional() }),
  reject: seen.extend({ comment: commentSchema }),
  requestChanges: seen.extend({ comment: commentSchema }),
  withdraw: seen,
  pay: seen.extend({ payment: paymentSchema }),
  deleteDraft: about,
};
