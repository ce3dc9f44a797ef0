import type { ReactElement } from 'react';

import { DialogFrame, type DialogProps } from './DialogFrame';
import { ModalLayer } from './ModalLayer';
import { Overlays } from './Overlays';

/** Open for as long as it is mounted. */
export function Dialog(props: DialogProps): ReactElement {
  return (
    <ModalLayer label={props.title} onClose={props.onClose}>
      <DialogFrame {...props} />
      <Overlays />
    </ModalLayer>
  );
}
