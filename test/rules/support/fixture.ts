import { signOut } from 'firebase/auth';

import { today } from '@/dev/client/drafts';
import { managerStage, membersStage, saveWorkflows } from '@/dev/client/organization';
import type { Person } from '@/dev/client/person';
import { addDays } from '@/domain/days';
import { ROLES } from '@/domain/organization/member';
import { paths } from '@/domain/paths';
import { adminDb } from '@/test/support/admin';
import { type Company, createAdmin, createCompany, createPerson } from '@/test/support/company';

import type { Actors } from './actors';

export type Fixture = Actors & Pick<Company, 'orgId' | 'hire'>;

/** Creates an organization with one person for each column of the access table. */
export async function createFixture(): Promise<Fixture> {
  const { orgId, admin, finance, employee, manager, hire } = await createCompany();
  const actors: Actors = {
    admin,
    finance,
    owner: employee,
    pastApprover: manager,
    currentApprover: await hire('Cyrus Amin', { roles: ['approver'] }),
    delegate: await hire('Della Moss', { roles: ['approver'] }),
    colleague: await hire('Cleo Park', { roles: ['employee', 'approver'] }),
    deactivated: await hire('Dev Rao', { roles: [...ROLES] }),
    revokedSession: await hire('Erin Cole', { roles: [...ROLES] }),
    otherAdmin: await createAdmin(),
    noOrganization: await createPerson(),
    signedOut: await createPerson(),
  };
  const { currentApprover, delegate, deactivated, revokedSession, signedOut } = actors;

  await saveWorkflows(admin, [managerStage(), membersStage('Director', [currentApprover])]);
  await currentApprover.run('setAbsence', {
    memberId: currentApprover.id,
    absence: { delegateId: delegate.id, until: addDays(today(), 7) },
  });
  await admin.run('setActive', { memberId: deactivated.id, active: false });
  await revokeSession(revokedSession);
  await signOut(signedOut.auth);
  // Non-members also send this `orgId` with their commands.
  for (const person of Object.values(actors)) person.orgId = orgId;
  return { ...actors, orgId, hire };
}

/** Writes what `confirmReset` writes, without its mail and its delays. */
async function revokeSession({ id, orgId }: Person): Promise<void> {
  const signInsValidFrom = Math.ceil(Date.now() / 1000) + 1;
  await adminDb.collection(paths.users()).doc(id).update({ signInsValidFrom });
  await adminDb.collection(paths.members(orgId)).doc(id).update({ signInsValidFrom });
}
