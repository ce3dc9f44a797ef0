import { hashKey, onlineManager, useMutation } from '@tanstack/react-query';
import { FunctionsError, httpsCallableFromURL } from 'firebase/functions';
import { useRef } from 'react';

import { useServices } from '@/contexts/services';
import type { CommandInput, CommandName, CommandResult, Envelope } from '@/domain/commands';
import { type Problem, Refusal, refuse } from '@/domain/problems';

import { utcOffsetMinutes } from '../locale';
import { newId } from '../new-id';
import type { Services } from '../services';
import { useSession } from '../stores/session';

const TIMEOUT_MS = 30_000;

/** Fails at once when offline and is never queued, so that no money moves later by itself. */
export async function callFunction<Result>(
  { functions, settings }: Services,
  name: string,
  data: unknown,
): Promise<Result> {
  if (!onlineManager.isOnline()) refuse('offline');
  const call = httpsCallableFromURL<unknown, Result>(
    functions,
    `${settings.functionsUrl}/${name}`,
    { timeout: TIMEOUT_MS },
  );
  try {
    return (await call(data)).data;
  } catch (error) {
    if (!(error instanceof FunctionsError)) throw error;
    const { problems } = (error.details ?? {}) as { problems?: Problem[] };
    throw new Refusal(
      problems ?? [{ reason: onlineManager.isOnline() ? 'unreachable' : 'offline' }],
    );
  }
}

export function sendCommand<Name extends CommandName>(
  services: Services,
  command: { name: Name; input: CommandInput<Name>; orgId: string | null; operationId: string },
): Promise<CommandResult<Name>> {
  const envelope: Envelope = { ...command, utcOffsetMinutes: utcOffsetMinutes() };
  return callFunction(services, 'command', envelope);
}

export interface Command<Name extends CommandName> {
  /** Rejects with a `Refusal`. */
  run(input: CommandInput<Name>): Promise<CommandResult<Name>>;
  busy: boolean;
}

/** Running it again with the same input, until that succeeds, is a retry and takes effect once. */
export function useCommand<Name extends CommandName>(name: Name): Command<Name> {
  const services = useServices();
  const orgId = useSession((session) => session.orgId ?? null);
  const unconfirmed = useRef(new Map<string, string>());

  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: CommandInput<Name>) => {
      const operationId = unconfirmed.current.get(hashKey([input])) ?? newId();
      unconfirmed.current.set(hashKey([input]), operationId);
      return sendCommand(services, { name, input, orgId, operationId });
    },
    onSuccess: (_result, input) => unconfirmed.current.delete(hashKey([input])),
  });
  return { run: mutateAsync, busy: isPending };
}
