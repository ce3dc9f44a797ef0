import {
  type ComponentType,
  createElement,
  type FunctionComponent,
  type ReactElement,
  useEffect,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { create } from 'zustand';

import { useSession } from '@/lib/stores/session';

type SignedInChunk = typeof import('./signed-in-chunk');

const useSignedInChunk = create<{ chunk?: SignedInChunk }>(() => ({}));

/** Loads the chunk on mount. A load that fails while signed out is retried on sign-in. */
export function useLoadSignedInChunk(): void {
  const { showBoundary } = useErrorBoundary();
  const isSignedIn = useSession(({ user }) => Boolean(user));

  useEffect(() => {
    loadChunk().catch((error: unknown) => {
      if (isSignedIn) showBoundary(error);
    });
  }, [isSignedIn, showBoundary]);
}

async function loadChunk(): Promise<void> {
  useSignedInChunk.setState({ chunk: await import('./signed-in-chunk') });
}

/** Returns a component that renders nothing until the signed-in chunk has loaded. */
export function deferSignedIn<Props extends object>(
  selectComponent: (chunk: SignedInChunk) => ComponentType<Props>,
): FunctionComponent<Props> {
  return function DeferredSignedIn(props: Props): ReactElement | null {
    const chunk = useSignedInChunk((state) => state.chunk);
    return chunk ? createElement(selectComponent(chunk), props) : null;
  };
}
