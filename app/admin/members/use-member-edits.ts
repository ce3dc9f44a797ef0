import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { sameItems } from '@/domain/ids';
import { organizationCommands } from '@/domain/organization/commands';
import { isReviewer, type Member } from '@/domain/organization/member';
import { stopsBeingAdmin } from '@/domain/organization/staffing';
import { parseOrRefuse, type Problem } from '@/domain/problems';
import { useCommand } from '@/lib/api/commands';
import { useApprovalCounter } from '@/lib/api/members';
import { problemsIn } from '@/lib/i18n/problem-text';
import { confirm } from '@/lib/stores/confirm';
import { useMember } from '@/lib/stores/session';
import { toast } from '@/lib/stores/toast';

type Edits = Partial<Pick<Member, 'roles' | 'managerId'>>;

interface MemberEdits {
  edited: Member;
  unsaved: boolean;
  change(edits: Edits): void;
  save(): void;
  busy: boolean;
  problem: Problem | undefined;
}

/** Edits lie over the live member, so what this admin has not touched follows other admins. */
export function useMemberEdits(member: Member): MemberEdits {
  const { t } = useTranslation();
  const me = useMember();
  const setRoles = useCommand('setRoles');
  const setManager = useCommand('setManager');
  const countApprovals = useApprovalCounter(member);
  const [edits, setEdits] = useState<Edits>({});

  const edited = { ...member, ...edits };
  const { id: memberId, displayName: name, roles, managerId } = edited;
  const newRoles = !sameItems(roles, member.roles);
  const newManager = managerId !== member.managerId;

  async function consequencesAccepted(): Promise<boolean> {
    const stepsDown = memberId === me.id && stopsBeingAdmin(member, edited);
    const count = isReviewer(member) && !isReviewer(edited) ? await countApprovals() : 0;
    const consequences = [
      ...(stepsDown ? [t('admin.member.steppingDown')] : []),
      ...(count > 0 ? [t('admin.approvalsMove', { count })] : []),
    ];
    if (consequences.length === 0) return true;
    return confirm({
      title: t('admin.member.changeRolesOf', { name }),
      message: consequences.join(' '),
      action: t('admin.member.changeRoles'),
      destructive: true,
    });
  }

  const saving = useMutation({
    mutationFn: async () => {
      const rolesInput = parseOrRefuse(organizationCommands.setRoles, { memberId, roles });
      if (!(await consequencesAccepted())) return;
      // Roles go last, as they may end this admin's right to change anything.
      if (newManager) await setManager.run({ memberId, managerId });
      if (newRoles) await setRoles.run(rolesInput);
      setEdits((latest) => (latest === edits ? {} : latest));
      toast(t('admin.member.saved'));
    },
  });

  return {
    edited,
    unsaved: newRoles || newManager,
    change: (more) => {
      setEdits({ ...edits, ...more });
      if (saving.isError) saving.reset();
    },
    save: saving.mutate,
    busy: saving.isPending,
    problem: saving.error ? problemsIn(saving.error)[0] : undefined,
  };
}
