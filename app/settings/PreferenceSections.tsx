import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoicePills } from '@/components/ui/ChoicePills';
import { RowGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { THEMES } from '@/domain/accounts/preferences';
import { usePreferences, useSavePreferences } from '@/lib/api/preferences';

export function PreferenceSections(): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const savePreferences = useSavePreferences();
  return (
    <>
      <Section title={t('accounts.settings.notifications')}>
        <RowGroup>
          <SwitchRow
            icon={Mail}
            tone="navy"
            title={t('accounts.settings.mail')}
            subtitle={t('accounts.settings.mailHint')}
            value={preferences.mailEnabled}
            onChange={(mailEnabled) => savePreferences({ mailEnabled })}
          />
        </RowGroup>
      </Section>
      <Section title={t('accounts.settings.theme')}>
        <ChoicePills
          label={t('accounts.settings.theme')}
          options={THEMES.map((value) => ({
            value,
            label: t(`accounts.settings.themes.${value}`),
          }))}
          value={preferences.theme}
          onChange={(theme) => savePreferences({ theme })}
        />
      </Section>
    </>
  );
}
