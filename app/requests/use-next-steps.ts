import { holds } from '@/domain/organization/member';
import { useIsLoading } from '@/lib/api/live';
import { useMemberSample } from '@/lib/api/members';
import { useWorkflow } from '@/lib/api/workflows';
import { useNextStepMarks } from '@/lib/stores/next-steps';
import { useMember } from '@/lib/stores/session';

/** Whether each step of setting up the organization is done. */
export type SetupProgress = Record<'invite' | 'managers' | 'finance' | 'workflows', boolean>;

/** `progress` is null until it has loaded, for a non-admin, and once the checklist is hidden. */
export function useNextSteps(): { progress: SetupProgress | null; isLoading: boolean } {
  const member = useMember();
  const marks = useNextStepMarks((marksByOrgId) => marksByOrgId[member.orgId]);
  const isEnabled = holds(member, 'admin') && !marks?.hidden;
  const active = useMemberSample(isEnabled ? 'active' : null);
  const withManager = useMemberSample(isEnabled ? 'withManager' : null);
  const finance = useMemberSample(isEnabled ? 'finance' : null);
  const workflow = useWorkflow(isEnabled ? 'reimbursement' : null);
  const isLoading = useIsLoading(active, withManager, finance, workflow) && isEnabled;

  if (!active.data || !withManager.data || !finance.data || !workflow.data) {
    return { progress: null, isLoading };
  }
  const progress = {
    invite: active.data.length > 1,
    managers: withManager.data.length > 0,
    finance: finance.data.length > 0,
    workflows: marks?.workflowsSeen || workflow.data.version > 1,
  };
  return { progress, isLoading };
}
