import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { phaseOf, useSession } from '@/lib/stores/session';

import { JoinScreen } from './JoinScreen';
import { LoadingScreen } from './LoadingScreen';
import { SignUpScreen } from './SignUpScreen';

/** An invite's link is one route from sign-up to joining, so that its code outlasts a reload. */
export function InvitedScreen({ route }: StaticScreenProps<{ code: string }>): ReactElement {
  const phase = useSession(phaseOf);
  if (phase === 'signedOut') return <SignUpScreen invited />;
  if (phase === 'loading') return <LoadingScreen />;
  return <JoinScreen key={route.params.code} code={route.params.code} />;
}
