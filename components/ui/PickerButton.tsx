import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { space } from '@/constants/layout';
import { usePalette } from '@/contexts/theme';

import { useFieldStyles } from './Field';
import { Text } from './Text';

interface Props {
  label: string;
  /** The current choice in words, if there is one. */
  text: string | undefined;
  icon: LucideIcon;
  invalid: boolean;
  onPress(): void;
}

/** Looks like a field, and opens one of the phone's own pickers. */
export function PickerButton({ label, text, icon: Icon, invalid, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const shown = text ?? t('common.choose');
  const field = useFieldStyles();
  const palette = usePalette();

  function open(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-valuetext={shown}
      onPress={open}
      style={[field.box, invalid && field.invalid, styles.button]}
    >
      <>
        <Text style={[field.value, !text && { color: palette.soft }]}>{shown}</Text>
        <Icon size={18} color={palette.text} />
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { paddingRight: space.md },
});
