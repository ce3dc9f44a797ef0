export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  save: 'Save',
  retry: 'Try again',
  loading: 'Loading',
  choose: 'Choose…',
  chooseRequest: 'Requests open here',
  tabWithBadge: '{{label}}, {{badge}}',
  clearSearch: 'Clear',
  showPassword: 'Show characters',
  hidePassword: 'Hide characters',
  amountIn: '{{label}} ({{currency}})',
  offlineStrip: 'Offline · showing what is saved on this device',
  loadFailed: {
    title: 'This didn’t load',
    message: 'Something went wrong on the way. Nothing was changed.',
  },
  nothingSaved: {
    title: 'Not saved on this device',
    message: 'It will appear as soon as you’re connected.',
  },
  missing: {
    title: 'Nothing here',
    message: 'It may have been removed, or the link may be wrong.',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you changed here hasn’t been saved.',
    action: 'Discard',
  },
} as const;
