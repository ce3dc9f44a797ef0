import { useNavigation } from '@react-navigation/native';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Table from 'lucide-react-native/icons/table';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { LiveList } from '@/components/ui/LiveList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useInvitePage } from '@/lib/api/invites';
import { useGoBack } from '@/lib/hooks/use-go-back';
import { useOrganization } from '@/lib/stores/session';

import { InviteCard } from './InviteCard';
import { NewInviteDialog } from './NewInviteDialog';

export function InvitesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const invites = useInvitePage(search);
  const isSearchable = search !== '' || invites.hasMore || invites.data?.some(({ email }) => email);
  const emptyKey = search.trim() ? 'noMatch' : 'empty';

  return (
    <Screen
      title={t('invites.title')}
      subtitle={useOrganization().name}
      onBack={useGoBack()}
      scroll={false}
      fab={
        <Fab icon={Plus} label={t('invites.create.title')} onPress={() => setIsCreating(true)} />
      }
    >
      <LiveList
        query={invites}
        keyOf={({ code }) => code}
        renderItem={(invite) => <InviteCard invite={invite} />}
        header={
          <>
            <RowGroup>
              <ListRow
                icon={Table}
                title={t('invites.import.title')}
                subtitle={t('invites.import.subtitle')}
                onPress={() => navigation.navigate('ImportInvites')}
              />
            </RowGroup>
            {isSearchable && (
              <SearchField label={t('invites.search')} value={search} onChange={setSearch} />
            )}
          </>
        }
        empty={
          <EmptyState
            icon={emptyKey === 'empty' ? MailOpen : SearchX}
            tone="grey"
            title={t(`invites.${emptyKey}.title`)}
            message={t(`invites.${emptyKey}.message`)}
          />
        }
      />
      {isCreating && <NewInviteDialog onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
