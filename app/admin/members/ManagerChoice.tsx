import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberPicker } from '@/components/MemberPicker';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow, type RowContent, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { isReviewer, type Member } from '@/domain/organization/member';
import { useMemberById } from '@/lib/api/members';

import { PromotionNotice } from '../PromotionNotice';

interface Props {
  member: Member;
  /** The choice so far, saved or not. */
  managerId: string | null;
  onChange(managerId: string | null): void;
}

export function ManagerChoice({ member, managerId, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useMemberById(managerId);
  const [picking, setPicking] = useState(false);
  const saved = managerId === member.managerId;

  function choose(id: string | null): void {
    setPicking(false);
    onChange(id);
  }

  function row(content: RowContent): ReactElement {
    return (
      <RowGroup>
        <ListRow {...content} onPress={() => setPicking(true)} />
      </RowGroup>
    );
  }

  return (
    <>
      <QueryState
        query={query}
        skeletonRows={1}
        missing={row({
          icon: UserRound,
          tone: 'grey',
          title: t('admin.manager.none'),
          subtitle: t('admin.manager.adminsStandIn'),
        })}
      >
        {({ displayName, email }) =>
          row({ leading: <Avatar name={displayName} />, title: displayName, subtitle: email })
        }
      </QueryState>
      {query.data && !saved && <PromotionNotice named={[query.data]} />}
      {query.data && saved && !isReviewer(query.data) && (
        <Notice tone="orange" message={t('admin.manager.cannotReview')} />
      )}
      {picking && (
        <MemberPicker
          title={t('admin.manager.choose')}
          exceptIds={[member.id]}
          onChoose={choose}
          onClose={() => setPicking(false)}
          action={
            managerId !== null && (
              <Button
                variant="outline"
                label={t('admin.manager.none')}
                onPress={() => choose(null)}
              />
            )
          }
        />
      )}
    </>
  );
}
