import assert from 'node:assert/strict';

import { auditRequest } from '@/domain/audit';

import { findRecord, listRecordChanges, listTargets, type Transition } from './transition';

export function assertOneEventPerAcceptedRequest(transition: Transition): void {
  const { acceptedRequestIds, operationId } = transition;
  // `assertAdvancesBalance` checks offsets, and the trigger, not the command, reroutes.
  const actual = listRecordChanges(transition)
    .flatMap(({ newEvents }) => newEvents)
    .filter(({ action }) => action !== 'offset' && action !== 'rerouted')
    .map(({ requestId, id }) => `${requestId}/${id}`);
  const expected = acceptedRequestIds.map((requestId) => `${requestId}/${operationId}`);
  assert.equal(actual.sort().join(), expected.sort().join());
}

export function assertOneRevisionPerChange(transition: Transition): void {
  const { before, after, command, acceptedRequestIds } = transition;
  for (const { requestId, revision } of listTargets(command)) {
    if (revision === undefined || !acceptedRequestIds.includes(requestId)) continue;
    const previousRevision = findRecord(before, requestId)?.request.revision;
    assert.equal(revision, previousRevision, `${requestId}: stale revision ${revision} accepted`);
    assert.equal(findRecord(after, requestId)?.request.revision, revision + 1);
  }
}

export function assertLogIsAppendOnly({ before, after }: Transition): void {
  for (const { request, events } of before.records) {
    const actual = findRecord(after, request.id)?.events;
    if (actual === events) continue;
    assert.deepEqual(actual?.slice(0, events.length), events.slice());
  }
}

export function assertSubmittedDataIsKept(transition: Transition): void {
  const { after, command, acceptedRequestIds } = transition;
  if (command.name !== 'submit' && command.name !== 'resubmit') return;
  const { requestId, fields } = command.input;

  if (acceptedRequestIds.includes(requestId)) {
    const keys = Object.keys(fields);
    const stored = findRecord(after, requestId)?.request;
    assert.equal(JSON.stringify(stored, keys), JSON.stringify(fields, keys));
  } else if (command.name === 'submit') {
    assert(after.draftIds.includes(requestId), `${requestId}: a refused submit deleted the draft`);
  }
}

export function assertLogReplaysToRequest(transition: Transition): void {
  const differences = listRecordChanges(transition).flatMap(({ current }) => auditRequest(current));
  assert.equal(JSON.stringify(differences), '[]');
}
