import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useId } from 'react';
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
  const valueId = useId();
  const valueText = text ?? t('common.choose');
  const field = useFieldStyles();
  const palette = usePalette();

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      accessibilityValue={{ text: valueText }}
      // ARIA allows no value on a button, so the web exposes it as the description.
      aria-describedby={valueId}
      onPress={openPicker}
      style={[field.box, invalid && field.invalid, styles.button]}
    >
      <>
        <Text
          id={valueId}
          numberOfLines={1}
          style={[field.value, !text && { color: palette.soft }]}
        >
          {valueText}
        </Text>
        <Icon size={18} color={palette.text} />
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { paddingRight: space.md },
});
