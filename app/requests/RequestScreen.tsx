import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useGoBack } from '@/lib/hooks/use-go-back';

import { RequestDetail } from './detail/RequestDetail';

export function RequestScreen({ route }: StaticScreenProps<{ requestId: string }>): ReactElement {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { requestId } = route.params;

  function returnToInbox(): void {
    // A slow reply must not pull someone away from wherever they have gone since.
    if (navigation.isFocused())
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Inbox' }));
  }

  return (
    <RequestDetail
      key={requestId}
      requestId={requestId}
      onBack={goBack}
      onReviewed={returnToInbox}
    />
  );
}
