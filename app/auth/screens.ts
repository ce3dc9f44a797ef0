import { inPhase } from '../access';
import { LoadingScreen } from './LoadingScreen';
import { SignInScreen } from './SignInScreen';

export const authScreens = {
  SignIn: { if: inPhase('signedOut'), screen: SignInScreen, linking: 'sign-in' },
  Loading: { if: inPhase('loading', 'noOrganization', 'deactivated'), screen: LoadingScreen },
};
