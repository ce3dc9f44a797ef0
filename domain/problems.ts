import type * as z from 'zod';

import type { AccountReason } from './accounts/reasons';
import type { FileReason } from './files/reasons';
import type { InviteReason } from './invites/reasons';
import type { AmountReason } from './money';
import type { OrganizationReason } from './organization/reasons';
import type { RequestReason } from './requests/reasons';

export type GeneralReason =
  | 'invalidInput'
  | 'textMissing'
  | 'textTooLong'
  | 'signedOut'
  | 'notMember'
  | 'deactivated'
  | 'notAllowed'
  | 'notFound'
  | 'tooManyAttempts'
  | 'offline'
  | 'unreachable'
  | 'unexpected';

export type Reason =
  | GeneralReason
  | AmountReason
  | RequestReason
  | OrganizationReason
  | AccountReason
  | InviteReason
  | FileReason;

/** Why something was refused. The app turns it into words; `field` puts them beside an input. */
export interface Problem {
  reason: Reason;
  field?: string;
  values?: Record<string, string | number>;
}

/** An expected "no", thrown by rules on the device and on the server alike. */
export class Refusal extends Error {
  readonly problems: Problem[];

  constructor(problems: Problem[]) {
    super(problems.map(({ reason }) => reason).join(', '));
    this.name = 'Refusal';
    this.problems = problems;
  }
}

export function refuse(reason: Reason, detail?: Omit<Problem, 'reason'>): never {
  throw new Refusal([{ reason, ...detail }]);
}

export function refuseIfAny(problems: Problem[]): void {
  if (problems.length > 0) throw new Refusal(problems);
}

export function isRefusal(error: unknown, ...reasons: Reason[]): boolean {
  return error instanceof Refusal && error.problems.some(({ reason }) => reasons.includes(reason));
}

/** Gives a zod refinement its reason: `.refine(isLongEnough, because('passwordTooShort'))`. */
export function because(reason: Reason, values?: Problem['values']): { params: Problem } {
  return { params: { reason, ...(values && { values }) } };
}

export function problemOf(issue: z.core.$ZodIssue | z.core.$ZodRawIssue): Problem {
  const stated = issue.code === 'custom' ? (issue.params as Problem | undefined) : undefined;
  const field = issue.path?.join('.');
  return { reason: 'invalidInput', ...stated, ...(field && { field }) };
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new Refusal(parsed.error.issues.slice(0, 20).map(problemOf));
  return parsed.data;
}

/** Lets a form's schema report the problems that a rule found, each at its field. */
export function reportProblems(context: z.RefinementCtx, problems: Problem[]): void {
  for (const problem of problems) {
    context.addIssue({ code: 'custom', path: problem.field?.split('.') ?? [], params: problem });
  }
}
