import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, shadow, space } from '@/constants/layout';
import { usePalette } from '@/contexts/theme';
import { useQuestion, type OpenQuestion } from '@/lib/stores/confirm';
import { useToast, type Toast } from '@/lib/stores/toast';

import { Button } from './Button';
import { DialogFrame } from './DialogFrame';
import { Notice } from './Notice';
import { Text } from './Text';
import { TopLayer } from './TopLayer';
import { useCovered } from './use-covered';

/**
 * Renders toasts and `confirm` dialogs. The app, each dialog and each sheet mount an instance. Only
 * the last one mounted renders, because a native modal covers everything outside it.
 */
export function Overlays(): ReactElement | null {
  const covered = useCovered('overlays');
  const question = useQuestion((state) => state.current);
  const toast = useToast((state) => state.current);

  if (covered) return null;
  return (
    <>
      {toast && <ToastBanner {...toast} />}
      {question && <QuestionDialog {...question} />}
    </>
  );
}

function ToastBanner({ message, tone }: Toast): ReactElement {
  const { top } = useSafeAreaInsets();
  const { tint } = usePalette().tones[tone];
  return (
    <View style={[styles.toastLane, { top: top + space.xs }]}>
      <View style={[styles.toast, { backgroundColor: tint }]}>
        <Notice message={message} tone={tone} />
      </View>
    </View>
  );
}

function QuestionDialog({
  title,
  message,
  action,
  cancelLabel,
  destructive,
  answer,
}: OpenQuestion): ReactElement {
  const { t } = useTranslation();
  // `KeyboardAvoidingView` ignores a keyboard that opened before it mounted.
  useEffect(() => Keyboard.dismiss(), []);
  const cancelQuestion = (): void => answer(false);
  return (
    <TopLayer label={title} onClose={cancelQuestion}>
      <DialogFrame
        title={title}
        onClose={cancelQuestion}
        actions={
          <>
            <Button
              variant="outline"
              label={cancelLabel ?? t('common.cancel')}
              onPress={cancelQuestion}
            />
            <Button
              variant={destructive ? 'danger' : 'main'}
              label={action}
              onPress={() => answer(true)}
            />
          </>
        }
      >
        <Text soft>{message}</Text>
      </DialogFrame>
    </TopLayer>
  );
}

const styles = StyleSheet.create({
  // At the top, where neither the keyboard nor a bottom bar can hide it.
  toastLane: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    minHeight: 56,
    justifyContent: 'center',
    width: '100%',
    maxWidth: 440,
    borderRadius: radius.field,
    boxShadow: shadow.floating,
  },
});
