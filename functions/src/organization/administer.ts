import type { Transaction } from 'firebase-admin/firestore';

import { type AdminChange, adminLogEntry } from '@/domain/organization/admin-log';
import { holds } from '@/domain/organization/member';
import { paths } from '@/domain/paths';
import { refuse } from '@/domain/problems';
import type { Step } from '@/domain/step';

import { type Call, stepOf } from '../caller';
import { db, doc, read } from '../store';

/** The path of every admin command: one transaction, whose log entry also marks it as done. */
export function administer(
  call: Call,
  work: (step: Step, tx: Transaction) => Promise<AdminChange[]>,
): Promise<void> {
  return db.runTransaction(async (tx) => {
    const step = await stepOf(call, tx);
    // Before the role, since the first run may have been an admin giving that role up.
    const earlier = await read(doc(paths.adminLog(step.actor.orgId), step.operationId), tx);
    if (earlier?.actorId === step.actor.id) return;
    if (!holds(step.actor, 'admin')) refuse('notAllowed');
    if (earlier) refuse('invalidInput', { field: 'operationId' });

    logAdminChanges(step, await work(step, tx), tx);
  });
}

export function logAdminChanges(step: Step, changes: AdminChange[], tx: Transaction): void {
  if (changes.length === 0) return;
  tx.create(doc(paths.adminLog(step.actor.orgId), step.operationId), adminLogEntry(step, changes));
}
