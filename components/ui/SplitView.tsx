import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { Freeze } from 'react-freeze';
import { View } from 'react-native';

import { themedStyles } from '@/contexts/theme';

import { Pane, usePaneWidth } from './Pane';
import { useDetailFocus } from './use-detail-focus';
import { useHasWideLayout } from './use-has-wide-layout';

const MAX_LIST_WIDTH = 380;

const IsSplitContext = createContext<boolean | null>(null);

interface Props {
  selectedId: string | undefined;
  renderDetail(selectedId: string): ReactNode;
  /** Fills the detail pane while `selectedId` is undefined. */
  placeholder: ReactNode;
  /** The list's `Screen`. */
  children: ReactNode;
}

/** Returns whether the enclosing `SplitView`, or one rendered by the caller, shows both panes. */
export function useIsSplit(): boolean {
  const canSplit = useHasWideLayout('splitView');
  return useContext(IsSplitContext) ?? canSplit;
}

/**
 * A list beside its detail. Below `breakpoints.splitView` only one pane is visible, but both stay
 * mounted, so that rotating the device keeps open dialogs and typed text.
 */
export function SplitView({
  selectedId,
  renderDetail,
  placeholder,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const width = usePaneWidth();
  const isSplit = useIsSplit();
  const { listRef, detailRef } = useDetailFocus(selectedId);
  const hasSelection = selectedId !== undefined;
  const isListHidden = !isSplit && hasSelection;
  const listWidth = Math.min(MAX_LIST_WIDTH, Math.floor(width / 2));

  return (
    <IsSplitContext value={isSplit}>
      <View style={styles.panes}>
        <Pane
          ref={listRef}
          tabIndex={-1}
          width={isSplit ? listWidth : width}
          innerEdge={isSplit ? 'right' : undefined}
          style={[isSplit && styles.list, isListHidden && styles.hidden]}
        >
          <Freeze freeze={isListHidden}>{children}</Freeze>
        </Pane>
        <Pane
          ref={detailRef}
          tabIndex={-1}
          width={isSplit ? width - listWidth : width}
          innerEdge={isSplit ? 'left' : undefined}
          style={!hasSelection && (isSplit ? styles.placeholder : styles.hidden)}
        >
          {hasSelection ? renderDetail(selectedId) : isSplit && placeholder}
        </Pane>
      </View>
    </IsSplitContext>
  );
}

const useStyles = themedStyles((palette) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: palette.page },
  list: { borderRightWidth: 1, borderColor: palette.hairline },
  placeholder: { justifyContent: 'center' },
  hidden: { display: 'none' },
}));
