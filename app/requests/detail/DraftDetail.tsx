import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilePane } from '@/components/files/FilePane';
import { FileStrip } from '@/components/files/FileStrip';
import { dotted } from '@/components/requests/wording';
import { Button } from '@/components/ui/Button';
import { Screen, useCanShowAside } from '@/components/ui/Screen';
import type { Draft } from '@/domain/requests/draft';
import { confirmAndDeleteDraft } from '@/lib/drafts/delete-draft';
import { useDraftFiles } from '@/lib/drafts/use-draft-files';
import { useSavedState } from '@/lib/drafts/use-drafts';

import { FieldsCard } from './FieldsCard';
import { SummaryCard } from './SummaryCard';

/** Only its submitter can read a draft, so whoever sees one may edit and delete it. */
export function DraftDetail({ draft, onBack }: { draft: Draft; onBack?(): void }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const files = useDraftFiles(draft.id, draft.attachmentIds);
  const saved = useSavedState(draft.id);
  const canShowAside = useCanShowAside();

  async function deleteDraft(): Promise<void> {
    if (await confirmAndDeleteDraft(draft)) onBack?.();
  }

  return (
    <Screen
      title={t('requests.detail.notSubmitted')}
      subtitle={dotted(t(`terms.type.${draft.type}`), t(`editor.saved.${saved}`))}
      onBack={onBack}
      aside={files.length > 0 && <FilePane files={files} />}
      footer={
        <>
          <Button variant="danger" label={t('requests.actions.delete')} onPress={deleteDraft} />
          <Button
            label={t('requests.actions.edit')}
            onPress={() => navigate('Editor', { requestId: draft.id })}
          />
        </>
      }
    >
      <SummaryCard request={draft} />
      {files.length > 0 && !canShowAside && <FileStrip files={files} />}
      <FieldsCard request={draft} />
    </Screen>
  );
}
