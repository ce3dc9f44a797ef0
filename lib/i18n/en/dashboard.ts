export const dashboard = {
  awaitingCount: '{{count, number}} awaiting payout',
  turnaround: 'Average turnaround',
  days_one: '{{count, number}} day',
  days_other: '{{count, number}} days',
  underDays: '< {{count, number}} days',
  byStatus: 'By status',
  changes: 'Changes',
  requests_one: 'request',
  requests_other: 'requests',
  awaiting: 'Awaiting payout',
  nothingToPay: {
    title: 'Nothing to pay',
    message: 'Requests appear here after their last approval.',
  },
  noFinance: 'Nobody can pay yet. An admin needs to give someone the finance role.',
  unrouted_one:
    'Nobody can review this request. It moves on as soon as there is another admin or someone in finance.',
  unrouted_other:
    'Nobody can review {{count, number}} requests. They move on as soon as there is another admin or someone in finance.',
  members: 'Open Members',
} as const;
