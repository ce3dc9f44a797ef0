import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { RESEND_INTERVAL_MS } from '@/domain/accounts/reset';
import type { Instant } from '@/domain/days';
import { useLogin } from '@/lib/api/auth';
import { errorText } from '@/lib/i18n/problem-text';
import { recordCodeSent } from '@/lib/stores/reset';
import { toast } from '@/lib/stores/toast';

export function ResendButton({ email, sentAt }: { email: string; sentAt: Instant }): ReactElement {
  const { t } = useTranslation();
  const { requestResetCode } = useLogin();
  const seconds = useSecondsUntil(sentAt + RESEND_INTERVAL_MS);
  const resend = useMutation({
    mutationFn: () => requestResetCode(email),
    onError: (error) => toast(errorText(error), 'red'),
    onSuccess() {
      recordCodeSent(email);
      toast(t('accounts.reset.resent'));
    },
  });
  return (
    <Button
      variant="link"
      label={seconds > 0 ? t('accounts.reset.resendIn', { seconds }) : t('accounts.reset.resend')}
      disabled={seconds > 0}
      busy={resend.isPending}
      onPress={resend.mutate}
    />
  );
}

function useSecondsUntil(instant: Instant): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (now >= instant) return;
    const timer = setTimeout(() => setNow(Date.now()), 1000);
    return () => clearTimeout(timer);
  }, [now, instant]);
  return Math.ceil((instant - now) / 1000);
}
