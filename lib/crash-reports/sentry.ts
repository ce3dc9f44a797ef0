import { captureException, init, setTags, setUser } from '@sentry/react-native';

import { scrub } from './scrub';

export interface CrashTags {
  userId: string | null;
  orgId: string | null;
}

export interface Reporter {
  tag(tags: CrashTags): void;
  report(error: unknown): void;
}

export function startSentry(dsn: string): Reporter {
  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold URLs, console lines and tapped labels. This reaches the native SDKs too.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeSend: scrub,
  });
  return {
    tag({ userId, orgId }) {
      setUser(userId ? { id: userId } : null);
      setTags({ userId: userId ?? '', orgId: orgId ?? '' });
    },
    report: (error) => captureException(error),
  };
}
