import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { dotted } from '@/components/requests/wording';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Titles } from '@/components/ui/Titles';
import type { Tone } from '@/constants/palette';
import type { PayoutResult } from '@/lib/api/payout-run';
import { moneyText } from '@/lib/format';
import { problemText } from '@/lib/i18n/problem-text';

const STATUS_TONES: Record<PayoutResult['status'], Tone> = {
  paid: 'navy',
  failed: 'red',
  unconfirmed: 'grey',
};

export function ResultCard({ result }: { result: PayoutResult }): ReactElement {
  const { t } = useTranslation();
  const { request, status, problems } = result;
  const amount = moneyText(request.amountMinor, request.currency);
  return (
    <View role="group" aria-label={request.reference}>
      <Card>
        <Row gap="md">
          <Titles
            title={request.title}
            subtitle={dotted(request.reference, request.submitterName, amount)}
          />
          <Pill tone={STATUS_TONES[status]} label={t(`finance.payMany.result.${status}`)} />
        </Row>
        {problems.length > 0 && (
          <Text variant="caption" tone="red">
            {problems.map(problemText).join('\n')}
          </Text>
        )}
      </Card>
    </View>
  );
}
