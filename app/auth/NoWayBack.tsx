import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { phaseOf, useSession } from '@/lib/stores/session';

/** Warns a deactivated member that another membership ends the old one for good. */
export function NoWayBack(): ReactElement | null {
  const { t } = useTranslation();
  if (useSession(phaseOf) !== 'deactivated') return null;
  return <Notice tone="orange" message={t('accounts.deactivated.noWayBack')} />;
}
