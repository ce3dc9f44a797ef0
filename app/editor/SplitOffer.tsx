import { StackActions, useNavigation } from '@react-navigation/native';
import Split from 'lucide-react-native/icons/split';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { type AttachResult, listAttachErrors } from '@/lib/drafts/attach-files';
import { createBlankStart, type Start } from '@/lib/drafts/edits';
import { listSplittableFiles, moveFilesToNewDrafts } from '@/lib/drafts/split-draft';
import { newId } from '@/lib/new-id';
import { useMember, useOrganization } from '@/lib/stores/session';
import { toast } from '@/lib/stores/toast';

interface Props {
  start: Start;
  pickResults: AttachResult[];
}

/** Offers one draft per file when several were picked together. The first stays in this draft. */
export function SplitOffer({ start, pickResults }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const organization = useOrganization();
  const [isSplitting, setIsSplitting] = useState(false);
  const files = listSplittableFiles(start, pickResults);

  function createStart(): Start {
    const blank = createBlankStart(newId(), member, organization);
    return { ...blank, form: { ...blank.form, advanceId: start.form.advanceId } };
  }

  async function splitDraft(): Promise<void> {
    setIsSplitting(true);
    const results = await moveFilesToNewDrafts(start, files.slice(1), createStart);
    const errorMessages = listAttachErrors(results);
    if (errorMessages.length > 0) toast(errorMessages.join('\n'), 'red');
    else toast(t('editor.split.done', { number: files.length }));
    if (navigation.isFocused()) navigation.dispatch(StackActions.popTo('Tabs'));
  }

  if (isSplitting) return <Notice icon={Split} message={t('editor.split.inProgress')} />;
  if (files.length < 2) return null;
  return (
    <Notice
      icon={Split}
      message={t('editor.split.question', { number: files.length })}
      action={{ label: t('editor.split.action'), onPress: splitDraft }}
    />
  );
}
