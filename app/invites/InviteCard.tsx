import Mail from 'lucide-react-native/icons/mail';
import Ticket from 'lucide-react-native/icons/ticket';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RolePills } from '@/components/RolePills';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Titles } from '@/components/ui/Titles';
import { space } from '@/constants/layout';
import { dayAt } from '@/domain/days';
import { formatInviteCode, type Invite, getInviteState } from '@/domain/invites/invite';
import { useCommand } from '@/lib/api/commands';
import { useMemberById } from '@/lib/api/members';
import { dayText } from '@/lib/format';
import { useNow } from '@/lib/hooks/use-now';
import { errorText } from '@/lib/i18n/problem-text';
import { utcOffsetMinutes } from '@/lib/locale';
import { confirm } from '@/lib/stores/confirm';
import { useMember } from '@/lib/stores/session';
import { toast } from '@/lib/stores/toast';

import { useShareAction } from './use-share-action';

export function InviteCard({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation();
  const command = useCommand('revokeInvite');
  const shareAction = useShareAction(invite.code);
  const admin = useMember();
  // While `creator` is loading, assume that they are still an admin.
  const { data: creator = admin } = useMemberById(invite.createdBy);
  const state = getInviteState(invite, creator, useNow());
  const isOpen = state === 'open';
  const expiryDay = dayAt(invite.expiresAt, utcOffsetMinutes());
  const code = formatInviteCode(invite.code);
  const [title = code, ...rest] = [invite.name, invite.email, code].filter((part) => part !== null);

  async function revokeInvite(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('invites.revoke.question', { code }),
      message: t('invites.revoke.message'),
      action: t('invites.revoke.action'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await command.run({ code: invite.code }).then(
      () => toast(t('invites.revoke.done')),
      (error) => toast(errorText(error), 'red'),
    );
  }

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={invite.email ? Mail : Ticket} tone={isOpen ? 'navy' : 'grey'} />
        <Titles title={title} subtitle={rest.join(' · ')} />
      </Row>
      <RolePills roles={invite.roles} />
      <Row gap="xs" style={styles.footer}>
        <Text variant="caption" soft tone={isOpen ? undefined : 'orange'} style={styles.state}>
          {t(`invites.state.${state}`, { day: dayText(expiryDay) })}
        </Text>
        {isOpen && <IconButton {...shareAction} label={`${shareAction.label}, ${title}`} />}
        <IconButton
          icon={Trash}
          label={`${t('invites.revoke.action')}, ${title}`}
          disabled={command.busy}
          onPress={revokeInvite}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { marginVertical: -space.sm, marginRight: -space.sm },
  state: { flex: 1 },
});
