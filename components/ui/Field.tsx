import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, radius, space } from '@/constants/layout';
import { FIELD_FONT_SIZE } from '@/constants/type';
import { themedStyles } from '@/contexts/theme';

import { Text } from './Text';

/** What every form field takes. `Output` is what the form's schema turns its values into. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Shown beneath the field while it has no error. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** What a field tells the control inside it. */
export interface ControlProps {
  label: string;
  value: string;
  onChange(value: string): void;
  onBlur(): void;
  invalid: boolean;
  /** The id of the hint or error that describes the control. */
  noteId: string;
}

export interface FrameProps {
  label: string;
  hint?: string;
  error?: string;
  noteId: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above a control, and its error or hint beneath. */
export function Field({
  label,
  hint,
  error,
  noteId,
  style,
  children,
}: FrameProps & { children: ReactNode }): ReactElement {
  const styles = useFieldStyles();
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="caption" soft>
        {label}
      </Text>
      {children}
      {error ? (
        <Text id={noteId} role="alert" aria-live="polite" variant="caption" tone="red">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text id={noteId} variant="caption" soft>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export const useFieldStyles = themedStyles((palette) => ({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.tones.gold.ink, boxShadow: `0 0 0 2px ${palette.accent}` },
  invalid: { borderColor: palette.tones.red.ink },
  value: {
    flex: 1,
    minWidth: 0,
    padding: space.md,
    fontSize: FIELD_FONT_SIZE,
    color: palette.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
