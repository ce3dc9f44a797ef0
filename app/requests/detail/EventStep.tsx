import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileStrip } from '@/components/files/FileStrip';
import { ACTION_ICONS } from '@/components/requests/action-icons';
import { CommentBubble } from '@/components/requests/CommentBubble';
import { Text } from '@/components/ui/Text';
import type { LogEvent, SealedFile } from '@/domain/requests/log';
import { useOrganization } from '@/lib/stores/session';

import { formatEvent, listExclusiveFiles } from './event-texts';
import { TimelineStep } from './TimelineStep';

interface Props {
  event: LogEvent;
  /** The whole log, to compare a snapshot with the previous and the next one. */
  events: LogEvent[];
  continues: boolean;
}

export function EventStep({ event, events, continues }: Props): ReactElement {
  const { t } = useTranslation();
  const organization = useOrganization();
  const { title, caption, details } = formatEvent(event, events, organization);
  const removedFiles = listRemovedFiles(event, events);

  return (
    <TimelineStep
      {...ACTION_ICONS[event.action]}
      title={title}
      caption={caption}
      continues={continues}
    >
      {details.length > 0 && <Text variant="caption">{details.join('\n')}</Text>}
      {event.comment !== null && (
        <CommentBubble>
          <Text selectable>{event.comment}</Text>
        </CommentBubble>
      )}
      {removedFiles.length > 0 && (
        <>
          <Text variant="caption">{t('requests.timeline.droppedFiles')}</Text>
          <FileStrip files={removedFiles} />
        </>
      )}
    </TimelineStep>
  );
}

/** Lists the files in the event's snapshot that the next resubmission removed. */
function listRemovedFiles({ snapshot, sequence }: LogEvent, events: LogEvent[]): SealedFile[] {
  const next = events.find((other) => other.snapshot && other.sequence > sequence);
  return snapshot && next?.snapshot ? listExclusiveFiles(snapshot, next.snapshot) : [];
}
