import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { SearchField } from '@/components/ui/SearchField';
import { space } from '@/constants/layout';
import type { Member } from '@/domain/organization/member';
import { useMemberPage } from '@/lib/api/members';

export interface MemberCriteria {
  /** Ids of members to exclude. */
  exceptIds?: string[];
  /** Also excludes the members for whom this returns false. */
  isOffered?(member: Member): boolean;
  /** Lets a search also find deactivated and former members. */
  includeInactive?: boolean;
}

interface Props extends MemberCriteria {
  title: string;
  onChoose(memberId: string): void;
  onClose(): void;
  /** Another button, beside Cancel. */
  action?: ReactNode;
}

/** Finds one member, in an organization of any size. */
export function MemberPicker({
  title,
  exceptIds = [],
  isOffered,
  includeInactive = false,
  onChoose,
  onClose,
  action,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const page = useMemberPage('active', search);

  function renderChoices(members: Member[]): ReactElement {
    const offered = members.filter(
      (member) =>
        (member.active || includeInactive) &&
        !exceptIds.includes(member.id) &&
        (isOffered?.(member) ?? true),
    );
    if (offered.length === 0) return <Notice message={t('admin.picker.nobody')} />;
    return (
      <View style={styles.rows}>
        {offered.map(({ id, displayName, email }) => (
          <ListRow
            key={id}
            leading={<Avatar name={displayName} />}
            title={displayName}
            subtitle={email}
            onPress={() => onChoose(id)}
          />
        ))}
      </View>
    );
  }

  return (
    <Dialog
      tall
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button variant="outline" label={t('common.cancel')} onPress={onClose} />
          {action}
        </>
      }
    >
      <SearchField label={t('admin.members.search')} value={search} onChange={setSearch} />
      <QueryState query={page}>{renderChoices}</QueryState>
      {page.hasMore && (
        <Button variant="link" label={t('admin.picker.more')} onPress={page.loadMore} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -space.lg },
});
