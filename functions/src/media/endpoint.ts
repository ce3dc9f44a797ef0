import { buffer } from 'node:stream/consumers';

import { type HttpsFunction, onRequest, type Request } from 'firebase-functions/https';

import { parseStoragePath } from '@/domain/files/attachment';
import { type Reason, Refusal, refuse } from '@/domain/problems';

import { type Caller, callerOf, requireMember } from '../caller';
import { auth } from '../store';
import { downloadFile } from './download';
import { removeFile } from './removal';
import { uploadFile } from './upload';

type Response = Parameters<HttpsFunction>[1];

const CONFLICT = 409;
const STATUSES: Partial<Record<Reason, number>> = {
  invalidInput: 400,
  signedOut: 401,
  notMember: 403,
  deactivated: 403,
  notAllowed: 403,
  notFound: 404,
  fileNotFound: 404,
  fileTooLarge: 413,
  tooManyPixels: 413,
  fileTypeNotSupported: 415,
  fileEmpty: 422,
  fileDamaged: 422,
};

/**
 * `PUT`, `GET` and `DELETE` on `/{orgId}/{requestId}/{attachmentId}`, with the ID token as bearer.
 * `PUT` takes the raw bytes and `?name=`; `GET` takes `?variant=thumbnail`.
 *
 * `memory` covers the measured peak of 1.3 GiB: 64-megapixel photos decoded one at a time, with
 * `concurrency` request bodies of 10 MiB buffered.
 */
export const media = onRequest(
  { cors: true, memory: '2GiB', concurrency: 10 },
  async (request, response) => {
    response.set({ 'X-Content-Type-Options': 'nosniff', 'Cache-Control': 'private, no-store' });
    try {
      await answer(request, response);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const [status] = error.problems.map(({ reason }) => STATUSES[reason]);
      response.status(status ?? CONFLICT).json({ problems: error.problems });
    }
  },
);

async function answer(request: Request, response: Response): Promise<Response> {
  const caller = await identify(request);
  const address = parseStoragePath(request.path.slice(1)) ?? refuse('invalidInput');
  const member = await requireMember(caller, address.orgId);
  const { name, variant } = request.query;

  switch (request.method) {
    case 'PUT': {
      // The framework reads only a body that states its type.
      const bytes = request.rawBody ?? (await buffer(request));
      const sent = { bytes, name: typeof name === 'string' ? name : '' };
      return response.json(await uploadFile(member, address, sent));
    }
    case 'GET': {
      const file = await downloadFile(member, address, variant === 'thumbnail' ? variant : 'full');
      return response.type(file.mimeType).send(file.bytes);
    }
    case 'DELETE':
      await removeFile(member, address);
      return response.sendStatus(204);
    default:
      return refuse('invalidInput');
  }
}

async function identify(request: Request): Promise<Caller> {
  const token = request.get('Authorization')?.replace(/^Bearer /i, '') ?? '';
  return callerOf(await auth.verifyIdToken(token).catch(() => refuse('signedOut')));
}
