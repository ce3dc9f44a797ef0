import { mediaUrl } from '@/dev/client/drafts';
import type { Person } from '@/dev/client/person';
import { paths } from '@/domain/paths';
import { adminDb } from '@/test/support/admin';

/** The media endpoint as one person calls it for one request. */
export function filesOf(person: Person, { id: requestId }: { id: string }) {
  async function send(method: string, rest: string, bytes?: Buffer) {
    const headers = { Authorization: `Bearer ${await person.idToken()}` };
    const body = bytes && new Uint8Array(bytes);
    return fetch(mediaUrl(person, requestId, rest), { method, headers, body });
  }
  const request = adminDb.collection(paths.requests(person.orgId)).doc(requestId);

  return {
    put: async (id: string, bytes: Buffer) => outcomeOf(await send('PUT', id, bytes)),
    remove: async (id: string) => outcomeOf(await send('DELETE', id)),
    get: async (id: string) => outcomeOf(await send('GET', id)),
    async download(id: string) {
      const reply = await send('GET', id);
      return { headers: reply.headers, bytes: Buffer.from(await reply.arrayBuffer()) };
    },
    recordedIds: async () =>
      (await request.collection('attachments').get()).docs.map(({ id }) => id),
    chunkCount: async () => (await request.collection('fileChunks').select().get()).size,
    request,
  };
}

/** `ok`, or the reason for the refusal. */
export async function outcomeOf(reply: Response): Promise<string> {
  const body = await reply.text();
  return reply.ok ? 'ok' : JSON.parse(body).problems[0].reason;
}
