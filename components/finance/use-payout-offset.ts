import { type Control, useForm, useWatch } from 'react-hook-form';

import type { Offset } from '@/domain/requests/payment';
import { computeOffset } from '@/domain/requests/payout';
import type { SubmittedRequest } from '@/domain/requests/request';
import { useOffsetCandidates } from '@/lib/api/payouts';

export interface PayoutOffset {
  /** Holds the id of the selected advance, or '' for none. */
  control: Control<{ advanceId: string }>;
  candidates: SubmittedRequest[];
  /** True while the advance that the request names is open: the server then requires an offset. */
  isRequired: boolean;
  advance: SubmittedRequest | null;
  offset: Offset | null;
  isLoading: boolean;
  hasFailed: boolean;
  reloadCandidates(): void;
}

export function usePayoutOffset(request: SubmittedRequest): PayoutOffset {
  const { data: candidates = [], isFetching, isError, refetch } = useOffsetCandidates(request);
  const namedAdvance = candidates.find(({ id }) => id === request.advanceId);
  const { control } = useForm({ values: { advanceId: namedAdvance?.id ?? '' } });
  const advanceId = useWatch({ control, name: 'advanceId' });
  const advance = candidates.find(({ id }) => id === advanceId) ?? null;
  return {
    control,
    candidates,
    isRequired: namedAdvance !== undefined,
    advance,
    offset: computeOffset(request, advance),
    isLoading: isFetching,
    hasFailed: isError,
    reloadCandidates: () => void refetch(),
  };
}
