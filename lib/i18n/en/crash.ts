export const crash = {
  title: 'Something went wrong',
  message: 'This screen couldn’t be shown. Your requests and saved drafts are safe.',
  action: 'Back to Pocketback',
  notSetUp: {
    title: 'This build is not set up',
    advice: 'Set these as docs/deployment.md describes, then build again.',
  },
} as const;
