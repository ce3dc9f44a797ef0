import '@/lib/i18n/setup';

import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/components/CrashBoundary';
import { ServicesContext } from '@/contexts/services';
import { ThemeProvider } from '@/contexts/theme';
import { usePreferences } from '@/lib/api/preferences';
import { createQueryClient } from '@/lib/api/query-client';
import type { Services } from '@/lib/services';

import { Shell } from './Shell';

export function App({ services }: { services: Services }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ChosenTheme>
            <CrashBoundary>
              <Shell />
            </CrashBoundary>
          </ChosenTheme>
        </SafeAreaProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

function ChosenTheme({ children }: { children: ReactElement }): ReactElement {
  return <ThemeProvider mode={usePreferences().theme}>{children}</ThemeProvider>;
}
