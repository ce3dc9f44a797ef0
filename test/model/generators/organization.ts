import { addDays } from '@/domain/days';
import { isReviewer } from '@/domain/organization/member';
import type { StageRule } from '@/domain/organization/workflow';

import type { State } from '../system';
import {
  type Choices,
  selectActorId,
  selectActorIdByRole,
  selectItem,
  selectMemberId,
} from './choices';
import type { CommandGenerator, CommandGenerators } from './generator';

export function createAdminGenerator<Input>(
  weight: number,
  generateInput: (choices: Choices, state: State) => Input,
): CommandGenerator<Input> {
  return {
    weight,
    generateCall: (choices, state) => ({
      actorId: selectActorIdByRole('admin', choices, state),
      input: generateInput(choices, state),
    }),
  };
}

function generateStages({ stages }: Choices, state: State): StageRule[] {
  return stages.map(({ approverIndexes, minAmountMinor }, stageIndex) => ({
    name: `Stage ${stageIndex + 1}`,
    approverMode: approverIndexes.length > 0 ? 'members' : 'manager',
    approverIds: approverIndexes.map((index) => selectMemberId(state, index)),
    minAmountMinor,
  }));
}

export const ORGANIZATION_GENERATORS: CommandGenerators = {
  renameOrganization: createAdminGenerator(1, () => ({ name: 'Acme Holdings' })),
  saveCategory: createAdminGenerator(1, ({ amountMinor, isEdgeCase }) => ({
    id: 'travel',
    name: 'Travel',
    ledgerCode: '',
    limitMinor: amountMinor,
    archived: isEdgeCase,
  })),
  saveWorkflow: createAdminGenerator(3, (choices, state) => ({
    requestType: choices.type,
    version: state.workflows.filter(({ requestType }) => requestType === choices.type).length,
    stages: generateStages(choices, state),
  })),
  setRoles: createAdminGenerator(4, ({ targetIndex, roles }, state) => ({
    memberId: selectMemberId(state, targetIndex),
    roles,
  })),
  setManager: createAdminGenerator(2, ({ targetIndex, secondIndex, isEdgeCase }, state) => ({
    memberId: selectMemberId(state, targetIndex),
    managerId: isEdgeCase ? null : selectMemberId(state, secondIndex),
  })),
  setActive: createAdminGenerator(3, ({ targetIndex }, state) => ({
    memberId: selectMemberId(state, targetIndex),
    active: !selectItem(state.members, targetIndex)?.active,
  })),
  setAbsence: {
    weight: 6,
    generateCall(choices, state) {
      const reviewers = state.members.filter(isReviewer);
      const member = selectItem(reviewers, choices.targetIndex);
      const delegate = selectItem(reviewers, choices.secondIndex);
      if (!member || !delegate) return null;
      const absence = { delegateId: delegate.id, until: addDays(state.today, choices.dayCount) };
      return {
        actorId: selectActorId([member.id], choices, state),
        input: { memberId: member.id, absence: choices.isEdgeCase ? null : absence },
      };
    },
  },
};
