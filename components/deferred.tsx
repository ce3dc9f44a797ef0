import { type ComponentType, lazy, type ReactElement, Suspense, useState } from 'react';

const waiting: (() => Promise<unknown>)[] = [];

/** A component whose code is kept out of the first screen's download. */
export function deferred<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let loaded: ComponentType<Props> | undefined;
  const fetchCode = async (): Promise<ComponentType<Props>> => (loaded = await load());
  const pending = lazy(async () => ({ default: await fetchCode() }));
  waiting.push(fetchCode);

  return function Deferred(props: Props): ReactElement {
    // Suspending costs about 300 ms even when the code is here, so `lazy` is only the fallback.
    const [Component] = useState<ComponentType<Props>>(() => loaded ?? pending);
    return (
      <Suspense>
        <Component {...props} />
      </Suspense>
    );
  };
}

/** Fetches the rest of the app, one piece at a time, so that it opens at once and offline. */
export async function fetchDeferred(): Promise<void> {
  for (const fetchCode of waiting) {
    // One that fails is fetched again when it is opened.
    await fetchCode().catch(() => undefined);
  }
}
