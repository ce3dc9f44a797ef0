import type { ReactElement } from 'react';

import { PayoutSheet } from '@/components/requests/PayoutSheet';
import type { SubmittedRequest } from '@/domain/requests/request';

import { CommentDialog } from './CommentDialog';
import { type Decision, DecisionDialog } from './DecisionDialog';
import { ReassignDialog } from './ReassignDialog';

export interface DialogState {
  action: Decision | 'comment' | 'reassign' | 'pay';
  /** The revision that was on screen when the dialog opened. Live updates do not replace it. */
  request: SubmittedRequest;
}

interface Props extends DialogState {
  onClose(): void;
  onReviewed(): void;
}

export function ActionDialog({ action, request, onClose, onReviewed }: Props): ReactElement {
  switch (action) {
    case 'comment':
      return <CommentDialog requestId={request.id} onClose={onClose} />;
    case 'reassign':
      return <ReassignDialog request={request} onClose={onClose} />;
    case 'pay':
      return <PayoutSheet request={request} onClose={onClose} />;
    default:
      return (
        <DecisionDialog
          decision={action}
          request={request}
          onClose={onClose}
          onDecided={onReviewed}
        />
      );
  }
}
