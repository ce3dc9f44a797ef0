import { deferred } from '@/components/deferred';

export const requestScreens = {
  Request: {
    screen: deferred(async () => (await import('./RequestScreen')).RequestScreen),
    linking: 'requests/:requestId',
  },
};
