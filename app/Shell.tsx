import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { createURL } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { FocusRing } from '@/components/ui/FocusRing';
import { Overlays } from '@/components/ui/Overlays';
import { useServices } from '@/contexts/services';
import { useNavigationTheme } from '@/contexts/theme';
import { useSessionSync } from '@/lib/session/use-session-sync';
import { phaseOf, useSession } from '@/lib/stores/session';

import { getAddressBarPath } from './address-bar';
import { deferSignedIn, useLoadSignedInChunk } from './defer-signed-in';
import { AppLock } from './lock/AppLock';
import { Navigation } from './navigation';

void SplashScreen.preventAutoHideAsync();

const BackgroundSync = deferSignedIn((chunk) => chunk.BackgroundSync);

/** Renders the navigator and the components that outlive every screen. */
export function Shell(): ReactElement | null {
  const { t } = useTranslation();
  const { settings } = useServices();
  const theme = useNavigationTheme();
  const phase = useSession(phaseOf);
  useSessionSync();
  useLoadSignedInChunk();

  if (phase === 'starting') return null;
  return (
    <>
      <BackgroundSync />
      <ActionSheetProvider useNativeDriver={Platform.OS !== 'web'}>
        <Navigation
          theme={theme}
          linking={{
            enabled: true,
            prefixes: [createURL('/'), settings.webUrl],
            config: { initialRouteName: 'Tabs' },
            getPathFromState: getAddressBarPath,
          }}
          documentTitle={{ formatter: () => t('terms.appName') }}
          onReady={SplashScreen.hide}
        />
      </ActionSheetProvider>
      <Overlays />
      <AppLock />
      <FocusRing />
    </>
  );
}
