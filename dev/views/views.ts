import {
  approveStaleRequest,
  disconnectNetwork,
  enterEmail,
  openAttachMenu,
  openPeriodDialog,
  openRequestMenu,
  pasteInviteRows,
  selectNewPayable,
  toggleAdminRole,
} from './steps';
import type { View } from './view';

const PENDING = '/requests/:pending';
const PAID = '/requests/:paid';
const EDITOR = '/requests/:draft/edit';
const RESUBMIT = '/requests/:changes_requested/edit';
const MEMBER = '/admin/members/:managerId';

function defineView(path: string, expectedText: View['expectedText'], steps?: View['steps']): View {
  return { path, expectedText, steps };
}

/** Every screen, sheet and dialog, by who opens it. Used by the axe journeys and the screenshots. */
export const VIEWS = {
  signedOut: {
    signIn: defineView('/sign-in', 'Forgot password'),
    signUpErrors: defineView('/sign-up', 'Enter an address', ['Sign up']),
    invited: defineView('/join/ABCD2345', 'You’re invited'),
    resetAddress: defineView('/reset-password', 'Reset your password'),
    resetCode: defineView('/reset-password', 'New password', [enterEmail, 'I already have one']),
  },
  nonMember: {
    join: defineView('/join', 'Find your team'),
    newOrganization: defineView('/new-organization', 'New organization'),
    currencyPicker: defineView('/new-organization', 'suggested', [/^Currency/]),
  },
  deactivated: {
    deactivated: defineView('/deactivated', 'Your access was deactivated'),
  },
  employee: {
    home: defineView('/', 'updated just now'),
    homeOffline: defineView('/', 'Offline', [disconnectNetwork]),
    editorErrors: defineView('/', 'Attach at least one receipt', ['New', 'Submit']),
    editor: defineView(EDITOR, 'Goes to'),
    editorExtraFields: defineView(EDITOR, 'Paid in', ['Tax', 'Foreign currency']),
    attachMenu: defineView(EDITOR, 'Choose a file', [openAttachMenu]),
    deleteDraft: defineView(EDITOR, 'Delete this draft?', ['Delete draft']),
    resubmit: defineView(RESUBMIT, 'asked for changes'),
    removeFile: defineView(RESUBMIT, 'Remove this file?', [/^Remove ./]),
    draft: defineView('/requests/:draft', 'Not submitted yet'),
    pending: defineView(PENDING, 'Waiting for'),
    withdraw: defineView(PENDING, 'Withdraw this request?', ['Withdraw']),
    comment: defineView(PENDING, 'can’t be edited later', ['Add a comment']),
    changesRequested: defineView('/requests/:changes_requested', 'asked for changes'),
    rejected: defineView('/requests/:rejected', 'rejected this'),
    missingRequest: defineView('/requests/missing', 'This request isn’t available'),
    activity: defineView('/activity', 'Today'),
  },
  manager: {
    inbox: defineView('/inbox', 'to review ·'),
    reviewed: defineView('/inbox?list=reviewed', 'Rejected'),
    approveMany: defineView('/inbox', 'selected ·', ['Select', 'Select all']),
    approveManyConfirm: defineView('/inbox', 'The total is', [
      'Select',
      'Select all',
      /^Approve \d/,
    ]),
    approveManyResult: defineView('/inbox', '0 of 1 approved', ['Select', approveStaleRequest]),
    review: defineView(PENDING, 'Waiting for you'),
    reject: defineView(PENDING, 'A comment is required', ['Reject', 'Reject']),
    requestChanges: defineView(PENDING, 'What should change?', ['Request changes']),
    reviewMenu: defineView(PENDING, 'Approve with a note', [openRequestMenu]),
    approveWithNote: defineView(PENDING, 'later reviewers', [
      openRequestMenu,
      'Approve with a note',
    ]),
    photoViewer: defineView(PENDING, '1 of 3', [/\.jpg, open$/]),
    pdfViewer: defineView(PENDING, 'Page 1 of', ['invoice.pdf, open']),
    pdfPassword: defineView(PENDING, 'This PDF is locked', ['locked.pdf, open']),
    away: defineView('/settings', 'Last day away', [/^Name a delegate/]),
  },
  finance: {
    dashboard: defineView('/dashboard', 'Average turnaround'),
    period: defineView('/dashboard', /^Cancel$/, [openPeriodDialog]),
    allRequests: defineView('/finance/requests?status=pending', 'All requests'),
    filters: defineView('/finance/requests', 'Submitted until', [/^Filters/]),
    awaitingReport: defineView('/finance/reports/awaiting', 'Awaiting payout'),
    payoutsReport: defineView('/finance/reports/payouts', 'Payouts'),
    turnaroundReport: defineView('/finance/reports/turnaround', 'From submission'),
    advancesReport: defineView('/finance/reports/advances', 'Open advances'),
    payout: defineView('/requests/:approved', 'Mark as paid', ['Record payout']),
    paid: defineView(PAID, 'Recorded by'),
    correctPayout: defineView(PAID, 'Save correction', ['Correct payout']),
    recordReturn: defineView(PAID, 'Record return', ['Record money returned']),
    payMany: defineView('/finance/pay', 'selected ·', ['Select all']),
    payManyReview: defineView('/finance/pay', 'Review payouts', ['Select all', 'Continue']),
    payManyResult: defineView('/finance/pay', '1 of 1 marked as paid', [
      selectNewPayable,
      'Continue',
      'Mark 1 as paid',
    ]),
  },
  admin: {
    nextSteps: defineView('/', 'Next steps'),
    emptyInbox: defineView('/inbox', 'Nothing to review.'),
    reassign: defineView(PENDING, 'New approver', [openRequestMenu, 'Reassign']),
    settings: defineView('/settings', 'Administration'),
    displayName: defineView('/settings', /^Cancel$/, [/^Display name/]),
    leave: defineView('/settings', 'You’ll lose access', [/^Leave organization/]),
    deleteAccount: defineView('/delete-account', 'What stays'),
    members: defineView('/admin/members', 'Approver'),
    member: defineView(MEMBER, 'Roles'),
    memberPicker: defineView(MEMBER, 'Choose a manager', [/^No manager/]),
    memberUnsaved: defineView(MEMBER, 'Discard your changes?', [toggleAdminRole, 'Back']),
    deactivate: defineView(MEMBER, 'will move to the admins', ['Deactivate']),
    newInvite: defineView('/admin/invites', 'Create invite', ['New invite']),
    inviteReady: defineView('/admin/invites', 'Invite ready', ['New invite', 'Create invite']),
    invites: defineView('/admin/invites', 'Expires'),
    importInvites: defineView('/admin/invites/import', 'Paste rows'),
    importPreview: defineView('/admin/invites/import', 'Send 1 invite', [
      pasteInviteRows,
      'Preview',
    ]),
    workflows: defineView('/admin/workflows', 'Try an amount'),
    stage: defineView('/admin/workflows?type=advance', 'Remove stage', [/^Edit Finance/]),
    organization: defineView('/admin/organization', 'Categories'),
    rename: defineView('/admin/organization', 'Organization name', [/Rename$/]),
    toast: defineView('/admin/organization', 'Organization renamed', [/Rename$/, 'Save']),
    category: defineView('/admin/organization', 'Edit category', [/^Travel/]),
    adminLog: defineView('/admin/log', 'joined as'),
  },
} satisfies Record<string, Record<string, View>>;

/** The views whose structure differs on a wide screen. */
export const WIDE_VIEWS = {
  employee: {
    home: defineView('/?selected=:pending', 'Waiting for'),
    editor: VIEWS.employee.resubmit,
  },
  manager: {
    inbox: defineView('/inbox', 'Requests open here'),
    review: defineView('/inbox?selected=:pending', 'Waiting for you'),
  },
  finance: {
    dashboard: VIEWS.finance.dashboard,
    allRequests: defineView('/finance/requests?selected=:paid', 'Recorded by'),
  },
  admin: {
    members: defineView('/admin/members?selected=:managerId', 'Roles'),
  },
} satisfies Record<string, Record<string, View>>;
