import { isEnrolledAsync } from 'expo-local-authentication';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import {
  authenticateOwner,
  isLockEnabled,
  setLockEnabled,
  useLockSetting,
} from '@/lib/stores/app-lock';
import { useMember } from '@/lib/stores/session';
import { toast } from '@/lib/stores/toast';

export function AppLockSection(): ReactElement {
  const { t } = useTranslation();
  const { id } = useMember();
  const isEnabled = useLockSetting((setting) => isLockEnabled(setting, id) ?? false);

  async function enableLock(): Promise<void> {
    if (!(await isEnrolledAsync())) return toast(t('accounts.lock.unavailable'), 'orange');
    // Authenticating first verifies that the user will be able to unlock.
    if (await authenticateOwner()) setLockEnabled(id, true);
  }

  return (
    <Section title={t('accounts.lock.section')}>
      <RowGroup>
        <SwitchRow
          icon={ScanFace}
          tone="green"
          title={t('accounts.lock.setting')}
          subtitle={t('accounts.lock.settingHint')}
          value={isEnabled}
          onChange={(value) => (value ? enableLock() : setLockEnabled(id, false))}
        />
      </RowGroup>
    </Section>
  );
}
