import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLogin } from '@/lib/api/auth';
import { useSession } from '@/lib/stores/session';

import { OtherWay } from './Entrance';

export function SignedInAs(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useLogin();
  const email = useSession(({ user }) => user?.email ?? '');
  return (
    <OtherWay
      prompt={t('accounts.signedInAs', { email })}
      label={t('accounts.signOut.action')}
      onPress={signOut}
    />
  );
}
