import * as SplashScreen from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { reportError } from '@/lib/crash-reports/crash-reports';

import { EmptyState } from './ui/EmptyState';
import { Screen } from './ui/Screen';

/** Reports an error thrown while drawing, and offers a way back in place of a blank screen. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={onCrash} onReset={leaveAddress}>
      {children}
    </ErrorBoundary>
  );
}

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tone="red"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.action'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

function onCrash(error: unknown): void {
  reportError(error);
  // A crash at launch would otherwise stay behind the splash.
  SplashScreen.hide();
}

/** The browser's address would reopen the screen that just failed. */
function leaveAddress(): void {
  if (Platform.OS === 'web') window.history.replaceState(null, '', '/');
}
