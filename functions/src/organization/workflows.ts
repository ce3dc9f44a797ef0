import type { Transaction } from 'firebase-admin/firestore';

import type { CommandInput } from '@/domain/commands';
import { unique } from '@/domain/ids';
import { nextWorkflow, type Workflow } from '@/domain/organization/workflow';
import { paths } from '@/domain/paths';
import { refuse } from '@/domain/problems';

import type { Call } from '../caller';
import { doc, readExisting, readMany } from '../store';
import { runAdminCommand } from './administer';
import { makeReviewers } from './members';

export function saveWorkflow(
  { requestType, version, stages }: CommandInput<'saveWorkflow'>,
  call: Call,
): Promise<void> {
  return runAdminCommand(call, async ({ actor: { orgId }, now }, tx) => {
    const [{ currency }, current] = await Promise.all([
      readExisting(doc(paths.organizations(), orgId), tx),
      readExisting(doc(paths.workflows(orgId), requestType), tx),
    ]);
    if (current.version !== version) refuse('workflowChanged');
    const next = nextWorkflow(current, stages, currency, now);

    const namedIds = unique(next.stages.flatMap(({ approverIds }) => approverIds));
    const named = (await readMany(paths.members(orgId), namedIds, tx)).filter(
      ({ active }) => active,
    );
    if (named.length < namedIds.length) refuse('approverInactive');

    storeWorkflow(next, tx);
    const stageNames = next.stages.map(({ name }) => name);
    return [
      { kind: 'workflowSaved', requestType, version: next.version, stageNames },
      ...makeReviewers(named, tx),
    ];
  });
}

export function storeWorkflow(workflow: Workflow, tx: Transaction): void {
  const { orgId, requestType, version } = workflow;
  tx.set(doc(paths.workflows(orgId), requestType), workflow);
  tx.create(doc(paths.workflowVersions(orgId, requestType), String(version)), workflow);
}
