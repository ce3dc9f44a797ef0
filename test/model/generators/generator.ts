import type { CommandInput, CommandName } from '@/domain/commands';

import type { State, System } from '../system';
import type { Choices } from './choices';

/** Null if the state has nothing that the command applies to. */
export type GeneratedCall<Input> = { actorId: string; input: Input } | null;

export interface CommandGenerator<Input = unknown> {
  /** The relative frequency of the command in a history. */
  weight: number;
  generateCall(
    choices: Choices,
    state: State,
    system: System,
  ): GeneratedCall<Input> | Promise<GeneratedCall<Input>>;
}

export type CommandGenerators = { [Name in CommandName]?: CommandGenerator<CommandInput<Name>> };
