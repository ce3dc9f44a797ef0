import { createFields } from '@/dev/client/drafts';
import type { CommandInput } from '@/domain/commands';
import { addDays } from '@/domain/days';

import type { State, System } from '../system';
import {
  type Choices,
  getExpectedVersion,
  listRequests,
  selectActorId,
  selectActorIdByRole,
  selectItem,
  selectMemberId,
  selectOpenAdvance,
  selectRequest,
} from './choices';
import type { CommandGenerators, GeneratedCall } from './generator';

const comment = 'See the travel policy';

async function generateSubmitCall(
  choices: Choices,
  state: State,
  system: System,
): Promise<GeneratedCall<CommandInput<'submit'>>> {
  const activeMembers = state.members.filter(({ active }) => active);
  // Prefers members with an open advance, so that offsets are common.
  const withAdvance = activeMembers.filter(({ id }) => selectOpenAdvance(id, choices, state));
  const submitter = selectItem(
    withAdvance.length > 0 ? withAdvance : activeMembers,
    choices.actorIndex,
  );
  if (!submitter) return null;

  const { type, amountMinor } = choices;
  const advanceId = selectOpenAdvance(submitter.id, choices, state)?.id;
  const fields =
    type === 'advance'
      ? createFields({ type, amountMinor, neededBy: addDays(state.today, 7) })
      : createFields({ type, amountMinor, expenseDate: addDays(state.today, -1), advanceId });
  return { actorId: submitter.id, input: await system.createDraft(submitter.id, fields) };
}

function generateReviewCall(choices: Choices, state: State): GeneratedCall<CommandInput<'reject'>> {
  const request = selectRequest('pending', choices, state);
  if (!request) return null;
  // Includes delegates that must be refused: the submitter, and those whose absence has ended.
  const delegateIds = state.members
    .filter(({ id }) => request.currentApproverIds.includes(id))
    .flatMap(({ absence }) => absence?.delegateId ?? []);
  return {
    actorId: selectActorId([...request.currentApproverIds, ...delegateIds], choices, state),
    input: { ...getExpectedVersion(request, choices), comment },
  };
}

export const REQUEST_GENERATORS: CommandGenerators = {
  submit: { weight: 22, generateCall: generateSubmitCall },
  approve: { weight: 44, generateCall: generateReviewCall },
  reject: { weight: 3, generateCall: generateReviewCall },
  requestChanges: { weight: 12, generateCall: generateReviewCall },
  approveMany: {
    weight: 6,
    generateCall(choices, state) {
      const call = generateReviewCall(choices, state);
      const requests = listRequests('pending', choices, state).map((request) =>
        getExpectedVersion(request, choices),
      );
      return call && { actorId: call.actorId, input: { requests } };
    },
  },
  deleteDraft: {
    weight: 1,
    async generateCall(choices, state, system) {
      const call = await generateSubmitCall(choices, state, system);
      return call && { actorId: call.actorId, input: { requestId: call.input.requestId } };
    },
  },
  withdraw: {
    weight: 3,
    generateCall(choices, state) {
      const request = selectRequest('pending', choices, state);
      if (!request) return null;
      const actorId = selectActorId([request.submitterId], choices, state);
      return { actorId, input: getExpectedVersion(request, choices) };
    },
  },
  resubmit: {
    weight: 28,
    generateCall(choices, state) {
      const request = selectRequest('changes_requested', choices, state);
      if (!request) return null;
      const actorId = selectActorId([request.submitterId], choices, state);
      const fields = createFields({ ...request, amountMinor: choices.amountMinor });
      return { actorId, input: { ...getExpectedVersion(request, choices), fields } };
    },
  },
  reassignRequest: {
    weight: 5,
    generateCall(choices, state) {
      const call = generateReviewCall(choices, state);
      const actorId = selectActorIdByRole('admin', choices, state);
      const approverId = selectMemberId(state, choices.secondIndex);
      return call && { actorId, input: { ...call.input, approverId } };
    },
  },
  addComment: {
    weight: 3,
    generateCall(choices, state) {
      const call = generateReviewCall(choices, state);
      return call && { actorId: call.actorId, input: { requestId: call.input.requestId, comment } };
    },
  },
  sendReminder: {
    weight: 3,
    generateCall(choices, state) {
      const request = selectRequest('pending', choices, state);
      if (!request) return null;
      const actorId = selectActorId([request.submitterId], choices, state);
      return { actorId, input: { requestId: request.id } };
    },
  },
};
