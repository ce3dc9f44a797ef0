import fc from 'fast-check';

import { commands } from '@/domain/commands';
import { ACCEPTED, getOutcome, listBulkFailures } from '@/test/support/outcome';

import { createHistoryArbitrary, generateCommand, type HistoryStep } from './generators/history';
import * as approvalInvariants from './invariants/approval';
import * as logInvariants from './invariants/log';
import * as moneyInvariants from './invariants/money';
import * as routingInvariants from './invariants/routing';
import { listTargets } from './invariants/transition';
import type { Command, System } from './system';

/** Every export of these modules is checked after every step. */
const INVARIANTS = Object.values({
  ...approvalInvariants,
  ...logInvariants,
  ...moneyInvariants,
  ...routingInvariants,
});

/** A command without a generator never produces its label, which fails the history tests. */
export const ACCEPTED_LABELS = Object.keys(commands).map((name) => `${name}: ${ACCEPTED}`);

interface HistoryOptions extends fc.Parameters<[HistoryStep[]]> {
  maxStepCount: number;
}

/**
 * Runs each random history on a new system. Returns the labels that occurred, such as
 * "pay: ownPayout", so that a test can assert which cases the histories reached.
 */
export async function runHistories(
  createSystem: () => Promise<System>,
  { maxStepCount, ...parameters }: HistoryOptions,
): Promise<Set<string>> {
  const labels = new Set<string>();
  const property = fc.asyncProperty(createHistoryArbitrary(maxStepCount), async (steps) => {
    for (const label of await runHistory(steps, await createSystem())) labels.add(label);
  });
  await fc.assert(property, { includeErrorInReport: true, ...parameters });
  return labels;
}

export async function runHistory(steps: HistoryStep[], system: System): Promise<string[]> {
  const labels: string[] = [];
  let state = await system.waitForState(() => {});

  for (const [stepIndex, step] of steps.entries()) {
    const command = await generateCommand(step, state, system);
    if (!command) continue;

    const operationId = `step-${stepIndex}`;
    // Simulates a lost response: the caller sees only the result of the retry.
    if (step.choices.isRetried) await getOutcome(system.runCommand(command, operationId));
    const call = system.runCommand(command, operationId);
    labels.push(`${command.name}: ${await getOutcome(call)}`);
    system.advanceClock?.(step.choices.elapsedMs);

    const acceptedRequestIds = await listAcceptedRequestIds(command, call);
    const before = state;
    state = await system.waitForState((after) => {
      const transition = { before, after, command, operationId, acceptedRequestIds };
      for (const assertInvariant of INVARIANTS) assertInvariant(transition);
    });
    if (state.totals.organization?.unrouted) labels.push('state: unrouted');
  }

  for (const { action, onBehalfOf } of state.records.flatMap(({ events }) => events)) {
    labels.push(onBehalfOf ? `event: ${action} by a delegate` : `event: ${action}`);
  }
  return labels;
}

async function listAcceptedRequestIds(command: Command, call: Promise<unknown>): Promise<string[]> {
  const [result] = await Promise.allSettled([call]);
  if (result.status === 'rejected') return [];
  const failedIds = listBulkFailures(result.value).map(({ requestId }) => requestId);
  const targetIds = listTargets(command).map(({ requestId }) => requestId);
  return targetIds.filter((id) => !failedIds.includes(id));
}
