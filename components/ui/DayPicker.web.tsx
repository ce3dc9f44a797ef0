import { useState, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';

import { space } from '@/constants/layout';
import { FIELD_FONT_SIZE, WEB_FONT } from '@/constants/type';
import { usePalette } from '@/contexts/theme';

import type { DayRange } from './DayField';
import { useFieldStyles, type ControlProps } from './Field';

/** Without a last day, browsers take years of six digits. */
const LAST_DAY = '9999-12-31';

/** The browser's own date input. */
export function DayPicker({
  label,
  value,
  min,
  max,
  invalid,
  noteId,
  onChange,
  onBlur,
}: ControlProps & DayRange): ReactElement {
  const field = useFieldStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[field.box, focused && field.focused, invalid && field.invalid]}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={invalid}
        aria-describedby={noteId}
        value={value}
        min={min}
        max={max ?? LAST_DAY}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur();
        }}
        style={{ ...inputStyle, color: value ? palette.text : palette.soft }}
      />
    </View>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  padding: `0 ${space.sm}px 0 ${space.md}px`,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: WEB_FONT,
  fontSize: FIELD_FONT_SIZE,
};
