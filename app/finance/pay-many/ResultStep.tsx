import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/finance/AmountRow';
import { ExportButton } from '@/components/finance/ExportButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LiveList } from '@/components/ui/LiveList';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Member } from '@/domain/organization/member';
import { sumPayouts } from '@/domain/reports/payout-plan';
import type { PayoutRun } from '@/lib/api/payout-run';
import { moneyText } from '@/lib/format';
import { errorText } from '@/lib/i18n/problem-text';
import { confirm } from '@/lib/stores/confirm';
import { useOrganization } from '@/lib/stores/session';

import { useBackToDashboard } from '../use-back-to-dashboard';
import { ResultCard } from './ResultCard';
import { createStaticPage } from './static-page';

interface Props {
  run: PayoutRun;
  submitters: Member[];
  onResume(): void;
}

export function ResultStep({ run, submitters, onResume }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useBackToDashboard();
  const { currency } = useOrganization();
  const { results, details, error } = run;
  const paid = results.filter(({ status }) => status === 'paid');
  const failed = results.filter(({ status }) => status === 'failed');
  const unconfirmed = results.filter(({ status }) => status === 'unconfirmed');
  const isComplete = unconfirmed.length === 0;

  usePreventRemove(!isComplete, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('finance.payMany.leave.title'),
      message: t('finance.payMany.leave.message'),
      action: t('finance.payMany.leave.action'),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return (
    <Screen
      title={t('finance.payMany.title')}
      onBack={goBack}
      scroll={false}
      footer={
        error ? (
          <>
            <Notice
              tone="red"
              message={t('finance.payMany.interrupted', { reason: errorText(error) })}
            />
            <Button label={t('finance.payMany.resume')} onPress={onResume} />
          </>
        ) : (
          <Button
            label={t(isComplete ? 'common.done' : 'finance.payMany.running')}
            busy={!isComplete}
            onPress={goBack}
          />
        )
      }
    >
      <LiveList
        query={createStaticPage([...failed, ...unconfirmed, ...paid])}
        keyOf={({ request }) => request.id}
        renderItem={(result) => <ResultCard result={result} />}
        empty={null}
        header={
          <Card>
            <Text role="status" variant="headline">
              {t('finance.payMany.progress', { count: paid.length, total: results.length })}
            </Text>
            <ProgressBar
              label={t('finance.payMany.running')}
              progress={paid.length / results.length}
              tone="green"
            />
            {isComplete && failed.length > 0 && (
              <Notice
                tone="orange"
                message={t('finance.payMany.failed', { count: failed.length })}
              />
            )}
            {isComplete && paid.length > 0 && (
              <>
                <AmountRow
                  isTotal
                  label={t('finance.payout.toTransfer')}
                  value={moneyText(sumPayouts(paid).transferMinor, currency)}
                />
                <ExportButton
                  label={t('finance.payMany.exportList')}
                  source={{ kind: 'transfers', payouts: paid, details, submitters }}
                />
              </>
            )}
          </Card>
        }
      />
    </Screen>
  );
}
