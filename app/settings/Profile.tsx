import Pencil from 'lucide-react-native/icons/pencil';
import UserCheck from 'lucide-react-native/icons/user-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RolePills } from '@/components/RolePills';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useMemberById } from '@/lib/api/members';
import { useMember } from '@/lib/stores/session';

import { NameDialog } from './NameDialog';

export function Profile(): ReactElement {
  const { t } = useTranslation();
  const { displayName, email, roles, managerId } = useMember();
  const managerText = useManagerText(managerId);
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <Card>
        <Row gap="md">
          <Avatar name={displayName} size={56} />
          <View style={styles.identity}>
            <Text variant="title">{displayName}</Text>
            <Text soft selectable>
              {email}
            </Text>
          </View>
        </Row>
        <RolePills roles={roles} />
      </Card>
      <Section title={t('accounts.settings.profile')}>
        <RowGroup>
          <ListRow
            icon={Pencil}
            tone="navy"
            title={t('accounts.settings.displayName')}
            subtitle={displayName}
            onPress={() => setIsRenaming(true)}
          />
          <ListRow
            icon={UserCheck}
            tone="navy"
            title={t('accounts.settings.manager')}
            subtitle={managerText}
          />
        </RowGroup>
      </Section>
      {isRenaming && <NameDialog onClose={() => setIsRenaming(false)} />}
    </>
  );
}

function useManagerText(managerId: string | null): string {
  const { t } = useTranslation();
  const manager = useMemberById(managerId).data;
  if (manager === undefined) return t('accounts.settings.managerUnknown');
  if (manager === null) return t('accounts.settings.noManager');
  const state = manager.active ? 'managerSetByAdmin' : 'managerInactive';
  return t(`accounts.settings.${state}`, { name: manager.displayName });
}

const styles = StyleSheet.create({
  identity: { flex: 1 },
});
