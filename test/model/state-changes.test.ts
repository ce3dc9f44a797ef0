import { createStage, Scenario } from './scenario';

const MANAGER = createStage('Manager');
const FINANCE = createStage('Finance', ['Chen']);
const FINANCE_FROM_5000 = createStage('Finance', ['Chen'], 500_000);
const PANEL = createStage('Panel', ['Bruno', 'Chen']);

describe('the log', () => {
  test('has one numbered event per state change, with the actor and stage names', () => {
    const scenario = new Scenario([MANAGER, FINANCE]);
    scenario.approveRequest('Bruno');
    scenario.approveRequest('Chen');

    expect(scenario.record.events).toMatchObject([
      { sequence: 1, action: 'submitted', actorName: 'Dana', stageName: 'Manager' },
      { sequence: 2, action: 'approved', actorName: 'Bruno', stageName: 'Manager' },
      { sequence: 3, action: 'approved', actorName: 'Chen', stageName: 'Finance' },
    ]);
  });

  test('keeps the fields and file hashes of each submission', () => {
    const scenario = new Scenario([MANAGER], { title: 'Taxi' });
    scenario.requestChanges('Bruno');
    scenario.resubmitRequest({ title: 'Taxi home' });

    const files = scenario.record.attachments.map(({ id, sha256 }) => ({ id, sha256 }));
    expect(scenario.record.events.flatMap(({ snapshot }) => snapshot ?? [])).toMatchObject([
      { fields: { title: 'Taxi' }, files },
      { fields: { title: 'Taxi home' }, files },
    ]);
  });
});

describe('an approval of an earlier version', () => {
  test('is refused after the final approval, which keeps stageIndex', () => {
    const scenario = new Scenario([PANEL]);
    const { version } = scenario;
    scenario.approveRequest('Bruno');

    expect(() => scenario.approveRequest('Chen', version)).toThrow('alreadyUpdated');
  });

  test('is refused after a resubmit with another amount', () => {
    const scenario = new Scenario([PANEL]);
    const { version } = scenario;
    scenario.requestChanges('Bruno');
    scenario.resubmitRequest({ amountMinor: 900_000 });

    expect(() => scenario.approveRequest('Chen', version)).toThrow('alreadyUpdated');
  });

  test('is accepted if only a co-approver was replaced', () => {
    const scenario = new Scenario([PANEL]);
    const { version } = scenario;
    scenario.deactivateMember('Bruno');
    scenario.approveRequest('Chen', version);

    expect(scenario.request.status).toBe('approved');
  });
});

test.each<[string, (scenario: Scenario) => void]>([
  ['approved', (scenario) => scenario.approveRequest('Bruno')],
  ['paid', (scenario) => scenario.payRequest('Chen')],
  ['resubmitted', (scenario) => scenario.resubmitRequest()],
  ['withdrawn', (scenario) => scenario.withdrawRequest()],
])('a rejected request cannot be %s', (_action, sendCommand) => {
  const scenario = new Scenario([MANAGER]);
  scenario.rejectRequest('Bruno');
  expect(() => sendCommand(scenario)).toThrow('notAllowed');
});

test('requesting changes requires a comment', () => {
  expect(() => new Scenario([MANAGER]).requestChanges('Bruno', ' \n')).toThrow('commentMissing');
});

describe('after changes are requested', () => {
  test('withdrawing requires a resubmit, which can be unchanged', () => {
    const scenario = new Scenario([MANAGER]);
    scenario.requestChanges('Bruno');
    expect(() => scenario.withdrawRequest()).toThrow('notAllowed');

    scenario.resubmitRequest();
    scenario.withdrawRequest();
    expect(scenario.request.status).toBe('withdrawn');
  });

  test('the type cannot change', () => {
    const scenario = new Scenario([MANAGER]);
    scenario.requestChanges('Bruno');
    expect(() => scenario.resubmitRequest({ type: 'advance' })).toThrow('typeFixed');
  });

  test('a resubmit returns to the same stage, even below its minimum', () => {
    const scenario = new Scenario([MANAGER, FINANCE_FROM_5000], { amountMinor: 600_000 });
    scenario.approveRequest('Bruno');
    scenario.requestChanges('Chen');
    scenario.resubmitRequest({ amountMinor: 80_000 });

    expect(scenario.request).toMatchObject({ status: 'pending', currentApproverIds: ['Chen'] });
  });

  test('a raise from 800.00 to 8,000.00 requires the manager and then finance', () => {
    const scenario = new Scenario([MANAGER, FINANCE_FROM_5000], { amountMinor: 80_000 });
    scenario.requestChanges('Bruno');
    scenario.resubmitRequest({ amountMinor: 800_000 });

    scenario.approveRequest('Bruno');
    expect(scenario.request.status).toBe('pending');
    scenario.approveRequest('Chen');
    expect(scenario.request.status).toBe('approved');
  });

  test('a raise from an approved 6,000.00 to 60,000.00 is refused, with the maximum', () => {
    const scenario = new Scenario([MANAGER, FINANCE_FROM_5000], { amountMinor: 600_000 });
    scenario.approveRequest('Bruno');
    scenario.requestChanges('Chen');

    const problems = [
      { reason: 'raiseTooHigh', field: 'amount', values: { maxMinor: 600_000, currency: 'USD' } },
    ];
    expect(() => scenario.resubmitRequest({ amountMinor: 6_000_000 })).toThrow(
      expect.objectContaining({ problems }),
    );
  });

  test('a raise must stay below the minimum of a skipped stage', () => {
    const director = createStage('Director', ['Bruno'], 500_000);
    const scenario = new Scenario([director, FINANCE], { amountMinor: 80_000 });
    scenario.requestChanges('Chen');

    expect(() => scenario.resubmitRequest({ amountMinor: 500_000 })).toThrow('raiseTooHigh');
    scenario.resubmitRequest({ amountMinor: 499_999 });
    expect(scenario.request.amountMinor).toBe(499_999);
  });
});

describe("a deactivated submitter's request", () => {
  test('can be approved and paid', () => {
    const scenario = new Scenario([MANAGER]);
    scenario.deactivateMember('Dana');
    scenario.approveRequest('Bruno');
    scenario.payRequest('Chen');
    expect(scenario.request.status).toBe('paid');
  });

  test('cannot have changes requested', () => {
    const scenario = new Scenario([MANAGER]);
    scenario.deactivateMember('Dana');
    expect(() => scenario.requestChanges('Bruno')).toThrow('submitterGone');
  });

  test('in changes_requested can be rejected only by an admin', () => {
    const scenario = new Scenario([MANAGER]);
    scenario.requestChanges('Bruno');
    scenario.deactivateMember('Dana');

    expect(() => scenario.rejectRequest('Bruno')).toThrow('notAllowed');
    scenario.rejectRequest('Ada');
    expect(scenario.request.status).toBe('rejected');
  });
});

test("an admin cannot reject an active submitter's request in changes_requested", () => {
  const scenario = new Scenario([MANAGER]);
  scenario.requestChanges('Bruno');
  expect(() => scenario.rejectRequest('Ada')).toThrow('notAllowed');
});
