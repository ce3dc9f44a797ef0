import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Send from 'lucide-react-native/icons/send';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { dotted } from '@/components/requests/wording';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/layout';
import { themedStyles } from '@/contexts/theme';
import type { Action, LogEvent } from '@/domain/requests/log';
import { timeText } from '@/lib/format';

import { DroppedFiles, Edits } from './Resubmission';
import { type StepLook, TimelineStep } from './TimelineStep';

const LOOKS: Record<Action, StepLook> = {
  created: { icon: PencilLine, tone: 'grey' },
  submitted: { icon: Send, tone: 'green' },
  approved: { icon: Check, tone: 'green' },
  rejected: { icon: X, tone: 'red' },
  changes_requested: { icon: PencilLine, tone: 'orange' },
  resubmitted: { icon: Send, tone: 'green' },
  withdrawn: { icon: Undo2, tone: 'grey' },
  paid: { icon: Banknote, tone: 'navy' },
  rerouted: { icon: Shuffle, tone: 'navy' },
};

interface Props {
  event: LogEvent;
  /** The whole log, to compare a submission with those before and after it. */
  log: LogEvent[];
  continues: boolean;
}

export function EventStep({ event, log, continues }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { action, stageName, actorName, at, comment, approverNames, snapshot } = event;
  const submissions = log.filter((other) => other.snapshot);
  const earlier = submissions.findLast(({ sequence }) => sequence < event.sequence)?.snapshot;
  const later = submissions.find(({ sequence }) => sequence > event.sequence)?.snapshot;

  return (
    <TimelineStep
      {...LOOKS[action]}
      title={t(`requests.timeline.action.${action}`, { stageName: stageName ?? '' })}
      caption={dotted(actorName ?? t('requests.timeline.automatic'), timeText(at))}
      continues={continues}
    >
      {comment !== null && (
        <View style={styles.bubble}>
          <Text selectable>{comment}</Text>
        </View>
      )}
      {approverNames && (
        <Text variant="caption">
          {approverNames.length > 0
            ? t('requests.timeline.movedTo', { names: approverNames.join(', ') })
            : t('requests.noApprover')}
        </Text>
      )}
      {snapshot && earlier && <Edits before={earlier} after={snapshot} />}
      {snapshot && later && <DroppedFiles before={snapshot} after={later} />}
    </TimelineStep>
  );
}

const useStyles = themedStyles((palette) => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderTopLeftRadius: space.xs,
    backgroundColor: palette.tones.grey.tint,
  },
}));
