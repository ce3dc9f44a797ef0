import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { column, radius, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';

import { DoubleTapGuard } from './DoubleTapGuard';
import { IconButton } from './IconButton';
import { InputKind } from './InputBox';
import { ModalLayer } from './ModalLayer';
import { Overlays } from './Overlays';
import { Row } from './Row';
import { Scrim } from './Scrim';
import { SheetInput } from './sheet-input';
import { Text } from './Text';

/** An upper bound. The sheet's last button arrives under the finger only at the end of the slide. */
const SLIDE_IN_MS = 600;

interface Props {
  title: string;
  subtitle?: string;
  /** Called for the close button, a swipe down, Escape, Android's back and a press outside. */
  onClose(): void;
  children: ReactNode;
}

/** Imports reanimated and the gesture handler, so render it only through `Sheet`. */
export function SheetContent({ title, subtitle, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);

  function handleSwipeClose(): void {
    onClose();
    // Reopens if the parent keeps the sheet mounted to confirm discarding unsaved edits.
    sheet.current?.expand();
  }

  return (
    <ModalLayer label={title} onClose={onClose}>
      <GestureHandlerRootView>
        <Scrim onPress={onClose} />
        {/* Takes the initial focus on the web: focusing a control mid-slide scrolls the sheet. */}
        <View tabIndex={-1} style={styles.container}>
          <BottomSheet
            ref={sheet}
            enablePanDownToClose
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            topInset={top + space.lg}
            keyboardBlurBehavior="restore"
            backgroundComponent={Background}
            handleComponent={Handle}
            onClose={handleSwipeClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom: bottom + space.lg }]}>
                <Row>
                  <View style={styles.titles}>
                    <Text role="heading" aria-level={2} variant="headline">
                      {title}
                    </Text>
                    {subtitle ? (
                      <Text variant="caption" soft>
                        {subtitle}
                      </Text>
                    ) : null}
                  </View>
                  <IconButton icon={X} tone="grey" label={t('common.close')} onPress={onClose} />
                </Row>
                <InputKind value={{ Input: SheetInput }}>{children}</InputKind>
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
        <DoubleTapGuard durationMs={SLIDE_IN_MS} />
        <Overlays />
      </GestureHandlerRootView>
    </ModalLayer>
  );
}

// The library's own background and handle announce themselves as sliders, in English.
function Background({ style }: Pick<ViewProps, 'style'>): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = themedStyles((palette) => ({
  container: { ...column, flex: 1, maxWidth: 560, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: space.md,
    borderRadius: radius.pill,
    backgroundColor: palette.outline,
  },
  content: { gap: space.md, paddingHorizontal: space.lg },
  titles: { flex: 1 },
}));
