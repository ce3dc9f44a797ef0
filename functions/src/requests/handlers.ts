import { deleteDraft } from './delete-draft';
import { pay } from './pay';
import { approve, reject, requestChanges, withdraw } from './review';
import { resubmit, submit } from './submit';

export const requestHandlers = {
  submit,
  resubmit,
  approve,
  reject,
  requestChanges,
  withdraw,
  pay,
  deleteDraft,
};
