import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDialog } from '@/components/FormDialog';
import { MemberField } from '@/components/MemberField';
import { DayField } from '@/components/ui/DayField';
import { Text } from '@/components/ui/Text';
import { type Absence, absenceInputSchema, isValidDelegate } from '@/domain/organization/absence';
import type { Member } from '@/domain/organization/member';
import { useCommand } from '@/lib/api/commands';
import { dayText } from '@/lib/format';
import { submitForm, useCheckedForm } from '@/lib/hooks/use-checked-form';
import { today } from '@/lib/locale';
import { toast } from '@/lib/stores/toast';

interface Props {
  member: Member;
  /** The form's initial values, or null for an empty form. */
  absence: Absence | null;
  message: string;
  onClose(): void;
}

export function AwayDialog({ member, absence, message, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { run } = useCommand('setAbsence');
  const form = useCheckedForm(absenceInputSchema, {
    delegateId: absence?.delegateId ?? '',
    until: absence?.until ?? '',
  });

  function saveAbsence(): Promise<void> {
    return submitForm(form, async (input) => {
      await run({ memberId: member.id, absence: input });
      onClose();
      toast(t('accounts.away.saved', { day: dayText(input.until) }));
    });
  }

  return (
    <FormDialog
      title={t('accounts.away.section')}
      form={form}
      submit={{ label: t('common.save'), onPress: saveAbsence }}
      onClose={onClose}
    >
      <Text soft>{message}</Text>
      <MemberField
        control={form.control}
        name="delegateId"
        label={t('accounts.away.delegate')}
        hint={t('accounts.away.delegateHint')}
        pickerTitle={t('accounts.away.chooseDelegate')}
        isOffered={(candidate) => isValidDelegate(member, candidate)}
      />
      <DayField
        control={form.control}
        name="until"
        label={t('accounts.away.until')}
        hint={t('accounts.away.untilHint')}
        min={today()}
      />
    </FormDialog>
  );
}
