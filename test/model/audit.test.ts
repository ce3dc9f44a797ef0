import { auditRequest, type Dossier } from '@/domain/audit';

import { createStage, Scenario } from './scenario';

type Corruption = [
  description: string,
  expected: string,
  corruptRecord: (record: Dossier) => unknown,
];

const CORRUPTIONS: Corruption[] = [
  ['an edited title', 'title', ({ request }) => (request.title = 'Something else')],
  ['a deleted approval', 'event numbers', ({ events }) => events.splice(1, 1)],
  ['a deleted last event', 'eventCount', ({ events }) => events.pop()],
  ['a deleted payout', 'payout', (record) => (record.payout = null)],
  ['a paid request reset to approved', 'status', ({ request }) => (request.status = 'approved')],
  ['an edited payout date', 'paidOn', ({ request }) => (request.paidOn = '2020-01-01')],
  [
    'an approval by the submitter',
    'impossible events',
    ({ events }) => events.forEach((event) => (event.actorId = 'Dana')),
  ],
  [
    'a replaced receipt',
    'hash of file receipt',
    ({ attachments }) => attachments.forEach((file) => (file.sha256 = 'other')),
  ],
];

function createPaidRecord(): Dossier {
  const scenario = new Scenario([createStage('Manager'), createStage('Finance', ['Chen'])]);
  scenario.approveRequest('Bruno');
  scenario.approveRequest('Chen');
  scenario.payRequest('Chen');
  return scenario.record;
}

test('the audit reports no difference for an unmodified request', () => {
  expect(auditRequest(createPaidRecord())).toEqual([]);
});

test.each(CORRUPTIONS)('the audit reports %s', (_description, expected, corruptRecord) => {
  const record = createPaidRecord();
  corruptRecord(record);
  expect(auditRequest(record).map(({ what }) => what)).toContain(expected);
});
