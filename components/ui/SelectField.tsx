import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { radius, space } from '@/constants/layout';
import { themedStyles, usePalette } from '@/contexts/theme';

import { Button } from './Button';
import type { Option } from './ChoicePills';
import { Dialog } from './Dialog';
import { Field, useFieldStyles, type ControlProps, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';
import { useField } from './use-field';

interface Choices {
  options: readonly Option[];
}

/** Holds the chosen option's value, or '' while there is none. */
export function SelectField<Values extends FieldValues, Output>({
  options,
  ...props
}: FieldProps<Values, Output> & Choices): ReactElement {
  const { t } = useTranslation();
  const { frame, input } = useField(props);
  // A picker always rests on some row, so it needs one that stands for no choice.
  const rows = options.some((option) => option.value === input.value)
    ? options
    : [{ value: input.value, label: t('common.choose') }, ...options];
  return (
    <Field {...frame}>
      {Platform.OS === 'ios' ? (
        <Wheel {...input} options={rows} />
      ) : (
        <Menu {...input} options={rows} />
      )}
    </Field>
  );
}

function itemsOf(options: readonly Option[]): ReactElement[] {
  return options.map((option) => <Picker.Item key={option.value} {...option} />);
}

function Menu({
  label,
  value,
  options,
  onChange,
  onBlur,
  invalid,
  noteId,
}: ControlProps & Choices): ReactElement {
  const field = useFieldStyles();
  const styles = useStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[field.box, focused && field.focused, invalid && field.invalid]}>
      <Picker
        aria-label={label}
        aria-invalid={invalid}
        aria-describedby={noteId}
        {...(Platform.OS === 'android' && {
          accessibilityLabel: label,
          prompt: label,
          dropdownIconColor: palette.text,
        })}
        selectedValue={value}
        onValueChange={(chosen) => onChange(chosen)}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur();
        }}
        style={[field.value, Platform.OS === 'web' && styles.select]}
      >
        {itemsOf(options)}
      </Picker>
      {Platform.OS === 'web' && (
        <View aria-hidden style={styles.chevron}>
          <ChevronDown size={18} color={palette.text} />
        </View>
      )}
    </View>
  );
}

function Wheel({
  label,
  value,
  options,
  onChange,
  onBlur,
  invalid,
}: ControlProps & Choices): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);

  function close(): void {
    setOpen(false);
    onBlur();
  }

  return (
    <>
      <PickerButton
        label={label}
        text={options.find((option) => option.value === value)?.label}
        icon={ChevronDown}
        invalid={invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title={label}
          onClose={close}
          actions={<Button label={t('common.done')} onPress={close} />}
        >
          <Picker
            selectedValue={value}
            onValueChange={(chosen) => onChange(chosen)}
            itemStyle={styles.wheelRow}
          >
            {itemsOf(options)}
          </Picker>
        </Dialog>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  select: {
    appearance: 'none',
    textOverflow: 'ellipsis',
    alignSelf: 'stretch',
    paddingRight: space.xxl,
    borderWidth: 0,
    borderRadius: radius.field,
    fontFamily: 'System',
    backgroundColor: palette.card,
  },
  chevron: { position: 'absolute', right: space.md, pointerEvents: 'none' },
  wheelRow: { color: palette.text },
}));
