import { type ReactNode, useDeferredValue } from 'react';

/** Mounts `children` in a background render, so that they do not delay the screen's first frame. */
export function BelowFold({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
