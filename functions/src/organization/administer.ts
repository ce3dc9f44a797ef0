import type { Transaction } from 'firebase-admin/firestore';

import { type AdminChange, adminLogEntry } from '@/domain/organization/admin-log';
import { holds } from '@/domain/organization/member';
import { paths } from '@/domain/paths';
import { refuse } from '@/domain/problems';
import type { Step } from '@/domain/step';

import { type Call, stepOf } from '../caller';
import { doc, read, runTransaction } from '../store';

type ApplyChanges = (step: Step, tx: Transaction) => Promise<AdminChange[]>;

export function runAdminCommand(call: Call, applyChanges: ApplyChanges): Promise<void> {
  // The role is checked after idempotency, since the first run may have removed it.
  return runLoggedCommand(call, (step, tx) => {
    if (!holds(step.actor, 'admin')) refuse('notAllowed');
    return applyChanges(step, tx);
  });
}

/** Runs `applyChanges` in a transaction. Its admin log entry is the idempotency record. */
export function runLoggedCommand(call: Call, applyChanges: ApplyChanges): Promise<void> {
  return runTransaction(async (tx) => {
    const step = await stepOf(call, tx);
    const existingEntry = await read(doc(paths.adminLog(step.actor.orgId), step.operationId), tx);
    if (existingEntry?.actorId === step.actor.id) return;
    if (existingEntry) refuse('invalidInput', { field: 'operationId' });

    logAdminChanges(step, await applyChanges(step, tx), tx);
  });
}

export function logAdminChanges(step: Step, changes: AdminChange[], tx: Transaction): void {
  if (changes.length === 0) return;
  tx.create(doc(paths.adminLog(step.actor.orgId), step.operationId), adminLogEntry(step, changes));
}
