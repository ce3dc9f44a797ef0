import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePalette } from '@/contexts/theme';

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  const { soft } = usePalette();
  return (
    <ActivityIndicator
      size="large"
      color={soft}
      aria-label={t('common.loading')}
      style={StyleSheet.absoluteFill}
    />
  );
}
