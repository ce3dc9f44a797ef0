import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, shadow, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';

import { ButtonRow } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Scrim } from './Scrim';
import { Text } from './Text';

export interface DialogProps {
  title: string;
  /** Called for Escape, Android's back button and a press outside. */
  onClose(): void;
  /** Buttons, which stay in view while the content scrolls. */
  actions: ReactNode;
  /** Keeps one height, for content that grows and shrinks, such as search results. */
  tall?: boolean;
  children: ReactNode;
}

/** The layout that `Dialog` and `confirm` share. The caller provides the modal layer. */
export function DialogFrame({
  title,
  onClose,
  actions,
  tall,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.window}>
      <Scrim onPress={onClose} />
      <View
        style={[
          styles.dialog,
          tall && styles.tall,
          { marginTop: top + space.lg, marginBottom: bottom + space.lg },
        ]}
      >
        <Text role="heading" aria-level={2} variant="headline" style={styles.title}>
          {title}
        </Text>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <View style={styles.actions}>
          <ButtonRow>{actions}</ButtonRow>
        </View>
      </View>
      <DoubleTapGuard />
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  window: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.lg },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    padding: space.xs,
    borderRadius: radius.sheet,
    backgroundColor: palette.card,
    boxShadow: shadow.floating,
  },
  tall: { height: 600 },
  title: { padding: space.lg, paddingBottom: space.sm },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs },
  actions: { padding: space.lg },
}));
