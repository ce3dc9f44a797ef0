import { type RefObject, useEffect, useRef } from 'react';
import { Platform, type View } from 'react-native';

interface PaneRefs {
  listRef: RefObject<View | null>;
  detailRef: RefObject<View | null>;
}

/**
 * Moves the focus to the detail pane when a row is selected, and back to that row on Escape or
 * when the selection is cleared. A browser's Tab order would otherwise pass every row of a paged
 * list first; iOS and Android move between panes with the arrow keys.
 */
export function useDetailFocus(selectedId: string | undefined): PaneRefs {
  const listRef = useRef<View>(null);
  const detailRef = useRef<View>(null);
  const rowRef = useRef<Element>(null);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const list = listRef.current;
    const detail = detailRef.current;
    if (!(list instanceof HTMLElement && detail instanceof HTMLElement)) return;

    const focusRow = (): void => {
      const row = rowRef.current;
      (row instanceof HTMLElement && row.isConnected ? row : list).focus();
    };

    if (selectedId === undefined) {
      if (rowRef.current) focusRow();
      rowRef.current = null;
      return;
    }

    if (list.contains(document.activeElement)) {
      rowRef.current = document.activeElement;
      detail.focus();
    }

    const handleKeyDown = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') focusRow();
    };
    detail.addEventListener('keydown', handleKeyDown);
    return () => detail.removeEventListener('keydown', handleKeyDown);
  }, [selectedId]);

  return { listRef, detailRef };
}
