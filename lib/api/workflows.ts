import type { Workflow } from '@/domain/organization/workflow';
import { paths } from '@/domain/paths';
import type { RequestType } from '@/domain/requests/request';

import { useMember } from '../stores/session';
import { type Live, useLiveDocument } from './live';

/** Starts no listener if `requestType` is null. */
export function useWorkflow(requestType: RequestType | null): Live<Workflow | null> {
  return useLiveDocument(paths.workflows(useMember().orgId), requestType, { saved: true });
}
