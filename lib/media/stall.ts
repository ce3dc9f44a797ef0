// Longer than the media function may run, so that only a dead connection is given up on.
const STALL_MS = 90_000;

export interface StallWatch {
  signal: AbortSignal;
  noteProgress: () => void;
  stop: () => void;
}

/** Gives a signal that aborts when `cancel` does, or when a transfer has stopped moving. */
export function watchForStall(cancel?: AbortSignal): StallWatch {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, STALL_MS);
  if (cancel?.aborted) abort();
  cancel?.addEventListener('abort', abort);

  return {
    signal: controller.signal,
    noteProgress: () => {
      clearTimeout(timer);
      timer = setTimeout(abort, STALL_MS);
    },
    stop: () => {
      clearTimeout(timer);
      cancel?.removeEventListener('abort', abort);
    },
  };
}
