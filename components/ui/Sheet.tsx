import { deferred } from '../deferred';

/**
 * A bottom sheet, open for as long as it is mounted. This is the only `import()` of the sheet's
 * libraries: Expo moves modules that two chunks share into the first download.
 */
export const Sheet = deferred(async () => (await import('./SheetContent')).SheetContent);
