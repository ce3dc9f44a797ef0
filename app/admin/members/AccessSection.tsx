import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Member } from '@/domain/organization/member';
import { useCommand } from '@/lib/api/commands';
import { useApprovalCounter } from '@/lib/api/members';
import { errorText } from '@/lib/i18n/problem-text';
import { confirm } from '@/lib/stores/confirm';
import { useMember } from '@/lib/stores/session';
import { toast } from '@/lib/stores/toast';

/** Deactivates or reactivates someone else. Admins end their own membership in Settings. */
export function AccessSection({ member }: { member: Member }): ReactElement | null {
  const { t } = useTranslation();
  const me = useMember();
  const setActive = useCommand('setActive');
  const countApprovals = useApprovalCounter(member);
  const { id: memberId, displayName: name, active } = member;
  const step = active ? 'deactivate' : 'reactivate';

  async function deactivationAccepted(): Promise<boolean> {
    const count = await countApprovals();
    return confirm({
      title: t('admin.access.deactivate.question', { name }),
      message: `${t('admin.approvalsMove', { count })} ${t('admin.access.deactivate.undo')}`,
      action: t('admin.access.deactivate.action'),
      destructive: true,
    });
  }

  const switching = useMutation({
    mutationFn: async () => {
      if (active && !(await deactivationAccepted())) return;
      await setActive.run({ memberId, active: !active });
      toast(t(`admin.access.${step}.done`, { name }));
    },
  });

  if (memberId === me.id) return null;
  return (
    <Section title={t('admin.access.title')}>
      <Card>
        <Text variant="caption" soft>
          {t(`admin.access.${step}.effect`)}
        </Text>
        {switching.error && <Notice tone="red" message={errorText(switching.error)} />}
        <Button
          variant={active ? 'danger' : 'outline'}
          label={t(`admin.access.${step}.action`)}
          busy={switching.isPending}
          onPress={switching.mutate}
        />
      </Card>
    </Section>
  );
}
