import type { Auth } from 'firebase/auth';

import { storagePathOf } from '@/domain/files/attachment';
import { type Problem, Refusal, refuse } from '@/domain/problems';

import { type Download, downloadOnce } from './downloads';
import type { MediaStore } from './media-store';
import { sendFile } from './send-file';
import { watchForStall } from './stall';

interface Options {
  functionsUrl: string;
  auth: Auth;
  orgId: string;
}

interface Exchange {
  headers: Record<string, string>;
  signal: AbortSignal;
}

/** Keeps files with the app's own `media` function. */
export function createHttpMediaStore({ functionsUrl, auth, orgId }: Options): MediaStore {
  const urlOf = (storagePath: string): string => `${functionsUrl}/media/${storagePath}`;

  /** Whatever goes wrong without the server having said no counts as not reaching it. */
  async function call<Result>(
    send: (exchange: Exchange, noteProgress: () => void) => Promise<Result>,
    cancel?: AbortSignal,
  ): Promise<Result> {
    const stall = watchForStall(cancel);
    try {
      const token = (await auth.currentUser?.getIdToken()) ?? refuse('signedOut');
      const headers = { Authorization: `Bearer ${token}` };
      return await send({ headers, signal: stall.signal }, stall.noteProgress);
    } catch (error) {
      if (error instanceof Refusal) throw error;
      return refuse('unreachable');
    } finally {
      stall.stop();
    }
  }

  return {
    put: (requestId, { id, fileName, uri }, options) =>
      call(async ({ headers, signal }, noteProgress) => {
        const storagePath = storagePathOf(orgId, requestId, id);
        const { status, body } = await sendFile(uri, {
          url: `${urlOf(storagePath)}?${new URLSearchParams({ name: fileName })}`,
          headers: { ...headers, 'Content-Type': 'application/octet-stream' },
          signal,
          onProgress: (fraction) => {
            noteProgress();
            options?.onProgress?.(fraction);
          },
        });
        return status === 200 ? storagePath : throwRefusal(body);
      }, options?.signal),

    getUrl: (storagePath, variant = 'full') => {
      const url = `${urlOf(storagePath)}?variant=${variant}`;
      return downloadOnce(url, () => call((exchange) => download(url, exchange)));
    },

    remove: (storagePath) =>
      call(async (exchange) => {
        const response = await fetch(urlOf(storagePath), { ...exchange, method: 'DELETE' });
        // With its request gone, so is the file.
        if (!response.ok && response.status !== 404) throwRefusal(await response.text());
      }),
  };
}

async function download(url: string, exchange: Exchange): Promise<Download> {
  const response = await fetch(url, exchange);
  if (!response.ok) throwRefusal(await response.text());
  const mimeType = response.headers.get('Content-Type') ?? '';
  return { bytes: await response.arrayBuffer(), mimeType };
}

function throwRefusal(body: string): never {
  const { problems } = JSON.parse(body) as { problems?: Problem[] };
  throw new Refusal(problems ?? [{ reason: 'unreachable' }]);
}
