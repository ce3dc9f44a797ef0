import { paths } from '@/domain/paths';
import type { LogEvent } from '@/domain/requests/log';
import type { SubmittedRequest } from '@/domain/requests/request';

import { type Live, useLiveList } from './live';

export function useLogEvents({ orgId, id }: SubmittedRequest): Live<LogEvent[]> {
  return useLiveList({ path: paths.logEvents(orgId, id), orderBy: ['sequence', 'asc'] });
}
