import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import { type Day, dayAt } from '@/domain/days';
import { getUrgency } from '@/domain/requests/review-context';
import { dayText } from '@/lib/format';
import { useNow } from '@/lib/hooks/use-now';
import { utcOffsetMinutes } from '@/lib/locale';

export function NeededByPill({ neededBy }: { neededBy: Day }): ReactElement {
  const { t } = useTranslation();
  const { level, dayCount } = getUrgency(neededBy, dayAt(useNow(), utcOffsetMinutes()));
  if (level === 'later') {
    return <Pill tone="grey" label={t('requests.neededBy.later', { day: dayText(neededBy) })} />;
  }
  return <Pill tone="red" label={t(`requests.neededBy.${level}`, { count: dayCount })} />;
}
