import type { Person } from '@/dev/client/person';
import { paths } from '@/domain/paths';
import { adminDb } from './admin';

export interface RequestSummary {
  title: string;
  status: string;
  /** In the order of `attachmentIds`. An entry is undefined if the file is not uploaded. */
  fileNames: (string | undefined)[];
}

/** Lists the person's requests on the server, drafts included, sorted by title. */
export async function listOwnRequests({ id, orgId }: Person): Promise<RequestSummary[]> {
  const query = adminDb.collection(paths.requests(orgId)).where('submitterId', '==', id);
  const summaries = (await query.get()).docs.map(async (request) => {
    const { title, status, attachmentIds } = request.data();
    const { docs } = await adminDb.collection(paths.attachments(orgId, request.id)).get();
    const namesById = new Map(docs.map((file) => [file.id, file.get('fileName')]));
    return {
      title,
      status,
      fileNames: attachmentIds.map((fileId: string) => namesById.get(fileId)),
    };
  });
  return (await Promise.all(summaries)).sort((left, right) =>
    left.title.localeCompare(right.title),
  );
}
