import type { Settings } from '@/lib/settings';

/** The Firebase CLI never lets a `demo-` project reach a real service. */
export const PROJECT_ID = 'demo-pocketback';

export type Server =
  | 'web'
  | 'auth'
  | 'firestore'
  | 'functions'
  | 'hub'
  | 'logging'
  | 'websocket'
  | 'eventarc'
  | 'tasks';

/** Where one web server and its emulators listen. */
export interface Stack {
  host: string;
  ports: Record<Server, number>;
}

/** Every port follows the web server's, so the app finds its emulators from its own address. */
export function stackAt(host: string, web: number): Stack {
  return {
    host,
    ports: {
      web,
      auth: web + 1,
      firestore: web + 2,
      functions: web + 3,
      hub: web + 4,
      logging: web + 5,
      websocket: web + 6,
      eventarc: web + 7,
      tasks: web + 8,
    },
  };
}

export function addressOf(stack: Stack, server: Server): string {
  return `${stack.host}:${stack.ports[server]}`;
}

export function urlOf(stack: Stack, server: Server): string {
  return `http://${addressOf(stack, server)}`;
}

export function settingsFor(stack: Stack): Settings {
  return {
    firebase: { apiKey: 'demo-key', projectId: PROJECT_ID, appId: 'demo-app' },
    functionsUrl: `${urlOf(stack, 'functions')}/${PROJECT_ID}/us-central1`,
    webUrl: urlOf(stack, 'web'),
  };
}
