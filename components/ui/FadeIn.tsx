import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, type StyleProp, type ViewStyle } from 'react-native';

export function fade(
  opacity: Animated.Value,
  toValue: number,
  duration: number,
): Animated.CompositeAnimation {
  return Animated.timing(opacity, { toValue, duration, useNativeDriver: Platform.OS !== 'web' });
}

interface Props {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function FadeIn({ style, children }: Props): ReactElement {
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const appearing = fade(opacity, 1, 160);
    appearing.start();
    return () => appearing.stop();
  }, [opacity]);

  return <Animated.View style={[style, { opacity }]}>{children}</Animated.View>;
}
