import * as z from 'zod';

const missing = { error: 'is missing' };
const text = z.string(missing).trim().min(1, missing);
const address = text
  .pipe(z.url({ protocol: /^https$/, error: 'must be an https:// address' }))
  .transform((url) => url.replace(/\/+$/, ''));

/** Keyed by the environment variables that app.config.ts reads, so that a message names one. */
const variablesSchema = z.object({
  POCKETBACK_FIREBASE_API_KEY: text,
  POCKETBACK_FIREBASE_PROJECT_ID: text,
  POCKETBACK_FIREBASE_APP_ID: text,
  POCKETBACK_FUNCTIONS_URL: address,
  POCKETBACK_WEB_URL: address,
  POCKETBACK_SENTRY_DSN: address.optional(),
});

export type SettingName = keyof z.input<typeof variablesSchema>;

export interface Settings {
  firebase: { apiKey: string; projectId: string; appId: string; authDomain?: string };
  /** A function is at `${functionsUrl}/${name}`. */
  functionsUrl: string;
  /** Where the web app is served, with no trailing slash. */
  webUrl: string;
  sentryDsn?: string;
}

/** Reads the settings of a production build, or names every variable that is wrong. */
export function readSettings(variables: unknown): { settings?: Settings; problems: string[] } {
  const { data, error } = variablesSchema.safeParse(variables ?? {});
  if (error) {
    return { problems: error.issues.map(({ path, message }) => `${path.join('.')} ${message}`) };
  }
  const settings = {
    firebase: {
      apiKey: data.POCKETBACK_FIREBASE_API_KEY,
      projectId: data.POCKETBACK_FIREBASE_PROJECT_ID,
      appId: data.POCKETBACK_FIREBASE_APP_ID,
    },
    functionsUrl: data.POCKETBACK_FUNCTIONS_URL,
    webUrl: data.POCKETBACK_WEB_URL,
    sentryDsn: data.POCKETBACK_SENTRY_DSN,
  };
  return { settings, problems: [] };
}
