import type { LucideIcon } from 'lucide-react-native';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, Platform, View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { CONTROL_HEIGHT, radius, space, TOUCH_TARGET } from '@/constants/layout';
import type { Palette } from '@/constants/palette';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/type';
import { themedStyles, usePalette } from '@/contexts/theme';

import { Row } from './Row';
import { Text } from './Text';

type Variant = 'main' | 'outline' | 'danger' | 'link';

/** Something that a banner or an empty state offers to do. */
export interface Action {
  label: string;
  onPress(): void;
}

interface Props extends Action {
  variant?: Variant;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers. It must start with `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

// Taking the focus from a field would show its error, and move the button from under the pointer.
const keepFocus = Platform.select({
  web: { onMouseDown: (event: MouseEvent) => event.preventDefault() },
});

const InButtonRow = createContext(false);

export function Button({
  label,
  onPress,
  variant = 'main',
  icon: Icon,
  busy = false,
  disabled = false,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  // A disabled link stays legible, because its label can carry information such as a countdown.
  const isDisabledLink = disabled && variant === 'link';
  const color = isDisabledLink ? palette.soft : getLabelColors(palette)[variant];
  const inRow = useContext(InButtonRow);
  return (
    <TouchableRipple
      {...keepFocus}
      borderless
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        inRow && styles.sharing,
        disabled && !isDisabledLink && styles.disabled,
        style,
      ]}
    >
      <View style={styles.content}>
        {busy && <ActivityIndicator aria-hidden color={color} />}
        {Icon && !busy && <Icon aria-hidden size={18} color={color} />}
        <Text
          variant="strong"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={[styles.label, { color }]}
        >
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

/** Buttons that share a line, and wrap when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <InButtonRow value>
      <Row wrap>{children}</Row>
    </InButtonRow>
  );
}

function getLabelColors({ onAccent, text, tones }: Palette): Record<Variant, string> {
  return { main: onAccent, outline: text, danger: tones.red.ink, link: tones.gold.ink };
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
  },
  main: { backgroundColor: palette.accent, borderColor: palette.accent },
  outline: { borderColor: palette.outline },
  danger: { borderColor: palette.tones.red.ink },
  link: { minHeight: TOUCH_TARGET, paddingHorizontal: space.sm, borderColor: 'transparent' },
  sharing: { flexGrow: 1 },
  disabled: { opacity: 0.45 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  label: { flexShrink: 1, textAlign: 'center' },
}));
