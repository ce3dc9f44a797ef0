import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Pane } from '@/components/ui/Pane';
import { breakpoints } from '@/constants/layout';
import { phaseOf, useSession } from '@/lib/stores/session';

import { deferSignedIn } from '../defer-signed-in';
import type { TabName } from './tab-items';

const SideBar = deferSignedIn((chunk) => chunk.SideBar);

const COMPACT_WIDTH = 84;
const EXPANDED_WIDTH = 208;

interface Props {
  activeTab: string;
  onSelect(name: TabName): void;
  children: ReactNode;
}

export function useHasSideBar(): boolean {
  const { width } = useWindowDimensions();
  const phase = useSession(phaseOf);
  return phase === 'member' && width >= breakpoints.sideBar;
}

/** Wraps the root stack, so that the side bar also stays beside the screens pushed over the tabs. */
export function SideBarLayout({ activeTab, onSelect, children }: Props): ReactElement {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hasSideBar = useHasSideBar();
  const compact = width < breakpoints.expandedSideBar;
  const sideBarWidth = insets.left + (compact ? COMPACT_WIDTH : EXPANDED_WIDTH);

  return (
    <View style={styles.layout}>
      {hasSideBar && (
        <SideBar width={sideBarWidth} compact={compact} activeTab={activeTab} onSelect={onSelect} />
      )}
      <Pane
        width={hasSideBar ? width - sideBarWidth : width}
        innerEdge={hasSideBar ? 'left' : undefined}
        style={styles.content}
      >
        {children}
      </Pane>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
