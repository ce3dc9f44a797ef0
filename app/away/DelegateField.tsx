import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberPicker } from '@/components/MemberPicker';
import { Field, type FieldProps } from '@/components/ui/Field';
import { PickerButton } from '@/components/ui/PickerButton';
import { useField } from '@/components/ui/use-field';
import { type AbsenceInput, isValidDelegate } from '@/domain/organization/absence';
import type { Member } from '@/domain/organization/member';
import { useMemberById } from '@/lib/api/members';

interface Props extends FieldProps<AbsenceInput, AbsenceInput> {
  /** The absent member. */
  member: Member;
}

export function DelegateField({ member, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const { frame, input } = useField(props);
  const delegate = useMemberById(input.value || null).data;
  const [isPicking, setIsPicking] = useState(false);

  function selectDelegate(memberId: string): void {
    input.onChange(memberId);
    setIsPicking(false);
  }

  return (
    <Field {...frame}>
      <PickerButton
        label={input.label}
        text={delegate?.displayName}
        icon={ChevronDown}
        invalid={input.invalid}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <MemberPicker
          title={t('accounts.away.chooseDelegate')}
          exceptIds={[]}
          isOffered={(candidate) => isValidDelegate(member, candidate)}
          onChoose={selectDelegate}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
