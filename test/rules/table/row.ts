import type { Firestore } from 'firebase/firestore';

import type { CommandInput, CommandName } from '@/domain/commands';

import type { ActorName } from '../support/actors';
import type { Fixture } from '../support/fixture';
import type { RequestFixture } from '../support/requests';

type Operation = 'get' | 'list' | 'create' | 'update' | 'delete';

/** An omitted operation must be denied to every actor. */
export interface CollectionRow extends Partial<Record<Operation, readonly ActorName[]>> {
  collectionId: string;
  /** Distinguishes the rows of one collection. */
  variant?: string;
  /** Returns the document to test. If it does not exist, it is created from `sampleData`. */
  getPath(fixture: RequestFixture): string | Promise<string>;
  sampleData?: object;
}

export interface CommandRow<Input = unknown> {
  allowed: readonly [ActorName, ...ActorName[]];
  /** Creates the state that the command needs, and returns an input that is valid for one run. */
  createInput(fixture: Fixture): Input | Promise<Input>;
  /** Set if the command changes the caller's membership, so that it needs a separate fixture. */
  changesMembership?: boolean;
}

export interface TableSection {
  collections: CollectionRow[];
  commands: { [Name in CommandName]?: CommandRow<CommandInput<Name>> };
}

/** `useQuery` calls one of the app's hooks as `allowed[0]`. Every actor then sends its query. */
export type QueryRow =
  | { allowed: readonly [ActorName, ...ActorName[]]; useQuery(fixture: RequestFixture): unknown }
  | {
      allowed: readonly ActorName[];
      runQuery(firestore: Firestore, fixture: RequestFixture): Promise<unknown>;
    };
