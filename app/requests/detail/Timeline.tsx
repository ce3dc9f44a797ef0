import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { LogEvent } from '@/domain/requests/log';
import type { SubmittedRequest } from '@/domain/requests/request';

import { EventStep } from './EventStep';
import { TimelineStep } from './TimelineStep';
import { useStepsToCome } from './use-steps-to-come';

interface Props {
  request: SubmittedRequest;
  events: LogEvent[];
}

/** The request's log, and after it what has yet to happen. */
export function Timeline({ request, events }: Props): ReactElement {
  const { t } = useTranslation();
  const toCome = useStepsToCome(request);
  return (
    <Card style={styles.card}>
      <View role="list" aria-label={t('requests.timeline.title')}>
        {events.map((event) => (
          <EventStep
            key={event.id}
            event={event}
            log={events}
            continues={event !== events.at(-1) || toCome.length > 0}
          />
        ))}
      </View>
      {toCome.length > 0 && (
        <View role="list" aria-label={t('requests.timeline.later')}>
          {toCome.map((step, index) => (
            <TimelineStep key={index} {...step} continues={step !== toCome.at(-1)} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
});
