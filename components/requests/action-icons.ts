import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Send from 'lucide-react-native/icons/send';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';

import type { Tone } from '@/constants/palette';
import type { ActivityKind } from '@/domain/activity/activity';
import type { Action } from '@/domain/requests/log';

export interface ActionIcon {
  icon: LucideIcon;
  tone: Tone;
}

export const ACTION_ICONS: Record<Action | ActivityKind, ActionIcon> = {
  created: { icon: PencilLine, tone: 'grey' },
  submitted: { icon: Send, tone: 'green' },
  review_requested: { icon: Inbox, tone: 'gold' },
  approved: { icon: Check, tone: 'green' },
  rejected: { icon: X, tone: 'red' },
  changes_requested: { icon: PencilLine, tone: 'orange' },
  resubmitted: { icon: Send, tone: 'green' },
  withdrawn: { icon: Undo2, tone: 'grey' },
  paid: { icon: Banknote, tone: 'navy' },
  rerouted: { icon: Shuffle, tone: 'navy' },
  reassigned: { icon: Shuffle, tone: 'navy' },
  reminded: { icon: BellRing, tone: 'orange' },
  commented: { icon: MessageSquareText, tone: 'grey' },
  offset: { icon: ReceiptText, tone: 'navy' },
  returned: { icon: HandCoins, tone: 'navy' },
  payout_corrected: { icon: PencilLine, tone: 'navy' },
};
