import * as z from 'zod';

import { idSchema } from '../ids';
import { because, type Problem } from '../problems';
import { advanceReturnSchema } from './advance-return';
import { fieldsSchema } from './fields';
import { offsetSchema, paymentSchema, payoutDetailsSchema } from './payment';

const COMMENT_LENGTH = { max: 1000 };

/** The maximum number of requests in one `approveMany` or `payMany` call. */
export const MAX_BULK_SIZE = 200;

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

function createBulkSchema<Item extends z.ZodType>(itemSchema: Item): z.ZodArray<Item> {
  return z
    .array(itemSchema)
    .min(1)
    .refine(
      ({ length }) => length <= MAX_BULK_SIZE,
      because('tooManyRequests', { max: MAX_BULK_SIZE }),
    );
}

export const requestCommands = {
  submit: about.extend({ fields: fieldsSchema }),
  resubmit: seen.extend({ fields: fieldsSchema }),
  approve: seen.extend({ comment: optionalCommentSchema.optional() }),
  reject: seen.extend({ comment: commentSchema }),
  requestChanges: seen.extend({ comment: commentSchema }),
  withdraw: seen,
  pay: seen.extend({ payment: paymentSchema }),
  deleteDraft: about,
  addComment: about.extend({ comment: commentSchema }),
  sendReminder: about,
  reassignRequest: seen.extend({ approverId: idSchema, comment: commentSchema }),
  recordReturn: seen.extend({ advanceReturn: advanceReturnSchema, comment: optionalCommentSchema }),
  correctPayout: seen.extend({ details: payoutDetailsSchema, comment: optionalCommentSchema }),
  approveMany: z.strictObject({ requests: createBulkSchema(seen) }),
  payMany: z.strictObject({
    requests: createBulkSchema(
      seen.extend({ amountMinor: z.int(), offset: offsetSchema.nullable() }),
    ),
    details: payoutDetailsSchema,
  }),
};

/** Every request that is not in `failures` succeeded. */
export interface BulkResult {
  failures: { requestId: string; problems: Problem[] }[];
}

export interface RequestResults {
  approveMany: BulkResult;
  payMany: BulkResult;
}
