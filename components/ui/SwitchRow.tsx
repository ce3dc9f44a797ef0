import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';

import { ListRow, type RowContent } from './ListRow';

interface Props extends RowContent {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...content }: Props): ReactElement {
  return (
    <ListRow
      {...content}
      trailing={
        <Switch
          accessibilityLabel={content.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
        />
      }
    />
  );
}
