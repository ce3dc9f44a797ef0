import { inPhase } from '../access';
import { deferSignedIn } from '../defer-signed-in';
import { LoadingScreen } from './LoadingScreen';
import { ResetPasswordScreen } from './reset/ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

// A phase opens on the first screen that it has.
export const authScreens = {
  SignIn: { if: inPhase('signedOut'), screen: SignInScreen, linking: 'sign-in' },
  SignUp: { if: inPhase('signedOut'), screen: SignUpScreen, linking: 'sign-up' },
  ResetPassword: {
    if: inPhase('signedOut'),
    screen: ResetPasswordScreen,
    linking: 'reset-password',
  },
  Loading: { if: inPhase('loading'), screen: LoadingScreen },
  Deactivated: {
    if: inPhase('deactivated'),
    screen: deferSignedIn((chunk) => chunk.DeactivatedScreen),
    linking: 'deactivated',
  },
  Join: {
    if: inPhase('noOrganization', 'deactivated'),
    screen: deferSignedIn((chunk) => chunk.JoinScreen),
    linking: 'join',
  },
  CreateOrganization: {
    if: inPhase('noOrganization', 'deactivated'),
    screen: deferSignedIn((chunk) => chunk.CreateOrganizationScreen),
    linking: 'new-organization',
  },
  Invited: {
    if: inPhase('signedOut', 'loading', 'noOrganization', 'deactivated'),
    screen: deferSignedIn((chunk) => chunk.InvitedScreen),
    linking: 'join/:code',
  },
  // `deleteAccount` ends the membership first, so the screen must exist in every signed-in phase.
  DeleteAccount: {
    if: inPhase('member', 'loading', 'noOrganization', 'deactivated'),
    screen: deferSignedIn((chunk) => chunk.DeleteAccountScreen),
    linking: 'delete-account',
  },
};
