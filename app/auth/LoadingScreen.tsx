import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';

export function LoadingScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('terms.appName')}>{null}</Screen>;
}
