import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import type { Tone } from '@/constants/palette';
import { typeScale, type TextVariant } from '@/constants/type';
import { createToneStyles, themedStyles } from '@/contexts/theme';

/** The number of `display` characters that fit inside a card on a 320-point window. */
const MAX_DISPLAY_LENGTH = 14;

interface Props extends TextProps {
  variant?: TextVariant;
  soft?: boolean;
  tone?: Tone;
  children: ReactNode;
}

export function Text({ variant = 'body', soft, tone, style, ...props }: Props): ReactElement {
  const styles = useStyles();
  const toneStyles = useToneStyles();
  return (
    <NativeText
      {...props}
      style={[
        styles.text,
        styles[variant],
        variant === 'display' && getFittedDisplayStyle(props.children),
        soft && styles.soft,
        tone && toneStyles[tone],
        style,
      ]}
    />
  );
}

/** Reduces `fontSize` for a long amount, which must not wrap between its digits. */
function getFittedDisplayStyle(text: ReactNode): TextStyle | undefined {
  if (typeof text !== 'string' || text.length <= MAX_DISPLAY_LENGTH) return undefined;
  return { fontSize: Math.floor((typeScale.display.fontSize * MAX_DISPLAY_LENGTH) / text.length) };
}

const useStyles = themedStyles((palette) => ({
  ...typeScale,
  // A name in a right-to-left script must not reverse the line that contains it.
  text: { color: palette.text, textAlign: 'left', writingDirection: 'ltr' },
  soft: { color: palette.soft },
}));

const useToneStyles = createToneStyles(({ ink }) => ({ color: ink }));
