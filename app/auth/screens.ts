import { deferred } from '@/components/deferred';

import { inPhase } from '../access';
import { LoadingScreen } from './LoadingScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

// A phase opens on the first screen that it has.
export const authScreens = {
  SignIn: { if: inPhase('signedOut'), screen: SignInScreen, linking: 'sign-in' },
  SignUp: { if: inPhase('signedOut'), screen: SignUpScreen, linking: 'sign-up' },
  ResetPassword: {
    if: inPhase('signedOut'),
    screen: deferred(async () => (await import('./reset/ResetPasswordScreen')).ResetPasswordScreen),
    linking: 'reset-password',
  },
  Loading: { if: inPhase('loading'), screen: LoadingScreen },
  Deactivated: {
    if: inPhase('deactivated'),
    screen: deferred(async () => (await import('./DeactivatedScreen')).DeactivatedScreen),
    linking: 'deactivated',
  },
  Join: {
    if: inPhase('noOrganization', 'deactivated'),
    screen: deferred(async () => (await import('./JoinScreen')).JoinScreen),
    linking: 'join',
  },
  CreateOrganization: {
    if: inPhase('noOrganization', 'deactivated'),
    screen: deferred(
      async () => (await import('./CreateOrganizationScreen')).CreateOrganizationScreen,
    ),
    linking: 'new-organization',
  },
  Invited: {
    if: inPhase('signedOut', 'loading', 'noOrganization', 'deactivated'),
    screen: deferred(async () => (await import('./InvitedScreen')).InvitedScreen),
    linking: 'join/:code',
  },
  // `deleteAccount` ends the membership first, so the screen must exist in every signed-in phase.
  DeleteAccount: {
    if: inPhase('member', 'loading', 'noOrganization', 'deactivated'),
    screen: deferred(async () => (await import('./DeleteAccountScreen')).DeleteAccountScreen),
    linking: 'delete-account',
  },
};
