import {
  type NavigationProp,
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoicePills } from '@/components/ui/ChoicePills';
import { EmptyState } from '@/components/ui/EmptyState';
import { Fab } from '@/components/ui/Fab';
import { LiveList } from '@/components/ui/LiveList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SplitView } from '@/components/ui/SplitView';
import { useDetailBack, useSplitSelection } from '@/components/ui/use-split-selection';
import { MEMBER_FILTERS, type MemberFilter, useMemberPage } from '@/lib/api/members';
import { useGoBack } from '@/lib/hooks/use-go-back';
import { useOrganization } from '@/lib/stores/session';

import { MemberCard } from './MemberCard';
import { MemberDetail } from './MemberDetail';

type Params = { show?: MemberFilter } | undefined;

export function MembersScreen({ route }: StaticScreenProps<Params>): ReactElement {
  const { t } = useTranslation();
  const { selectedId } = useSplitSelection();
  const onBack = useDetailBack();
  const filter = MEMBER_FILTERS.find((value) => value === route.params?.show) ?? 'active';
  return (
    <SplitView
      selectedId={selectedId}
      renderDetail={(memberId) => <MemberDetail memberId={memberId} onBack={onBack} />}
      placeholder={<EmptyState icon={Users} tone="grey" title={t('admin.members.choose')} />}
    >
      <MemberList filter={filter} />
    </SplitView>
  );
}

function MemberList({ filter }: { filter: MemberFilter }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setParams } = useNavigation<NavigationProp<{ Members: Params }>>();
  const { isSplit, selectedId, selectItem } = useSplitSelection();
  const goBack = useGoBack();
  const organization = useOrganization();
  const [search, setSearch] = useState('');
  const members = useMemberPage(filter, search);
  const isSearching = search.trim() !== '';

  function openMember(memberId: string): void {
    if (isSplit) void selectItem(memberId);
    else navigation.navigate('Member', { memberId });
  }

  return (
    <Screen
      title={t('admin.members.title')}
      subtitle={organization.name}
      onBack={goBack}
      scroll={false}
      fab={
        <Fab
          icon={UserPlus}
          label={t('admin.members.invite')}
          onPress={() => navigation.navigate('Invites')}
        />
      }
    >
      <LiveList
        query={members}
        keyOf={({ id }) => id}
        renderItem={(member) => (
          <MemberCard
            member={member}
            selected={member.id === selectedId}
            onPress={() => openMember(member.id)}
          />
        )}
        header={
          <>
            <SearchField label={t('admin.members.search')} value={search} onChange={setSearch} />
            {!isSearching && (
              <ChoicePills
                label={t('admin.members.show')}
                options={MEMBER_FILTERS.map((value) => ({
                  value,
                  label: t(`admin.members.filter.${value}`),
                }))}
                value={filter}
                onChange={(show) => setParams({ show })}
              />
            )}
          </>
        }
        empty={
          isSearching ? (
            <EmptyState
              icon={SearchX}
              tone="grey"
              title={t('admin.members.noMatch')}
              message={t('admin.members.noMatchHint')}
            />
          ) : (
            <EmptyState icon={Users} title={t(`admin.members.empty.${filter}`)} />
          )
        }
      />
    </Screen>
  );
}
