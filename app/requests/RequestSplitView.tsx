import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { SplitView } from '@/components/ui/SplitView';
import { useDetailBack, useSplitSelection } from '@/components/ui/use-split-selection';

import { RequestDetail } from './detail/RequestDetail';

interface RequestSelection {
  selectedId: string | undefined;
  /** Opens the request beside the list if there is room, and otherwise on its own screen. */
  openRequest(requestId: string): void;
}

export function useRequestSelection(): RequestSelection {
  const navigation = useNavigation();
  const { isSplit, selectedId, selectItem } = useSplitSelection();

  function openRequest(requestId: string): void {
    if (isSplit) void selectItem(requestId);
    else navigation.navigate('Request', { requestId });
  }

  return { selectedId, openRequest };
}

/** Shows the request selected through `useRequestSelection` beside `children`, a list's `Screen`. */
export function RequestSplitView({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { selectedId } = useSplitSelection();
  return (
    <SplitView
      selectedId={selectedId}
      renderDetail={(requestId) => <SelectedRequest key={requestId} requestId={requestId} />}
      placeholder={<EmptyState icon={ReceiptText} tone="grey" title={t('common.chooseRequest')} />}
    >
      {children}
    </SplitView>
  );
}

function SelectedRequest({ requestId }: { requestId: string }): ReactElement {
  const { clearSelection } = useSplitSelection();
  const onBack = useDetailBack();
  const isSelected = useRef(false);

  useEffect(() => {
    isSelected.current = true;
    return () => {
      isSelected.current = false;
    };
  }, []);

  function closeDetail(): void {
    // A slow review response must not close a request that was selected in the meantime.
    if (isSelected.current) clearSelection();
  }

  return <RequestDetail requestId={requestId} onBack={onBack} onReviewed={closeDetail} />;
}
