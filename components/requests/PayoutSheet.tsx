import { deferred } from '@/components/deferred';

/** Open while mounted. Its code brings the bottom sheet and reanimated, so it loads by itself. */
export const PayoutSheet = deferred(async () => (await import('./PayoutForm')).PayoutForm);
