import { loadReporter } from './load-reporter';
import type { CrashTags, Reporter } from './sentry';

let reporter: Promise<Reporter> | undefined;

/** Until this is called, the rest of this module does nothing. */
export function startCrashReports(dsn: string): void {
  reporter = loadReporter(dsn, reportError);
}

export function tagCrashReports(tags: CrashTags): void {
  withReporter((loaded) => loaded.tag(tags));
}

/** For a fault of ours that was caught. Uncaught ones are reported by themselves. */
export function reportError(error: unknown): void {
  withReporter((loaded) => loaded.report(error));
}

function withReporter(action: (loaded: Reporter) => void): void {
  // If Sentry itself could not be fetched, there is nobody to tell.
  reporter?.then(action, () => undefined);
}
