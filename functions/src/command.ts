import {
  type CommandInput,
  type CommandName,
  type CommandResult,
  commands,
  envelopeSchema,
} from '@/domain/commands';
import { dayAt } from '@/domain/days';
import { parseOrRefuse, refuse } from '@/domain/problems';

import { accountHandlers } from './accounts/handlers';
import { createCallable } from './callable';
import { type Call, callerOf } from './caller';
import { inviteHandlers } from './invites/handlers';
import { organizationHandlers } from './organization/handlers';
import { reportHandlers } from './reports/handlers';
import { requestHandlers } from './requests/handlers';

type Handlers = {
  [Name in CommandName]: (input: CommandInput<Name>, call: Call) => Promise<CommandResult<Name>>;
};

const handlers: Handlers = {
  ...accountHandlers,
  ...inviteHandlers,
  ...organizationHandlers,
  ...reportHandlers,
  ...requestHandlers,
};

export function runCommand<Name extends CommandName>(
  name: Name,
  input: unknown,
  call: Call,
): Promise<CommandResult<Name>> {
  return handlers[name](parseOrRefuse(commands[name], input) as CommandInput<Name>, call);
}

/** One function serves every command, so that one warm instance spares them all a cold start. */
export const command = createCallable({ memory: '512MiB' }, ({ auth, data }) => {
  if (!auth) refuse('signedOut');
  const { name, input, utcOffsetMinutes, ...ids } = parseOrRefuse(envelopeSchema, data);
  const now = Date.now();
  return runCommand(name, input, {
    ...ids,
    caller: callerOf(auth.token),
    utcOffsetMinutes,
    now,
    today: dayAt(now, utcOffsetMinutes),
  });
});
