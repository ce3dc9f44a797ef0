import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

import type { BulkApproval } from './use-bulk-approval';
import type { BulkSelection } from './use-bulk-selection';

interface Props {
  selection: BulkSelection;
  approval: BulkApproval;
}

export function SelectionFooter({ selection, approval }: Props): ReactElement {
  const { t } = useTranslation();
  const { requests, uncheckedWarningCount, canCheckMore } = selection;
  const isAllChecked = !canCheckMore && requests.length > 0;
  return (
    <>
      {!canCheckMore && uncheckedWarningCount > 0 && (
        <Notice
          tone="orange"
          message={t('requests.approveMany.leftOut', { count: uncheckedWarningCount })}
        />
      )}
      <Button
        variant="outline"
        label={t(`requests.approveMany.${isAllChecked ? 'clear' : 'selectAll'}`)}
        busy={selection.isLoading}
        disabled={approval.busy}
        onPress={isAllChecked ? selection.uncheckAll : selection.checkAll}
      />
      <Button
        label={t('requests.approveMany.action', { count: requests.length })}
        busy={approval.busy}
        disabled={requests.length === 0 && !approval.busy}
        onPress={approval.approveSelection}
      />
    </>
  );
}
