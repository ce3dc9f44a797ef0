import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { dotted } from '@/components/requests/wording';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Transfer } from '@/domain/reports/payout-plan';
import { moneyText } from '@/lib/format';
import { useOrganization } from '@/lib/stores/session';

export function TransferCard({ transfer }: { transfer: Transfer }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useOrganization();
  const { submitterName, references, offsetMinor, transferMinor } = transfer;
  return (
    <View role="group" aria-label={submitterName}>
      <RowGroup>
        <ListRow
          leading={<Avatar name={submitterName} />}
          title={submitterName}
          subtitle={dotted(
            t('finance.requestCount', { count: references.length }),
            offsetMinor > 0 &&
              t('finance.lessOffset', { amount: moneyText(offsetMinor, currency) }),
          )}
          trailing={<Text variant="strong">{moneyText(transferMinor, currency)}</Text>}
        />
      </RowGroup>
    </View>
  );
}
