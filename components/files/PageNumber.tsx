import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { space } from '@/constants/layout';

/** Sits in a corner of its parent, to show that there is more than one page. */
export function PageNumber({
  number,
  total,
}: {
  number: number;
  total: number;
}): ReactElement | null {
  const { t } = useTranslation();
  if (total < 2) return null;
  return (
    <View style={styles.corner}>
      <Pill tone="grey" label={t('files.page', { number, total })} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: space.xs, right: space.xs, pointerEvents: 'none' },
});
