import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberPicker } from '@/components/MemberPicker';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { Titles } from '@/components/ui/Titles';
import { MAX_STAGE_APPROVERS } from '@/domain/organization/workflow';
import { useMemberById } from '@/lib/api/members';

import { PromotionNotice } from '../PromotionNotice';

interface Props {
  ids: string[];
  onChange(ids: string[]): void;
}

export function StageMembers({ ids, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);

  function add(id: string): void {
    setPicking(false);
    onChange([...ids, id]);
  }

  return (
    <>
      {ids.map((id) => (
        <NamedMember
          key={id}
          id={id}
          onRemove={() => onChange(ids.filter((other) => other !== id))}
        />
      ))}
      {ids.length < MAX_STAGE_APPROVERS && (
        <Button
          variant="outline"
          icon={UserPlus}
          label={t('admin.stage.addMember')}
          onPress={() => setPicking(true)}
        />
      )}
      {picking && (
        <MemberPicker
          title={t('admin.stage.addMember')}
          exceptIds={ids}
          onChoose={add}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

function NamedMember({ id, onRemove }: { id: string; onRemove(): void }): ReactElement {
  const { t } = useTranslation();
  const query = useMemberById(id);
  return (
    <QueryState query={query} skeletonRows={1}>
      {(member) => (
        <>
          <Row gap="md">
            <Avatar name={member.displayName} tone={member.active ? 'navy' : 'orange'} />
            <Titles
              title={member.displayName}
              subtitle={member.active ? member.email : t('admin.stage.inactive')}
            />
            <IconButton
              icon={X}
              label={t('admin.stage.removeMember', { name: member.displayName })}
              onPress={onRemove}
            />
          </Row>
          <PromotionNotice named={[member]} />
        </>
      )}
    </QueryState>
  );
}
