import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { column, space, wideColumn } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';

import { ButtonRow } from './Button';
import { ContentColumnContext } from './content-column';
import { DoubleTapGuard } from './DoubleTapGuard';
import { FAB_HEIGHT } from './Fab';
import { OfflineStrip } from './OfflineStrip';
import { ScreenHeader, type HeaderProps } from './ScreenHeader';
import { useHasWideLayout } from './use-has-wide-layout';

/** The room that scrolling content leaves at its end, for the home bar and the floating button. */
export const BottomClearance = createContext(0);

interface Props extends Partial<HeaderProps> {
  /** Set to false for content that scrolls by itself, such as a `LiveList`. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Limits the content to `wideColumn` instead of `column`. */
  wide?: boolean;
  /** A fixed panel beside the content, rendered only while `useCanShowAside()` is true. */
  aside?: ReactNode;
  /** Buttons for the fixed bottom bar. A `Notice` among them takes a line of its own. */
  footer?: ReactNode;
  fab?: ReactNode;
  children: ReactNode;
}

export function useCanShowAside(): boolean {
  return useHasWideLayout('aside');
}

/** The frame of every screen. Without a `title` it has no header, and centres its content. */
export function Screen({
  title,
  scroll = true,
  scrollRef,
  wide = false,
  aside,
  footer,
  fab,
  children,
  ...header
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = Boolean(useContext(BottomTabBarHeightContext));
  const hasAside = useCanShowAside() && Boolean(aside);
  const hasHeader = title !== undefined;
  const contentColumn = wide || hasAside ? wideColumn : column;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const bottomMargin = space.lg + (footer ? 0 : bottomInset);
  const clearance = bottomMargin + (fab ? FAB_HEIGHT + space.sm : 0);

  return (
    <ContentColumnContext value={contentColumn}>
      <KeyboardAvoidingView
        role="main"
        behavior="padding"
        style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
      >
        {hasHeader ? (
          <ScreenHeader title={title} {...header} />
        ) : (
          <View style={{ height: insets.top }} />
        )}
        <OfflineStrip />
        <View style={[styles.body, hasAside && contentColumn]}>
          <View style={styles.main}>
            {scroll ? (
              <ScrollView
                ref={scrollRef}
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                style={styles.scrollView}
                contentContainerStyle={[
                  contentColumn,
                  styles.content,
                  !hasHeader && styles.centred,
                  { paddingBottom: clearance },
                ]}
              >
                {children}
              </ScrollView>
            ) : (
              <BottomClearance value={clearance}>{children}</BottomClearance>
            )}
            {fab && (
              <View style={contentColumn}>
                <View style={[styles.fab, { bottom: bottomMargin }]}>{fab}</View>
              </View>
            )}
          </View>
          {hasAside && <View style={[styles.aside, { marginBottom: bottomMargin }]}>{aside}</View>}
        </View>
        {footer && (
          <View style={[styles.footer, { paddingBottom: bottomInset }]}>
            <View style={[contentColumn, styles.buttons]}>
              <ButtonRow>{footer}</ButtonRow>
            </View>
            {/* For the steps of one route, which the navigator's guard does not see. */}
            <DoubleTapGuard />
          </View>
        )}
      </KeyboardAvoidingView>
    </ContentColumnContext>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  body: { flex: 1, flexDirection: 'row' },
  main: { flex: 4 },
  aside: { flex: 3, marginTop: space.lg, marginRight: space.lg },
  scrollView: { outlineOffset: -2 },
  content: { gap: space.md, padding: space.lg },
  centred: { flexGrow: 1, justifyContent: 'center', maxWidth: 460 },
  fab: { position: 'absolute', right: space.lg },
  footer: { borderTopWidth: 1, borderColor: palette.hairline, backgroundColor: palette.card },
  buttons: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
