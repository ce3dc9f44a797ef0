import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AdvanceBalance } from '@/components/finance/AdvanceBalance';
import { CorrectionDialog } from '@/components/finance/CorrectionDialog';
import { listPayoutFields } from '@/components/finance/payout-fields';
import { useOpenRelatedRequest } from '@/components/finance/use-open-related-request';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { ValueRow } from '@/components/ui/ValueRow';
import { canCorrectPayout } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import { useMember } from '@/lib/stores/session';

/** The payout and, for an advance, its balance. Renders nothing if `request.payout` is null. */
export function PayoutRecord({ request }: { request: SubmittedRequest }): ReactElement | null {
  const { t } = useTranslation();
  const canCorrect = canCorrectPayout(useMember(), request);
  const openRequest = useOpenRelatedRequest(request);
  const [dialogRequest, setDialogRequest] = useState<SubmittedRequest | null>(null);
  if (!request.payout) return null;
  const { offset, selfPaid } = request.payout;
  const openAdvance = offset && openRequest && (() => openRequest(offset.advanceId));

  return (
    <>
      <AdvanceBalance request={request} />
      <Section title={t('finance.payout.title')}>
        <Card>
          {listPayoutFields(request).map((field) => (
            <ValueRow key={field.label} {...field} />
          ))}
          {selfPaid && <Notice tone="orange" message={t('finance.payout.selfPaid')} />}
          {(openAdvance || canCorrect) && (
            <ButtonRow>
              {openAdvance && (
                <Button
                  variant="link"
                  label={t('finance.payout.openAdvance')}
                  onPress={openAdvance}
                />
              )}
              {canCorrect && (
                <Button
                  variant="link"
                  label={t('finance.correction.action')}
                  onPress={() => setDialogRequest(request)}
                />
              )}
            </ButtonRow>
          )}
        </Card>
      </Section>
      {dialogRequest && (
        <CorrectionDialog request={dialogRequest} onClose={() => setDialogRequest(null)} />
      )}
    </>
  );
}
