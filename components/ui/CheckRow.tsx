import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius } from '@/constants/layout';

import { CheckMark } from './CheckMark';
import { ListRow, type RowContent } from './ListRow';
import { Toggle } from './Toggle';

interface Props extends RowContent {
  checked: boolean;
  onChange(checked: boolean): void;
  disabled?: boolean;
}

export function CheckRow({ checked, onChange, disabled, ...content }: Props): ReactElement {
  return (
    <Toggle
      role="checkbox"
      checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.toggle}
    >
      <ListRow {...content} trailing={<CheckMark checked={checked} disabled={disabled} />} />
    </Toggle>
  );
}

const styles = StyleSheet.create({
  toggle: { borderRadius: radius.card, outlineOffset: -2 },
});
