import { createStage, Scenario } from './scenario';
import { INITIAL_MEMBERS } from './system';

const MANAGER = createStage('Manager');
const FINANCE = createStage('Finance', ['Chen']);
const FINANCE_FROM_5000 = createStage('Finance', ['Chen'], 500_000);
const PANEL = createStage('Panel', ['Bruno', 'Chen']);
const MEMBERS_WITHOUT_FINANCE = INITIAL_MEMBERS.filter(({ roles }) => !roles.includes('finance'));
const REVIEW_METHODS = ['approveRequest', 'rejectRequest', 'requestChanges'] as const;

describe('stages', () => {
  test.each([
    [499_999, 'approved'],
    [500_000, 'pending'],
  ])('with Finance from 500000, %i is %s after the manager approves', (amountMinor, expected) => {
    const scenario = new Scenario([MANAGER, FINANCE_FROM_5000], { amountMinor });
    scenario.approveRequest('Bruno');
    expect(scenario.request.status).toBe(expected);
  });

  test('an approver of a later stage cannot approve early', () => {
    expect(() => new Scenario([MANAGER, FINANCE]).approveRequest('Chen')).toThrow('notAllowed');
  });

  test('an approver on two stages must approve both', () => {
    const scenario = new Scenario([MANAGER, PANEL]);
    scenario.approveRequest('Bruno');
    expect(scenario.request.status).toBe('pending');
    scenario.approveRequest('Bruno');
    expect(scenario.request.status).toBe('approved');
  });

  test('an amount below every minimum is routed to the admins', () => {
    expect(new Scenario([FINANCE_FROM_5000], { amountMinor: 100 }).request).toMatchObject({
      status: 'pending',
      stages: [{ name: 'Admin review' }, { name: 'Finance' }],
      currentApproverIds: ['Ada'],
    });
  });

  test.each(REVIEW_METHODS)(
    'after a workflow edit, only the original approver can %s',
    (method) => {
      const scenario = new Scenario([createStage('Lead', ['Bruno'])]);
      scenario.saveWorkflows([createStage('Lead', ['Chen'])]);

      expect(() => scenario[method]('Chen')).toThrow('notAllowed');
      scenario[method]('Bruno');
      expect(scenario.request.deciderIds).toEqual(['Bruno']);
    },
  );
});

describe('a submitter who is also an approver of the stage', () => {
  let scenario: Scenario;
  beforeEach(() => {
    scenario = new Scenario([PANEL], { submitterId: 'Bruno' });
  });

  test('is not among the current approvers', () => {
    expect(scenario.request.currentApproverIds).toEqual(['Chen']);
  });

  test.each(REVIEW_METHODS)('cannot %s', (method) => {
    expect(() => scenario[method]('Bruno')).toThrow('notAllowed');
  });

  test('cannot approve in bulk', () => {
    scenario.sendCommand('Bruno', 'approveMany', { requests: [scenario.version] });
    expect(scenario.request.status).toBe('pending');
  });

  test("cannot approve as the other approver's delegate", () => {
    const absence = { delegateId: 'Bruno', until: '2999-01-01' };
    scenario.sendCommand('Chen', 'setAbsence', { memberId: 'Chen', absence });
    expect(() => scenario.approveRequest('Bruno')).toThrow('notAllowed');
  });

  test('cannot have the request reassigned to them', () => {
    const input = { ...scenario.version, approverId: 'Bruno', comment: 'Chen is busy' };
    expect(() => scenario.sendCommand('Ada', 'reassignRequest', input)).toThrow(
      'approverIneligible',
    );
  });

  test('cannot approve as the only remaining admin', () => {
    scenario.setRoles('Bruno', ['approver', 'finance', 'admin']);
    scenario.deactivateMember('Chen');
    scenario.deactivateMember('Ada');
    expect(() => scenario.approveRequest('Bruno')).toThrow('notAllowed');
  });
});

describe('a stage without an eligible approver', () => {
  test('falls back to the admins', () => {
    const { request } = new Scenario([MANAGER], { submitterId: 'Emeka' });
    expect(request.currentApproverIds).toEqual(['Ada']);
  });

  test('falls back to finance if the only admin is the submitter', () => {
    const { request } = new Scenario([MANAGER], { submitterId: 'Ada' });
    expect(request.currentApproverIds).toEqual(['Chen']);
  });

  test('refuses a submit if there is no fallback', () => {
    const options = { submitterId: 'Ada', members: MEMBERS_WITHOUT_FINANCE };
    expect(() => new Scenario([MANAGER], options)).toThrow('noApprover');
  });

  test('falls back to the admins if its approver was deactivated during an earlier stage', () => {
    const scenario = new Scenario([MANAGER, FINANCE]);
    scenario.deactivateMember('Chen');
    scenario.approveRequest('Bruno');
    expect(scenario.request).toMatchObject({ stageIndex: 1, currentApproverIds: ['Ada'] });
  });
});

describe('a request that reaches a stage without an approver or a fallback', () => {
  let scenario: Scenario;
  beforeEach(() => {
    const options = { submitterId: 'Ada', members: MEMBERS_WITHOUT_FINANCE };
    scenario = new Scenario([createStage('Lead', ['Bruno']), MANAGER], options);
    scenario.approveRequest('Bruno');
  });

  test('is counted as unrouted', () => {
    expect(scenario.organization.getState().totals.organization?.unrouted?.count).toBe(1);
  });

  test('is routed when a member becomes eligible', () => {
    scenario.setRoles('Bruno', ['finance']);
    expect(scenario.request.currentApproverIds).toEqual(['Bruno']);
  });
});

describe('rerouting', () => {
  test('replaces a deactivated approver with the admins, and keeps co-approvers', () => {
    const scenario = new Scenario([PANEL]);
    scenario.deactivateMember('Bruno');
    expect(scenario.request.currentApproverIds).toEqual(['Chen', 'Ada']);
  });

  test('replaces an approver who loses every reviewing role', () => {
    const scenario = new Scenario([PANEL]);
    scenario.setRoles('Bruno', ['employee']);
    expect(scenario.request.currentApproverIds).toEqual(['Chen', 'Ada']);
  });

  test.each([
    ['Emeka', 'Emeka'],
    [null, 'Ada'],
  ])('with the manager set to %s, moves a manager stage to %s', (managerId, expected) => {
    const scenario = new Scenario([MANAGER]);
    scenario.setSubmitterManager(managerId);

    expect(scenario.request.currentApproverIds).toEqual([expected]);
    expect(scenario.record.events.at(-1)).toMatchObject({
      action: 'rerouted',
      actorId: null,
      approverNames: [expected],
    });
  });

  test('ignores a change of manager at any other stage', () => {
    const scenario = new Scenario([PANEL]);
    scenario.setSubmitterManager('Emeka');
    expect(scenario.record.events).toHaveLength(1);
  });
});
