import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/accounts/preferences';
import { paths } from '@/domain/paths';

import { useSession } from '../stores/session';
import { useLiveDocument } from './live';

export function usePreferences(): Preferences {
  const uid = useSession(({ user }) => user?.uid ?? null);
  return {
    ...DEFAULT_PREFERENCES,
    ...useLiveDocument(paths.preferences(), uid, { saved: true }).data,
  };
}
