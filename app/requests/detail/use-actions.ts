import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Button } from '@/components/ui/Button';
import type { Member } from '@/domain/organization/member';
import {
  mayCloseAbandoned,
  mayEdit,
  mayPay,
  canReviewRequest,
  mayWithdraw,
} from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import { useNow } from '@/lib/hooks/use-now';
import { confirm } from '@/lib/stores/confirm';
import { useMember } from '@/lib/stores/session';
import { toast } from '@/lib/stores/toast';

import type { Decision } from './DecisionDialog';
import { useDirectCommands } from './use-direct-commands';

type ButtonProps = ComponentProps<typeof Button>;

/** An open dialog or sheet, with the request as it was when its button was pressed. */
interface OpenForm {
  command: Decision | 'pay';
  request: SubmittedRequest;
}

interface Actions {
  buttons: ButtonProps[];
  failure: string | null;
  form: OpenForm | null;
  openForm(command: OpenForm['command']): void;
  closeForm(): void;
}

/** What this member can do with a request. A form or a failure outlives the button behind it. */
export function useActions(
  request: SubmittedRequest,
  submitter: Member | null,
  onReviewed: () => void,
): Actions {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const member = useMember();
  const now = useNow();
  const { send, busy, failure, clearFailure } = useDirectCommands();
  const [form, setForm] = useState<OpenForm | null>(null);
  const { id: requestId, reference } = request;

  function openForm(command: OpenForm['command']): void {
    clearFailure();
    setForm({ command, request });
  }

  async function approve(): Promise<void> {
    if (!(await send('approve', request))) return;
    toast(t('requests.review.approve.done', { reference }));
    onReviewed();
  }

  async function withdraw(): Promise<void> {
    const agreed = await confirm({
      title: t('requests.withdraw.title'),
      message: t('requests.withdraw.message'),
      action: t('requests.withdraw.action'),
      destructive: true,
    });
    if (agreed && (await send('withdraw', request))) {
      toast(t('requests.withdraw.done', { reference }));
    }
  }

  const reviewing = canReviewRequest(member, request, now);
  const abandoned = submitter !== null && mayCloseAbandoned(member, request, submitter);
  const offers: (ButtonProps | false)[] = [
    (reviewing || abandoned) && {
      label: t('requests.review.reject.action'),
      variant: 'danger',
      disabled: busy,
      onPress: () => openForm('reject'),
    },
    reviewing &&
      submitter?.active !== false && {
        label: t('requests.review.requestChanges.action'),
        variant: 'outline',
        disabled: busy,
        onPress: () => openForm('requestChanges'),
      },
    reviewing && { label: t('requests.review.approve.action'), busy, onPress: approve },
    mayWithdraw(member, request) && {
      label: t('requests.withdraw.action'),
      variant: 'outline',
      busy,
      onPress: withdraw,
    },
    mayEdit(member, request) && {
      label: t('requests.actions.resubmit'),
      onPress: () => navigate('Editor', { requestId }),
    },
    mayPay(member, request) && {
      label: t('requests.payout.record'),
      onPress: () => openForm('pay'),
    },
  ];

  return {
    buttons: offers.filter((offer) => offer !== false),
    failure,
    form,
    openForm,
    closeForm: () => setForm(null),
  };
}
