import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';

export function CommentBubble({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.bubble}>{children}</View>;
}

const useStyles = themedStyles((palette) => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderTopLeftRadius: space.xs,
    backgroundColor: palette.tones.grey.tint,
  },
}));
