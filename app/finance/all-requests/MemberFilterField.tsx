import UserSearch from 'lucide-react-native/icons/user-search';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MemberPicker } from '@/components/MemberPicker';
import { Button } from '@/components/ui/Button';
import { Field, type FieldProps } from '@/components/ui/Field';
import { PickerButton } from '@/components/ui/PickerButton';
import { useField } from '@/components/ui/use-field';

import { useMemberName } from './use-member-name';

/** Holds a member id, or '' for anyone. */
export function MemberFilterField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  const { frame, input } = useField(props);
  const memberName = useMemberName(input.value);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectMember(memberId: string): void {
    input.onChange(memberId);
    setIsPickerOpen(false);
  }

  return (
    <Field {...frame}>
      <PickerButton
        label={input.label}
        text={input.value === '' ? t('finance.filters.anyone') : memberName}
        icon={UserSearch}
        invalid={input.invalid}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <MemberPicker
          includeInactive
          title={input.label}
          exceptIds={[]}
          onChoose={selectMember}
          onClose={() => setIsPickerOpen(false)}
          action={
            <Button
              variant="outline"
              label={t('finance.filters.anyone')}
              onPress={() => selectMember('')}
            />
          }
        />
      )}
    </Field>
  );
}
