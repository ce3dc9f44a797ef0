import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/layout';
import type { Tone } from '@/constants/palette';

import { Button, type Action } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, tone, title, message, action }: Props): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={64} />
      <View style={styles.words}>
        <Text variant="title" style={styles.centred}>
          {title}
        </Text>
        {message ? (
          <Text soft style={styles.centred}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="outline" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.lg, paddingVertical: space.xxl },
  words: { gap: space.xs, width: '100%', maxWidth: 340 },
  centred: { textAlign: 'center' },
  action: { paddingHorizontal: space.xl },
});
