import { handleApproveMany, handlePayMany } from './bulk';
import { deleteDraft } from './delete-draft';
import { handleAddComment, handleSendReminder } from './messages';
import { handleCorrectPayout, handlePay, handleRecordReturn } from './pay';
import {
  handleApprove,
  handleReassignRequest,
  handleReject,
  handleRequestChanges,
  handleWithdraw,
} from './review';
import { handleResubmit, handleSubmit } from './submit';

export const requestHandlers = {
  submit: handleSubmit,
  resubmit: handleResubmit,
  approve: handleApprove,
  reject: handleReject,
  requestChanges: handleRequestChanges,
  withdraw: handleWithdraw,
  pay: handlePay,
  deleteDraft,
  addComment: handleAddComment,
  sendReminder: handleSendReminder,
  reassignRequest: handleReassignRequest,
  recordReturn: handleRecordReturn,
  correctPayout: handleCorrectPayout,
  approveMany: handleApproveMany,
  payMany: handlePayMany,
};
