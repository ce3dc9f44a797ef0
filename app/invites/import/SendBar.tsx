import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { MAX_INVITE_MAILS_PER_DAY, type Invitee } from '@/domain/invites/invitee';
import { useInviteImport } from '@/lib/api/invites';
import { errorText, problemText } from '@/lib/i18n/problem-text';
import { toast } from '@/lib/stores/toast';

interface Props {
  invitees: Invitee[];
  remainingMailCount: number;
  onDone(): void;
}

export function SendBar({ invitees, remainingMailCount, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const count = invitees.length;
  const { startImport, busy, sentCount, error } = useInviteImport(invitees, () => {
    toast(t('invites.import.done', { count }));
    onDone();
  });
  const progressText = t('invites.import.progress', { sent: sentCount, total: count });

  if (count === 0) return <Notice tone="navy" message={t('invites.import.noChanges')} />;
  if (count > remainingMailCount) {
    const values = { max: MAX_INVITE_MAILS_PER_DAY, left: remainingMailCount };
    return <Notice tone="red" message={problemText({ reason: 'inviteMailLimit', values })} />;
  }
  return (
    <>
      {(busy || sentCount > 0) && (
        <View style={styles.progress}>
          <Text variant="caption" soft>
            {progressText}
          </Text>
          <ProgressBar label={progressText} progress={sentCount / count} />
        </View>
      )}
      {error && <Notice tone="red" message={errorText(error)} />}
      <Button
        icon={Send}
        label={error ? t('common.retry') : t('invites.import.send', { count })}
        busy={busy}
        onPress={startImport}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { width: '100%', gap: space.xs },
});
