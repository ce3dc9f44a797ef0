const LOCK = 'pocketback-drafts';

/**
 * Runs `start` in one tab at a time: the one last used, or another once that has closed. So a
 * sync in one tab never writes over what is being typed in a second.
 */
export function whileInUse(start: () => () => void): () => void {
  const life = new AbortController();
  let turn = new AbortController();
  let leading = false;

  function takeTurn({ steal }: { steal: boolean }): void {
    turn.abort();
    turn = new AbortController();
    leading = steal;
    const { signal } = turn;

    async function lead(): Promise<void> {
      if (signal.aborted) return;
      leading = true;
      signal.addEventListener('abort', start());
      await new Promise((release) => signal.addEventListener('abort', release));
    }
    navigator.locks.request(LOCK, steal ? { steal } : { signal }, lead).catch(() => {
      // Another tab took the lock.
      if (!signal.aborted) takeTurn({ steal: false });
    });
  }

  function claim(): void {
    if (!leading) takeTurn({ steal: true });
  }
  for (const use of ['focus', 'pointerdown', 'keydown', 'input']) {
    window.addEventListener(use, claim, { capture: true, signal: life.signal });
  }
  claim();

  return () => {
    life.abort();
    turn.abort();
  };
}

/** AsyncStorage is `localStorage` here, which tells each tab what the others write. */
export function watchOtherTabs(onWrite: (key: string, text: string | null) => void): () => void {
  // The stored text, not the event's, which this tab may have written over since.
  const report = ({ key }: StorageEvent): void => {
    if (key) onWrite(key, localStorage.getItem(key));
  };
  window.addEventListener('storage', report);
  return () => window.removeEventListener('storage', report);
}
