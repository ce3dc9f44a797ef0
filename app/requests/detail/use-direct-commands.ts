import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isRefusal } from '@/domain/problems';
import { type Seen, seenOf } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import { useCommand } from '@/lib/api/commands';
import { errorText } from '@/lib/i18n/problem-text';
import { confirm } from '@/lib/stores/confirm';
import { toast } from '@/lib/stores/toast';

interface CommandButton {
  busy: boolean;
  onPress(): void;
}

export interface DirectCommands {
  approval: CommandButton;
  withdrawal: CommandButton;
  reminder: CommandButton;
  /** The error of the last command, or null if it succeeded. */
  errorMessage: string | null;
  clearError(): void;
}

/** The commands that a button sends without opening a form. */
export function useDirectCommands(
  request: SubmittedRequest,
  onApproved: () => void,
): DirectCommands {
  const { t } = useTranslation();
  const approveCommand = useCommand('approve');
  const withdrawCommand = useCommand('withdraw');
  const reminderCommand = useCommand('sendReminder');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // After a lost response, `request` may be at a later stage with the same approver. A retry must
  // resend the first input, or it would approve that stage too.
  const unconfirmedApproval = useRef<Seen | null>(null);
  const { id: requestId, reference } = request;

  async function approveRequest(): Promise<void> {
    const input = unconfirmedApproval.current ?? seenOf(request);
    unconfirmedApproval.current = input;
    await approveCommand.run(input).catch((error: unknown) => {
      if (!isRefusal(error, 'unreachable', 'offline')) unconfirmedApproval.current = null;
      throw error;
    });
    unconfirmedApproval.current = null;
    toast(t('requests.review.approve.done', { reference }));
    onApproved();
  }

  async function withdrawRequest(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('requests.withdraw.title'),
      message: t('requests.withdraw.message'),
      action: t('requests.withdraw.action'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await withdrawCommand.run(seenOf(request));
    toast(t('requests.withdraw.done', { reference }));
  }

  async function sendReminder(): Promise<void> {
    await reminderCommand.run({ requestId });
    toast(t('requests.reminder.done'));
  }

  function runAction(action: () => Promise<void>): void {
    setErrorMessage(null);
    action().catch((error: unknown) => setErrorMessage(errorText(error)));
  }

  return {
    approval: { busy: approveCommand.busy, onPress: () => runAction(approveRequest) },
    withdrawal: { busy: withdrawCommand.busy, onPress: () => runAction(withdrawRequest) },
    reminder: { busy: reminderCommand.busy, onPress: () => runAction(sendReminder) },
    errorMessage,
    clearError: () => setErrorMessage(null),
  };
}
