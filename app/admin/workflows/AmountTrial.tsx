import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountField } from '@/components/ui/AmountField';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { createAmountTrialSchema } from '@/domain/organization/stage-form';
import { appliesTo, type StageRule } from '@/domain/organization/workflow';
import { startStages } from '@/domain/requests/stages';
import { useCheckedForm } from '@/lib/hooks/use-checked-form';
import { deviceLocale } from '@/lib/locale';
import { useOrganization } from '@/lib/stores/session';

/** Shows the stages that an amount would pass, by the rule that a real submission follows. */
export function AmountTrial({ stages }: { stages: StageRule[] }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useOrganization();
  const schema = createAmountTrialSchema(currency, deviceLocale);
  const { control } = useCheckedForm(schema, { amount: '' });
  const amount = useWatch({ control, name: 'amount' });
  const amountMinor = schema.safeParse({ amount }).data?.amountMinor ?? null;

  return (
    <Section title={t('admin.trial.title')}>
      <Card>
        <AmountField
          control={control}
          name="amount"
          currency={currency}
          label={t('admin.trial.amount')}
          hint={t('admin.trial.hint')}
        />
        {amountMinor !== null && (
          <View role="status" aria-label={t('admin.trial.result')}>
            <Row wrap>
              {startStages(stages, amountMinor).stages.map((stage) =>
                appliesTo(stage, amountMinor) ? (
                  <Pill key={stage.index} tone="green" label={stage.name} />
                ) : (
                  <Pill
                    key={stage.index}
                    tone="grey"
                    label={t('admin.trial.skipped', { name: stage.name })}
                  />
                ),
              )}
            </Row>
          </View>
        )}
      </Card>
    </Section>
  );
}
