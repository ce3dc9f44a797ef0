import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { parseOrRefuse } from '@/domain/problems';
import { seenOf } from '@/domain/requests/permissions';
import type { SubmittedRequest } from '@/domain/requests/request';
import { useCommand } from '@/lib/api/commands';
import { waitForAttachments } from '@/lib/drafts/attach-files';
import { latestOf, type Start } from '@/lib/drafts/edits';
import { syncNow } from '@/lib/drafts/engine';
import { forgetDraft } from '@/lib/drafts/forget-drafts';
import { stopSuggestions } from '@/lib/drafts/readings';
import { submitForm } from '@/lib/hooks/use-checked-form';
import { useOnline } from '@/lib/hooks/use-online';
import { problemText } from '@/lib/i18n/problem-text';
import { heldDraft } from '@/lib/stores/drafts';
import { toast } from '@/lib/stores/toast';

import type { DraftForm, DraftSchema } from './use-draft-form';
import { useShowRequest } from './use-show-request';

interface Options {
  start: Start;
  form: DraftForm;
  schema: DraftSchema;
  sentBack?: SubmittedRequest;
}

interface Submit {
  submit(): Promise<void>;
  busy: boolean;
}

export function useSubmit({ start, form, schema, sentBack }: Options): Submit {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const showRequest = useShowRequest(start.id);
  const submitCommand = useCommand('submit');
  const resubmitCommand = useCommand('resubmit');
  const [busy, setBusy] = useState(false);

  useEffect(() => {
    if (online) form.clearErrors('root');
  }, [form, online]);

  async function sendRequest(): Promise<void> {
    stopSuggestions(start.id);
    await syncNow(start.id);
    // Reread, because the user may have edited the draft during the uploads.
    const draft = latestOf(start);
    if (draft.id !== start.id) return;
    const fields = parseOrRefuse(schema, draft.form);

    if (sentBack) await resubmitCommand.run({ ...seenOf(sentBack), fields });
    else await submitCommand.run({ requestId: start.id, fields });
    toast(t('editor.submitted'));
    showRequest();
    // An edit made during the command is kept, and the next sync forks it into a new draft.
    if (latestOf(draft).form === draft.form) void forgetDraft(draft);
  }

  /** Shows a toast if the user left the editor during the uploads, then rethrows `error`. */
  function reportErrorIfUnfocused(error: unknown): never {
    if (!navigation.isFocused() && heldDraft(start.id)) toast(t('editor.notSubmitted'), 'red');
    throw error;
  }

  async function submit(): Promise<void> {
    Keyboard.dismiss();
    setBusy(true);
    await waitForAttachments();
    await submitForm(form, () => sendRequest().catch(reportErrorIfUnfocused));
    setBusy(false);

    if (!online) form.setError('root', { message: problemText({ reason: 'offline' }) });
  }

  return { submit, busy };
}
