import type { InviteReason } from '@/domain/invites/reasons';

export const invites = {
  title: 'Invites',
  search: 'Search by address',
  empty: {
    title: 'No open invites',
    message: 'Invite one person with a code, or many from a list.',
  },
  noMatch: {
    title: 'No invite matches',
    message: 'Type the start of the address that it was mailed to.',
  },
  state: {
    open: 'Expires {{day}}',
    used: 'Used',
    expired: 'Expired',
    lapsed: 'Not valid: whoever made it is no longer an admin',
  },
  create: {
    title: 'New invite',
    message: 'The code lets one person join with these roles, within {{days}} days.',
    action: 'Create invite',
    ready: 'Invite ready',
    readyMessage: 'Send it to one person. Whoever uses it first joins as: {{roles}}.',
  },
  share: {
    action: 'Share',
    message:
      'Join {{organization}} on Pocketback: {{link}}\nOr sign up in the app with the invite code {{code}}.',
  },
  copy: { action: 'Copy link', done: 'Invite link copied' },
  revoke: {
    action: 'Revoke',
    question: 'Revoke {{code}}?',
    message: 'Nobody will be able to join with it.',
    done: 'Invite revoked',
  },
  import: {
    title: 'Invite many',
    subtitle: 'From a spreadsheet or a CSV file',
    columns: 'Give each person a row, with these columns. Only the e-mail is needed.',
    headings: ['E-mail', 'Name', 'Roles', 'Manager’s e-mail'],
    paste: 'Paste rows',
    roles: 'Roles are employee, approver, finance and admin',
    example: 'dana@example.com, Dana Ito, employee, omar@example.com',
    pick: 'Choose a CSV file',
    limits:
      'Up to {{rows, number}} rows at once, and {{mails, number}} invite mails a day. Nothing is sent until you have seen the preview.',
    preview: 'Preview',
    show: 'Show',
    filter: {
      all: 'All · {{total, number}}',
      problem: 'Problems · {{total, number}}',
      invite: 'New · {{total, number}}',
      renew: 'Renewed · {{total, number}}',
      unchanged: 'No change · {{total, number}}',
    },
    outcome: { invite: 'New', renew: 'Renew', unchanged: 'No change', problem: 'Left out' },
    row: 'Row {{number}}',
    rowProblem: 'Row {{number}}: {{problem}}',
    reportsTo: {
      member: 'Reports to {{name}}, who is a member',
      promoted: 'Reports to {{name}}, a member who will become an approver',
      invited: 'Reports to {{name}}, once both have joined',
    },
    promoted: 'Made an approver, since others report to them',
    renews: 'Their last invite no longer works, so they get a new code',
    status: {
      invited: 'Already has an open invite',
      member: 'Already a member, as {{name}}',
      inactive: '{{name}} has left or was deactivated',
    },
    problems_one:
      '{{count}} row has a problem and will be left out. You can fix it and import the list again: nobody is invited twice.',
    problems_other:
      '{{count, number}} rows have a problem and will be left out. You can fix them and import the list again: nobody is invited twice.',
    ignored: 'Columns not used: {{headings}}',
    noChanges: 'No changes: there is nobody new to invite',
    send_one: 'Send {{count}} invite',
    send_other: 'Send {{count, number}} invites',
    progress: '{{sent, number}} of {{total, number}} sent',
    done_one: '{{count}} invite is on its way',
    done_other: '{{count, number}} invites are on their way',
  },
} as const;

export const inviteProblems: Record<InviteReason, string> = {
  inviteMalformed: 'An invite code is 8 letters and digits, with no 0, O, 1, I or L',
  inviteUnknown: 'There is no invite with this code. Check it, or ask your admin for a new one.',
  inviteUsed: 'Someone has already joined with this invite. Each code works once.',
  inviteExpired: 'This invite has expired. Ask your admin for a new one.',
  inviteLapsed: 'This invite is no longer valid. Ask your admin for a new one.',
  inviteMailLimit:
    'An organization can mail {{max, number}} invites a day, and {{left, number}} are left. Shorten the list, or send it tomorrow.',
  rosterEmpty: 'There is nobody in this list',
  rosterNotText:
    'This isn’t UTF-8 text. In your spreadsheet, save it as “CSV UTF-8”, or copy the rows and paste them here.',
  rosterTooLarge: 'This is over {{max}} MB. Keep only the e-mail, name, roles and manager columns.',
  rosterTooLong: 'This list has {{rows, number}} rows. Import at most {{max, number}} at a time.',
  rosterHeaderMissing:
    'No column is headed “E-mail”. Add a header row: E-mail, Name, Roles, Manager’s e-mail.',
  rosterColumnTwice: 'The columns “{{first}}” and “{{second}}” could mean the same. Remove one.',
  rosterQuoteOpen: 'Row {{row}} has a quotation mark that isn’t closed at the end of its cell',
  rowMisaligned:
    'The cells don’t match the columns. Keep to one person a row, and put quotation marks around a cell with a comma.',
  rowEmailMissing: 'There is no e-mail address',
  rowEmailMalformed: '“{{text}}” isn’t an e-mail address',
  rowNameTooLong: 'The name is too long',
  rowRoleUnknown:
    'The roles “{{text}}” weren’t understood. Use employee, approver, finance or admin.',
  rowRepeated: 'The same person is already in row {{row}}',
  rowConflicting: 'Row {{row}} has the same address with other roles or another manager. Keep one.',
  rowManagerMalformed: 'Give the manager’s e-mail address, not “{{text}}”',
  rowManagerUnknown: 'The manager {{text}} isn’t a member, invited, or in this list',
  rowManagerCycle: 'Their manager reports to them, directly or through others',
};
