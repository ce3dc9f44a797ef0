import type { ReactElement } from 'react';

import { DialogFrame, type DialogProps } from './DialogFrame';
import { Overlays } from './Overlays';

/** Open for as long as it is mounted. */
export function Dialog(props: DialogProps): ReactElement {
  return <DialogFrame {...props} above={<Overlays />} />;
}
