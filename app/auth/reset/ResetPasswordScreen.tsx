import { type ReactElement, useState } from 'react';

import { RESET_CODE_LIFETIME_MS } from '@/domain/accounts/reset';
import { useResetProgress } from '@/lib/stores/reset';

import { EmailStep } from './EmailStep';
import { CodeStep } from './CodeStep';

export function ResetPasswordScreen(): ReactElement {
  const { email, sentAt } = useResetProgress();
  // Compares with `openedAt`, so that a code expiring later does not unmount `CodeStep`.
  const [openedAt] = useState(Date.now);
  return sentAt && sentAt > openedAt - RESET_CODE_LIFETIME_MS ? (
    <CodeStep email={email} sentAt={sentAt} />
  ) : (
    <EmailStep email={email} />
  );
}
