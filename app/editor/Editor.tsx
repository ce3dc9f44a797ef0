import { StackActions, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { FilePane } from '@/components/files/FilePane';
import { FormProblem } from '@/components/FormProblem';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { ChoicePills } from '@/components/ui/ChoicePills';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { dayAt } from '@/domain/days';
import { type Draft, createRequestFormSchema } from '@/domain/requests/draft';
import { REQUEST_TYPES, type StoredRequest } from '@/domain/requests/request';
import { confirmAndDeleteDraft } from '@/lib/drafts/delete-draft';
import { editDraft, type Start } from '@/lib/drafts/edits';
import { useDraftFiles } from '@/lib/drafts/use-draft-files';
import { useSavedState } from '@/lib/drafts/use-drafts';
import { useGoBack } from '@/lib/hooks/use-go-back';
import { useNow } from '@/lib/hooks/use-now';
import { deviceLocale, utcOffsetMinutes } from '@/lib/locale';
import { useOrganization } from '@/lib/stores/session';

import { Details } from './Details';
import { Receipts } from './Receipts';
import { RoutePreview } from './RoutePreview';
import { ReviewerComment, SentBackNote } from './SentBack';
import { useAttach } from './use-attach';
import { useCameraLaunch } from './use-camera-launch';
import { useDraftForm } from './use-draft-form';
import { useShowRequest } from './use-show-request';
import { useSubmit } from './use-submit';

interface Props {
  start: Start;
  /** Missing until a new request's first edit. */
  request?: StoredRequest;
}

export function Editor({ start, request }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const organization = useOrganization();
  const today = dayAt(useNow(), utcOffsetMinutes());
  const goBack = useGoBack();
  const showRequest = useShowRequest(start.id);
  const saved = useSavedState(start.id);
  const [heading] = useState<'draft' | 'new'>(request ? 'draft' : 'new');
  const scrollRef = useRef<ScrollView>(null);

  const sentBack = request?.status === 'changes_requested' ? request : undefined;
  const schema = createRequestFormSchema({ organization, today, previous: sentBack }, deviceLocale);
  const form = useDraftForm(start, schema);
  const files = useDraftFiles(start.id, start.form.attachmentIds);
  const viewableFiles = files.filter((file) => 'storagePath' in file || file.uri !== '');
  const attach = useAttach(start);
  useCameraLaunch(attach);
  const { submit, busy } = useSubmit({ start, form, schema, sentBack });
  const pendingUploadCount = start.files?.filter(({ uploaded }) => !uploaded).length ?? 0;

  async function submitOrShowErrors(): Promise<void> {
    await submit();
    if (form.getFieldState('attachmentIds').invalid) scrollRef.current?.scrollTo({ y: 0 });
  }

  async function saveAndLeave(): Promise<void> {
    if ((request && saved !== 'saveFailed') || (await editDraft(start, {}))) showRequest();
  }

  async function deleteAndLeave(draft: Draft): Promise<void> {
    if (await confirmAndDeleteDraft(draft)) navigation.dispatch(StackActions.popTo('Tabs'));
  }

  return (
    <Screen
      title={
        sentBack
          ? t('editor.heading.sentBack', { reference: sentBack.reference })
          : t(`editor.heading.${heading}`)
      }
      subtitle={request ? t(`editor.saved.${saved}`) : t('editor.savesAsYouType')}
      onBack={goBack}
      scrollRef={scrollRef}
      aside={viewableFiles.length > 0 && <FilePane files={viewableFiles} />}
      actions={
        request?.status === 'draft' && (
          <IconButton
            icon={Trash}
            label={t('editor.delete.label')}
            disabled={busy || attach.busy}
            onPress={() => deleteAndLeave(request)}
          />
        )
      }
      footer={
        <>
          {saved === 'saveFailed' && <Notice tone="red" message={t('editor.saveFailed')} />}
          {busy && pendingUploadCount > 0 && (
            <Notice
              tone="navy"
              message={t('editor.waitingForFiles', { count: pendingUploadCount })}
            />
          )}
          <FormProblem control={form.control} />
          <Button
            variant="outline"
            label={t(sentBack ? 'editor.saveForLater' : 'editor.saveDraft')}
            disabled={busy}
            onPress={saveAndLeave}
          />
          <Button
            label={t(sentBack ? 'editor.resubmit' : 'editor.submit')}
            busy={busy}
            onPress={submitOrShowErrors}
          />
        </>
      }
    >
      {start.movedBecause && (
        <Notice tone="orange" message={t(`editor.moved.${start.movedBecause}`)} />
      )}
      {sentBack ? (
        <ReviewerComment request={sentBack} />
      ) : (
        <ChoicePills
          label={t('editor.type')}
          options={REQUEST_TYPES.map((value) => ({ value, label: t(`terms.type.${value}`) }))}
          value={start.form.type}
          onChange={(type) => {
            form.setValue('type', type);
            form.clearErrors('attachmentIds');
          }}
        />
      )}
      <Receipts start={start} form={form} files={files} attach={attach} />
      <Details start={start} form={form} today={today} sentBack={sentBack} />
      <BelowFold>
        <RoutePreview start={start} sentBack={sentBack} />
        {sentBack && <SentBackNote request={sentBack} edited={!!start.edited} />}
      </BelowFold>
    </Screen>
  );
}
