export const activity = {
  title: 'Activity',
  unread: 'Unread',
  group: { today: 'Today', yesterday: 'Yesterday', earlier: 'Earlier' },
  empty: {
    title: 'Nothing yet',
    message:
      'You’ll hear here when it’s your turn, and when a request is decided, paid or commented on.',
  },
  kind: {
    review_requested: 'Your turn',
    reminded: 'Reminder',
    approved: 'Approved',
    rejected: 'Rejected',
    changes_requested: 'Changes requested',
    paid: 'Paid',
    commented: 'New comment',
  },
  from: 'From {{name}}',
  by: 'By {{name}}',
  offset: '{{amount}} of it was covered by your advance',
} as const;
