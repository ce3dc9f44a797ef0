import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { LogEvent } from '@/domain/requests/log';
import type { SubmittedRequest } from '@/domain/requests/request';

import { EventStep } from './EventStep';
import { TimelineStep } from './TimelineStep';
import { useUpcomingSteps } from './use-upcoming-steps';

interface Props {
  request: SubmittedRequest;
  events: LogEvent[];
}

/** The log events of `request`, followed by its current and remaining stages. */
export function Timeline({ request, events }: Props): ReactElement {
  const { t } = useTranslation();
  const upcomingSteps = useUpcomingSteps(request);
  return (
    <Card style={styles.card}>
      <View role="list" aria-label={t('requests.timeline.title')}>
        {events.map((event) => (
          <EventStep
            key={event.id}
            event={event}
            events={events}
            continues={event !== events.at(-1) || upcomingSteps.length > 0}
          />
        ))}
      </View>
      {upcomingSteps.length > 0 && (
        <View role="list" aria-label={t('requests.timeline.later')}>
          {upcomingSteps.map((step, index) => (
            <TimelineStep key={index} {...step} continues={step !== upcomingSteps.at(-1)} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
});
