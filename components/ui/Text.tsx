import type { ReactElement, ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import type { Tone } from '@/constants/palette';
import { typeScale, type TextVariant } from '@/constants/type';
import { usePalette } from '@/contexts/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  soft?: boolean;
  tone?: Tone;
  children: ReactNode;
}

export function Text({ variant = 'body', soft, tone, style, ...props }: Props): ReactElement {
  const palette = usePalette();
  const plain = soft ? palette.soft : palette.text;
  const color = tone ? palette.tones[tone].ink : plain;
  return <PaperText {...props} style={[typeScale[variant], { color }, style]} />;
}
