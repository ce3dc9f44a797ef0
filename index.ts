import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement, type ReactElement } from 'react';

import { App } from '@/app/App';
import { NotSetUp } from '@/app/NotSetUp';
import { startCrashReports } from '@/lib/crash-reports/crash-reports';
import { createServices } from '@/lib/services';
import { readSettings } from '@/lib/settings';

function start(): ReactElement {
  const { settings, problems } = readSettings(Constants.expoConfig?.extra);
  if (!settings) return createElement(NotSetUp, { problems });

  if (settings.sentryDsn) startCrashReports(settings.sentryDsn);
  return createElement(App, { services: createServices(settings) });
}

const root = start();
registerRootComponent(() => root);
