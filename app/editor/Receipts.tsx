import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { FileViewer } from '@/components/files/FileViewer';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { MAX_ATTACHMENTS } from '@/domain/files/attachment';
import { removeFile, type Start } from '@/lib/drafts/edits';
import { retryUpload } from '@/lib/drafts/engine';
import type { ListedFile } from '@/lib/drafts/use-draft-files';
import { problemText } from '@/lib/i18n/problem-text';
import { confirm } from '@/lib/stores/confirm';
import { useDrafts } from '@/lib/stores/drafts';

import { AddTile } from './AddTile';
import { ReadingNotice } from './ReadingNotice';
import { ReceiptTile } from './ReceiptTile';
import { SplitOffer } from './SplitOffer';
import type { Attach } from './use-attach';
import type { DraftForm } from './use-draft-form';

interface Props {
  start: Start;
  form: DraftForm;
  files: ListedFile[];
  attach: Attach;
}

export function Receipts({ start, form, files, attach }: Props): ReactElement {
  const { t } = useTranslation();
  const { type } = start.form;
  const { error } = useController({ control: form.control, name: 'attachmentIds' }).fieldState;
  const uploads = useDrafts((state) => state.uploads);
  const [openId, setOpenId] = useState<string | null>(null);

  const failures = files.flatMap(({ id, fileName: name, place }) => {
    const upload = uploads[id];
    if (place === 'server' || !upload || !('problem' in upload)) return [];
    return t('editor.files.problem', { name, cause: problemText(upload.problem) });
  });
  const problems = [...(attach.errorMessages ?? []), ...failures];

  async function confirmAndRemoveFile({ id, fileName }: ListedFile): Promise<void> {
    const isConfirmed = await confirm({
      title: t('editor.removeFile.title'),
      message: t('editor.removeFile.message', { name: fileName }),
      action: t('editor.removeFile.action'),
      destructive: true,
    });
    if (isConfirmed) await removeFile(start, id);
  }

  return (
    <Section title={t(`editor.files.${type}`, { number: files.length, max: MAX_ATTACHMENTS })}>
      <Card>
        <Row wrap style={styles.tiles}>
          {files.map((file) => (
            <ReceiptTile
              key={file.id}
              file={file}
              onOpen={() => setOpenId(file.id)}
              onRemove={() => confirmAndRemoveFile(file)}
              onRetry={() => retryUpload(start.id, file.id)}
            />
          ))}
          {files.length < MAX_ATTACHMENTS && (
            <AddTile
              label={t(`editor.files.add.${type}`)}
              isFullWidth={files.length === 0}
              busy={attach.busy}
              onChoose={attach.pickFiles}
            />
          )}
        </Row>
        {error && (
          <Text role="alert" variant="caption" tone="red">
            {error.message}
          </Text>
        )}
        {type === 'reimbursement' && attach.firstPickResults && (
          <SplitOffer start={start} pickResults={attach.firstPickResults} />
        )}
        {problems.length > 0 && <Notice tone="red" message={problems.join('\n')} />}
        <ReadingNotice requestId={start.id} />
        {attach.cameraError && (
          <ButtonRow>
            <Notice tone="orange" message={t(`editor.camera.${attach.cameraError}`)} />
            <Button
              variant="outline"
              label={t('editor.files.file')}
              onPress={() => attach.pickFiles('file')}
            />
            {attach.cameraError === 'denied' && (
              <Button
                variant="link"
                label={t('editor.camera.settings')}
                onPress={() => Linking.openSettings()}
              />
            )}
          </ButtonRow>
        )}
      </Card>
      <FileViewer files={files} openId={openId} onChange={setOpenId} />
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'flex-start' },
});
