import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import { useOnline } from '@/lib/hooks/use-online';

import { Text } from './Text';

export function OfflineStrip(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  if (online) return null;
  return (
    <Text role="status" variant="caption" tone="navy" style={styles.strip}>
      {t('common.offlineStrip')}
    </Text>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { padding: space.sm, textAlign: 'center', backgroundColor: palette.tones.navy.tint },
}));
