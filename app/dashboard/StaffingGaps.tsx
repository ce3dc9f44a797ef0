import { useNavigation } from '@react-navigation/native';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { holds } from '@/domain/organization/member';
import { useMember } from '@/lib/stores/session';

export function NoFinance(): ReactElement {
  const { t } = useTranslation();
  return <GapNotice message={t('dashboard.noFinance')} />;
}

export function NoApprover({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  if (count === 0) return null;
  return (
    <>
      <RowGroup>
        <ListRow
          icon={UserX}
          tone="orange"
          title={t('requests.noApprover')}
          subtitle={t('finance.requestCount', { count })}
          onPress={() => navigate('Report', { kind: 'unrouted' })}
        />
      </RowGroup>
      <GapNotice message={t('dashboard.unrouted', { count })} />
    </>
  );
}

function GapNotice({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isAdmin = holds(useMember(), 'admin');
  const openMembers = { label: t('dashboard.members'), onPress: () => navigate('Members') };
  return <Notice tone="orange" message={message} action={isAdmin ? openMembers : undefined} />;
}
