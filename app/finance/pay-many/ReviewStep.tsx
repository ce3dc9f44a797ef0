import { type ReactElement, useState } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ExportIcon } from '@/components/finance/ExportButton';
import { PayoutDetailsFields } from '@/components/finance/PayoutDetailsFields';
import { FormProblem } from '@/components/FormProblem';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/ListRow';
import { LiveList } from '@/components/ui/LiveList';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { createPayoutDetailsFormSchema } from '@/domain/reports/finance-forms';
import {
  listTransfers,
  type PlannedPayout,
  planPayouts,
  sumPayouts,
} from '@/domain/reports/payout-plan';
import type { PayoutDetails } from '@/domain/requests/payment';
import type { PayableSelection } from '@/lib/api/payouts';
import { useCsvExport } from '@/lib/exports/use-csv-export';
import { moneyText } from '@/lib/format';
import { submitForm, useCheckedForm } from '@/lib/hooks/use-checked-form';
import { useLeaveGuard } from '@/lib/hooks/use-leave-guard';
import { today } from '@/lib/locale';
import { confirmDiscard } from '@/lib/stores/confirm';
import { useOrganization } from '@/lib/stores/session';

import { createStaticPage } from './static-page';
import { SumsCard } from './SumsCard';
import { TransferCard } from './TransferCard';

interface Props {
  payable: PayableSelection;
  onBack(): void;
  /** A thrown `Refusal` is shown in the form. */
  onPay(payouts: PlannedPayout[], details: PayoutDetails): void;
}

export function ReviewStep({ payable, onBack, onPay }: Props): ReactElement {
  const { t } = useTranslation();
  const { currency } = useOrganization();
  const { exportCsv, isExporting } = useCsvExport();
  const [offsetUnnamed, setOffsetUnnamed] = useState(false);
  const form = useCheckedForm(createPayoutDetailsFormSchema(today()), {
    paidOn: today(),
    method: 'bank_transfer',
    reference: '',
  });
  const { isDirty } = useFormState({ control: form.control });

  const { requests, openAdvances, submitters, excludedCount } = payable;
  const namedPlan = planPayouts(requests, openAdvances, { offsetUnnamed: false });
  const fullPlan = planPayouts(requests, openAdvances, { offsetUnnamed: true });
  const unnamedOffsetMinor = sumPayouts(fullPlan).offsetMinor - sumPayouts(namedPlan).offsetMinor;
  const payouts = offsetUnnamed ? fullPlan : namedPlan;

  async function goBack(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onBack();
  }

  useLeaveGuard(isDirty, goBack);

  async function exportTransfers(details: PayoutDetails): Promise<void> {
    exportCsv({ kind: 'transfers', payouts, details, submitters });
  }

  return (
    <Screen
      title={t('finance.payMany.review')}
      subtitle={t('finance.requestCount', { count: payouts.length })}
      onBack={goBack}
      scroll={false}
      footer={
        <>
          <FormProblem control={form.control} />
          <Button
            label={t('finance.payMany.confirm', { count: payouts.length })}
            disabled={payouts.length === 0}
            onPress={() => submitForm(form, async (details) => onPay(payouts, details))}
          />
        </>
      }
    >
      <LiveList
        query={createStaticPage(listTransfers(payouts))}
        keyOf={({ submitterId }) => submitterId}
        renderItem={(transfer) => <TransferCard transfer={transfer} />}
        empty={null}
        header={
          <>
            {excludedCount > 0 && (
              <Notice
                tone="orange"
                message={t('finance.payMany.excluded', { count: excludedCount })}
              />
            )}
            <SumsCard payouts={payouts} />
            {unnamedOffsetMinor > 0 && (
              <RowGroup>
                <SwitchRow
                  title={t('finance.payMany.offsetAll')}
                  subtitle={t('finance.payMany.offsetAllHint', {
                    amount: moneyText(unnamedOffsetMinor, currency),
                  })}
                  value={offsetUnnamed}
                  onChange={setOffsetUnnamed}
                />
              </RowGroup>
            )}
            <Card>
              <FormProvider {...form}>
                <PayoutDetailsFields />
              </FormProvider>
              <Button
                variant="outline"
                icon={ExportIcon}
                label={t('finance.payMany.exportList')}
                busy={isExporting}
                onPress={() => submitForm(form, exportTransfers)}
              />
            </Card>
            <Section title={t('finance.payMany.perPerson')} />
          </>
        }
      />
    </Screen>
  );
}
