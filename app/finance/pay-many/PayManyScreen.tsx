import { type ReactElement, useState } from 'react';

import type { SubmittedRequest } from '@/domain/requests/request';
import { usePayoutRun } from '@/lib/api/payout-run';
import type { PayableSelection } from '@/lib/api/payouts';

import { ResultStep } from './ResultStep';
import { ReviewStep } from './ReviewStep';
import { SelectStep } from './SelectStep';

export function PayManyScreen(): ReactElement {
  const [selectedRequests, setSelectedRequests] = useState<SubmittedRequest[]>([]);
  const [payable, setPayable] = useState<PayableSelection | null>(null);
  const { run, startRun, resumeRun } = usePayoutRun();

  if (!payable) {
    return (
      <SelectStep
        selectedRequests={selectedRequests}
        onChange={setSelectedRequests}
        onContinue={setPayable}
      />
    );
  }
  if (!run)
    return <ReviewStep payable={payable} onBack={() => setPayable(null)} onPay={startRun} />;
  return <ResultStep run={run} submitters={payable.submitters} onResume={resumeRun} />;
}
