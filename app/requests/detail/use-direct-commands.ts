import { useRef, useState } from 'react';

import { isRefusal } from '@/domain/problems';
import { type Seen, seenOf } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import { useCommand } from '@/lib/api/commands';
import { errorText } from '@/lib/i18n/problem-text';

interface DirectCommands {
  /** Resolves to whether it went through. If not, `failure` says why. */
  send(name: 'approve' | 'withdraw', request: SubmittedRequest): Promise<boolean>;
  busy: boolean;
  failure: string | null;
  clearFailure(): void;
}

/** The commands that a button sends by itself, with no form to hold what the person saw. */
export function useDirectCommands(): DirectCommands {
  const approve = useCommand('approve');
  const withdraw = useCommand('withdraw');
  const [failure, setFailure] = useState<string | null>(null);
  // After a lost reply the request may have moved on to a stage of this same reviewer. Pressing
  // again must repeat the first press, not approve that stage too.
  const unanswered = useRef<Seen | null>(null);

  const send: DirectCommands['send'] = async (name, request) => {
    const seen = unanswered.current ?? seenOf(request);
    unanswered.current = seen;
    setFailure(null);
    try {
      await { approve, withdraw }[name].run(seen);
      unanswered.current = null;
      return true;
    } catch (error) {
      if (!isRefusal(error, 'unreachable', 'offline')) unanswered.current = null;
      setFailure(errorText(error));
      return false;
    }
  };

  return {
    send,
    busy: approve.busy || withdraw.busy,
    failure,
    clearFailure: () => setFailure(null),
  };
}
