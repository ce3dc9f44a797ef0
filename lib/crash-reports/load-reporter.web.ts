import type { Reporter } from './sentry';

const HEAD_START_MS = 3000;

/** Sentry is a large download, so the first screen goes first. Errors meanwhile are passed on. */
export async function loadReporter(
  dsn: string,
  onEarlyError: (error: unknown) => void,
): Promise<Reporter> {
  const early = new AbortController();
  const { signal } = early;
  window.addEventListener('error', ({ error }) => onEarlyError(error), { signal });
  window.addEventListener('unhandledrejection', ({ reason }) => onEarlyError(reason), { signal });
  try {
    await new Promise((resolve) => setTimeout(resolve, HEAD_START_MS));
    return (await import('./sentry')).startSentry(dsn);
  } finally {
    early.abort();
  }
}
