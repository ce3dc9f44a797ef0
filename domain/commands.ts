import * as z from 'zod';

import { accountCommands, type AccountResults } from './accounts/commands';
import { utcOffsetSchema } from './days';
import { idSchema } from './ids';
import { inviteCommands, type InviteResults } from './invites/commands';
import { organizationCommands } from './organization/commands';
import { reportCommands, type ReportResults } from './reports/commands';
import { requestCommands, type RequestResults } from './requests/commands';

/** Everything that a signed-in person can ask of the server. The app and the server are typed by it. */
export const commands = {
  ...accountCommands,
  ...inviteCommands,
  ...organizationCommands,
  ...reportCommands,
  ...requestCommands,
};

type Results = AccountResults & InviteResults & ReportResults & RequestResults;

export type CommandName = keyof typeof commands;
export type CommandInput<Name extends CommandName> = z.output<(typeof commands)[Name]>;
/** Most commands return nothing: what they change arrives through the listeners. */
export type CommandResult<Name extends CommandName> = Name extends keyof Results
  ? Results[Name]
  : void;

export const envelopeSchema = z.strictObject({
  name: z.object(commands).keyof(),
  input: z.unknown(),
  orgId: idSchema.nullable(),
  operationId: idSchema,
  utcOffsetMinutes: utcOffsetSchema,
});
export type Envelope = z.infer<typeof envelopeSchema>;
