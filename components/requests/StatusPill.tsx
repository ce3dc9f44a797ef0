import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '@/components/ui/Pill';
import type { Tone } from '@/constants/palette';
import type { Status } from '@/domain/requests/request';

export const STATUS_TONES: Record<Status, Tone> = {
  draft: 'grey',
  pending: 'gold',
  changes_requested: 'orange',
  approved: 'green',
  paid: 'navy',
  rejected: 'red',
  withdrawn: 'grey',
};

export function StatusPill({ status }: { status: Status }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`terms.status.${status}`)} tone={STATUS_TONES[status]} />;
}
