import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useGoBack } from '@/lib/hooks/use-go-back';

import { MemberDetail } from './MemberDetail';

export function MemberScreen({ route }: StaticScreenProps<{ memberId: string }>): ReactElement {
  const goBack = useGoBack();
  return <MemberDetail memberId={route.params.memberId} onBack={goBack} />;
}
