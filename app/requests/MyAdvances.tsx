import { useLayoutState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { getOpenBalanceMinor } from '@/domain/requests/advance';
import type { SubmittedRequest } from '@/domain/requests/request';
import { dayText, moneyText } from '@/lib/format';

import { useRequestSelection } from './RequestSplitView';

/** More rows would push the list of requests off a phone's screen. */
const COLLAPSED_ROW_COUNT = 2;

/** Lists the member's open advances with their balances. Renders nothing if there are none. */
export function MyAdvances({ advances }: { advances?: SubmittedRequest[] }): ReactElement | null {
  const { t } = useTranslation();
  const { openRequest } = useRequestSelection();
  // Unlike `useState`, this makes the enclosing list measure its header again.
  const [isExpanded, setIsExpanded] = useLayoutState(false);
  if (!advances?.length) return null;

  const visibleAdvances = isExpanded ? advances : advances.slice(0, COLLAPSED_ROW_COUNT);
  const extraCount = advances.length - COLLAPSED_ROW_COUNT;
  return (
    <Section title={t('editor.home.openAdvances')}>
      <RowGroup>
        {visibleAdvances.map((advance) => (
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
        {extraCount > 0 && (
          <Button
            variant="link"
            label={
              isExpanded
                ? t('editor.home.showFewer')
                : t('editor.home.showMore', { count: extraCount })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
