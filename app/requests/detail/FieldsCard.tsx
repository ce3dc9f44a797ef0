import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ValueRow } from '@/components/ui/ValueRow';
import type { StoredRequest } from '@/domain/requests/request';
import { timeText } from '@/lib/format';
import { useOrganization } from '@/lib/stores/session';

import { fieldTexts } from './field-texts';

const ROWS = [
  'submitter',
  'category',
  'expenseDate',
  'neededBy',
  'createdAt',
  'description',
] as const;

export function FieldsCard({ request }: { request: StoredRequest }): ReactElement {
  const { t } = useTranslation();
  const texts = {
    ...fieldTexts(request, useOrganization()),
    submitter: request.status === 'draft' ? '' : request.submitterName,
    createdAt: timeText(request.createdAt),
  };
  return (
    <Card>
      {ROWS.filter((row) => texts[row] !== '').map((row) => (
        <ValueRow key={row} label={t(`requests.field.${row}`)} value={texts[row]} />
      ))}
    </Card>
  );
}
