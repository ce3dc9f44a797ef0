import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ActionIcon } from '@/components/requests/action-icons';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';

export interface StepContent extends ActionIcon {
  title: string;
  caption: string;
}

interface Props extends StepContent {
  /** Whether a line leads on to another step. */
  continues: boolean;
  children?: ReactNode;
}

export function TimelineStep({
  icon,
  tone,
  title,
  caption,
  continues,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="listitem" style={styles.step}>
      <View style={styles.rail}>
        <IconTile icon={icon} tone={tone} />
        {continues && <View style={styles.line} />}
      </View>
      <View style={[styles.body, continues && styles.spaced]}>
        <View accessible>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" soft>
            {caption}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: palette.hairline },
  body: { flex: 1, gap: space.sm },
  spaced: { paddingBottom: space.lg },
}));
