import { setTimeout } from 'node:timers/promises';

/** Polls `check` until it stops throwing. Rethrows its last error after `timeoutMs`. */
export async function waitUntil<Result>(
  check: () => Result | Promise<Result>,
  timeoutMs = 60_000,
): Promise<Result> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await setTimeout(100);
    }
  }
}
