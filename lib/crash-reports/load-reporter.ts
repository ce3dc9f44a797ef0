import { startSentry, type Reporter } from './sentry';

/** On a phone Sentry starts at once, so no error comes before it. */
export function loadReporter(
  dsn: string,
  _onEarlyError: (error: unknown) => void,
): Promise<Reporter> {
  return Promise.resolve(startSentry(dsn));
}
