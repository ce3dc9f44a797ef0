import { t } from 'i18next';

import { type Problem, Refusal } from '@/domain/problems';

export function problemText({ reason, values }: Problem): string {
  return t(`problems.${reason}`, { ...values });
}

export function problemsIn(error: unknown): Problem[] {
  return error instanceof Refusal ? error.problems : [{ reason: 'unexpected' }];
}

/** What to tell a person about anything that was thrown. */
export function errorText(error: unknown): string {
  return problemsIn(error).map(problemText).join('\n');
}
