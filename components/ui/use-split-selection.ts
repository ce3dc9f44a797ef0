import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
  usePreventRemoveContext,
  useRoute,
} from '@react-navigation/native';

import { useHardwareBack } from '@/lib/hooks/use-hardware-back';
import { confirmDiscard } from '@/lib/stores/confirm';

import { useIsSplit } from './SplitView';

type Routes = Record<string, { selected?: string } | undefined>;

interface SplitSelection {
  isSplit: boolean;
  selectedId: string | undefined;
  /** Asks for confirmation first if the current detail has an active `useLeaveGuard`. */
  selectItem(id: string | undefined): Promise<void>;
  /** Clears the selection without confirmation. */
  clearSelection(): void;
}

/** The selection of a `SplitView`, stored in the route's `selected` param to survive a reload. */
export function useSplitSelection(): SplitSelection {
  const navigation = useNavigation<NavigationProp<Routes>>();
  const route = useRoute<RouteProp<Routes>>();
  const { preventedRoutes } = usePreventRemoveContext();
  const selectedId = route.params?.selected || undefined;

  async function selectItem(id: string | undefined): Promise<void> {
    if (id === selectedId) return;
    const hasUnsavedEdits = preventedRoutes[route.key]?.preventRemove;
    if (!hasUnsavedEdits || (await confirmDiscard())) navigation.setParams({ selected: id });
  }

  return {
    isSplit: useIsSplit(),
    selectedId,
    selectItem,
    clearSelection: () => navigation.setParams({ selected: undefined }),
  };
}

/**
 * Returns the `onBack` of a detail that covers its list, and binds it to Android's back button.
 * Returns undefined while the list is visible.
 */
export function useDetailBack(): (() => void) | undefined {
  const { isSplit, selectedId, selectItem } = useSplitSelection();
  const coversList = !isSplit && selectedId !== undefined;
  const closeDetail = (): void => void selectItem(undefined);
  useHardwareBack(coversList, closeDetail);
  return coversList ? closeDetail : undefined;
}
