import { addDays } from '@/domain/days';
import type { Offset, PayoutDetails } from '@/domain/requests/payment';
import { computeOffset } from '@/domain/requests/payout';
import type { SubmittedRequest } from '@/domain/requests/request';

import type { State } from '../system';
import {
  type Choices,
  getExpectedVersion,
  listRequests,
  selectActorIdByRole,
  selectItem,
  selectOpenAdvance,
  selectRequest,
} from './choices';
import type { CommandGenerators } from './generator';

function generateDetails({ dayCount }: Choices, { today }: State): PayoutDetails {
  return { paidOn: addDays(today, -dayCount), method: 'cash', reference: '' };
}

/** With `isEdgeCase`, offsets the full amount even if it exceeds the open balance. */
function generateOffset(request: SubmittedRequest, choices: Choices, state: State): Offset | null {
  const advance = selectOpenAdvance(request.submitterId, choices, state);
  if (!advance) return null;
  if (choices.isEdgeCase) return { advanceId: advance.id, amountMinor: request.amountMinor };
  return computeOffset(request, advance);
}

export const PAYOUT_GENERATORS: CommandGenerators = {
  pay: {
    weight: 30,
    generateCall(choices, state) {
      const request = selectRequest('approved', choices, state);
      if (!request) return null;
      const usesRandomAmount = choices.secondIndex % 4 === 3;
      const payment = {
        ...generateDetails(choices, state),
        amountMinor: usesRandomAmount ? choices.amountMinor : request.amountMinor,
        offset: generateOffset(request, choices, state),
      };
      const actorId = selectActorIdByRole('finance', choices, state);
      return { actorId, input: { ...getExpectedVersion(request, choices), payment } };
    },
  },
  payMany: {
    weight: 6,
    generateCall(choices, state) {
      // Each offset ignores the others, so together they can exceed an advance's balance.
      const requests = listRequests('approved', choices, state).map((request) => ({
        ...getExpectedVersion(request, choices),
        amountMinor: request.amountMinor,
        offset: generateOffset(request, choices, state),
      }));
      if (requests.length === 0) return null;
      const actorId = selectActorIdByRole('finance', choices, state);
      return { actorId, input: { requests, details: generateDetails(choices, state) } };
    },
  },
  recordReturn: {
    weight: 5,
    generateCall(choices, state) {
      const advances = listRequests('paid', choices, state).filter(
        ({ type }) => type === 'advance',
      );
      const advance = selectItem(advances, choices.targetIndex);
      if (!advance) return null;
      const returnedOn = addDays(state.today, -choices.dayCount);
      const advanceReturn = { amountMinor: choices.amountMinor, returnedOn };
      return {
        actorId: selectActorIdByRole('finance', choices, state),
        input: { ...getExpectedVersion(advance, choices), advanceReturn, comment: '' },
      };
    },
  },
  exportCsvPage: {
    weight: 1,
    generateCall: (choices, state) => ({
      actorId: selectActorIdByRole('finance', choices, state),
      input: { source: { kind: 'log-events', startsAt: 0, endsAt: state.now }, cursor: null },
    }),
  },
  correctPayout: {
    weight: 3,
    generateCall(choices, state) {
      const request = selectRequest('paid', choices, state);
      if (!request) return null;
      const details = generateDetails(choices, state);
      return {
        actorId: selectActorIdByRole('finance', choices, state),
        input: { ...getExpectedVersion(request, choices), details, comment: '' },
      };
    },
  },
};
