import { createContext, type ReactElement, type ReactNode, type Ref, useContext } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

const PaneWidthContext = createContext<number | null>(null);

/** Returns the width of the enclosing `Pane`, or of the window if there is none. */
export function usePaneWidth(): number {
  const window = useWindowDimensions();
  return useContext(PaneWidthContext) ?? window.width;
}

interface Props extends ViewProps {
  ref?: Ref<View>;
  width: number;
  /** The edge that touches another pane, and therefore has no safe-area inset. */
  innerEdge?: 'left' | 'right';
  children: ReactNode;
}

/** A full-height part of the window. Its `width` is known on the first render, unlike a layout. */
export function Pane({ width, innerEdge, style, children, ...props }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View {...props} style={[{ width }, style]}>
      <PaneWidthContext value={width}>
        <SafeAreaInsetsContext value={innerEdge ? { ...insets, [innerEdge]: 0 } : insets}>
          {children}
        </SafeAreaInsetsContext>
      </PaneWidthContext>
    </View>
  );
}
