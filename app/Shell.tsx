import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { createURL } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchDeferred } from '@/components/deferred';
import { FocusRing } from '@/components/ui/FocusRing';
import { Overlays } from '@/components/ui/Overlays';
import { useServices } from '@/contexts/services';
import { useNavigationTheme } from '@/contexts/theme';
import { useDraftSync } from '@/lib/drafts/use-draft-sync';
import { useSessionSync } from '@/lib/session/use-session-sync';
import { phaseOf, useSession } from '@/lib/stores/session';

import { AppLock } from './lock/AppLock';
import { Navigation } from './navigation';

void SplashScreen.preventAutoHideAsync();

/** What surrounds every screen. */
export function Shell(): ReactElement | null {
  const { t } = useTranslation();
  const { settings } = useServices();
  const theme = useNavigationTheme();
  const phase = useSession(phaseOf);
  useSessionSync();
  useDraftSync();

  useEffect(() => {
    if (phase === 'member') void fetchDeferred();
  }, [phase]);

  if (phase === 'starting') return null;
  return (
    <>
      <ActionSheetProvider>
        <Navigation
          theme={theme}
          linking={{
            enabled: true,
            prefixes: [createURL('/'), settings.webUrl],
            config: { initialRouteName: 'Tabs' },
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
