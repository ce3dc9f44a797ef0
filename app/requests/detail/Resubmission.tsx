import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileStrip } from '@/components/files/FileStrip';
import { Text } from '@/components/ui/Text';
import type { SealedFile, Snapshot } from '@/domain/requests/log';
import { useOrganization } from '@/lib/stores/session';

import { fieldTexts, STATED_FIELDS } from './field-texts';

/** Two submissions of a request, one after the other. */
interface Props {
  before: Snapshot;
  after: Snapshot;
}

export function Edits({ before, after }: Props): ReactElement {
  const { t } = useTranslation();
  const organization = useOrganization();
  const was = fieldTexts(before.fields, organization);
  const now = fieldTexts(after.fields, organization);

  const edits = [
    ...STATED_FIELDS.filter((field) => was[field] !== now[field]).map((field) =>
      t('requests.timeline.changed', {
        label: t(`requests.field.${field}`),
        before: was[field] || t('requests.timeline.blank'),
        after: now[field] || t('requests.timeline.blank'),
      }),
    ),
    ...filesOnlyIn(after, before).map(({ fileName }) => t('requests.timeline.added', { fileName })),
    ...filesOnlyIn(before, after).map(({ fileName }) =>
      t('requests.timeline.removed', { fileName }),
    ),
  ];
  return <Text variant="caption">{edits.join('\n') || t('requests.timeline.unchanged')}</Text>;
}

/** Reviewers decided on these, so they stay within reach. */
export function DroppedFiles({ before, after }: Props): ReactElement | null {
  const { t } = useTranslation();
  const files = filesOnlyIn(before, after);
  if (files.length === 0) return null;
  return (
    <>
      <Text variant="caption">{t('requests.timeline.droppedFiles')}</Text>
      <FileStrip files={files} />
    </>
  );
}

function filesOnlyIn({ files }: Snapshot, other: Snapshot): SealedFile[] {
  return files.filter(({ id }) => !other.fields.attachmentIds.includes(id));
}
