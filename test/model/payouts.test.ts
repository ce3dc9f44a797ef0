import { createStage, Scenario, type ScenarioOptions } from './scenario';

function createApprovedScenario(options: ScenarioOptions = {}): Scenario {
  const scenario = new Scenario([createStage('Manager')], { amountMinor: 100_000, ...options });
  scenario.approveRequest('Bruno');
  return scenario;
}

test('a pending request cannot be paid', () => {
  expect(() => new Scenario([createStage('Manager')]).payRequest('Chen')).toThrow('notAllowed');
});

test.each(['Ada', 'Bruno', 'Dana'])('%s cannot pay without the finance role', (actorId) => {
  expect(() => createApprovedScenario().payRequest(actorId)).toThrow('notAllowed');
});

test('a paid request cannot be paid again', () => {
  const scenario = createApprovedScenario();
  scenario.payRequest('Chen');
  expect(() => scenario.payRequest('Chen')).toThrow('notAllowed');
});

test.each([
  ['reimbursement', { amountMinor: 99_999 }, 'payoutNotApprovedAmount'],
  ['reimbursement', { amountMinor: 100_001 }, 'payoutNotApprovedAmount'],
  ['reimbursement', { paidOn: '2999-01-01' }, 'dateInFuture'],
  ['advance', { amountMinor: 100_001 }, 'payoutAboveApproved'],
  ['advance', { amountMinor: 0 }, 'amountNotPositive'],
] as const)('%s of 100000 paid with %j is refused: %s', (type, payment, reason) => {
  expect(() => createApprovedScenario({ type }).payRequest('Chen', payment)).toThrow(reason);
});

test('the paid total of an advance uses the paid amount, not the approved amount', () => {
  const scenario = createApprovedScenario({ type: 'advance' });
  scenario.payRequest('Chen', { amountMinor: 80_000 });

  const { totals } = scenario.organization.getState();
  expect(totals.organization?.paid).toEqual({ count: 1, sum: 80_000 });
});

test('a finance member cannot pay their own request while another is active', () => {
  const scenario = createApprovedScenario({ submitterId: 'Chen' });
  scenario.setRoles('Emeka', ['finance']);
  expect(() => scenario.payRequest('Chen')).toThrow('ownPayout');
});

test('the only finance member can pay their own request, which sets selfPaid', () => {
  const scenario = createApprovedScenario({ submitterId: 'Chen' });
  scenario.payRequest('Chen');
  expect(scenario.record.payout).toMatchObject({ recordedBy: 'Chen', selfPaid: true });
});

test('turnaround is the time from the first submission to the final approval', () => {
  const scenario = new Scenario([createStage('Manager')]);
  scenario.requestChanges('Bruno');
  scenario.resubmitRequest();
  scenario.approveRequest('Bruno');
  scenario.payRequest('Chen');

  const { totals } = scenario.organization.getState();
  expect(totals.organization?.turnaround).toEqual({ count: 1, sum: 3 * 60 });
});
