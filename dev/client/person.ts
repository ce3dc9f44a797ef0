import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  initializeAuth,
  inMemoryPersistence,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import type { Auth } from 'firebase/auth';
import { collection, doc, getDoc, getDocs, getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, httpsCallableFromURL, type FunctionsError } from 'firebase/functions';
import type { CommandInput, CommandName, CommandResult, Envelope } from '@/domain/commands';
import { fromStored } from '@/domain/instants';
import type { Path } from '@/domain/paths';
import { Refusal, type Problem } from '@/domain/problems';
import { connectEmulators } from '../stack/connect-emulators';
import { settingsFor, type Stack } from '../stack/stack';

export const PASSWORD = 'receipts-2-payouts';
export const UTC_OFFSET_MINUTES = 0 - new Date().getTimezoneOffset();

/** Someone signed in without the app, but through the same functions and security rules. */
export interface Person {
  id: string;
  name: string;
  email: string;
  password: string;
  /** The organization that their commands name. It is empty until they create or join one. */
  orgId: string;
  stack: Stack;
  auth: Auth;
  firestore: Firestore;
  idToken(): Promise<string>;
  /** Calls any callable function. A refusal is thrown as a `Refusal`, as in the app. */
  call<Result>(functionName: string, data: unknown): Promise<Result>;
  run<Name extends CommandName>(
    name: Name,
    input: CommandInput<Name>,
    envelope?: Partial<Envelope>,
  ): Promise<CommandResult<Name>>;
  read<Document>(path: Path<Document>, id: string): Promise<Document>;
  list<Document>(path: Path<Document>): Promise<Document[]>;
}

export async function signUp(stack: Stack, name: string, email: string): Promise<Person> {
  const { firebase, functionsUrl } = settingsFor(stack);
  const app = initializeApp(firebase, randomUUID());
  const auth = initializeAuth(app, { persistence: inMemoryPersistence });
  const firestore = getFirestore(app);
  connectEmulators({ auth, firestore }, stack);
  await createUserWithEmailAndPassword(auth, email, PASSWORD);
  // The Auth emulator reads the clock for `auth_time` before it does for `validSince`. If the second
  // changes in between, it treats the sign-up's token as revoked.
  const { user } = await signInWithEmailAndPassword(auth, email, PASSWORD);

  async function call<Result>(functionName: string, data: unknown): Promise<Result> {
    const url = `${functionsUrl}/${functionName}`;
    const callable = httpsCallableFromURL<unknown, Result>(getFunctions(app), url);
    return (await callable(data).catch(throwRefusal)).data;
  }

  const person: Person = {
    id: user.uid,
    name,
    email,
    password: PASSWORD,
    orgId: '',
    stack,
    auth,
    firestore,
    idToken: () => (auth.currentUser ?? user).getIdToken(),
    call,
    async run(command, input, envelope) {
      const result = await call<CommandResult<typeof command>>('command', {
        name: command,
        input,
        orgId: person.orgId || null,
        operationId: randomUUID(),
        utcOffsetMinutes: UTC_OFFSET_MINUTES,
        ...envelope,
      } satisfies Envelope);
      person.orgId = (result as { orgId?: string } | null)?.orgId ?? person.orgId;
      return result;
    },
    async read(path, id) {
      const stored = (await getDoc(doc(firestore, path, id))).data();
      if (!stored) throw new Error(`${path}/${id} does not exist`);
      return fromStored(stored);
    },
    async list(path) {
      const { docs } = await getDocs(collection(firestore, path));
      return docs.map((document) => fromStored(document.data()));
    },
  };
  return person;
}

function throwRefusal(error: FunctionsError): never {
  const problems = (error.details as { problems?: Problem[] } | undefined)?.problems;
  throw problems ? new Refusal(problems) : error;
}
