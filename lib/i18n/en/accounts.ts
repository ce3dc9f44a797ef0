import type { AccountReason } from '@/domain/accounts/reasons';

export const accounts = {
  email: 'E-mail',
  password: 'Password',
  passwordHint: 'At least {{min}} characters',
  yourName: 'Your name',
  yourNameHint: 'As your colleagues know you',
  signedInAs: 'Signed in as {{email}}',
  signOut: { action: 'Sign out' },
  signIn: {
    tagline: 'Snap the receipt. Get paid back.',
    action: 'Sign in',
    forgot: 'Forgot password',
    noAccount: 'New to Pocketback?',
  },
  signUp: {
    title: 'Create your account',
    message: 'Next, you’ll join your organization or set one up.',
    invitedTitle: 'You’re invited',
    invitedMessage: 'Create an account, and your invite code will be waiting on the next screen.',
    action: 'Sign up',
    hasAccount: 'Already have an account?',
  },
  loading: {
    offlineTitle: 'You’re offline',
    offlineMessage:
      'Pocketback needs a connection the first time you open it here. It will carry on as soon as you’re connected.',
  },
  join: {
    title: 'Find your team',
    message: 'Join with the code that your admin sent you.',
    code: 'Invite code',
    action: 'Join',
    noCode: 'Setting Pocketback up for your company?',
  },
  create: {
    title: 'New organization',
    message: 'You’ll be its admin, and can invite everyone else next.',
    name: 'Organization name',
    currency: 'Currency',
    currencyHint: 'Requests are approved and paid in it. It can’t be changed later.',
    searchCurrencies: 'Search by code, name or country',
    suggested: '{{name}} · suggested',
    noCurrency: 'No currency matches. Try its three-letter code or its country.',
    action: 'Create organization',
    hasCode: 'Have an invite code?',
    useCode: 'Use it',
  },
  deactivated: {
    title: 'Your access was deactivated',
    message:
      'An admin turned off your membership. Requests that you submitted can still be approved and paid. If this is a mistake, ask an admin to reactivate you.',
    joinAnother: 'Join another organization',
    noWayBack: 'Once you move on, your old organization can no longer reactivate you.',
  },
} as const;

export const accountProblems: Record<AccountReason, string> = {
  emailMalformed: 'Enter an address like name@company.com',
  emailTaken: 'There is already an account with this address. Sign in instead.',
  passwordTooShort: 'Use at least {{min}} characters',
  credentialsWrong: 'The e-mail or password is wrong',
  loginDisabled: 'This account has been disabled. Ask whoever runs Pocketback for your company.',
  alreadyMember: 'You already belong to an organization. Leave it first.',
};
