import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ValueRow } from '@/components/ui/ValueRow';
import type { StoredRequest } from '@/domain/requests/request';
import { useOrganization } from '@/lib/stores/session';

import { listFieldRows } from './field-texts';

export function FieldsCard({ request }: { request: StoredRequest }): ReactElement {
  const rows = listFieldRows(request, useOrganization());
  return (
    <Card>
      {rows.map((row) => (
        <ValueRow key={row.label} {...row} />
      ))}
    </Card>
  );
}
