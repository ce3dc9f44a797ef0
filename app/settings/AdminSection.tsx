import { useNavigation } from '@react-navigation/native';
import Building from 'lucide-react-native/icons/building';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { holds } from '@/domain/organization/member';
import { useMember } from '@/lib/stores/session';

const ROWS = [
  { route: 'Members', icon: Users },
  { route: 'Invites', icon: UserPlus },
  { route: 'Workflows', icon: Workflow },
  { route: 'Organization', icon: Building },
  { route: 'AdminLog', icon: ScrollText },
] as const;

export function AdminSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!holds(useMember(), 'admin')) return null;
  return (
    <Section title={t('accounts.settings.administration')}>
      <RowGroup>
        {ROWS.map(({ route, icon }) => (
          <ListRow
            key={route}
            icon={icon}
            title={t(`accounts.settings.admin.${route}.title`)}
            subtitle={t(`accounts.settings.admin.${route}.subtitle`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
