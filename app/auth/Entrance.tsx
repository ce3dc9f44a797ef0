import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { type Action, Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/layout';

interface Props {
  title: string;
  message: string;
  children: ReactNode;
}

/** The frame of the screens that come before Home: the logo and a few words, over a card. */
export function Entrance({ title, message, children }: Props): ReactElement {
  return (
    <Screen>
      <View style={styles.welcome}>
        <Image aria-hidden source={require('@/assets/icon.png')} style={styles.logo} />
        <Text role="heading" aria-level={1} variant="headline" style={styles.centred}>
          {title}
        </Text>
        <Text soft style={styles.centred}>
          {message}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

/** A line beneath the card for those who came to the wrong screen. */
export function OtherWay({ prompt, ...action }: Action & { prompt: string }): ReactElement {
  return (
    <View style={styles.otherWay}>
      <Text soft style={styles.centred}>
        {prompt}
      </Text>
      <Button variant="link" {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', gap: space.xs, padding: space.md },
  logo: { width: 72, height: 72, marginBottom: space.md, borderRadius: radius.card },
  centred: { maxWidth: '100%', textAlign: 'center' },
  otherWay: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
