import fc from 'fast-check';

import type { CommandName } from '@/domain/commands';
import { REQUEST_TYPES } from '@/domain/requests/request';

import type { Command, State, System } from '../system';
import { ACCOUNT_GENERATORS } from './accounts';
import { type Choices, choicesArbitrary } from './choices';
import type { CommandGenerators } from './generator';
import { ORGANIZATION_GENERATORS } from './organization';
import { PAYOUT_GENERATORS } from './payouts';
import { REQUEST_GENERATORS } from './requests';

const GENERATORS: CommandGenerators = {
  ...REQUEST_GENERATORS,
  ...PAYOUT_GENERATORS,
  ...ORGANIZATION_GENERATORS,
  ...ACCOUNT_GENERATORS,
};

export interface HistoryStep {
  name: CommandName;
  choices: Choices;
}

const nameArbitrary = fc.oneof(
  ...Object.entries(GENERATORS).map(([name, { weight }]) => ({
    weight,
    arbitrary: fc.constant(name as CommandName),
  })),
);

/** Every history first saves both workflows, so that its requests have random stages. */
export function createHistoryArbitrary(maxStepCount: number): fc.Arbitrary<HistoryStep[]> {
  const workflowSteps = REQUEST_TYPES.map((type) =>
    choicesArbitrary.map((choices): HistoryStep => ({
      name: 'saveWorkflow',
      choices: { ...choices, type },
    })),
  );
  const randomSteps = fc.array(fc.record({ name: nameArbitrary, choices: choicesArbitrary }), {
    maxLength: maxStepCount,
    size: 'max',
  });
  return fc.noBias(fc.tuple(fc.tuple(...workflowSteps), randomSteps).map((steps) => steps.flat()));
}

/** Returns null if `state` has nothing that the step's command applies to. */
export async function generateCommand(
  { name, choices }: HistoryStep,
  state: State,
  system: System,
): Promise<Command | null> {
  const call = await GENERATORS[name]?.generateCall(choices, state, system);
  return call ? ({ name, ...call } as Command) : null;
}
