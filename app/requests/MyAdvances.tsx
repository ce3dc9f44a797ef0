import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { getOpenBalanceMinor } from '@/domain/requests/advance';
import { useMyOpenAdvances } from '@/lib/api/my-advances';
import { dayText, moneyText } from '@/lib/format';

import { useRequestSelection } from './RequestSplitView';

/** Lists the member's open advances with their balances. Renders nothing if there are none. */
export function MyAdvances(): ReactElement | null {
  const { t } = useTranslation();
  const { openRequest } = useRequestSelection();
  const advances = useMyOpenAdvances().data ?? [];
  if (advances.length === 0) return null;

  return (
    <Section title={t('editor.home.openAdvances')}>
      <RowGroup>
        {advances.map((advance) => (
          <ListRow
            key={advance.id}
            title={advance.title}
            subtitle={
              advance.paidOn
                ? t('editor.home.openSince', { day: dayText(advance.paidOn) })
                : undefined
            }
            trailing={
              <Text variant="strong">
                {moneyText(getOpenBalanceMinor(advance), advance.currency)}
              </Text>
            }
            onPress={() => openRequest(advance.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
