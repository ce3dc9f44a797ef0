import { onlineManager } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { type Problem, refuse } from '@/domain/problems';
import {
  createPayManyInput,
  type PlannedPayout,
  splitIntoPayoutBatches,
} from '@/domain/reports/payout-plan';
import type { BulkResult } from '@/domain/requests/commands';
import type { PayoutDetails } from '@/domain/requests/payment';

import { useCommand } from './commands';

export interface PayoutResult extends PlannedPayout {
  /** `unconfirmed` means that the payout was not sent yet, or that its response was lost. */
  status: 'paid' | 'failed' | 'unconfirmed';
  problems: Problem[];
}

export interface PayoutRun {
  details: PayoutDetails;
  results: PayoutResult[];
  /** The reason why the run stopped early, or null. */
  error: unknown;
}

interface RunState {
  details: PayoutDetails;
  confirmedResults: PayoutResult[];
  remainingBatches: PlannedPayout[][];
  error: unknown;
}

interface PayoutRunner {
  /** Null until `startRun` is called. */
  run: PayoutRun | null;
  /** Throws an `offline` refusal instead of starting without a connection. */
  startRun(payouts: PlannedPayout[], details: PayoutDetails): void;
  resumeRun(): void;
}

/**
 * Sends `payMany` batches one at a time until one fails or the component unmounts. A resumed batch
 * has the same input, so `useCommand` reuses its operation id and the server skips what it has paid.
 */
export function usePayoutRun(): PayoutRunner {
  const payMany = useCommand('payMany');
  const [state, setState] = useState<RunState | null>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function sendRemainingBatches(current: RunState): Promise<void> {
    setState(current);
    const [batch, ...remainingBatches] = current.remainingBatches;
    if (!batch || !isMounted.current) return;
    try {
      const response = await payMany.run(createPayManyInput(batch, current.details));
      const confirmedResults = [...current.confirmedResults, ...listBatchResults(batch, response)];
      await sendRemainingBatches({ ...current, confirmedResults, remainingBatches });
    } catch (error) {
      setState({ ...current, error });
    }
  }

  function startRun(payouts: PlannedPayout[], details: PayoutDetails): void {
    if (!onlineManager.isOnline()) refuse('offline');
    const remainingBatches = splitIntoPayoutBatches(payouts);
    void sendRemainingBatches({ details, confirmedResults: [], remainingBatches, error: null });
  }

  function resumeRun(): void {
    if (state?.error) void sendRemainingBatches({ ...state, error: null });
  }

  return { run: state && createRun(state), startRun, resumeRun };
}

function listBatchResults(batch: PlannedPayout[], { failures }: BulkResult): PayoutResult[] {
  return batch.map((payout) => {
    const failure = failures.find(({ requestId }) => requestId === payout.request.id);
    return { ...payout, status: failure ? 'failed' : 'paid', problems: failure?.problems ?? [] };
  });
}

function createRun({ details, confirmedResults, remainingBatches, error }: RunState): PayoutRun {
  const unconfirmedResults = remainingBatches
    .flat()
    .map((payout): PayoutResult => ({ ...payout, status: 'unconfirmed', problems: [] }));
  return { details, error, results: [...confirmedResults, ...unconfirmedResults] };
}
