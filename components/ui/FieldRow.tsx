import type { ReactElement, ReactNode } from 'react';

import { Columns } from './Columns';

const MIN_FIELD_WIDTH = 150;

/** Fields side by side, or one above the other on a small phone or with large text. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return <Columns minWidth={MIN_FIELD_WIDTH}>{children}</Columns>;
}
