import { setStringAsync } from 'expo-clipboard';
import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';

import type { Action } from '@/components/ui/Button';
import { useServices } from '@/contexts/services';
import { formatInviteCode, buildJoinPath } from '@/domain/invites/invite';
import { useOrganization } from '@/lib/stores/session';
import { toast } from '@/lib/stores/toast';

/** Opens the native share sheet for the invite `code`. On the web, copies its link. */
export function useShareAction(code: string): Action & { icon: LucideIcon } {
  const { t } = useTranslation();
  const organization = useOrganization().name;
  const link = useServices().settings.webUrl + buildJoinPath(code);
  const message = t('invites.share.message', { organization, link, code: formatInviteCode(code) });

  async function copyLink(): Promise<void> {
    if (await setStringAsync(link)) toast(t('invites.copy.done'));
    else toast(t('problems.unexpected'), 'red');
  }

  return Platform.OS === 'web'
    ? { icon: Copy, label: t('invites.copy.action'), onPress: copyLink }
    : {
        icon: ShareIcon,
        label: t('invites.share.action'),
        onPress: () => Share.share({ message }),
      };
}
