import type { CommandInput } from '@/domain/commands';
import { createAbsence } from '@/domain/organization/absence';
import { holds } from '@/domain/organization/member';
import { paths } from '@/domain/paths';
import { refuse } from '@/domain/problems';

import type { Call } from '../caller';
import { doc, read } from '../store';
import { runLoggedCommand } from './administer';
import { saveMember } from './directory';

export function setAbsence(input: CommandInput<'setAbsence'>, call: Call): Promise<void> {
  return runLoggedCommand(call, async ({ actor }, tx) => {
    if (actor.id !== input.memberId && !holds(actor, 'admin')) refuse('notAllowed');
    const members = paths.members(actor.orgId);
    const member = (await read(doc(members, input.memberId), tx)) ?? refuse('notFound');
    const name = member.displayName;

    if (input.absence === null) {
      if (member.absence === null) return [];
      saveMember({ ...member, absence: null }, tx);
      return [{ kind: 'absenceCleared', name }];
    }

    const { delegateId, until } = input.absence;
    const delegate = await read(doc(members, delegateId), tx);
    if (!delegate) refuse('delegateIneligible', { field: 'delegateId' });
    saveMember({ ...member, absence: createAbsence(member, { delegate, until }, call) }, tx);
    return [{ kind: 'absenceSet', name, delegateName: delegate.displayName, until }];
  });
}
