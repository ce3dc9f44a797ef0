import { useId, useLayoutEffect } from 'react';
import { createStore, useStore } from 'zustand';

const piles = {
  modals: createStore<string[]>(() => []),
  overlays: createStore<string[]>(() => []),
};

/** Whether another of the caller's kind was mounted after it, and is still there. */
export function useCovered(kind: keyof typeof piles): boolean {
  const id = useId();
  const pile = piles[kind];

  useLayoutEffect(() => {
    pile.setState((ids) => [...ids, id], true);
    return () => pile.setState((ids) => ids.filter((other) => other !== id), true);
  }, [pile, id]);

  return useStore(pile, (ids) => ids.slice(0, -1).includes(id));
}
