import { CommonActions, type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useGoBack } from '@/lib/hooks/use-go-back';

import type { Attach } from './use-attach';

export type EditorParams = {
  requestId: string;
  /** Opens the camera when the editor mounts. */
  source?: 'camera';
};

/** Opens the camera once if the route has `source: 'camera'`. Cancelling it closes the editor. */
export function useCameraLaunch(attach: Attach): void {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { source } = useRoute<RouteProp<{ Editor: EditorParams }>>().params;

  const launchCamera = useEffectEvent(async () => {
    // Cleared first, so that a reload does not open the camera again.
    navigation.dispatch(CommonActions.setParams({ source: undefined }));
    const { isCancelled } = await attach.pickFiles('camera');
    if (isCancelled && navigation.isFocused()) goBack();
  });
  useEffect(() => {
    if (source === 'camera') void launchCamera();
  }, [source]);
}
