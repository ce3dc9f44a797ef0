import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import FileDown from 'lucide-react-native/icons/file-down';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { Button } from '@/components/ui/Button';
import type { MenuItem } from '@/components/ui/use-action-menu';
import type { Member } from '@/domain/organization/member';
import { canCopyRequest } from '@/domain/requests/draft';
import {
  canReassignRequest,
  canReviewRequest,
  canSendReminder,
  isReminderThrottled,
  mayCloseAbandoned,
  mayEdit,
  mayPay,
  mayWithdraw,
} from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import { useCopyToDraft } from '@/lib/drafts/use-copy-to-draft';
import { useNow } from '@/lib/hooks/use-now';
import { useMember } from '@/lib/stores/session';

import { useSaveRecord } from '../../finance/use-save-record';
import type { DialogState } from './ActionDialog';
import type { DirectCommands } from './use-direct-commands';

type ButtonProps = ComponentProps<typeof Button>;

interface Options {
  submitter: Member | null;
  commands: DirectCommands;
  openDialog(action: DialogState['action']): void;
}

/** Returns the footer buttons and the overflow menu items that the member may use on `request`. */
export function useActions(
  request: SubmittedRequest,
  { submitter, commands: { approval, withdrawal, reminder }, openDialog }: Options,
): { buttons: ButtonProps[]; menuItems: MenuItem[] } {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const member = useMember();
  const now = useNow();
  const copy = useCopyToDraft(request);
  const saveRecord = useSaveRecord(request);
  const canReview = canReviewRequest(member, request, now);
  const canRemind = canSendReminder(member, request);
  const isReminded = isReminderThrottled(request, now);
  const isAbandoned = submitter !== null && mayCloseAbandoned(member, request, submitter);

  const buttons: (ButtonProps | false)[] = [
    (canReview || isAbandoned) && {
      label: t('requests.review.reject.action'),
      variant: 'danger',
      disabled: approval.busy,
      onPress: () => openDialog('reject'),
    },
    canReview &&
      submitter?.active !== false && {
        label: t('requests.review.requestChanges.action'),
        variant: 'outline',
        disabled: approval.busy,
        onPress: () => openDialog('requestChanges'),
      },
    canReview && { ...approval, label: t('requests.review.approve.action') },
    mayWithdraw(member, request) && {
      ...withdrawal,
      label: t('requests.withdraw.action'),
      variant: 'danger',
    },
    canRemind &&
      !canReview && {
        ...reminder,
        label: t(isReminded ? 'requests.reminder.sent' : 'requests.reminder.action'),
        variant: 'outline',
        icon: BellRing,
        disabled: isReminded,
      },
    mayEdit(member, request) && {
      label: t('requests.actions.resubmit'),
      onPress: () => navigate('Editor', { requestId: request.id }),
    },
    canCopyRequest(member, request) && {
      label: t('requests.actions.copy'),
      busy: copy.busy,
      onPress: copy.copyToDraft,
    },
    mayPay(member, request) && {
      label: t('requests.actions.pay'),
      onPress: () => openDialog('pay'),
    },
  ];

  const menuItems: (MenuItem | false)[] = [
    canReview && {
      label: t('requests.review.approve.title'),
      icon: MessageSquareText,
      onPress: () => openDialog('approve'),
    },
    // The three review buttons fill the footer.
    canRemind &&
      canReview && {
        label: t('requests.reminder.others'),
        icon: BellRing,
        onPress: reminder.onPress,
      },
    canReassignRequest(member, request) && {
      label: t('requests.reassign.action'),
      icon: Shuffle,
      onPress: () => openDialog('reassign'),
    },
    { label: t('finance.record.action'), icon: FileDown, onPress: saveRecord },
  ];

  return {
    buttons: buttons.filter((button) => button !== false),
    menuItems: menuItems.filter((item) => item !== false),
  };
}
