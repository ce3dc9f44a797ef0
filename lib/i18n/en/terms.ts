/** The product's own words, which several areas use. */
export const terms = {
  appName: 'Pocketback',
  tab: {
    Home: 'Home',
    Inbox: 'Inbox',
    Dashboard: 'Dashboard',
    Activity: 'Activity',
    Settings: 'Settings',
  },
  type: { reimbursement: 'Reimbursement', advance: 'Advance' },
  role: { employee: 'Employee', approver: 'Approver', finance: 'Finance', admin: 'Admin' },
  method: { bank_transfer: 'Bank transfer', cash: 'Cash', payroll: 'Payroll', other: 'Other' },
  status: {
    draft: 'Draft',
    pending: 'Pending',
    changes_requested: 'Changes requested',
    approved: 'Approved',
    paid: 'Paid',
    rejected: 'Rejected',
    withdrawn: 'Withdrawn',
  },
} as const;

export const time = {
  justNow: 'just now',
  ago: '{{duration}} ago',
  minutes: '{{count}} min',
  hours: '{{count}} h',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
} as const;
