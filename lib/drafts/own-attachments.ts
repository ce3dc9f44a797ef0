import type { Attachment } from '@/domain/files/attachment';
import { paths } from '@/domain/paths';

import type { ListSpec } from '../api/live';
import type { Owner } from './local-draft';

/** Every file that the server holds under one's own request, sealed or not. */
export function ownAttachments({ uid, orgId }: Owner, requestId: string): ListSpec<Attachment> {
  return { path: paths.attachments(orgId, requestId), where: [['submitterId', '==', uid]] };
}
