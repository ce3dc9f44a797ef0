import type { ReactElement, ReactNode } from 'react';
import type { TextProps, TextStyle } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import type { Tone } from '@/constants/palette';
import { typeScale, type TextVariant } from '@/constants/type';
import { usePalette } from '@/contexts/theme';

/** The number of `display` characters that fit inside a card on a 320-point window. */
const MAX_DISPLAY_LENGTH = 14;

interface Props extends TextProps {
  variant?: TextVariant;
  soft?: boolean;
  tone?: Tone;
  children: ReactNode;
}

export function Text({ variant = 'body', soft, tone, style, ...props }: Props): ReactElement {
  const palette = usePalette();
  const defaultColor = soft ? palette.soft : palette.text;
  const color = tone ? palette.tones[tone].ink : defaultColor;
  const typeStyle = variant === 'display' ? getDisplayStyle(props.children) : typeScale[variant];
  return <PaperText {...props} style={[typeStyle, { color }, style]} />;
}

/** Reduces `fontSize` for a long amount, which must not wrap between its digits. */
function getDisplayStyle(text: ReactNode): TextStyle {
  const { display } = typeScale;
  if (typeof text !== 'string' || text.length <= MAX_DISPLAY_LENGTH) return display;
  return {
    ...display,
    fontSize: Math.floor((display.fontSize * MAX_DISPLAY_LENGTH) / text.length),
  };
}
