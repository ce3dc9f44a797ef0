import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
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
import { MEMBER_FILTERS, type MemberFilter, useMemberPage } from '@/lib/api/members';
import { useGoBack } from '@/lib/hooks/use-go-back';
import { useOrganization } from '@/lib/stores/session';

import { MemberCard } from './MemberCard';

type Props = StaticScreenProps<{ show?: MemberFilter } | undefined>;

export function MembersScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const organization = useOrganization();
  const [search, setSearch] = useState('');
  const filter = MEMBER_FILTERS.find((each) => each === route.params?.show) ?? 'active';
  const members = useMemberPage(filter, search);
  const searching = search.trim() !== '';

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
            onPress={() => navigation.navigate('Member', { memberId: member.id })}
          />
        )}
        header={
          <>
            <SearchField label={t('admin.members.search')} value={search} onChange={setSearch} />
            {!searching && (
              <ChoicePills
                label={t('admin.members.show')}
                options={MEMBER_FILTERS.map((value) => ({
                  value,
                  label: t(`admin.members.filter.${value}`),
                }))}
                value={filter}
                onChange={(show) => navigation.navigate('Members', { show })}
              />
            )}
          </>
        }
        empty={
          searching ? (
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
