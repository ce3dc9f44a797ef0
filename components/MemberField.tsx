import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type MemberCriteria, MemberPicker } from './MemberPicker';
import { Button } from './ui/Button';
import { Field, type FieldProps } from './ui/Field';
import { PickerButton } from './ui/PickerButton';
import { useField } from './ui/use-field';
import { useMemberName } from './use-member-name';

interface Props<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, MemberCriteria {
  /** Defaults to `label`. */
  pickerTitle?: string;
  /** If set, the picker also offers the empty value under this label. */
  emptyLabel?: string;
}

/** A form field whose value is a member id, or '' for none. */
export function MemberField<Values extends FieldValues, Output>({
  pickerTitle,
  emptyLabel,
  exceptIds,
  isOffered,
  includeInactive,
  ...fieldProps
}: Props<Values, Output>): ReactElement {
  const { frame, input } = useField(fieldProps);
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
        text={input.value === '' ? emptyLabel : memberName}
        icon={ChevronDown}
        invalid={input.invalid}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <MemberPicker
          title={pickerTitle ?? input.label}
          exceptIds={exceptIds}
          isOffered={isOffered}
          includeInactive={includeInactive}
          onChoose={selectMember}
          onClose={() => setIsPickerOpen(false)}
          action={
            emptyLabel !== undefined && (
              <Button variant="outline" label={emptyLabel} onPress={() => selectMember('')} />
            )
          }
        />
      )}
    </Field>
  );
}
