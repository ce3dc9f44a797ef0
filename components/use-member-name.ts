import { useTranslation } from 'react-i18next';

import { useMemberById } from '@/lib/api/members';

/** Returns an ellipsis until the member has loaded. */
export function useMemberName(memberId: string | undefined): string {
  const { t } = useTranslation();
  const { data: member } = useMemberById(memberId ?? null);
  if (member === undefined) return '…';
  return member?.displayName ?? t('common.unknownPerson');
}
