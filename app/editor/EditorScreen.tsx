import {
  CommonActions,
  type StaticScreenProps,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { idSchema } from '@/domain/ids';
import { mayEdit } from '@/domain/requests/permissions';
import { createBlankStart, createStartFromRequest } from '@/lib/drafts/edits';
import { isUnsynced } from '@/lib/drafts/local-draft';
import { useLocalDraft, useRequestOrDraft } from '@/lib/drafts/use-drafts';
import { useGoBack } from '@/lib/hooks/use-go-back';
import { useOnline } from '@/lib/hooks/use-online';
import { useDrafts } from '@/lib/stores/drafts';
import { useMember, useOrganization } from '@/lib/stores/session';

import { Editor } from './Editor';
import type { EditorParams } from './use-camera-launch';
import { useShowRequest } from './use-show-request';

/** Resolves `requestId` to a blank form, a draft or a request in `changes_requested`. */
export function EditorScreen({ route }: StaticScreenProps<EditorParams>): ReactElement {
  const { requestId } = route.params;
  const { t } = useTranslation();
  const member = useMember();
  const organization = useOrganization();
  const goBack = useGoBack();
  const live = useRequestOrDraft(requestId);
  const local = useLocalDraft(requestId);
  const request = live.data;
  const startsBlank = useStartsBlank(requestId, request);
  useFollowMove(requestId);

  // With unsynced edits, the editor stays open until the sync forks them into a new draft.
  const isReadOnly = !!request && !mayEdit(member, request) && !(local && isUnsynced(local));
  const showRequest = useEffectEvent(useShowRequest(requestId));
  useEffect(() => {
    if (isReadOnly) showRequest();
  }, [isReadOnly]);

  if (request && !isReadOnly)
    return <Editor start={local ?? createStartFromRequest(request)} request={request} />;
  if (startsBlank && !local)
    return <Editor start={createBlankStart(requestId, member, organization)} />;
  return (
    <Screen title={t('editor.heading.draft')} onBack={goBack}>
      <QueryState query={live}>{() => <Skeleton />}</QueryState>
    </Screen>
  );
}

/** A new request never waits for the server. A link does, since it most likely names an old one. */
function useStartsBlank(requestId: string, request: object | null | undefined): boolean {
  const fromLink = useRoute().path !== undefined;
  const online = useOnline();
  const draftsRead = useDrafts(({ owner }) => owner !== null);
  const [existed, setExisted] = useState(false);
  if (request && !existed) setExisted(true);

  const awaitsServer = fromLink && online && request === undefined;
  return draftsRead && !existed && !awaitsServer && idSchema.safeParse(requestId).success;
}

/** When the draft is overtaken from another device, the editor stays with this device's version. */
function useFollowMove(requestId: string): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      useDrafts.subscribe(({ drafts }) => {
        const spareId = drafts[requestId]?.spareId;
        if (spareId && spareId in drafts) {
          navigation.dispatch(CommonActions.setParams({ requestId: spareId }));
        }
      }),
    [navigation, requestId],
  );
}
