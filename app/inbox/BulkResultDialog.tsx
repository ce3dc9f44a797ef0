import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { dotted } from '@/components/requests/wording';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { problemText } from '@/lib/i18n/problem-text';

import { useRequestSelection } from '../requests/RequestSplitView';
import type { BulkApprovalResult } from './use-bulk-approval';

interface Props {
  result: BulkApprovalResult;
  onClose(): void;
}

/** Lists the requests that a bulk approval did not approve, each with the reason. */
export function BulkResultDialog({
  result: { totalCount, failures },
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { openRequest } = useRequestSelection();
  const approvedCount = totalCount - failures.length;

  function viewRequest(requestId: string): void {
    onClose();
    openRequest(requestId);
  }

  return (
    <Dialog
      title={t('requests.approveMany.resultTitle', { approvedCount, totalCount })}
      onClose={onClose}
      actions={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Text soft>{t('requests.approveMany.resultMessage', { count: failures.length })}</Text>
      {failures.map(({ request: { id, reference, submitterName, title }, problems }) => (
        <Card key={id} onPress={() => viewRequest(id)}>
          <View>
            <Text variant="strong">{title}</Text>
            <Text variant="caption" soft>
              {dotted(reference, submitterName)}
            </Text>
            <Text variant="caption" tone="orange">
              {problems.map(problemText).join('\n')}
            </Text>
          </View>
        </Card>
      ))}
    </Dialog>
  );
}
