import '@/lib/i18n/setup';

import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/components/CrashBoundary';
import { ServicesContext } from '@/contexts/services';
import { ThemeProvider } from '@/contexts/theme';
import { createQueryClient } from '@/lib/api/query-client';
import type { Services } from '@/lib/services';
import { useThemePreference } from '@/lib/stores/theme';

import { Shell } from './Shell';

export function App({ services }: { services: Services }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const theme = useThemePreference((state) => state.theme);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider mode={theme}>
            <CrashBoundary>
              <Shell />
            </CrashBoundary>
          </ThemeProvider>
        </SafeAreaProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
