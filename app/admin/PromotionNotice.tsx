import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { isReviewer, type Member } from '@/domain/organization/member';

import { formatNames } from './format-names';

/** Says who among those named as a manager or on a stage will become an approver by it. */
export function PromotionNotice({ named }: { named: Member[] }): ReactElement | null {
  const { t } = useTranslation();
  const promoted = named.filter((member) => member.active && !isReviewer(member));
  if (promoted.length === 0) return null;
  return (
    <Notice
      tone="navy"
      message={t('admin.promotion', { count: promoted.length, names: formatNames(promoted) })}
    />
  );
}
