import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import type { LogEvent } from '@/domain/requests/log';
import { useOrganization } from '@/lib/stores/session';

import { formatEvent } from './event-texts';

/** The last change request and the edits that answered it. Null if there was no resubmission. */
export function ResubmissionCard({ events }: { events: LogEvent[] }): ReactElement | null {
  const { t } = useTranslation();
  const organization = useOrganization();
  const { actorName, comment } =
    events.findLast(({ action }) => action === 'changes_requested') ?? {};
  const resubmission = events.findLast(({ action }) => action === 'resubmitted');
  if (!actorName || !comment || !resubmission) return null;

  return (
    <Section title={t('requests.detail.resubmitted')}>
      <Card>
        <View role="group" aria-label={t('requests.detail.resubmitted')} style={styles.lines}>
          <Text variant="caption" soft>
            {t('requests.detail.changes_requested', { actorName, comment })}
          </Text>
          {formatEvent(resubmission, events, organization).details.map((detail, index) => (
            <Text key={index}>{detail}</Text>
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.sm },
});
