import type { AdminLogEntry } from '@/domain/organization/admin-log';
import { paths } from '@/domain/paths';

import { useMember } from '../stores/session';
import { type LivePage, useLivePage } from './live';

export function useAdminLog(): LivePage<AdminLogEntry> {
  return useLivePage({ path: paths.adminLog(useMember().orgId), orderBy: ['at', 'desc'] });
}
