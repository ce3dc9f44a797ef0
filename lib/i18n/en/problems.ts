import type { Reason } from '@/domain/problems';

import { accountProblems } from './accounts';
import { organizationProblems } from './admin';
import { fileProblems } from './files';
import { inviteProblems } from './invites';

export const problems: Record<Reason | 'amountTooManyDecimals_zero', string> = {
  ...accountProblems,
  ...fileProblems,
  ...inviteProblems,
  ...organizationProblems,

  invalidInput: 'This isn’t a value that Pocketback can use',
  textMissing: 'Fill this in',
  textTooLong: 'Use at most {{max, number}} characters',
  signedOut: 'Your sign-in has ended. Sign in again.',
  notMember: 'You aren’t a member of this organization',
  deactivated: 'Your access to this organization was turned off. Only an admin can restore it.',
  notAllowed: 'You don’t have permission to do this',
  notFound: 'This no longer exists, or you don’t have access to it',
  tooManyAttempts: 'Too many attempts. Wait a while, then try again.',
  offline: "You're offline – try again when connected.",
  unreachable: 'The server didn’t answer. Check your connection and try again.',
  unexpected: 'Something went wrong. Try again.',

  amountMissing: 'Enter an amount',
  amountMalformed: 'This isn’t a number. Use digits, with at most one decimal mark.',
  amountAmbiguous:
    'This could mean thousands or decimals. Leave out any thousands separator, and use your keypad’s decimal mark.',
  amountOtherCurrency: 'This names another currency. Enter the amount in {{currency}}.',
  amountTooManyDecimals:
    '{{currency}} has at most {{count}} decimal places. For thousands, leave out the separator.',
  amountTooManyDecimals_zero: '{{currency}} has no decimal places',
  amountNotPositive: 'The amount must be greater than 0',
  amountTooLarge: 'The amount can be at most {{maxMinor, money}}',
  currencyUnknown: 'Choose a currency from the list',

  titleLength: 'The title must be {{min}}–{{max}} characters',
  categoryMissing: 'Choose a category',
  categoryArchived: 'This category is no longer in use. Choose another.',
  dateMissing: 'Choose a date',
  dateInFuture: 'The date can’t be in the future',
  dateInPast: 'The date must be today or later',
  receiptMissing: 'Attach at least one receipt',
  uploadsUnfinished: 'Not every file has been uploaded. Retry or remove it, then submit.',
  typeFixed: 'The type can’t change once a request has been submitted',
  raiseTooHigh: 'Earlier stages cover up to {{maxMinor, money}}. Claim the extra in a new request.',
  noApprover:
    'Nobody can review this yet, since you can’t approve your own request. An admin needs to set your manager, or add another admin or someone in finance. Your draft is kept.',
  draftDeleted: 'This draft was deleted on another device',
  alreadyUpdated: 'This request was already updated',
  commentMissing: 'A comment is required',
  submitterGone:
    'The submitter is no longer active, so they can’t make changes. Approve or reject it.',
  payoutNotApprovedAmount: 'A reimbursement is paid in full: {{amountMinor, money}}',
  payoutAboveApproved: 'Pay at most the approved {{amountMinor, money}}',
  ownPayout: 'Someone else in finance has to pay your own request',
  originalCurrencySame: 'This is your organization’s own currency. Choose the one you paid in.',
  taxAboveAmount: 'The tax can’t be more than the amount',
  approverIneligible: 'Choose an active reviewer other than the submitter',
  reminderThrottled: 'A reminder already went out in the last 24 hours',
  tooManyComments: 'This timeline has reached {{max}} entries, so it takes no more comments',
  tooManyRequests: 'Choose at most {{max}} requests at a time',
  advanceNotOpen: 'This advance has been settled. Choose another, or none.',
  offsetChanged: 'The advance’s balance has changed. Check the amount to transfer and try again.',
  returnAboveBalance: 'At most {{maxMinor, money}} is left to return',
  returnBeforePayout: 'The date can’t be before the advance was paid',
  ownReturn: 'Someone else in finance has to record a return on your own advance',
  correctionUnchanged: 'Change the date, method or reference first',
};
