import { defineString } from 'firebase-functions/params';

const webUrl = defineString('WEB_URL', {
  description: 'The base URL of the web app, for links in mail',
});

/** Returns the absolute URL of `path` in the web app. `path` must start with a slash. */
export function buildWebLink(path: string): string {
  return webUrl.value().replace(/\/$/, '') + path;
}
