import '@/lib/i18n/setup';

import * as SplashScreen from 'expo-splash-screen';
import Wrench from 'lucide-react-native/icons/wrench';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ThemeProvider } from '@/contexts/theme';

/** Shown in place of the app when it was built with missing or wrong settings. */
export function NotSetUp({ problems }: { problems: string[] }): ReactElement {
  const { t } = useTranslation();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <SafeAreaProvider>
      <ThemeProvider mode="system">
        <Screen>
          <EmptyState
            icon={Wrench}
            title={t('crash.notSetUp.title')}
            message={[...problems, '', t('crash.notSetUp.advice')].join('\n')}
          />
        </Screen>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
