import { deferred } from '@/components/deferred';

export const editorScreens = {
  Editor: {
    screen: deferred(async () => (await import('./EditorScreen')).EditorScreen),
    linking: 'requests/:requestId/edit',
  },
};
