import TreePalm from 'lucide-react-native/icons/tree-palm';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { getActiveAbsence, isValidDelegate } from '@/domain/organization/absence';
import { isReviewer, type Member } from '@/domain/organization/member';
import { useCommand } from '@/lib/api/commands';
import { useMemberById } from '@/lib/api/members';
import { dayText } from '@/lib/format';
import { useNow } from '@/lib/hooks/use-now';
import { errorText } from '@/lib/i18n/problem-text';
import { useMember } from '@/lib/stores/session';
import { toast } from '@/lib/stores/toast';

import { AwayDialog } from './AwayDialog';

/** Edits `member.absence`, for that member or an admin. Renders nothing for a non-reviewer. */
export function AwaySection({ member }: { member: Member }): ReactElement | null {
  const { t } = useTranslation();
  const command = useCommand('setAbsence');
  const subject = useMember().id === member.id ? 'self' : 'other';
  const absence = getActiveAbsence(member, useNow());
  const delegate = useMemberById(absence?.delegateId ?? null).data;
  const [isEditing, setIsEditing] = useState(false);
  const name = member.displayName;

  function clearAbsence(): Promise<void> {
    return command.run({ memberId: member.id, absence: null }).then(
      () => toast(t('accounts.away.ended')),
      (error) => toast(errorText(error), 'red'),
    );
  }

  function getSubtitle(): string | undefined {
    if (!absence) return t(`accounts.away.setHint.${subject}`, { name });
    if (!delegate || !isValidDelegate(member, delegate)) return undefined;
    return t('accounts.away.coveredBy', { name: delegate.displayName });
  }

  if (!isReviewer(member)) return null;
  return (
    <Section title={t('accounts.away.section')}>
      <RowGroup>
        <ListRow
          icon={TreePalm}
          tone={absence ? 'orange' : 'green'}
          title={
            absence
              ? t('accounts.away.active', { day: dayText(absence.until) })
              : t('accounts.away.set')
          }
          subtitle={getSubtitle()}
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      {delegate && !isValidDelegate(member, delegate) && (
        <Notice
          tone="orange"
          message={t('accounts.away.delegateIneligible', { name: delegate.displayName })}
        />
      )}
      {absence && (
        <Button
          variant="outline"
          label={t('accounts.away.end')}
          busy={command.busy}
          onPress={clearAbsence}
        />
      )}
      {isEditing && (
        <AwayDialog
          member={member}
          absence={absence}
          message={t(`accounts.away.message.${subject}`, { name })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
}
