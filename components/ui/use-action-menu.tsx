import { useActionSheet } from '@expo/react-native-action-sheet';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { column, radius, space } from '@/constants/layout';
import { usePalette } from '@/contexts/theme';

import type { Action } from './Button';

export interface MenuItem extends Action {
  icon: LucideIcon;
}

/** Returns a function that shows `items` and a Cancel option in the platform's action sheet. */
export function useActionMenu(): (items: MenuItem[]) => void {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const { showActionSheetWithOptions } = useActionSheet();

  return function showMenu(items) {
    Keyboard.dismiss();
    showActionSheetWithOptions(
      {
        options: [...items.map(({ label }) => label), t('common.cancel')],
        cancelButtonIndex: items.length,
        icons: [...items.map(({ icon }) => icon), X].map((Icon, index) => (
          <Icon key={index} aria-hidden size={22} color={palette.soft} />
        )),
        userInterfaceStyle: palette.scheme,
        textStyle: { color: palette.text },
        containerStyle: {
          ...column,
          paddingTop: space.sm,
          paddingBottom: bottom + space.sm,
          borderTopLeftRadius: radius.sheet,
          borderTopRightRadius: radius.sheet,
          backgroundColor: palette.card,
        },
        // A modal traps the focus and closes on Escape.
        useModal: true,
        // `autoFocus` calls `findNodeHandle`, which throws in react-native-web.
        autoFocus: Platform.OS !== 'web',
      },
      (index = items.length) => items[index]?.onPress(),
    );
  };
}
