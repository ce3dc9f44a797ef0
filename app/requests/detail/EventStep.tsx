import Banknote from 'lucide-react-native/icons/banknote';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Send from 'lucide-react-native/icons/send';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileStrip } from '@/components/files/FileStrip';
import { CommentBubble } from '@/components/requests/CommentBubble';
import { Text } from '@/components/ui/Text';
import type { Action, LogEvent, SealedFile } from '@/domain/requests/log';
import { useOrganization } from '@/lib/stores/session';

import { formatEvent, listExclusiveFiles } from './event-texts';
import { type StepLook, TimelineStep } from './TimelineStep';

const ACTION_ICONS: Record<Action, StepLook> = {
  created: { icon: PencilLine, tone: 'grey' },
  submitted: { icon: Send, tone: 'green' },
  approved: { icon: Check, tone: 'green' },
  rejected: { icon: X, tone: 'red' },
  changes_requested: { icon: PencilLine, tone: 'orange' },
  resubmitted: { icon: Send, tone: 'green' },
  withdrawn: { icon: Undo2, tone: 'grey' },
  paid: { icon: Banknote, tone: 'navy' },
  rerouted: { icon: Shuffle, tone: 'navy' },
  reassigned: { icon: Shuffle, tone: 'navy' },
  reminded: { icon: BellRing, tone: 'grey' },
  commented: { icon: MessageSquareText, tone: 'navy' },
  offset: { icon: ReceiptText, tone: 'navy' },
  returned: { icon: HandCoins, tone: 'navy' },
  payout_corrected: { icon: PencilLine, tone: 'navy' },
};

interface Props {
  event: LogEvent;
  /** The whole log, to compare a snapshot with the previous and the next one. */
  events: LogEvent[];
  continues: boolean;
}

export function EventStep({ event, events, continues }: Props): ReactElement {
  const { t } = useTranslation();
  const { title, caption, details } = formatEvent(event, events, useOrganization());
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
