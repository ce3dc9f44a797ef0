import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';

import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';

import { Card } from './Card';
import { fade } from './FadeIn';
import { Row } from './Row';

/** Pulsing cards that hold the place of rows on their way. */
export function Skeleton({ rows = 3 }: { rows?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(0.4));

  useEffect(() => {
    const pulse = Animated.loop(
      Animated.sequence([fade(opacity, 1, 700), fade(opacity, 0.4, 700)]),
    );
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.cards, { opacity }]}
    >
      {Array.from({ length: rows }, (_, row) => (
        <Card key={row}>
          <Row gap="md">
            <View style={[styles.block, styles.tile]} />
            <View style={styles.lines}>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </View>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  cards: { gap: space.md },
  lines: { flex: 1, gap: space.sm },
  block: { borderRadius: radius.field, backgroundColor: palette.tones.grey.tint },
  tile: { width: 40, height: 40 },
  title: { width: '65%', height: 14 },
  subtitle: { width: '40%', height: 10 },
}));
