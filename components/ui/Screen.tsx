import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { column, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';

import { ButtonRow } from './Button';
import { FAB_HEIGHT } from './Fab';
import { OfflineStrip } from './OfflineStrip';
import { ScreenHeader, type HeaderProps } from './ScreenHeader';

/** The room that scrolling content leaves at its end, for the home bar and the floating button. */
export const BottomClearance = createContext(0);

interface Props extends Partial<HeaderProps> {
  /** Turn off for content that scrolls by itself, such as a `LiveList`. */
  scroll?: boolean;
  /** Buttons for the fixed bottom bar. A `Notice` among them takes a line of its own. */
  footer?: ReactNode;
  fab?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen. Without a `title` it has no header, and centres its content. */
export function Screen({
  title,
  scroll = true,
  footer,
  fab,
  children,
  ...header
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const aboveTabs = Boolean(useContext(BottomTabBarHeightContext));
  const homeBar = aboveTabs ? 0 : insets.bottom;
  const edge = space.lg + (footer ? 0 : homeBar);
  const clearance = edge + (fab ? FAB_HEIGHT + space.sm : 0);
  const bare = title === undefined;

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {bare ? <View style={{ height: insets.top }} /> : <ScreenHeader title={title} {...header} />}
      <OfflineStrip />
      <View style={styles.body}>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              bare && styles.centred,
              { paddingBottom: clearance },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <BottomClearance value={clearance}>{children}</BottomClearance>
        )}
        {fab && (
          <View style={column}>
            <View style={[styles.fab, { bottom: edge }]}>{fab}</View>
          </View>
        )}
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: homeBar }]}>
          <View style={styles.buttons}>
            <ButtonRow>{footer}</ButtonRow>
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  body: { flex: 1 },
  content: { ...column, gap: space.md, padding: space.lg },
  centred: { flexGrow: 1, justifyContent: 'center', maxWidth: 460 },
  fab: { position: 'absolute', right: space.lg },
  footer: { borderTopWidth: 1, borderColor: palette.hairline, backgroundColor: palette.card },
  buttons: { ...column, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
