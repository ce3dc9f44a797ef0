import { type ComponentProps, lazy, type ReactElement, Suspense, useState } from 'react';

type SheetComponent = typeof import('./SheetContent').SheetContent;

let loadedSheet: SheetComponent | undefined;

/**
 * The only `import()` of the sheet's libraries: Expo moves modules that two chunks share into the
 * initial scripts.
 */
export async function loadSheet(): Promise<SheetComponent> {
  loadedSheet = (await import('./SheetContent')).SheetContent;
  return loadedSheet;
}

const LazySheet = lazy(async () => ({ default: await loadSheet() }));

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet(props: ComponentProps<SheetComponent>): ReactElement {
  // Suspending takes about 300 ms even if the chunk is loaded, so `LazySheet` is only the fallback.
  const [Component] = useState(() => loadedSheet ?? LazySheet);
  return (
    <Suspense>
      <Component {...props} />
    </Suspense>
  );
}
